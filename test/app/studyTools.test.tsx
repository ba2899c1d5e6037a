import { screen } from '@testing-library/react-native'
import { renderPlayer } from '../support/renderApp'
import { getButton } from '../support/screenQueries'
import {
  listenToUtterances,
  pressButtons,
  pressControl,
  runAndSettle,
} from '../support/userActions'

describe('Quiz me', () => {
  const ROW_TEXT = 'Battery: harmful contact'

  async function playPrompt() {
    const services = await renderPlayer('Preface', [
      'Preface',
      ROW_TEXT,
      'Assault',
    ])
    await pressControl('switch', 'Quiz me')
    await listenToUtterances(services, 1)
    await runAndSettle(() => services.speechEngine.finishUtterance())
    return services
  }

  it('is off by default', async () => {
    await renderPlayer('Duty')

    expect(screen.getByRole('switch', { name: 'Quiz me' })).not.toBeChecked()
  })

  it('shows the prompt without the answer or the next row', async () => {
    await playPrompt()

    expect(screen.getByText('Battery:')).toBeVisible()
    expect(screen.queryByText(/harmful contact|Assault/)).toBeNull()
  })

  it('hides the answer in the mini player too', async () => {
    await playPrompt()

    await pressButtons('Close player')

    expect(getButton(/^Open player/)).not.toHaveTextContent(/harmful contact/)
  })

  it('counts the thinking time down', async () => {
    const { audioSession } = await playPrompt()

    audioSession.advanceClock(1)
    await runAndSettle(() => jest.advanceTimersByTime(1000))

    expect(screen.getByText('Your turn · 3 s')).toBeVisible()
  })

  it('shows the answer when it is spoken', async () => {
    const { audioSession } = await playPrompt()

    await runAndSettle(() => audioSession.advanceClock(4))

    expect(screen.getByText(ROW_TEXT)).toBeVisible()
  })

  it('ends the wait on Reveal', async () => {
    const { speechEngine } = await playPrompt()

    await pressButtons('Reveal')

    expect(speechEngine.spokenTexts.slice(-2)).toEqual([
      'Battery:',
      'harmful contact',
    ])
  })

  it('highlights a word of the answer in the whole row', async () => {
    const { speechEngine } = await playPrompt()
    await pressButtons('Reveal')

    await runAndSettle(() => speechEngine.reportWord('contact'))

    expect(screen.getByTestId('highlight')).toHaveTextContent('contact')
  })
})

describe('"I know this"', () => {
  it('moves on to the next row', async () => {
    const { speechEngine } = await renderPlayer('Custom')

    await pressButtons('I know this')

    expect(speechEngine.spokenTexts).toEqual(['Custom', 'Res ipsa loquitur'])
  })

  it('excludes the row', async () => {
    await renderPlayer('Custom')

    await pressButtons('I know this', 'Show in outline')

    expect(screen.getByLabelText('Custom, excluded')).toBeVisible()
  })

  it('returns to the row on Undo', async () => {
    const { speechEngine } = await renderPlayer('Custom')

    await pressButtons('I know this', 'Undo')

    expect(speechEngine.spokenTexts).toEqual([
      'Custom',
      'Res ipsa loquitur',
      'Custom',
    ])
  })
})

describe('the sleep timer', () => {
  it.each([
    ['15 minutes', '5 min'],
    ['30 minutes', '20 min'],
    ['1 hour', '50 min'],
  ])('set to %s shows %s after ten minutes', async (name, expectedText) => {
    const { audioSession } = await renderPlayer('Custom')
    await pressButtons('Sleep timer', name)

    audioSession.advanceClock(600)
    await runAndSettle(() => jest.advanceTimersByTime(1000))

    expect(screen.getByText(expectedText)).toBeVisible()
  })

  it('pauses at the end of the section', async () => {
    const services = await renderPlayer('Res ipsa loquitur')
    await pressButtons('Sleep timer', 'End of this section')

    await listenToUtterances(services, 1)

    expect(getButton('Play')).toBeVisible()
  })

  it('can be switched off again', async () => {
    const services = await renderPlayer('Res ipsa loquitur')
    await pressButtons('Sleep timer', 'End of this section')

    await pressButtons('Sleep timer, Section end', 'Off')
    await listenToUtterances(services, 1)

    expect(services.speechEngine.spokenTexts.at(-1)).toBe('Damages')
  })
})
