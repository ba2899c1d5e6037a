export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 }

export const radii = { small: 8, button: 12, card: 16, sheet: 24, round: 999 }

export const MIN_TOUCH_SIZE = 44
export const MAIN_BUTTON_HEIGHT = 52
export const MAX_CONTENT_WIDTH = 680
export const DISABLED_OPACITY = 0.4
export const ANIMATION_DURATION_MS = 200
