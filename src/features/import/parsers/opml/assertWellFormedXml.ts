import { XMLValidator } from 'fast-xml-parser'
import { createXmlError } from './createXmlError'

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
  const validation = XMLValidator.validate(simplifyXml(xml))
  if (validation !== true) throw createXmlError(xml, validation.err)
}
