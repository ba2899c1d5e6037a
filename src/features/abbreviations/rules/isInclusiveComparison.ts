import type { TokenContext } from '../getTokenContext'

/** Whether the token is the first character of "<=" or ">=". */
export function isInclusiveComparison({ token, after }: TokenContext): boolean {
  return (token === '<' || token === '>') && after.startsWith('=')
}
