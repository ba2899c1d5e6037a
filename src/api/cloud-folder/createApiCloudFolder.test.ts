import { inspect } from 'node:util'
import { AxiosError, type InternalAxiosRequestConfig } from 'axios'
import {
  createAxiosAdapter,
  type FakeResponse,
} from '../../../test/fakes/createAxiosAdapter'
import { FakeKeyValueStorage } from '../../../test/fakes/FakeKeyValueStorage'
import { flushPromises } from '../../../test/support/flushPromises'
import { createApiClient } from '../createApiClient'
import { createApiCloudFolder } from './createApiCloudFolder'

const ACCOUNT = {
  accountId: 'dbid:1',
  accountLabel: 'student@example.com',
  directoryLabel: 'Apps/Obiter',
}
const RESPONSE_BODIES: Record<string, unknown> = {
  '/dropbox/authorizations': {
    authorizationUrl: 'https://dropbox.example/authorize',
    appSecret: 'app-secret',
  },
  '/dropbox/link': { token: 'new-token', ...ACCOUNT },
  '/dropbox/changes': {
    entries: [],
    cursor: 'cursor-2',
    isReset: false,
    renewedToken: 'renewed-token',
  },
  '/dropbox/download': Uint8Array.of(0xff, 0xfe, 0x44).buffer,
}

function createFixture(
  redirectUrl: string | null = 'obiter://dropbox?code=completion-code'
) {
  const handleRequest = jest.fn(
    ({ url }: InternalAxiosRequestConfig): FakeResponse => ({
      status: 200,
      data: RESPONSE_BODIES[url!],
    })
  )
  const apiClient = createApiClient('https://api.example')
  apiClient.defaults.adapter = createAxiosAdapter(handleRequest)
  const secureStorage = new FakeKeyValueStorage()
  secureStorage.values.set('dropboxToken', 'stored-token')

  return {
    handleRequest,
    cloudFolder: createApiCloudFolder({
      apiClient,
      authorizationBrowser: { openAuthorization: async () => redirectUrl },
      secureStorage,
      redirectTarget: 'app',
    }),
    getStoredToken: () => secureStorage.values.get('dropboxToken'),
    getRequests: () =>
      handleRequest.mock.calls.map(([request]) => ({
        route: `${request.method} ${apiClient.getUri(request)}`,
        authorization: request.headers.Authorization,
        body: request.data,
      })),
  }
}

function throwNetworkError(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK)
}

describe('connect', () => {
  it('finishes with the app secret and the code of the redirect', async () => {
    const { cloudFolder, getRequests } = createFixture()

    await cloudFolder.connect()

    expect(getRequests()).toEqual([
      {
        route: 'post https://api.example/dropbox/authorizations',
        body: '{"redirectTarget":"app"}',
      },
      {
        route: 'post https://api.example/dropbox/link',
        body: '{"appSecret":"app-secret","completionCode":"completion-code"}',
      },
    ])
  })

  it('returns the account without the token', async () => {
    expect(await createFixture().cloudFolder.connect()).toEqual(ACCOUNT)
  })

  it('keeps the token in secure storage', async () => {
    const { cloudFolder, getStoredToken } = createFixture()

    await cloudFolder.connect()

    expect(getStoredToken()).toBe('new-token')
  })

  it('resolves to null when the browser is closed', async () => {
    expect(await createFixture(null).cloudFolder.connect()).toBeNull()
  })

  it.each([
    ['access_denied', 'declined'],
    ['authorization_failed', 'serverError'],
  ])('maps the redirect error %s to %s', async (error, code) => {
    const { cloudFolder } = createFixture(`obiter://dropbox?error=${error}`)

    await expect(cloudFolder.connect()).rejects.toMatchObject({ code })
  })
})

describe('listChanges', () => {
  it('sends the token in a header and the cursor in the body', async () => {
    const { cloudFolder, getRequests } = createFixture()

    await cloudFolder.listChanges('cursor-1')

    expect(getRequests()).toEqual([
      {
        route: 'post https://api.example/dropbox/changes',
        authorization: 'Bearer stored-token',
        body: '{"cursor":"cursor-1"}',
      },
    ])
  })

  it('stores the renewed token', async () => {
    const { cloudFolder, getStoredToken } = createFixture()

    await cloudFolder.listChanges(null)

    expect(getStoredToken()).toBe('renewed-token')
  })

  it('keeps the token when a proxy answers with a web page', async () => {
    const { cloudFolder, getStoredToken, handleRequest } = createFixture()
    handleRequest.mockReturnValue({ status: 200, data: '<html></html>' })

    await expect(cloudFolder.listChanges(null)).rejects.toMatchObject({
      code: 'serverError',
    })

    expect(getStoredToken()).toBe('stored-token')
  })

  it.each([
    [401, 'invalid_token', 'expired'],
    [401, 'link_expired', 'expired'],
    [409, 'directory_too_large', 'tooManyFiles'],
    [429, 'rate_limited', 'serverError'],
    [502, 'dropbox_unavailable', 'serverError'],
    [503, 'dropbox_not_configured', 'notConfigured'],
  ])('maps status %i with %s to %s', async (status, serverCode, code) => {
    const { cloudFolder, handleRequest } = createFixture()
    handleRequest.mockReturnValue({ status, data: { code: serverCode } })

    await expect(cloudFolder.listChanges(null)).rejects.toMatchObject({ code })
  })

  it('maps an unreachable server to offline', async () => {
    const { cloudFolder, handleRequest } = createFixture()
    handleRequest.mockImplementation(throwNetworkError)

    await expect(cloudFolder.listChanges(null)).rejects.toMatchObject({
      code: 'offline',
    })
  })

  it('maps a missing token to expired', async () => {
    const { cloudFolder } = createFixture()
    await cloudFolder.disconnect()

    await expect(cloudFolder.listChanges(null)).rejects.toMatchObject({
      code: 'expired',
    })
  })

  it('rejects with an error that does not hold the token', async () => {
    const { cloudFolder, handleRequest } = createFixture()
    handleRequest.mockReturnValue({ status: 500 })

    const error = await cloudFolder.listChanges(null).catch((cause) => cause)

    expect(inspect(error, { depth: null })).not.toContain('stored-token')
  })
})

describe('download', () => {
  it('sends the token in a header and the path in the body', async () => {
    const { cloudFolder, getRequests } = createFixture()

    await cloudFolder.download('/Délits.txt')

    expect(getRequests()).toEqual([
      {
        route: 'post https://api.example/dropbox/download',
        authorization: 'Bearer stored-token',
        body: '{"path":"/Délits.txt"}',
      },
    ])
  })

  it('returns the bytes undecoded', async () => {
    const bytes = await createFixture().cloudFolder.download('/Torts.txt')

    expect([...bytes]).toEqual([0xff, 0xfe, 0x44])
  })
})

describe('disconnect', () => {
  it('asks the server to delete the link', async () => {
    const { cloudFolder, getRequests } = createFixture()

    await cloudFolder.disconnect()
    await flushPromises()

    expect(getRequests()).toEqual([
      {
        route: 'delete https://api.example/dropbox/link',
        authorization: 'Bearer stored-token',
      },
    ])
  })

  it('forgets the token when offline', async () => {
    const { cloudFolder, getStoredToken, handleRequest } = createFixture()
    handleRequest.mockImplementation(throwNetworkError)

    await cloudFolder.disconnect()

    expect(getStoredToken()).toBeUndefined()
  })
})
