import type { AuthorizationBrowser } from '@/services/AuthorizationBrowser'

const CLOSE_POLL_INTERVAL_MS = 300

/** public/authorization-callback.html posts the redirect URL to its opener. */
export const popupAuthorizationBrowser: AuthorizationBrowser = {
  openAuthorization: (authorizationUrl) =>
    new Promise((resolve) => {
      const popup = window.open(
        authorizationUrl,
        '_blank',
        'width=420,height=640'
      )
      const intervalId = setInterval(() => {
        if (!popup || popup.closed) finishAuthorization(null)
      }, CLOSE_POLL_INTERVAL_MS)

      function handleMessage({ source, origin, data }: MessageEvent): void {
        if (source === popup && origin === location.origin)
          finishAuthorization(data)
      }

      function finishAuthorization(redirectUrl: string | null): void {
        clearInterval(intervalId)
        window.removeEventListener('message', handleMessage)
        popup?.close()
        resolve(redirectUrl)
      }

      window.addEventListener('message', handleMessage)
    }),
}
