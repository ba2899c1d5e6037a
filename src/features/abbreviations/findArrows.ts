// The lookbehind tests a run of dashes once, not once for each dash.
const TYPED_ARROW_PATTERN = /<?(?<![-–—=])[-–—=]+>+|<[-–—]+(?!\d)|<==+/g

// Word saves its autocorrected arrows as the Wingdings codes U+F0DF to U+F0F8.
const ARROW_SYMBOL_PATTERN =
  /[←-⇿➔➘-➿⟵-⟿⤀-⥿⬅-⬍⮕\uf0df-\uf0f8\u{1f800}-\u{1f8ff}]\ufe0f?/gu

/** Returns the end offset of each arrow in `text`, keyed by its start offset. */
export function findArrows(text: string): Map<number, number> {
  const arrows = [
    ...text.matchAll(TYPED_ARROW_PATTERN),
    ...text.matchAll(ARROW_SYMBOL_PATTERN),
  ]
  return new Map(
    arrows.map((arrow) => [arrow.index, arrow.index + arrow[0].length])
  )
}
