import { readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { BACKEND_ENVIRONMENT } from './environment'

const { DATA_DIRECTORY } = BACKEND_ENVIRONMENT
const DROPBOX_DIRECTORY = path.join(DATA_DIRECTORY, 'dropbox')

/** Replaces the file in one step, so that no sync sees it half written. */
export function writeDropboxFile(fileName: string, text: string): void {
  const temporaryPath = path.join(DATA_DIRECTORY, 'pending-write')
  writeFileSync(temporaryPath, text)
  renameSync(temporaryPath, path.join(DROPBOX_DIRECTORY, fileName))
}

export function deleteDropboxFile(fileName: string): void {
  rmSync(path.join(DROPBOX_DIRECTORY, fileName))
}

export function clearDropboxDirectory(): void {
  readdirSync(DROPBOX_DIRECTORY).forEach(deleteDropboxFile)
}
