/** One interpretation of a label: "i." is the ninth letter or Roman one. */
export type Numeral = {
  /** The first label of the same list, such as "I.", "(a)" or "1)". */
  style: string
  ordinal: number
}

export type Label = {
  text: string
  /** Ordered from the most likely interpretation. */
  numerals: Numeral[]
}

const LABEL_PATTERN =
  /^(?:\((\d{1,3}|[a-z]{1,7})\)|(\d{1,5}|[a-z]{1,7})(?:\.\)|[.)]))(?= )/i
const ROMAN_PATTERN = /^(xl|l?x{0,3})(ix|iv|v?i{0,3})$/
const ROMAN_TENS = ['', 'x', 'xx', 'xxx', 'xl', 'l', 'lx', 'lxx', 'lxxx']
const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix']
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz'

function parseNumerals(symbol: string): Numeral[] {
  if (/^\d/.test(symbol)) return [{ style: '1', ordinal: Number(symbol) }]

  const lowercaseSymbol = symbol.toLowerCase()
  const isLowercase = symbol === lowercaseSymbol
  if (!isLowercase && symbol !== symbol.toUpperCase()) return []

  const numerals: Numeral[] = []
  const roman = ROMAN_PATTERN.exec(lowercaseSymbol)
  if (roman) {
    numerals.push({
      style: isLowercase ? 'i' : 'I',
      ordinal:
        10 * ROMAN_TENS.indexOf(roman[1]) + ROMAN_UNITS.indexOf(roman[2]),
    })
  }
  if (symbol.length === 1) {
    numerals.push({
      style: isLowercase ? 'a' : 'A',
      ordinal: ALPHABET.indexOf(lowercaseSymbol) + 1,
    })
  }
  return numerals.sort((left, right) => left.ordinal - right.ordinal)
}

/** Parses a leading list label such as "IV.", "a)" or "(1)" from clean text. */
export function parseLabel(text: string): Label | undefined {
  const match = LABEL_PATTERN.exec(text)
  if (!match) return undefined

  const symbol = match[1] ?? match[2]
  const numerals = parseNumerals(symbol).map(({ style, ordinal }) => ({
    style: match[0].replace(symbol, style),
    ordinal,
  }))
  return numerals.length > 0 ? { text: match[0], numerals } : undefined
}
