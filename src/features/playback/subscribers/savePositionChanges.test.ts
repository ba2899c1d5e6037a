import { restartServices } from '../../../../test/fakes/createFakeServices'
import { createPlaybackFixture } from '../../../../test/support/createPlaybackFixture'
import { flushPromises } from '../../../../test/support/flushPromises'
import { createNumberedLines } from '../../../../test/support/outlines'
import { startFeatures } from '../../../../test/support/startFeatures'

it('resumes after 50 rows with frozen JS timers, no screen and a restart', async () => {
  const fixture = await createPlaybackFixture({
    lines: createNumberedLines(60),
    delaySec: 5,
  })
  await fixture.playRow('Rule 1')
  fixture.library.closeDocument(fixture.outlineId)
  await fixture.playUtterances(50)

  const services = await restartServices(fixture.services)
  const { listening } = await startFeatures(services)
  await listening.playOutline(fixture.outlineId)
  await flushPromises()

  expect(services.speechEngine.spokenTexts).toEqual(['Rule 51'])
})

describe('with three row changes before a save starts', () => {
  async function skipThreeRows() {
    const fixture = await createPlaybackFixture({
      lines: createNumberedLines(5),
    })
    await fixture.playRow('Rule 1')
    fixture.services.database.executedSql.length = 0
    for (let count = 0; count < 3; count += 1) fixture.controller.skipForward()
    await flushPromises()
    return fixture
  }

  it('saves the newest position', async () => {
    const { getDocument } = await skipThreeRows()

    expect(getDocument().outline.lastRowIndex).toBe(3)
  })

  it('writes once', async () => {
    const { services } = await skipThreeRows()

    expect(services.database.executedSql).toHaveLength(1)
  })
})

describe('with a full disk', () => {
  async function playWithFullDisk() {
    const fixture = await createPlaybackFixture({
      lines: createNumberedLines(5),
    })
    fixture.services.database.isDiskFull = true
    await fixture.playRow('Rule 1')
    return fixture
  }

  it('keeps playing', async () => {
    const fixture = await playWithFullDisk()

    await fixture.playUtterances(2)

    expect(fixture.speechEngine.spokenTexts).toEqual([
      'Rule 1',
      'Rule 2',
      'Rule 3',
    ])
  })

  it('says once that the position is not saved', async () => {
    const fixture = await playWithFullDisk()

    await fixture.playUtterances(2)

    expect(fixture.getNotice()).toEqual({
      id: 1,
      message:
        'Your place isn’t being saved. Free up some space on your phone.',
    })
  })

  it('saves again once there is space', async () => {
    const fixture = await playWithFullDisk()

    fixture.services.database.isDiskFull = false
    await fixture.playUtterances(1)

    expect(fixture.getDocument().outline.lastRowIndex).toBe(1)
  })
})
