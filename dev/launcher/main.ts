// `npm run dev`: starts the backend, Metro and the browser preview.
import { prepareApp } from './prepareApp'
import { prepareBackend } from './prepareBackend'
import { readConfig } from './readConfig'
import { reportFailure } from './reportFailure'
import { runProcessGroups } from './runProcessGroups'

async function startDevelopment(): Promise<void> {
  const config = readConfig(process.env)
  const app = await prepareApp(config)
  console.log('Preparing the database…')
  const backend = await prepareBackend(config).catch((error: Error) => error)
  if (backend instanceof Error) {
    await runProcessGroups([app])
    console.warn(
      `The server did not start, so Tutorials and Dropbox are unavailable. The rest of the app works.\n\n${backend.message}\n\nThen run npm run dev again.\n`
    )
  } else {
    await runProcessGroups([app, backend])
  }
}

startDevelopment().catch(reportFailure)
