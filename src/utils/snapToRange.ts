export type NumberRange = { min: number; max: number; step: number }

/** Returns the nearest step of `range`, without floating-point residue. */
export function snapToRange(value: number, range: NumberRange): number {
  const steppedValue = Math.round(value / range.step) * range.step
  const clampedValue = Math.min(range.max, Math.max(range.min, steppedValue))
  return Number(clampedValue.toFixed(2))
}
