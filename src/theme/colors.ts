export const lightColors = {
  background: '#FFFFFF',
  surface: '#F5F6FB',
  surfaceRaised: '#FFFFFF',
  border: '#E2E5EE',
  text: '#141A2E',
  textSupporting: '#555E74',
  textMuted: '#61697F',
  primary: '#2F45C5',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E8EBFF',
  rowHighlight: '#FFF5CC',
  wordHighlight: '#FFD84D',
  onWordHighlight: '#141A2E',
  error: '#B81D2C',
  errorContainer: '#FFE9E7',
  warning: '#8A4500',
  warningContainer: '#FFF0DF',
  success: '#17693F',
  successContainer: '#E3F5EA',
  inverseSurface: '#1E2439',
  inverseText: '#EEF0F8',
  inversePrimary: '#A3B2FF',
  onCover: '#FFFFFF',
  coverTrim: '#F2CF73',
  coverSpine: 'rgba(0, 0, 0, 0.22)',
  coverOverlay: 'rgba(255, 255, 255, 0.22)',
  pressed: 'rgba(20, 26, 46, 0.1)',
  backdrop: 'rgba(14, 18, 32, 0.5)',
  shadow: 'rgba(20, 26, 46, 0.12)',
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors
/** A color that has a matching container color. */
export type Tone = 'primary' | 'success' | 'warning' | 'error'

export const darkColors: Colors = {
  ...lightColors,
  background: '#0E1220',
  surface: '#181D30',
  surfaceRaised: '#1E2439',
  border: '#2C334C',
  text: '#EEF0F8',
  textSupporting: '#A9B1CA',
  textMuted: '#9098B2',
  primary: '#A3B2FF',
  onPrimary: '#0E1220',
  primaryContainer: '#242C58',
  rowHighlight: '#332F18',
  error: '#FF9C96',
  errorContainer: '#41191D',
  warning: '#FFC68A',
  warningContainer: '#3A2812',
  success: '#86DDAB',
  successContainer: '#15321F',
  inverseSurface: '#EEF0F8',
  inverseText: '#141A2E',
  inversePrimary: '#2F45C5',
  pressed: 'rgba(238, 240, 248, 0.12)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.4)',
}

export const COVER_COLORS = [
  '#9B2C3A',
  '#27408B',
  '#1F6150',
  '#7A4A1E',
  '#5B3A8E',
]

export function getCoverColor(colorIndex: number): string {
  return COVER_COLORS[colorIndex % COVER_COLORS.length]
}
