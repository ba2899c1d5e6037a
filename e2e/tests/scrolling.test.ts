import { expect, test } from '../support/fixtures'

const LINES = Array.from({ length: 3000 }, (_, index) =>
  index % 50 === 0
    ? `Topic ${index}`
    : `\tRule ${index}${' applies here'.repeat(index % 7)}`
)

async function skipRows(app, rowCount) {
  await app.pressButtons(...Array(rowCount).fill('Next row'))
}

test.use({ isSpeechScripted: true })
test.beforeEach(({ app }) => app.importOutline('Torts.txt', LINES.join('\n')))

test('follows the current row down the list', async ({ app, page }) => {
  await app.pressButtons('Topic 0')

  await skipRows(app, 30)

  await expect(page.getByTestId('row-30')).toBeInViewport()
})

test('stops following once the user scrolls away', async ({ app, page }) => {
  // A row in the middle of the screen starts no scroll of the list's own.
  await app.pressButtons('Rule 7', 'Pause')
  await page.getByTestId('row-5').hover()
  await page.mouse.wheel(0, 3000)
  await app.getButton('Back to current row').waitFor()

  await skipRows(app, 3)

  await expect(page.getByTestId('row-10')).not.toBeInViewport()
})

test('opens a distant search result inside a collapsed section', async ({
  app,
  page,
}) => {
  await app.pressButtons(
    'Outline options',
    'Collapse all',
    'Search this outline'
  )
  await page.getByRole('textbox').fill('rule 2940')

  await app.getText('Topic 2900').tap()

  await expect(page.getByTestId('row-2940')).toBeInViewport()
})

test('returns from a distant row to the current one', async ({ app, page }) => {
  await app.pressButtons('Rule 7', 'Search this outline')
  await page.getByRole('textbox').fill('rule 2940')
  await app.getText('Topic 2900').tap()
  await expect(page.getByTestId('row-2940')).toBeInViewport()

  await app.pressButtons('Back to current row')

  await expect(page.getByTestId('row-7')).toBeInViewport()
})

test('shows the current row on returning from the Player', async ({
  app,
  page,
}) => {
  await app.pressButtons(
    'Topic 0',
    /^Open player/,
    'Next section',
    'Next section'
  )

  await app.pressButtons('Close player')

  await expect(page.getByTestId('row-100')).toBeInViewport()
})

test('opens an outline at its saved position', async ({ app, page }) => {
  await app.pressButtons('Search this outline')
  await page.getByRole('textbox').fill('rule 2940')
  await app.pressButtons('Play from Rule 2940', 'Pause', 'Cancel')

  await page.reload()
  await app.openOutline('Torts')

  await expect(page.getByTestId('row-2940')).toBeInViewport()
})
