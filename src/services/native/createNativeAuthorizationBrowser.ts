import { Linking } from 'react-native'
import { InAppBrowser } from 'react-native-inappbrowser-reborn'
import type { AuthorizationBrowser } from '@/services/AuthorizationBrowser'

const REDIRECT_URL = 'obiter://dropbox'

export function createNativeAuthorizationBrowser(): AuthorizationBrowser {
  return {
    async openAuthorization(authorizationUrl) {
      // When the browser is dismissed on Android, the library reports the
      // activity's last URL, which may be the redirect of an earlier attempt.
      const staleUrl = await Linking.getInitialURL()
      const result = await InAppBrowser.openAuth(
        authorizationUrl,
        REDIRECT_URL,
        {
          // Keeps the Android tab open while the user fetches a two-step code.
          showInRecents: true,
        }
      )
      return result.type === 'success' && result.url !== staleUrl
        ? result.url
        : null
    },
  }
}
