import { readFileSync } from 'node:fs'
import path from 'node:path'
import { parseEnv } from 'node:util'
import { getLocalUrl } from './ports'
import { type LauncherConfig, PROJECT_DIRECTORY } from './readConfig'

/** Returns the server's development settings. The caller's variables win. */
export function buildServerEnvironment(
  config: LauncherConfig
): NodeJS.ProcessEnv {
  const envFilePath = path.join(PROJECT_DIRECTORY, 'dev/server.env')
  const dropboxUrl = getLocalUrl(config.dropboxPort)
  const previewUrl = getLocalUrl(config.previewPort)
  return {
    ...parseEnv(readFileSync(envFilePath, 'utf8')),
    PUBLIC_URL: getLocalUrl(config.apiPort),
    MEDIA_DIRECTORY: path.join(config.dataDirectory, 'media'),
    CORS_ORIGINS: JSON.stringify([
      previewUrl,
      `http://127.0.0.1:${config.previewPort}`,
    ]),
    DROPBOX__REDIRECT_TARGETS: JSON.stringify({
      app: 'obiter://dropbox',
      preview: `${previewUrl}/authorization-callback.html`,
    }),
    DROPBOX__WEB_URL: dropboxUrl,
    DROPBOX__API_URL: dropboxUrl,
    DROPBOX__CONTENT_URL: dropboxUrl,
    DROPBOX__NOTIFY_URL: dropboxUrl,
    ...process.env,
    DATABASE_URL: config.databaseUrl,
    DROPBOX_DIRECTORY: config.dropboxDirectory,
  }
}
