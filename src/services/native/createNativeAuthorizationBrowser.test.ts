import type { AuthorizationBrowser } from '@/services/AuthorizationBrowser'
import { installNativeModules } from '../../../test/native/installNativeModules'
import {
  PLATFORM_NAMES,
  type PlatformName,
} from '../../../test/native/nativeRuntime'
import { flushPromises } from '../../../test/support/flushPromises'

const AUTHORIZATION_URL = 'https://api.example.com/authorize'
const REDIRECT_URL = 'obiter://dropbox?code=1'

async function createFixture(platformName: PlatformName) {
  const { browser } = await installNativeModules(platformName)
  const authorizationBrowser: AuthorizationBrowser = jest
    .requireActual('./createNativeAuthorizationBrowser')
    .createNativeAuthorizationBrowser()

  async function runAuthorization(performUserAction: () => Promise<void>) {
    const result = authorizationBrowser.openAuthorization(AUTHORIZATION_URL)
    await flushPromises()
    await performUserAction()
    return result
  }

  return { browser, runAuthorization }
}

describe.each(PLATFORM_NAMES)('authorization browser on %s', (platformName) => {
  it('opens the authorization URL and resolves to the redirect', async () => {
    const { browser, runAuthorization } = await createFixture(platformName)

    const url = await runAuthorization(() =>
      browser.followRedirect(REDIRECT_URL)
    )

    expect(browser.openedUrl).toBe(AUTHORIZATION_URL)
    expect(url).toBe(REDIRECT_URL)
  })

  it('resolves to null when the user closes the browser', async () => {
    const { browser, runAuthorization } = await createFixture(platformName)

    expect(await runAuthorization(browser.closeBrowser)).toBeNull()
  })

  it('does not return the redirect of an earlier attempt', async () => {
    const { browser, runAuthorization } = await createFixture(platformName)
    await runAuthorization(() => browser.followRedirect(REDIRECT_URL))

    expect(await runAuthorization(browser.closeBrowser)).toBeNull()
  })
})
