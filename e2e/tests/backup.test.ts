import { readFileSync } from 'node:fs'
import { expect, test } from '../support/fixtures'

test('a backup brings back a deleted outline with its exclusions', async ({
  app,
  page,
}) => {
  await app.importOutline('Torts.txt', 'Duty\nBreach')
  await app.swipeElement(app.getButton('Duty'), 140)
  const downloadPromise = page.waitForEvent('download')
  await app.pressButtons('Back', 'Settings', 'Back up library')
  const backupBytes = readFileSync(await (await downloadPromise).path())
  await app.pressButtons('Back', 'Options for Torts', 'Delete')
  await app.getText('Delete “Torts”?').waitFor()
  await app.pressButtons('Delete', 'Settings', 'Restore from a backup')

  await app.pickFile('backup.json', backupBytes, 'Choose a backup file')
  await app.pressButtons('Restore', 'Go to Library')
  await app.openOutline('Torts')

  await expect(app.getButton('Duty, excluded')).toBeVisible()
})
