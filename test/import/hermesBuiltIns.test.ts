import { buildOutlineFile, OUTLINE_FORMATS } from './buildOutlineFile'

const ROWS = [
  { text: 'Negligence', level: 0 },
  { text: 'D’s duty under § 7 & B < PL', level: 1 },
]

const iteratorPrototype = Object.getPrototypeOf(
  Object.getPrototypeOf([].values())
)
const MISSING_BUILT_INS: [owner: object, names: string[]][] = [
  [globalThis, ['Buffer', 'Iterator', 'structuredClone', 'TextDecoder']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Intl, ['PluralRules', 'Segmenter']],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
  [Uint8Array, ['fromBase64']],
  [iteratorPrototype, Object.getOwnPropertyNames(iteratorPrototype)],
]

// Jest gives each test file its own globals, so nothing needs restoring.
beforeAll(() => {
  for (const [owner, names] of MISSING_BUILT_INS) {
    for (const name of names) Reflect.deleteProperty(owner, name)
  }
  jest.resetModules()
})

it.each(OUTLINE_FORMATS)(
  '%s parses without the built-ins that Hermes lacks',
  async (format) => {
    const { parseOutlineFile } = jest.requireActual(
      '@/features/import/parseOutlineFile'
    )

    const { rows } = await parseOutlineFile(buildOutlineFile(ROWS, format))

    expect(rows).toEqual(ROWS)
  }
)
