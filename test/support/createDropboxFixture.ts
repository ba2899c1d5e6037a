import type { Features } from '@/features/createFeatures'
import {
  findLinkedOutline,
  getFileStatus,
} from '@/features/dropbox/getFileStatus'
import type { PaidTier } from '@/services/Billing'
import { createFakeServices } from '../fakes/createFakeServices'
import { startFeatures } from './startFeatures'

export const TORTS_FILE = { '/Torts.txt': 'Duty\nBreach' }
/** One more than the free tier holds. */
export const THREE_FILES = {
  '/A.txt': 'Duty',
  '/B.txt': 'Offer',
  '/C.txt': 'Hearsay',
}

/** Connects a Dropbox that holds `files`, keyed by path, and syncs it. */
export async function createDropboxFixture(
  files: Record<string, string>,
  tier?: PaidTier
) {
  const services = await createFakeServices()
  const { billing, cloudFolder } = services
  if (tier) billing.grantTier(tier)
  for (const [path, text] of Object.entries(files)) {
    cloudFolder.writeFile(path, text)
  }
  const features = await startFeatures(services)
  await features.dropbox.connectAccount()
  return { ...features, features, services, cloudFolder }
}

/** Returns the status of each tracked file, keyed by path. */
export function getFileStatuses({ dropbox, library }: Features) {
  return Object.fromEntries(
    dropbox.state.store.getState().files.map((file) => {
      const outline = findLinkedOutline(library.getOutlines(), file)
      return [file.path, getFileStatus(file, outline, library.canAddOutline())]
    })
  )
}
