import type { CloudEntry } from '@/services/CloudFolder'
import {
  createDropboxFixture,
  getFileStatuses,
} from '../../../test/support/createDropboxFixture'
import {
  describeLibrary,
  excludeRow,
} from '../../../test/support/libraryContent'
import { applyCloudChanges } from './applyCloudChanges'

async function syncOutlineWithExclusion() {
  const fixture = await createDropboxFixture({
    '/1L/Torts.txt': 'Duty\nBreach',
  })
  await excludeRow(fixture.library, 'Torts', 'Duty')
  return fixture
}

it.each(['/~$Torts.docx', '/._Torts.txt', '/Syllabus.pdf'])(
  'ignores %s',
  async (path) => {
    const { features } = await createDropboxFixture({ [path]: 'Duty' })

    expect(getFileStatuses(features)).toEqual({})
  }
)

it.each(['/Torts.TXT', '/Torts.md', '/Année 1/Délits.txt'])(
  'imports %s',
  async (path) => {
    const { features } = await createDropboxFixture({ [path]: 'Duty' })

    expect(getFileStatuses(features)).toEqual({ [path]: 'upToDate' })
  }
)

describe('a file that changes its path or id', () => {
  it.each([
    ['renamed', '/1L/Negligence.txt', 'Negligence: Duty (excluded), Breach'],
    ['moved', '/Bar/Torts.txt', 'Torts: Duty (excluded), Breach'],
    [
      'renamed in letter case only',
      '/1L/TORTS.txt',
      'TORTS: Duty (excluded), Breach',
    ],
  ])('stays the same outline when %s', async (_, targetPath, expected) => {
    const { cloudFolder, dropbox, library } = await syncOutlineWithExclusion()
    cloudFolder.moveFile('/1L/Torts.txt', targetPath)

    await dropbox.syncFolder()

    expect(await describeLibrary(library)).toEqual([expected])
  })

  it('stays one file when its new path is listed before the deletion', async () => {
    const { dropbox } = await syncOutlineWithExclusion()
    const { files } = dropbox.state.store.getState()
    const entries: CloudEntry[] = [
      {
        ...files[0],
        type: 'file',
        path: '/Torts.txt',
        pathLower: '/torts.txt',
      },
    ]

    const changedFiles = applyCloudChanges(files, {
      entries,
      cursor: '2',
      isReset: false,
    })

    expect(changedFiles.map(({ path }) => path)).toEqual(['/Torts.txt'])
  })

  it('stays the same outline when an editor saves by replacing it', async () => {
    const { cloudFolder, dropbox, library } = await syncOutlineWithExclusion()
    cloudFolder.moveFile('/1L/Torts.txt', '/1L/~WRL0001.tmp')
    await dropbox.syncFolder()
    cloudFolder.writeFile('/1L/Torts.txt', 'Duty\nDamages')

    await dropbox.syncFolder()

    expect(await describeLibrary(library)).toEqual([
      'Torts: Duty (excluded), Damages',
    ])
  })

  it('does not take its outline back from the file that replaced it', async () => {
    const { cloudFolder, dropbox, library } = await syncOutlineWithExclusion()
    cloudFolder.moveFile('/1L/Torts.txt', '/1L/Torts.bak')
    cloudFolder.writeFile('/1L/Torts.txt', '')
    await dropbox.syncFolder()
    cloudFolder.moveFile('/1L/Torts.bak', '/1L/Old.txt')
    cloudFolder.writeFile('/1L/Torts.txt', 'Duty\nDamages')

    await dropbox.syncFolder()

    expect(await describeLibrary(library)).toEqual([
      'Torts: Duty (excluded), Damages',
      'Old: Duty, Breach',
    ])
  })
})

describe('a removal', () => {
  it.each(['/1L/Torts.txt', '/1L'])(
    'of %s marks the outline and keeps it',
    async (path) => {
      const { cloudFolder, dropbox, library } = await syncOutlineWithExclusion()
      cloudFolder.deletePath(path)

      await dropbox.syncFolder()

      expect(library.getOutlines()).toMatchObject([
        { title: 'Torts', isRemovedInDropbox: true },
      ])
    }
  )

  it('of a directory spares a directory whose name starts the same', async () => {
    const { cloudFolder, dropbox, features } = await syncOutlineWithExclusion()
    cloudFolder.deletePath('/1')

    await dropbox.syncFolder()

    expect(getFileStatuses(features)).toEqual({ '/1L/Torts.txt': 'upToDate' })
  })

  it('is found in a full listing that lacks the file', async () => {
    const { cloudFolder, dropbox, features } = await syncOutlineWithExclusion()
    await dropbox.disconnectAccount()
    cloudFolder.deletePath('/1L')

    await dropbox.connectAccount()

    expect(getFileStatuses(features)).toEqual({ '/1L/Torts.txt': 'removed' })
  })

  it('is undone when the file returns', async () => {
    const { cloudFolder, dropbox, library } = await syncOutlineWithExclusion()
    cloudFolder.deletePath('/1L')
    await dropbox.syncFolder()
    cloudFolder.writeFile('/1L/Torts.txt', 'Duty\nBreach')

    await dropbox.syncFolder()

    expect(library.getOutlines()).toMatchObject([{ isRemovedInDropbox: false }])
  })
})
