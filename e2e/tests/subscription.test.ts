import { expect, test } from '../support/fixtures'

test.beforeEach(async ({ app }) => {
  for (const title of ['Torts', 'Contracts']) {
    await app.importOutline(`${title}.txt`, 'Elements')
    await app.pressButtons('Back')
  }
})

async function buyFiveMonthly(app) {
  await app.page.getByRole('tab', { name: 'Monthly' }).tap()
  await app.pressButtons('Buy for $2.99 a month', 'Continue')
}

test('opens the Paywall instead of adding a third free outline', async ({
  app,
}) => {
  await app.pickFile('Evidence.txt', 'Hearsay')
  await app.pressButtons('Save')
  await app.getText('Room for every class').waitFor()

  await app.pressButtons('Close', 'Close')

  await expect(app.getText('2 of 2 outlines')).toBeVisible()
})

test('raises the quota after a purchase', async ({ app }) => {
  await app.pressButtons('2 of 2 outlines')

  await buyFiveMonthly(app)

  await expect(app.getText('2 of 5 outlines')).toBeVisible()
})

test('continues the third import after a purchase', async ({ app }) => {
  await app.pickFile('Evidence.txt', 'Hearsay')
  await app.pressButtons('Save')

  await buyFiveMonthly(app)
  await app.pressButtons('Back')

  await expect(app.getText('3 of 5 outlines')).toBeVisible()
})
