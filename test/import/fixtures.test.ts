import { readFileSync } from 'node:fs'
import path from 'node:path'
import expectedResults from '../fixtures/import/expected.json'
import { parseFileContent } from './parseFileContent'

function parseFixture(fileName: string) {
  return parseFileContent(
    fileName,
    readFileSync(path.join(__dirname, '../fixtures/import', fileName))
  )
}

it.each(Object.entries(expectedResults.outlines))(
  '%s gives its outline',
  async (fileName, expected) => {
    const { title, rows } = await parseFixture(fileName)

    expect({
      title,
      rows: rows.map(({ level, text }) => [level, text]),
    }).toEqual(expected)
  }
)

it.each(Object.entries(expectedResults.errors))(
  '%s gives its error',
  async (fileName, expected) => {
    await expect(parseFixture(fileName)).rejects.toMatchObject(expected)
  }
)
