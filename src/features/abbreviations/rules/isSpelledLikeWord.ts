// The consonants that can start an English word, then a vowel.
const WORD_START_PATTERN =
  /^([B-DF-HJ-NP-TV-Z]|[BCFGPS]L|[BCDFGPTW]R|[CGPSTW]H|[DST]W|KN|S[CKMNPQT]|S[CPT]R|SCH|SPL|THR)?[AEIOUY]/

/** Whether `word` could be an English word in capitals: "DUTY", but not "RPP". */
export function isSpelledLikeWord(word: string): boolean {
  return /^[A-Z]+$/.test(word) && WORD_START_PATTERN.test(word)
}
