import {
  formatClockTime,
  formatDuration,
  formatSpeed,
  joinCaption,
} from './formatters'

it.each([
  [0, '0\u00a0min'],
  [5, '1\u00a0min'],
  [3240, '54\u00a0min'],
  [3590, '1\u00a0h'],
  [5520, '1\u00a0h 32\u00a0min'],
])('formats a duration of %d s as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText)
})

it('pads the seconds of a clock time', () => {
  expect(formatClockTime(185)).toBe('3:05')
})

it.each([
  [0.5, '0.5×'],
  [1, '1.0×'],
  [1.25, '1.25×'],
])('formats the speed %d as %s', (speed, expectedText) => {
  expect(formatSpeed(speed)).toBe(expectedText)
})

it('leaves the absent parts out of a caption', () => {
  expect(joinCaption(['File', false, '', null, '12 rows'])).toBe(
    'File · 12 rows'
  )
})
