import type { Outline } from './Outline'
import type { PlayableTotals } from './PlayableIndex'

// System voices speak about 160 words a minute, or 15 characters a second,
// at speed 1.
const CHARACTERS_PER_SEC = 15

export type Pace = { speed: number; delaySec: number }

export function getEffectivePace(outline: Outline, globalPace: Pace): Pace {
  return {
    speed: outline.speedOverride ?? globalPace.speed,
    delaySec: outline.delayOverrideSec ?? globalPace.delaySec,
  }
}

export function estimateListeningSec(
  { rowCount, characterCount }: PlayableTotals,
  { speed, delaySec }: Pace
): number {
  return characterCount / (CHARACTERS_PER_SEC * speed) + rowCount * delaySec
}

export function estimateTotalSec(outline: Outline, globalPace: Pace): number {
  const totals = {
    rowCount: outline.playableRowCount,
    characterCount: outline.playableCharacterCount,
  }
  return estimateListeningSec(totals, getEffectivePace(outline, globalPace))
}

export function estimateRemainingSec(
  outline: Outline,
  globalPace: Pace
): number {
  const totals = {
    rowCount: outline.remainingRowCount,
    characterCount: outline.remainingCharacterCount,
  }
  return estimateListeningSec(totals, getEffectivePace(outline, globalPace))
}
