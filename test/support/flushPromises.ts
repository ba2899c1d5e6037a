import { setImmediate } from 'node:timers/promises'

/** Runs every pending promise callback without advancing a JS timer. */
export async function flushPromises(): Promise<void> {
  await setImmediate()
}
