// Writes the notices that the Licenses screen shows.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { dependencies } from '../package.json'

const OUTPUT_PATH = 'src/assets/licenses.json'
const FONT_NAMES = ['Inter', 'Literata']

type LicenseNotice = { name: string; license: string; text: string }

/** Joins hard-wrapped lines, so that paragraphs wrap to the screen. */
function readParagraphs(path: string): string {
  return readFileSync(path, 'utf8')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n')
}

function readFontNotice(name: string): LicenseNotice {
  const text = readParagraphs(`src/assets/fonts/${name}-OFL.txt`)
  return { name, license: 'OFL-1.1', text }
}

function readPackageNotice(name: string): LicenseNotice {
  const directory = join('node_modules', name)
  const { license } = JSON.parse(
    readFileSync(join(directory, 'package.json'), 'utf8')
  )
  const fileName = readdirSync(directory).find((entry) =>
    /^licen[cs]e/i.test(entry)
  )
  const text = fileName
    ? readParagraphs(join(directory, fileName))
    : `Licensed under ${license}.`
  return { name, license, text }
}

const notices = {
  fonts: FONT_NAMES.map(readFontNotice),
  libraries: Object.keys(dependencies).map(readPackageNotice),
}
writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 2)}\n`)
