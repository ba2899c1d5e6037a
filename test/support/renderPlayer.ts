import type { FakeServices } from '../fakes/createFakeServices'
import { renderOutline } from './renderApp'
import { pressButtons } from './userActions'

/** Renders the whole app, plays the row with `text` and opens the Player. */
export async function renderPlayer(
  text: string,
  lines?: string[]
): Promise<FakeServices> {
  const services = await renderOutline(lines)
  await pressButtons(text, /^Open player/)
  return services
}
