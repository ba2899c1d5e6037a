import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack'
import { type ReactNode, useState } from 'react'
import { SharedFileListener } from '@/features/import/SharedFileListener'
import AbbreviationsScreen from '@/screens/abbreviations/AbbreviationsScreen'
import AboutScreen from '@/screens/about/AboutScreen'
import ArticleScreen from '@/screens/about/ArticleScreen'
import LicensesScreen from '@/screens/about/LicensesScreen'
import DropboxScreen from '@/screens/dropbox/DropboxScreen'
import ImportScreen from '@/screens/import/ImportScreen'
import LibraryScreen from '@/screens/library/LibraryScreen'
import OutlineScreen from '@/screens/outline/OutlineScreen'
import PaywallScreen from '@/screens/paywall/PaywallScreen'
import PlayerScreen from '@/screens/player/PlayerScreen'
import RestoreScreen from '@/screens/restore/RestoreScreen'
import SearchScreen from '@/screens/search/SearchScreen'
import SettingsScreen from '@/screens/settings/SettingsScreen'
import TutorialsScreen from '@/screens/tutorials/TutorialsScreen'
import TutorialVideoScreen from '@/screens/tutorials/TutorialVideoScreen'
import VoicesScreen from '@/screens/voices/VoicesScreen'
import { useColors } from '@/theme/useColors'
import type { RootStackParamList } from './types'

const Stack = createNativeStackNavigator<RootStackParamList>()

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // The full-screen back gesture of iOS 26 competes with swipes and sliders.
  fullScreenGestureEnabled: false,
}

// A native modal would cover the sheets and dialogs, so these are cards.
const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
  // On iOS a downward drag dismisses the screen. It starts only in the top bar,
  // so that it does not compete with scroll views and sliders.
  gestureDirection: 'vertical',
  fullScreenGestureEnabled: true,
  gestureResponseDistance: { bottom: 112 },
}

export function RootNavigator(): ReactNode {
  const { background } = useColors()
  const [isReady, setIsReady] = useState(false)
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background },
  }

  return (
    <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="Outline" component={OutlineScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Voices" component={VoicesScreen} />
        <Stack.Screen name="Abbreviations" component={AbbreviationsScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="Article" component={ArticleScreen} />
        <Stack.Screen name="Dropbox" component={DropboxScreen} />
        <Stack.Screen name="Tutorials" component={TutorialsScreen} />
        <Stack.Group screenOptions={SLIDE_UP_OPTIONS}>
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Player" component={PlayerScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="TutorialVideo" component={TutorialVideoScreen} />
        </Stack.Group>
      </Stack.Navigator>
      {isReady && <SharedFileListener />}
    </NavigationContainer>
  )
}
