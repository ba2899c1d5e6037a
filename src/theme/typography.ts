import { Platform, type TextStyle } from 'react-native'

export const fontFamilies = {
  sans: 'Inter-Regular',
  sansMedium: 'Inter-Medium',
  sansSemiBold: 'Inter-SemiBold',
  serif: 'Literata-Regular',
  serifSemiBold: 'Literata-SemiBold',
  monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
}

function createTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number
): Required<Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight'>> {
  return { fontFamily, fontSize, lineHeight }
}

/**
 * The serif is for titles and the student's own text. Android clips its
 * descenders at a lineHeight below 1.33 times the fontSize.
 */
export const typography = {
  display: createTextStyle(fontFamilies.serifSemiBold, 30, 40),
  title: createTextStyle(fontFamilies.serifSemiBold, 22, 30),
  playerLarge: createTextStyle(fontFamilies.serif, 28, 40),
  playerMedium: createTextStyle(fontFamilies.serif, 22, 32),
  playerSmall: createTextStyle(fontFamilies.serif, 18, 27),
  rowTopSection: createTextStyle(fontFamilies.serifSemiBold, 18, 24),
  rowSection: createTextStyle(fontFamilies.serifSemiBold, 16, 23),
  row: createTextStyle(fontFamilies.serif, 16, 23),
  heading: createTextStyle(fontFamilies.sansSemiBold, 16, 22),
  bodyStrong: createTextStyle(fontFamilies.sansSemiBold, 15, 20),
  bodyMedium: createTextStyle(fontFamilies.sansMedium, 15, 20),
  body: createTextStyle(fontFamilies.sans, 15, 20),
  captionStrong: createTextStyle(fontFamilies.sansSemiBold, 13, 18),
  caption: createTextStyle(fontFamilies.sans, 13, 18),
  footnote: createTextStyle(fontFamilies.sans, 11, 14),
  code: createTextStyle(fontFamilies.monospace, 13, 18),
}

export type TextVariant = keyof typeof typography
