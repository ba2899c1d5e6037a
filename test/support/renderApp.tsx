import { render, screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import App from '@/App'
import {
  createFakeServices,
  type FakeServices,
  restartServices,
} from '../fakes/createFakeServices'
import { TORTS_LINES } from './outlines'
import { startFeatures } from './startFeatures'
import { pressButtons, runAndSettle } from './userActions'

const PHONE_WINDOW = { width: 390, height: 844, scale: 3 }

type RenderOptions = {
  fontScale?: number
  services?: FakeServices
  outlines?: Record<string, string[]>
}

/** Renders the whole app on the Library screen. */
export async function renderApp(
  options: RenderOptions = {}
): Promise<FakeServices> {
  const services = options.services ?? (await createFakeServices())
  if (options.outlines) await startFeatures(services, options.outlines)
  Dimensions.set({
    window: { ...PHONE_WINDOW, fontScale: options.fontScale ?? 1 },
  })
  render(<App services={services} />)
  await runAndSettle()
  return services
}

/** Renders the whole app with one outline, "Torts", and opens it. */
export async function renderOutline(
  lines = TORTS_LINES
): Promise<FakeServices> {
  const services = await renderApp({ outlines: { Torts: lines } })
  await openOutline('Torts')
  return services
}

export async function openOutline(title: string): Promise<void> {
  await pressButtons(title)
}

export async function restartApp(
  services: FakeServices
): Promise<FakeServices> {
  screen.unmount()
  return renderApp({ services: await restartServices(services) })
}

/** Renders the whole app, plays the row with `text` and opens the Player. */
export async function renderPlayer(
  text: string,
  lines?: string[]
): Promise<FakeServices> {
  const services = await renderOutline(lines)
  await pressButtons(text, /^Open player/)
  return services
}
