export const FRAME_RATE = 30
export const FRAME_DURATION_MS = 1000 / FRAME_RATE
export const VIDEO_SIZE = { width: 720, height: 1280 }

/** In points. It leaves room for captions and avoids the compact layouts. */
export const SCREEN_SIZE = { width: 392, height: 740 }
export const SCREEN_SCALE = 1.5
