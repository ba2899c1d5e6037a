export type Haptics = {
  playTick(): void
}
