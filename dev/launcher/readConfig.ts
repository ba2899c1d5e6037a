import path from 'node:path'
import { z } from 'zod'

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..')

const DEFAULT_DATABASE_NAME = 'obiter_dev'

const portSchema = z.coerce.number().int().min(1).max(65535)
const environmentSchema = z.object({
  API_PORT: portSchema.default(8000),
  DROPBOX_PORT: portSchema.default(8001),
  METRO_PORT: portSchema.default(8081),
  PREVIEW_PORT: portSchema.default(5173),
  DATA_DIRECTORY: z.string().default('.data'),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/ })
    .default('postgresql://localhost:5432'),
  DATABASE_NAME: z.string().optional(),
})

export type LauncherConfig = {
  apiPort: number
  dropboxPort: number
  metroPort: number
  previewPort: number
  dataDirectory: string
  dropboxDirectory: string
  databaseUrl: string
}

/** Reads the launcher's environment variables; throws if one is invalid. */
export function readConfig(environment: NodeJS.Dict<string>): LauncherConfig {
  const { data, error } = environmentSchema.safeParse(environment)
  if (error) {
    throw new Error(`Invalid environment variable:\n${z.prettifyError(error)}`)
  }
  const databaseUrl = new URL(data.DATABASE_URL)
  const databaseName =
    data.DATABASE_NAME || databaseUrl.pathname.slice(1) || DEFAULT_DATABASE_NAME
  databaseUrl.pathname = `/${databaseName}`
  const dataDirectory = path.resolve(PROJECT_DIRECTORY, data.DATA_DIRECTORY)
  return {
    apiPort: data.API_PORT,
    dropboxPort: data.DROPBOX_PORT,
    metroPort: data.METRO_PORT,
    previewPort: data.PREVIEW_PORT,
    dataDirectory,
    dropboxDirectory: path.join(dataDirectory, 'dropbox'),
    databaseUrl: databaseUrl.href,
  }
}
