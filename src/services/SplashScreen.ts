export type SplashScreen = {
  hideSplash(): Promise<void>
}
