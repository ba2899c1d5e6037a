import { screen } from '@testing-library/react-native'
import { createFakeServices } from '../fakes/createFakeServices'
import { createVoice } from '../support/createVoice'
import { renderApp, renderOutline, restartApp } from '../support/renderApp'
import {
  dragSlider,
  listenToUtterances,
  pressButtons,
  pressControl,
  runAndSettle,
} from '../support/userActions'

async function renderWithVoices() {
  const services = await createFakeServices()
  services.speechEngine.voices = [
    createVoice('anna', { name: 'Anna', language: 'de-DE' }),
    createVoice('en-us-x-network', { requiresNetwork: true }),
    createVoice('en-us-x-local'),
    createVoice('zoe', { name: 'Zoe', isEnhanced: true }),
  ]
  return renderApp({ services, outlines: { Torts: ['D breached', 'P sued'] } })
}

describe('a change during playback applies from the next utterance', () => {
  async function openSettingsWhilePlaying() {
    const services = await renderOutline(['D breached', 'P sued'])
    await pressButtons('D breached', 'Back', 'Settings')
    return services
  }

  it('for the speed', async () => {
    const services = await openSettingsWhilePlaying()

    await dragSlider('Speed', 1.5)
    await listenToUtterances(services, 1)

    expect(services.speechEngine.utterances.map(({ speed }) => speed)).toEqual([
      1, 1.5,
    ])
  })

  it('for the delay', async () => {
    const services = await openSettingsWhilePlaying()

    await dragSlider('Pause after each row', 2)
    await listenToUtterances(services, 1)

    expect(services.audioSession.requestedDelaysSec).toEqual([2])
  })

  it('for the abbreviation switch', async () => {
    const services = await openSettingsWhilePlaying()

    await pressControl('switch', 'Expand abbreviations')
    await listenToUtterances(services, 1)

    expect(services.speechEngine.spokenTexts).toEqual([
      'defendant breached',
      'P sued',
    ])
  })
})

it('keeps the settings after a restart', async () => {
  const services = await renderWithVoices()
  await pressButtons('Settings', 'Increase Speed')
  await pressControl('switch', 'Expand abbreviations')
  await pressButtons('Voice, Default')
  await pressControl('radio', 'Anna')

  const { speechEngine } = await restartApp(services)
  speechEngine.voices = services.speechEngine.voices
  await pressButtons('Torts', 'P sued')

  expect(speechEngine.utterances).toMatchObject([
    { text: 'P sued', speed: 1.05, voiceId: 'anna' },
  ])
})

it('takes back and reports a change that cannot be saved', async () => {
  const { keyValueStorage } = await renderApp()
  await pressButtons('Settings')
  keyValueStorage.isDiskFull = true

  await pressControl('switch', 'Expand abbreviations')

  expect(
    screen.getByRole('switch', { name: 'Expand abbreviations' })
  ).toBeChecked()
  expect(screen.getByText(/^That change wasn’t saved/)).toBeOnTheScreen()
})

describe('the voice list', () => {
  async function openVoiceList() {
    const services = await renderWithVoices()
    await pressButtons('Settings', 'Voice, Default')
    return services
  }

  it('ranks and labels the voices', async () => {
    await openVoiceList()

    const [, first, second, third, fourth] = screen.getAllByRole('radio')

    expect(first).toHaveTextContent(/Zoe.*Enhanced/)
    expect(second).toHaveTextContent(/Voice 2/)
    expect(third).toHaveTextContent(/Voice 3.*Online voice/)
    expect(fourth).toHaveTextContent(/Anna/)
  })

  it('previews only the voice that was tapped last', async () => {
    const { speechEngine } = await openVoiceList()

    await pressControl('radio', 'Zoe')
    await pressControl('radio', 'Anna')

    expect(speechEngine.audibleUtterances).toMatchObject([{ voiceId: 'anna' }])
  })

  it('stops the preview when the user leaves', async () => {
    const { speechEngine } = await openVoiceList()
    await pressControl('radio', 'Zoe')

    await pressButtons('Back')

    expect(speechEngine.audibleUtterances).toEqual([])
  })

  it('reports a voice that does not speak', async () => {
    const { speechEngine } = await openVoiceList()
    await pressControl('radio', 'Zoe')

    await runAndSettle(() => speechEngine.failUtterance())

    expect(screen.getByText(/^That voice wouldn’t speak/)).toBeOnTheScreen()
  })

  it('offers to install a missing speech engine', async () => {
    const { speechEngine } = await renderApp()
    speechEngine.isInstalled = false

    await pressButtons('Settings', 'Voice, Default', 'Install')

    expect(speechEngine.installRequestCount).toBe(1)
  })
})

describe('a voice preview during playback', () => {
  async function previewWhilePlaying() {
    const services = await renderWithVoices()
    await pressButtons('Torts', 'P sued', 'Back', 'Settings', 'Voice, Default')
    await pressControl('radio', 'Anna')
    return services
  }

  it('pauses the outline', async () => {
    const { speechEngine } = await previewWhilePlaying()

    expect(speechEngine.audibleUtterances).toMatchObject([
      { text: 'The defendant owes the plaintiff a duty of reasonable care.' },
    ])
  })

  it('gives way to the outline, in the new voice, on Play', async () => {
    const { audioSession, speechEngine } = await previewWhilePlaying()

    await runAndSettle(() => audioSession.sendRemoteCommand('play'))

    expect(speechEngine.audibleUtterances).toMatchObject([
      { text: 'plaintiff sued', voiceId: 'anna' },
    ])
  })
})

describe('About', () => {
  beforeEach(async () => {
    await renderApp()
    await pressButtons('Settings', 'About')
  })

  it('shows the version', () => {
    expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible()
  })

  it('shows the text of a license', async () => {
    await pressButtons('Licenses', 'Literata')

    expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen()
  })
})

it('leads from Settings to the battery setting that stops background speech', async () => {
  const { device } = await renderApp()

  await pressButtons(
    'Settings',
    'Listening with the screen off',
    /^Open .*settings/
  )

  expect(device.openAppSettings).toHaveBeenCalled()
})
