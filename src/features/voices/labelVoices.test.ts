import { createVoice } from '../../../test/support/createVoice'
import { labelVoices } from './labelVoices'

it('numbers the unnamed voices of each language', () => {
  const voices = labelVoices([
    createVoice('en-us-x-iob-local'),
    createVoice('en-us-x-sfg-local'),
    createVoice('en-gb-x-rjs-local', { language: 'en-GB' }),
  ])

  expect(voices.map(({ label }) => label)).toEqual([
    'Voice 1',
    'Voice 2',
    'Voice 1',
  ])
})

it.each([
  ['fr-CA', 'French (Canada)'],
  ['de', 'German'],
  ['es-419', 'Spanish'],
  ['xx-ZZ', 'xx (ZZ)'],
])('names the language %s as %s', (language, expected) => {
  const [voice] = labelVoices([createVoice('voice', { language })])

  expect(voice.languageLabel).toBe(expected)
})
