import type { TokenContext } from '../getTokenContext'

/** Whether the token is between a volume and a page or section: "42 USC 1983". */
export function isReporterName({ before, after }: TokenContext): boolean {
  return /\d[\])]? $/.test(before) && /^ (§|\d)/.test(after)
}
