export const PLATFORM_NAMES = ['ios', 'android'] as const

export type PlatformName = (typeof PLATFORM_NAMES)[number]
