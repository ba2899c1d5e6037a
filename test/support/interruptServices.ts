import type { FakeServices } from '../fakes/createFakeServices'

/** A failure rejects one call. After a kill, no call has an effect or returns. */
export type InterruptionType = 'failure' | 'kill'

type AsyncMethod = (...parameters: never[]) => Promise<unknown>

/** Interrupts the network request or write at `callIndex`, counted from now. */
export function interruptServices(
  { cloudFolder, database, keyValueStorage }: FakeServices,
  type: InterruptionType,
  callIndex: number
) {
  let callCount = 0

  function interceptMethod<Name extends string>(
    service: Record<NoInfer<Name>, AsyncMethod>,
    methodName: Name
  ) {
    const method = service[methodName]
    service[methodName] = async (...parameters) => {
      const index = callCount
      callCount += 1
      if (type === 'kill' && index >= callIndex) return new Promise(() => {})
      if (index === callIndex) throw new Error(`${methodName} was interrupted`)
      return method.apply(service, parameters)
    }
    return () => {
      service[methodName] = method
    }
  }

  const restoreFunctions = [
    interceptMethod(cloudFolder, 'listChanges'),
    interceptMethod(cloudFolder, 'download'),
    interceptMethod(database, 'executeTransaction'),
    interceptMethod(keyValueStorage, 'setItem'),
  ]
  return {
    wasInterrupted: () => callCount > callIndex,
    restoreServices: () => restoreFunctions.forEach((restore) => restore()),
  }
}
