import type { ReactNode } from 'react'
import { HighlightedText } from '@/components/HighlightedText'
import { buildExcerpt } from '@/features/search/buildExcerpt'

type ExampleRowProps = { text: string; short: string }

export function ExampleRow({ text, short }: ExampleRowProps): ReactNode {
  const start = text.indexOf(short)
  const excerpt =
    start === -1
      ? { text, range: null }
      : buildExcerpt(text, { start, end: start + short.length })
  return (
    <HighlightedText
      {...excerpt}
      variant="row"
      color="textSupporting"
      numberOfLines={4}
    />
  )
}
