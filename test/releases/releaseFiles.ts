import { join } from 'node:path'

export const RELEASES_DIRECTORY = join(__dirname, '../fixtures/releases')

export function getReleasePaths(version: string) {
  const directory = join(RELEASES_DIRECTORY, version)
  return {
    directory,
    backup: join(directory, 'backup.json'),
    database: join(directory, 'database.sqlite'),
    keyValues: join(directory, 'key-values.json'),
  }
}
