import { spawnSync } from 'node:child_process'
import { mkdirSync } from 'node:fs'
import path from 'node:path'
import { buildServerEnvironment } from './buildServerEnvironment'
import { assertPortsAreFree, getLocalUrl } from './ports'
import { type LauncherConfig, PROJECT_DIRECTORY } from './readConfig'
import type { ProcessGroup } from './runProcessGroups'

const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server')
const INSTALL_COMMAND = 'poetry -C server install'

function prepareDatabase(env: NodeJS.ProcessEnv): void {
  const { error, status, stderr } = spawnSync(
    'poetry',
    ['run', 'python', '../dev/prepare_database.py'],
    {
      cwd: SERVER_DIRECTORY,
      env,
      encoding: 'utf8',
      stdio: ['ignore', 'inherit', 'pipe'],
    }
  )
  if (error) {
    throw new Error(
      `Poetry was not found. With Python 3.11 or later, run:\n  pipx install poetry\n  ${INSTALL_COMMAND}`
    )
  }
  if (stderr.includes('ModuleNotFoundError')) {
    throw new Error(
      `The server's packages are not installed. Run:\n  ${INSTALL_COMMAND}`
    )
  }
  if (status !== 0) {
    throw new Error(stderr.trim())
  }
}

function buildUvicornCommand(application: string, port: number): string {
  return `poetry run uvicorn ${application} --port ${port} --log-level warning --timeout-graceful-shutdown 2`
}

/**
 * Creates, migrates and seeds the database, and returns the backend's
 * processes. Rejects with instructions if a prerequisite is missing.
 */
export async function prepareBackend(
  config: LauncherConfig
): Promise<ProcessGroup> {
  const { apiPort, dropboxPort } = config
  await assertPortsAreFree({ API_PORT: apiPort, DROPBOX_PORT: dropboxPort })
  const env = buildServerEnvironment(config)
  mkdirSync(config.dropboxDirectory, { recursive: true })
  prepareDatabase(env)

  const schedulePath = path.join(config.dataDirectory, 'celery-schedule')
  const commandsByName = {
    dropbox: buildUvicornCommand(
      '--app-dir ../dev/dropbox-server --factory dropbox_server.app:create_app_from_environment',
      dropboxPort
    ),
    api: buildUvicornCommand('obiter.asgi:app', apiPort),
    // Without exec, the shell exits on a signal and leaves the worker orphaned.
    worker: `exec poetry run celery --quiet --app obiter.worker worker --concurrency 1 --beat --schedule "${schedulePath}"`,
  }
  return {
    commands: Object.entries(commandsByName).map(([name, command]) => ({
      name,
      command,
      cwd: SERVER_DIRECTORY,
      env,
    })),
    ports: [apiPort, dropboxPort],
    addresses: {
      API: getLocalUrl(apiPort),
      'Dropbox stand-in': getLocalUrl(dropboxPort),
      'Dropbox directory': config.dropboxDirectory,
    },
  }
}
