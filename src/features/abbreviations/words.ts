/** Builds a set from words that are separated by whitespace. */
export function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/))
}

const SENTENCE_OPENERS = createWordSet(`
  after all also although an any are as because before both but can could did
  does each either even every he her here his how however if in is it its most
  must neither no not once only otherwise see she should since so some such that
  the their then there therefore these they this those though thus under unless
  until was we were what when where whether which while who why would yes yet
  you
`)

const OTHER_FUNCTION_WORDS = createWordSet(`
  against always and at be been between by cannot do for from had has have into
  may never nor of on or shall than to will with within without
`)

const ABBREVIATED_TITLES = createWordSet('dr hon mr mrs ms prof')

const CONNECTING_ABBREVIATIONS = createWordSet(
  'cf e.g eg esp ex i.e ie n.b pp v viz vs'
)

function isSentenceOpener(word: string): boolean {
  return SENTENCE_OPENERS.has(word.toLowerCase())
}

/** Whether `word` is grammatical, and so neither a name nor an acronym. */
export function isFunctionWord(word: string): boolean {
  return isSentenceOpener(word) || OTHER_FUNCTION_WORDS.has(word.toLowerCase())
}

export function isAbbreviatedTitle(word: string): boolean {
  return ABBREVIATED_TITLES.has(word.toLowerCase())
}

/** Whether a sentence always continues after `word` and its period: "Mrs", "e.g". */
export function isNonFinalAbbreviation(word: string): boolean {
  return (
    isAbbreviatedTitle(word) || CONNECTING_ABBREVIATIONS.has(word.toLowerCase())
  )
}

/** Returns "Art" for "under Art. ", or '' when no word and space end `text`. */
export function getLastWord(text: string): string {
  if (!text.endsWith(' ')) return ''
  const words = text.trimEnd().split(/[\s(["“—]/)
  return words[words.length - 1].replace(/\.$/, '')
}

/** Whether `text` starts with a capitalized word that is typical of a new sentence. */
export function startsWithSentenceOpener(text: string): boolean {
  const firstWord = /^["“(]?([A-Z][a-z]+)\b(?!\. ?\d)/.exec(text)?.[1] ?? ''
  return isSentenceOpener(firstWord)
}
