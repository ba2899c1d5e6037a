// The entry of debug builds: the native services, with purchases simulated.
import App from '@/App'
import { createNativeServices } from '@/services/native/createNativeServices'
import { registerRootComponent } from '@/services/native/registerRootComponent'
import { createDevBilling } from '../createDevBilling'

registerRootComponent(App, (apiUrl) => {
  const services = createNativeServices(apiUrl)
  return { ...services, billing: createDevBilling(services.keyValueStorage) }
})
