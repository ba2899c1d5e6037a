import { createRoot } from 'react-dom/client'
import App from '@/App'
import { createPreviewServices } from './services/createPreviewServices'
import { SimulationPanel } from './SimulationPanel'
import { suppressClickAfterDrag } from './suppressClickAfterDrag'

suppressClickAfterDrag()
const services = await createPreviewServices()

createRoot(document.getElementById('app')!).render(<App services={services} />)
createRoot(document.getElementById('panel')!).render(
  <SimulationPanel services={services} />
)
