const ACRONYM_PATTERN = /^(?=.*[A-Z].*[A-Z])[A-Z\d]+(&[A-Z]+)?s?$/
const ROMAN_NUMERAL_PATTERN = /^(XL|L?X{0,3})(IX|IV|V?I{0,3})$/
// In "w/a" and "w/J", the prefix "w/" precedes a word of one letter.
const SLASH_SHORTHAND_PATTERN =
  /^(?![Ww]\/a$|w\/[A-Z]$)[A-Za-z](\/[A-Za-z]){1,2}$/
const CONTRACTION_PATTERN = /^[A-Za-z]+'[a-z]{1,3}$/
const ORDINARY_CONTRACTION_PATTERN =
  /^(i|you|he|she|it|we|they|who|that|there|what|how|ma|y)'|n't$|'(ll|re|ve)$/i

/** Whether `word` is written as shorthand is: "RPP", "b/f", "K'ee". */
export function hasShorthandShape(word: string): boolean {
  if (ACRONYM_PATTERN.test(word)) return !ROMAN_NUMERAL_PATTERN.test(word)
  if (CONTRACTION_PATTERN.test(word))
    return !ORDINARY_CONTRACTION_PATTERN.test(word)
  return SLASH_SHORTHAND_PATTERN.test(word)
}
