import { setRowsCollapsed } from '@/features/outlines/documentEdits'
import { createPlaybackFixture } from '../../../test/support/createPlaybackFixture'
import { getExcludedTexts, getRowByText } from '../../../test/support/outlines'

describe('toggling a section', () => {
  it('offers Undo with the number of rows', async () => {
    const fixture = await createPlaybackFixture()

    await fixture.toggleExclusion('Breach')

    expect(fixture.getNotice()).toMatchObject({
      message: '5 rows excluded',
      action: { label: 'Undo' },
    })
  })

  it('keeps an earlier exclusion inside it', async () => {
    const fixture = await createPlaybackFixture()
    await fixture.toggleExclusion('Custom')

    await fixture.toggleExclusion('Breach')
    await fixture.toggleExclusion('Breach')

    expect(getExcludedTexts(fixture.getDocument())).toEqual(['Custom'])
  })

  it('includes it again on Undo', async () => {
    const fixture = await createPlaybackFixture()
    await fixture.toggleExclusion('Breach')

    await fixture.pressNoticeAction()

    expect(getExcludedTexts(fixture.getDocument())).toEqual([])
  })
})

describe('toggling a row inside an excluded section', () => {
  async function toggleInnerRow() {
    const fixture = await createPlaybackFixture()
    await fixture.toggleExclusion('Breach')
    await fixture.toggleExclusion('Custom')
    return fixture
  }

  it('names the section', async () => {
    const fixture = await toggleInnerRow()

    expect(fixture.getNotice()?.message).toBe(
      '“Breach” is excluded, with everything in it.'
    )
  })

  it('offers to include the section', async () => {
    const fixture = await toggleInnerRow()

    await fixture.pressNoticeAction()

    expect(getExcludedTexts(fixture.getDocument())).toEqual([])
  })
})

describe('playing an excluded row', () => {
  async function playExcludedRow() {
    const fixture = await createPlaybackFixture()
    await fixture.toggleExclusion('Custom')
    await fixture.playRow('Custom')
    return fixture
  }

  it('starts at the next playable row', async () => {
    const { speechEngine } = await playExcludedRow()

    expect(speechEngine.spokenTexts).toEqual(['Res ipsa loquitur'])
  })

  it('offers to include the row', async () => {
    const fixture = await playExcludedRow()

    expect(fixture.getNotice()).toMatchObject({
      message: 'That row is excluded.',
      action: { label: 'Include' },
    })
  })
})

describe('excluding during playback', () => {
  it('moves on at once from the row being spoken', async () => {
    const fixture = await createPlaybackFixture()
    await fixture.playRow('Custom')

    await fixture.toggleExclusion('Breach')

    expect(fixture.speechEngine.spokenTexts).toEqual(['Custom', 'Damages'])
  })

  it('stays silent while paused', async () => {
    const fixture = await createPlaybackFixture()
    await fixture.playRow('Custom')
    await fixture.sendRemoteCommand('pause')

    await fixture.toggleExclusion('Custom')

    expect(fixture.speechEngine.spokenTexts).toEqual(['Custom'])
  })

  it('skips a row excluded during the delay before it', async () => {
    const fixture = await createPlaybackFixture()
    await fixture.playRow('Custom')
    await fixture.finishUtterance()

    await fixture.toggleExclusion('Res ipsa loquitur')
    await fixture.runAction(() => fixture.audioSession.finishDelay())

    expect(fixture.speechEngine.spokenTexts).toEqual(['Custom', 'Damages'])
  })

  it('finishes when no playable row follows', async () => {
    const fixture = await createPlaybackFixture()
    await fixture.playRow('Battery')

    await fixture.toggleExclusion('Battery')

    expect(fixture.getStatus()).toBe('finished')
  })

  it('leaves a finished outline finished on Undo', async () => {
    const fixture = await createPlaybackFixture()
    await fixture.playRow('Harmful contact')
    await fixture.finishUtterance()

    await fixture.toggleExclusion('Battery')
    await fixture.pressNoticeAction()

    expect(fixture.getStatus()).toBe('finished')
  })

  it('returns to the row when the exclusion cannot be saved', async () => {
    const fixture = await createPlaybackFixture()
    await fixture.playRow('Custom')
    fixture.services.database.isDiskFull = true

    await fixture.toggleExclusion('Negligence')

    expect(fixture.getCurrentText()).toBe('Custom')
  })
})

it('does not exclude the rows of a collapsed section', async () => {
  const fixture = await createPlaybackFixture()
  await fixture.library.editDocument(fixture.outlineId, (document) =>
    setRowsCollapsed(document, [getRowByText(document, 'Battery')], true)
  )

  await fixture.playRow('Battery')
  await fixture.playUtterances(1)

  expect(fixture.speechEngine.spokenTexts).toEqual([
    'Battery',
    'Harmful contact',
  ])
})
