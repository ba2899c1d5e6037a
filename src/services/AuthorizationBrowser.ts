export type AuthorizationBrowser = {
  /**
   * Opens `authorizationUrl` and resolves to the URL that redirected back to
   * the app, or to null when the user closes the browser.
   */
  openAuthorization(authorizationUrl: string): Promise<string | null>
}
