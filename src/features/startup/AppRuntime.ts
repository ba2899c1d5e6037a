import { createStore } from 'zustand'
import { createFeatures, type Features } from '@/features/createFeatures'
import { startAutomaticSync } from '@/features/dropbox/startAutomaticSync'
import type { Services } from '@/services/Services'
import { logError } from '@/utils/logError'
import { loadStoredData } from './loadStoredData'
import { subscribeToSystemEvents } from './subscribeToSystemEvents'

type StartupStatus = 'notStarted' | 'loading' | 'ready' | 'failed'

/** The running app without its screens. */
export class AppRuntime {
  readonly features: Features
  readonly store = createStore<{ status: StartupStatus }>(() => ({
    status: 'notStarted',
  }))

  constructor(services: Services) {
    this.features = createFeatures(services)
  }

  /** Starts the app, or tries again after a failure. Otherwise does nothing. */
  async startApp(): Promise<void> {
    const { status } = this.store.getState()
    if (status === 'loading' || status === 'ready') return

    this.store.setState({ status: 'loading' })
    try {
      await loadStoredData(this.features)
      subscribeToSystemEvents(this.features)
      void this.features.subscription.refreshEntitlement()
      startAutomaticSync(this.features)
      this.store.setState({ status: 'ready' })
    } catch (error) {
      logError(error)
      this.store.setState({ status: 'failed' })
    }
    this.features.services.splashScreen.hideSplash().catch(logError)
  }
}

const runtimes = new WeakMap<Services, AppRuntime>()

/**
 * Returns the one runtime of `services`. Android can unmount the React root
 * during background playback, and the next root must find the same playback.
 */
export function getAppRuntime(services: Services): AppRuntime {
  const runtime = runtimes.get(services) ?? new AppRuntime(services)
  runtimes.set(services, runtime)
  return runtime
}
