import { XMLValidator } from 'fast-xml-parser'
import { createTruncationError, createXmlError } from './xmlErrors'

const ROOT_END_PATTERN = /<\/opml\s*>|<opml[^<>]*\/>/

/** Simplifies `xml` for validation without changing its line numbers. */
function simplifyXml(xml: string): string {
  return (
    xml
      // The validator accepts any attribute value, but reads it slowly.
      .replace(/="[^"\n]*"/g, '=""')
      // XML forbids a bare ampersand and an indented declaration, but both are
      // unambiguous and the parser accepts them.
      .replaceAll('&', '+')
      .replace(/^(\s+)(<\?xml[^>]*>)/, '$2$1')
  )
}

export function assertWellFormedXml(xml: string): void {
  // The validator would read a truncated file whole and then report line 1.
  if (!ROOT_END_PATTERN.test(xml)) throw createTruncationError(xml)

  const validation = XMLValidator.validate(simplifyXml(xml))
  if (validation !== true) throw createXmlError(xml, validation.err)
}
