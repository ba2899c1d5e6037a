import { parseTokenContext } from '../../../../test/fixtures/abbreviations/parseTokenContext'
import { isNamedProvision } from './isNamedProvision'

describe('isNamedProvision', () => {
  it.each([
    'Article {V}',
    'ARTICLE {V}',
    'Title {V}',
    'Part {V}',
    'amend. {V}',
    'Reg. {D}',
    'vitamin {D}',
    'Form {D}',
    '§ {D}',
  ])('detects a name in "%s"', (text) => {
    expect(isNamedProvision(parseTokenContext(text))).toBe(true)
  })

  it.each([
    'the rule {D} relies on',
    'Standard Form {K}',
    'under the Rule. {D} lost',
    'When {D} fled',
  ])('detects no name in "%s"', (text) => {
    expect(isNamedProvision(parseTokenContext(text))).toBe(false)
  })
})
