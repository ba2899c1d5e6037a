import { parseToLines } from '../../../../../test/import/parseFileContent'

describe('indentation', () => {
  it.each([
    [
      'nests by three spaces',
      'Duty\n   Breach\n      Custom',
      ['Duty', '  Breach', '    Custom'],
    ],
    [
      'treats a tab as four spaces',
      'Torts\n\tDuty\n    Breach',
      ['Torts', '  Duty', '  Breach'],
    ],
    [
      'ignores a stray space',
      'Torts\n     Duty\n    Breach\n   Harm',
      ['Torts', '  Duty', '  Breach', '  Harm'],
    ],
    [
      'does not nest under a centered title',
      '        Torts\nDuty\n\tBreach',
      ['Torts', 'Duty', '  Breach'],
    ],
    [
      'keeps right-aligned numerals at one level',
      'III. Duty\n IV. Breach\n     A. Custom\n  V. Harm',
      ['Duty', 'Breach', '  Custom', 'Harm'],
    ],
    [
      'prefers indentation to numbering',
      'I. Torts\nA. Duty\n\t1. Breach',
      ['Torts', 'Duty', '  Breach'],
    ],
  ])('%s', async (_, text, expectedLines) => {
    expect(await parseToLines('Torts.txt', text)).toEqual(expectedLines)
  })
})

describe('numbering without indentation', () => {
  it.each([
    [
      'reads I. after H. as a letter',
      'I. Torts\nH. Duty\nI. Breach\nII. Crimes',
      ['Torts', '  Duty', '  Breach', 'Crimes'],
    ],
    [
      'reads i. before ii. as a numeral',
      'h. Duty\ni. Owed\nii. Breached\ni. Harm',
      ['Duty', '  Owed', '  Breached', 'Harm'],
    ],
    [
      'nests a repeated cycle of styles',
      '1. Torts\na. Duty\ni. Rescue\n1. Peril\nb. Breach',
      ['Torts', '  Duty', '    Rescue', '      Peril', '  Breach'],
    ],
    [
      'puts unlabelled rows under the last label',
      'I. Torts\nA. Duty\n- Owed\nB. Breach',
      ['Torts', '  Duty', '    Owed', '  Breach'],
    ],
    [
      'keeps the heading of a new list out of the previous one',
      'Battery\n1. Intent\nAssault\n1. Fear',
      ['Battery', 'Intent', 'Assault', 'Fear'],
    ],
  ])('%s', async (_, text, expectedLines) => {
    expect(await parseToLines('Torts.txt', text)).toEqual(expectedLines)
  })
})

describe('markers', () => {
  it.each([
    '- ',
    '-',
    '* ',
    '•',
    '➢ ',
    '\uf0a7\t',
    '12. ',
    '1.) ',
    '(iv) ',
    'XIV. ',
    '(D) ',
  ])('removes the marker "%s"', async (marker) => {
    expect(await parseToLines('Torts.txt', `${marker}Duty`)).toEqual(['Duty'])
  })

  it.each([
    'D. must show',
    'K. is void',
    'v. Jones',
    'Civ. Pro.',
    'Id. at 4',
    '(1928) Palsgraf',
    '-5 points',
    '*Palsgraf*',
    '§ 90',
  ])('keeps "%s" whole', async (text) => {
    expect(await parseToLines('Torts.txt', text)).toEqual([text])
  })

  it.each([
    [
      'removes V. after IV.',
      'IV. Cause\n\tA. Fact\nV. Harm',
      ['Cause', '  Fact', 'Harm'],
    ],
    [
      'keeps D. in a child of C.',
      'C. Cause\n\tD. must act',
      ['Cause', '  D. must act'],
    ],
    [
      'continues a list after a child list of the same style',
      'C. Cause\n\tTests\n\t\tA. But for\nD. Harm',
      ['Cause', '  Tests', '    But for', 'Harm'],
    ],
    [
      'skips rules and lone bullets',
      'Duty\n____\n* * *\n\uf0b7\t\no\nHarm',
      ['Duty', 'Harm'],
    ],
  ])('%s', async (_, text, expectedLines) => {
    expect(await parseToLines('Torts.txt', text)).toEqual(expectedLines)
  })
})

describe('characters', () => {
  it.each([
    ['converts a Wingdings arrow', 'Breach \uf0e0 liable', ['Breach → liable']],
    [
      'removes invisible characters',
      'Neg\u00adli\u200bgence\x07 per\tse',
      ['Negligence per se'],
    ],
    [
      'splits at Unicode line separators',
      'Duty\u2028Breach\fHarm',
      ['Duty', 'Breach', 'Harm'],
    ],
    ['keeps emoji', 'Exam  👩‍⚖️', ['Exam 👩‍⚖️']],
  ])('%s', async (_, text, expectedLines) => {
    expect(await parseToLines('Torts.txt', text)).toEqual(expectedLines)
  })
})
