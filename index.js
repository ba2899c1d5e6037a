import App from './src/App'
import { createNativeServices } from './src/services/native/createNativeServices'
import { registerRootComponent } from './src/services/native/registerRootComponent'

registerRootComponent(App, createNativeServices)
