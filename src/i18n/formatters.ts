import { format } from 'date-fns/format'
import { t } from 'i18next'

/** Returns "54 min" or "1 h 32 min". Less than a minute counts as one. */
export function formatDuration(durationSec: number): string {
  const totalMinutes = Math.max(
    Math.sign(durationSec),
    Math.round(durationSec / 60)
  )
  const hours = Math.floor(totalMinutes / 60)
  const minutes = totalMinutes % 60
  if (hours === 0) return t('units.minutes', { minutes })
  if (minutes === 0) return t('units.hours', { hours })
  return t('units.hoursAndMinutes', { hours, minutes })
}

/** Returns "1:05". */
export function formatClockTime(durationSec: number): string {
  const seconds = String(durationSec % 60).padStart(2, '0')
  return `${Math.floor(durationSec / 60)}:${seconds}`
}

/** Returns "1.0×" or "1.25×". */
export function formatSpeed(speed: number): string {
  return t('units.speed', { speed: speed.toFixed(2).replace(/0$/, '') })
}

/** Joins the parts of a caption, leaving out the absent ones. */
export function joinCaption(
  parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ')
}

/** Returns "February 9, 2027". */
export function formatDate(date: number | string): string {
  return format(date, 'MMMM d, yyyy')
}
