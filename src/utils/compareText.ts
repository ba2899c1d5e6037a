/** Compares by code unit; on Android each `localeCompare` is a slow JNI call. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0
  return left < right ? -1 : 1
}
