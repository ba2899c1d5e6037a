import type { AxiosInstance, AxiosRequestConfig } from 'axios'
import type { AuthorizationBrowser } from '@/services/AuthorizationBrowser'
import { type CloudFolder, CloudFolderError } from '@/services/CloudFolder'
import type { SecureStorage } from '@/services/KeyValueStorage'
import type { ApiSchemas } from '../ApiSchemas'
import { convertToCloudFolderError } from './convertToCloudFolderError'
import { waitForChangeEvent } from './waitForChangeEvent'

const TOKEN_KEY = 'dropboxToken'
// The server retries Dropbox's failures within one request.
const DROPBOX_TIMEOUT_MS = 60_000

type ApiCloudFolderOptions = {
  apiClient: AxiosInstance
  authorizationBrowser: AuthorizationBrowser
  secureStorage: SecureStorage
  /** The name under which the server knows this client's redirect URL. */
  redirectTarget: string
}

function readCompletionCode(redirectUrl: string): string {
  const { searchParams } = new URL(redirectUrl)
  const completionCode = searchParams.get('code')
  if (completionCode) return completionCode

  const isDeclined = searchParams.get('error') === 'access_denied'
  throw new CloudFolderError(isDeclined ? 'declined' : 'serverError')
}

function buildBearerConfig(token: string): AxiosRequestConfig {
  return { headers: { Authorization: `Bearer ${token}` } }
}

export function createApiCloudFolder({
  apiClient,
  authorizationBrowser,
  secureStorage,
  redirectTarget,
}: ApiCloudFolderOptions): CloudFolder {
  async function postRequest<ResponseBody>(
    url: string,
    body: object,
    config?: AxiosRequestConfig
  ): Promise<ResponseBody> {
    try {
      const fullConfig = { ...config, timeout: DROPBOX_TIMEOUT_MS }
      const { data } = await apiClient.post(url, body, fullConfig)
      // A proxy's page can have status 200; axios passes it on as a string.
      if (typeof data !== 'object') {
        throw new TypeError(`The response of ${url} has type ${typeof data}`)
      }
      return data
    } catch (error) {
      throw convertToCloudFolderError(error)
    }
  }

  async function getToken(): Promise<string> {
    const token = await secureStorage.getItem(TOKEN_KEY)
    if (token === null) throw new CloudFolderError('expired')
    return token
  }

  return {
    async connect() {
      const { authorizationUrl, appSecret } = await postRequest<
        ApiSchemas['AuthorizationResponse']
      >('/dropbox/authorizations', {
        redirectTarget,
      } satisfies ApiSchemas['AuthorizationRequest'])
      const redirectUrl =
        await authorizationBrowser.openAuthorization(authorizationUrl)
      if (redirectUrl === null) return null

      const { token, ...account } = await postRequest<
        ApiSchemas['LinkResponse']
      >('/dropbox/link', {
        appSecret,
        completionCode: readCompletionCode(redirectUrl),
      } satisfies ApiSchemas['LinkRequest'])
      await secureStorage.setItem(TOKEN_KEY, token)
      return account
    },

    async disconnect() {
      const token = await secureStorage.getItem(TOKEN_KEY)
      if (token === null) return
      await secureStorage.removeItem(TOKEN_KEY)
      // If this request fails, the server revokes the link when it expires.
      apiClient
        .delete('/dropbox/link', buildBearerConfig(token))
        .catch(() => {})
    },

    async listChanges(cursor) {
      const { renewedToken, ...changes } = await postRequest<
        ApiSchemas['ChangesResponse']
      >(
        '/dropbox/changes',
        { cursor } satisfies ApiSchemas['ChangesRequest'],
        buildBearerConfig(await getToken())
      )
      await secureStorage.setItem(TOKEN_KEY, renewedToken)
      return changes
    },

    async download(path) {
      const content = await postRequest<ArrayBuffer>(
        '/dropbox/download',
        { path } satisfies ApiSchemas['DownloadRequest'],
        { ...buildBearerConfig(await getToken()), responseType: 'arraybuffer' }
      )
      return new Uint8Array(content)
    },

    async waitForChange(cursor, signal) {
      const eventsUrl = apiClient.getUri({ url: '/dropbox/events' })
      const token = await getToken()
      await waitForChangeEvent(eventsUrl, { token, cursor }, signal)
    },
  }
}
