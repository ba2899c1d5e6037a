// Starts only the API, the worker and the Dropbox stand-in.
import { prepareBackend } from './prepareBackend'
import { readConfig } from './readConfig'
import { reportFailure } from './reportFailure'
import { runProcessGroups } from './runProcessGroups'

async function startBackend(): Promise<void> {
  const backend = await prepareBackend(readConfig(process.env))
  await runProcessGroups([backend])
}

startBackend().catch(reportFailure)
