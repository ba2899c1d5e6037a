import { COVER_COLORS, darkColors, lightColors } from './colors'

const WCAG_AA_CONTRAST = 4.5

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [
    'background',
    'surface',
    'surfaceRaised',
    'primaryContainer',
    'rowHighlight',
  ],
  textSupporting: [
    'background',
    'surface',
    'surfaceRaised',
    'primaryContainer',
    'rowHighlight',
  ],
  textMuted: ['background', 'primaryContainer', 'rowHighlight'],
  primary: ['background', 'surface', 'surfaceRaised', 'primaryContainer'],
  onPrimary: ['primary', 'error', 'success'],
  onWordHighlight: ['wordHighlight'],
  error: ['background', 'surface', 'surfaceRaised', 'errorContainer'],
  warning: ['background', 'surface', 'warningContainer'],
  success: ['surface', 'primaryContainer', 'successContainer'],
  inverseText: ['inverseSurface'],
  inversePrimary: ['inverseSurface'],
}
const COLOR_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(
  ([textColor, backgrounds]) =>
    backgrounds.map((background) => [textColor, background])
)

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const value = parseInt(digits, 16) / 255
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  it.each(COLOR_PAIRS)(
    'shows %s on %s with AA contrast',
    (textColor, background) => {
      expect(
        calculateContrast(colors[textColor], colors[background])
      ).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST)
    }
  )
})

it.each(COVER_COLORS)(
  'shows a monogram on the %s cover with AA contrast',
  (coverColor) => {
    expect(
      calculateContrast(lightColors.onCover, coverColor)
    ).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST)
  }
)
