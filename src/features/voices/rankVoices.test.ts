import { createVoice } from '../../../test/support/createVoice'
import { rankVoices } from './rankVoices'

it.each([
  ['en-US', ['en-US', 'en-AU', 'de-DE', 'fr-CA', 'fr-FR']],
  ['en-US-u-hc-h23', ['en-US', 'en-AU', 'de-DE', 'fr-CA', 'fr-FR']],
  ['fr-FR', ['fr-FR', 'fr-CA', 'en-AU', 'en-US', 'de-DE']],
])('puts the language of the locale %s first', (locale, expected) => {
  const voices = ['de-DE', 'en-AU', 'en-US', 'fr-CA', 'fr-FR'].map((language) =>
    createVoice(language, { language })
  )

  expect(rankVoices(voices, locale).map(({ id }) => id)).toEqual(expected)
})

it('puts enhanced voices first and network voices last', () => {
  const voices = [
    createVoice('network', { isEnhanced: true, requiresNetwork: true }),
    createVoice('compact'),
    createVoice('enhanced', { isEnhanced: true }),
  ]

  expect(rankVoices(voices, 'en-US').map(({ id }) => id)).toEqual([
    'enhanced',
    'compact',
    'network',
  ])
})
