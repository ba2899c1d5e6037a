import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack'

/** A row to bring into view. Each navigation passes a new object. */
export type RowFocus = { rowIndex: number; shouldFollowPlayback: boolean }

export type RootStackParamList = {
  Library: undefined
  Import: undefined
  Outline: { outlineId: string; focus?: RowFocus }
  Search: { outlineId?: string }
  Player: undefined
  Settings: undefined
  Voices: undefined
  Abbreviations: undefined
  Restore: undefined
  About: undefined
  Licenses: undefined
  Article: { articleId: 'terms' | 'privacy' | 'lockScreenHelp' }
  Paywall: { pendingTitle?: string }
  Dropbox: undefined
  Tutorials: undefined
  TutorialVideo: { title: string; videoUrl: string }
}

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>

export type ScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>
