import { normalizeTypography } from './characters'
import type { AbbreviationPair } from './createAbbreviationExpander'

export type TrieNode = {
  children: Map<string, TrieNode>
  pair?: AbbreviationPair
}

export function buildTrie(pairs: AbbreviationPair[]): TrieNode {
  const root: TrieNode = { children: new Map() }
  for (const pair of pairs) {
    let node = root
    for (const codeUnit of normalizeTypography(pair.short).split('')) {
      const child = node.children.get(codeUnit) ?? { children: new Map() }
      node.children.set(codeUnit, child)
      node = child
    }
    node.pair = pair
  }
  return root
}

/** Returns the pairs whose `short` occurs at `startOffset`, longest first. */
export function findPairsAt(
  root: TrieNode,
  text: string,
  startOffset: number
): AbbreviationPair[] {
  const pairs: AbbreviationPair[] = []
  let node = root.children.get(text[startOffset])
  for (let offset = startOffset + 1; node; offset += 1) {
    if (node.pair) pairs.unshift(node.pair)
    node = node.children.get(text[offset])
  }
  return pairs
}
