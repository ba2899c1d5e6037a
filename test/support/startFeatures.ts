import type { Features } from '@/features/createFeatures'
import { getAppRuntime } from '@/features/startup/AppRuntime'
import type { FakeServices } from '../fakes/createFakeServices'
import { flushPromises } from './flushPromises'
import { createRevision } from './outlines'

/** Starts the app without a screen and adds `outlines`, keyed by title. */
export async function startFeatures(
  services: FakeServices,
  outlines: Record<string, string[]> = {}
): Promise<Features> {
  const runtime = getAppRuntime(services)
  await runtime.startApp()
  await flushPromises()
  for (const [title, lines] of Object.entries(outlines)) {
    await runtime.features.library.addOutline(createRevision(lines, title))
    jest.setSystemTime(Date.now() + 1000)
  }
  return runtime.features
}
