import type { ComponentType } from 'react'
import { AppRegistry } from 'react-native'
import type { Services } from '@/services/Services'
import { name as appName } from '../../../app.json'

/** MainActivity and SceneDelegate pass these from the build configuration. */
type RootProps = { apiUrl: string }

export function registerRootComponent(
  App: ComponentType<{ services: Services }>,
  createServices: (apiUrl: string) => Services
): void {
  // Android mounts a new root when it recreates the activity, while the JS
  // runtime keeps its open database and its native event listeners.
  let services: Services | undefined

  function getServices(apiUrl: string): Services {
    services ??= createServices(apiUrl)
    return services
  }

  function Root({ apiUrl }: RootProps) {
    return <App services={getServices(apiUrl)} />
  }

  AppRegistry.registerComponent(appName, () => Root)
}
