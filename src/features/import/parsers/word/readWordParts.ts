import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import { XMLParser } from 'fast-xml-parser'
import { type Unzipped, unzipSync } from 'fflate'
import { MAX_WORD_XML_SIZE_BYTES } from '../../importLimits'
import { OutlineParseError } from '../../OutlineParseError'
import { assertEstimatedRowCount } from '../assertRowCount'
import { XML_PARSER_OPTIONS, type XmlNode } from '../xmlNodes'

/** The root element of each part that affects the outline. */
type WordParts = {
  document: XmlNode
  styles?: XmlNode
  numbering?: XmlNode
}

// Word for the web appends a number, as in word/document2.xml.
const PART_PATH_PATTERN = /^word\/(document|styles|numbering)\d*\.xml$/
const PARAGRAPH_END_PATTERN = /<\/w:p>/g
const DOCUMENT_END_PATTERN = /<\/w:document\s*>/
// These are about half of a document's nodes, so dropping them saves memory.
const UNUSED_TAG_PATTERN =
  /^w:(rFonts|sz|szCs|bCs|i|iCs|u|color|lang|spacing|proofErr)$/
const UNUSED_ATTRIBUTE_PATTERN = /^(w:rsid|w14:|xml:)/

const wordXmlParser = new XMLParser({
  ...XML_PARSER_OPTIONS,
  ignoreAttributes: [UNUSED_ATTRIBUTE_PATTERN],
  updateTag: (tagName) => !UNUSED_TAG_PATTERN.test(tagName),
})

function unzipParts(bytes: Uint8Array): Unzipped {
  let xmlSizeBytes = 0
  return unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (!PART_PATH_PATTERN.test(name)) return false
      xmlSizeBytes += originalSize
      if (xmlSizeBytes > MAX_WORD_XML_SIZE_BYTES) {
        throw new OutlineParseError('wordFileTooLarge')
      }
      return true
    },
  })
}

function decodePart(files: Unzipped, partName: keyof WordParts): string {
  const path = Object.keys(files).find((name) => name.includes(partName))
  return path ? legacyHookDecode(files[path]) : ''
}

function parsePart(
  xml: string,
  partName: keyof WordParts
): XmlNode | undefined {
  const nodes: XmlNode[] = wordXmlParser.parse(xml)
  return nodes.find((node) => `w:${partName}` in node)
}

function parseParts(files: Unzipped): WordParts {
  if (Object.keys(files).length === 0) {
    throw new OutlineParseError('unsupportedType')
  }

  const documentXml = decodePart(files, 'document')
  assertEstimatedRowCount(documentXml, PARAGRAPH_END_PATTERN)
  const document = parsePart(documentXml, 'document')
  // The XML parser accepts a document that ends early.
  if (!document || !DOCUMENT_END_PATTERN.test(documentXml)) {
    throw new OutlineParseError('damagedWord')
  }
  return {
    document,
    styles: parsePart(decodePart(files, 'styles'), 'styles'),
    numbering: parsePart(decodePart(files, 'numbering'), 'numbering'),
  }
}

export function readWordParts(bytes: Uint8Array): WordParts {
  try {
    return parseParts(unzipParts(bytes))
  } catch (error) {
    if (error instanceof OutlineParseError) throw error
    throw new OutlineParseError('damagedWord')
  }
}
