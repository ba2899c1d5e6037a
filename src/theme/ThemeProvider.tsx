import type { PropsWithChildren, ReactNode } from 'react'
import { StatusBar, useColorScheme } from 'react-native'
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  PaperProvider,
} from 'react-native-paper'
import { useReducedMotion } from 'react-native-reanimated'
import { type Colors, darkColors, lightColors } from './colors'
import { fontFamilies } from './typography'
import { ColorsContext } from './useColors'

function createPaperTheme(baseTheme: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: {
        fontFamily: fontFamilies.sans,
        fontWeight: 'normal',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surfaceRaised,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSupporting,
      outlineVariant: colors.border,
      error: colors.error,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.inverseText,
      inversePrimary: colors.inversePrimary,
      backdrop: colors.backdrop,
      elevation: {
        ...baseTheme.colors.elevation,
        level3: colors.surfaceRaised,
      },
    },
  }
}

const lightPaperTheme = createPaperTheme(MD3LightTheme, lightColors)
const darkPaperTheme = createPaperTheme(MD3DarkTheme, darkColors)

/** Provides the colors and, through Paper, the safe-area insets. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const isDark = useColorScheme() === 'dark'
  const paperTheme = isDark ? darkPaperTheme : lightPaperTheme
  const animation = { scale: useReducedMotion() ? 0 : 1 }

  return (
    <ColorsContext value={isDark ? darkColors : lightColors}>
      <PaperProvider theme={{ ...paperTheme, animation }}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        {children}
      </PaperProvider>
    </ColorsContext>
  )
}
