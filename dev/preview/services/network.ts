import { AxiosError, type AxiosInstance } from 'axios'
import { createApiClient } from '@/api/createApiClient'
import type { NetworkMonitor } from '@/services/NetworkMonitor'
import { simulation } from '../simulation'

export function createPreviewNetworkMonitor(): NetworkMonitor {
  const { store } = simulation
  window.addEventListener('online', () => store.setState({ isOffline: false }))
  window.addEventListener('offline', () => store.setState({ isOffline: true }))

  return {
    subscribe(listener) {
      listener(!store.getState().isOffline)
      return store.subscribe(({ isOffline }, previous) => {
        if (isOffline !== previous.isOffline) listener(!isOffline)
      })
    },
  }
}

/** The app's own client, failing each request while the panel says offline. */
export function createPreviewApiClient(): AxiosInstance {
  const apiClient = createApiClient(import.meta.env.VITE_API_URL)
  apiClient.interceptors.request.use((config) => {
    if (simulation.store.getState().isOffline) {
      throw new AxiosError('Simulated network failure', AxiosError.ERR_NETWORK)
    }
    return config
  })
  return apiClient
}
