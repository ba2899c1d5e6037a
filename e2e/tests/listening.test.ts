import { expect, test } from '../support/fixtures'

const TORTS_TEXT = [
  'Duty',
  '\tD owes P a duty',
  'Breach',
  '\tHand formula',
  '\tCustom',
  'Damages',
  '\tActual harm',
].join('\n')

test.beforeEach(({ app }) => app.importOutline('Torts.txt', TORTS_TEXT))

test('speaks from the tapped row to the end, skipping a swiped section', async ({
  app,
}) => {
  await app.swipeElement(app.getButton('Breach'), 140)
  await app.pressButtons('D owes P a duty')

  await expect(app.getText('Finished')).toBeVisible({ timeout: 60_000 })
  expect(app.spokenTexts).toEqual([
    'defendant owes plaintiff a duty',
    'Damages',
    'Actual harm',
  ])
})

test('keeps an exclusion after a reload', async ({ app, page }) => {
  await app.swipeElement(app.getButton('Custom'), 140)
  await app.getText('Row excluded').waitFor()
  await app.pressButtons('Back')

  await page.reload()
  await app.openOutline('Torts')

  await expect(app.getButton('Custom, excluded')).toBeVisible()
})

test('ignores a swipe that stops short of the threshold', async ({ app }) => {
  await app.swipeElement(app.getButton('Custom'), 40)
  await app.swipeElement(app.getButton('Actual harm'), 140)

  await expect(app.getText(/^7 rows · 1 excluded/)).toBeVisible()
})

test('asks before deleting an outline that is swiped left', async ({ app }) => {
  await app.pressButtons('Back')

  await app.swipeElement(app.getButton(/^Torts File/), -140)

  await expect(app.getText('Delete “Torts”?')).toBeVisible()
})

test.describe('with speech that ends on command', () => {
  test.use({ isSpeechScripted: true })

  test('offers to resume at the last row after a reload', async ({
    app,
    page,
  }) => {
    await app.pressButtons('Custom', 'Pause', 'Back')

    await page.reload()
    await app.openOutline('Torts')

    await expect(app.getText('Resume at row 5')).toBeVisible()
  })

  test('does not play a row that is swiped with the mouse', async ({
    app,
    page,
  }) => {
    await app.getButton('Custom').hover({ position: { x: 100, y: 20 } })
    await page.mouse.down()
    const { y } = await app.getButton('Custom').boundingBox()
    await page.mouse.move(240, y + 20, { steps: 10 })
    await page.mouse.up()
    await app.pressButtons('Damages')

    await expect.poll(() => app.spokenTexts).toEqual(['Damages'])
  })

  test('repeats the interrupted row when a call ends', async ({ app }) => {
    await app.pressButtons('Custom')
    await expect.poll(() => app.spokenTexts).toHaveLength(1)

    await app.simulateEvent('Start a call')
    await app.simulateEvent('End the call')

    await expect.poll(() => app.spokenTexts).toEqual(['Custom', 'Custom'])
  })

  test('moves to the row that the position slider is dragged to', async ({
    app,
    page,
  }) => {
    await app.pressButtons('Duty', /^Open player/)

    await app.swipeElement(page.getByRole('slider', { name: 'Position' }), 320)

    await expect.poll(() => app.spokenTexts).toEqual(['Duty', 'Actual harm'])
  })
})
