import { getMonogram } from './getMonogram'

it.each([
  ['Torts', 'To'],
  ['civil procedure', 'CP'],
  ['The Law of Evidence', 'LE'],
  ['Trusts & Estates', 'TE'],
  ['Équité 2', 'Éq'],
  ['K', 'K'],
  ['2027', '§'],
])('abbreviates %s as %s', (title, expectedMonogram) => {
  expect(getMonogram(title)).toBe(expectedMonogram)
})
