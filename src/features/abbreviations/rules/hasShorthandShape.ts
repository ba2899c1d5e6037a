const ACRONYM = /^(?=.*[A-Z].*[A-Z])[A-Z\d]+(&[A-Z]+)?s?$/
const ROMAN_NUMERAL = /^(XL|L?X{0,3})(IX|IV|V?I{0,3})$/
// In "w/a" and "w/J", the prefix "w/" precedes a word of one letter.
const SLASH_SHORTHAND = /^(?![Ww]\/a$|w\/[A-Z]$)[A-Za-z](\/[A-Za-z]){1,2}$/
const CONTRACTION = /^[A-Za-z]+'[a-z]{1,3}$/
const ORDINARY_CONTRACTION =
  /^(i|you|he|she|it|we|they|who|that|there|what|how|ma|y)'|n't$|'(ll|re|ve)$/i

/** Whether `word` is written as shorthand is: "RPP", "b/f", "K'ee". */
export function hasShorthandShape(word: string): boolean {
  if (ACRONYM.test(word)) return !ROMAN_NUMERAL.test(word)
  if (CONTRACTION.test(word)) return !ORDINARY_CONTRACTION.test(word)
  return SLASH_SHORTHAND.test(word)
}
