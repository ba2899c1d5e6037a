import fc from 'fast-check'
import { rowsArbitrary } from '../../../../test/import/rowsArbitrary'
import { matchRevisionRows } from './matchRevisionRows'

/** Each leading space is one level. */
function createRows(lines: string[]) {
  return lines.map((line) => ({ text: line.trim(), level: line.search(/\S/) }))
}

it.each([
  {
    title: 'follows rows past an insertion and a reordering',
    previous: ['Torts', ' Duty', ' Breach'],
    next: ['Intro', 'Torts', ' Breach', ' Duty'],
    expected: [null, 0, 2, 1],
  },
  {
    title: 'treats an edited leaf as new',
    previous: ['Torts', ' Duty'],
    next: ['Torts', ' Duty of care'],
    expected: [0, null],
  },
  {
    title: 'tells equal texts apart by path',
    previous: ['Battery', ' Intent', 'Assault', ' Intent'],
    next: ['Assault', ' Intent'],
    expected: [2, 3],
  },
  {
    title: 'tells equal paths apart by occurrence',
    previous: ['Example', 'Example'],
    next: ['Example', 'Example', 'Example'],
    expected: [0, 1, null],
  },
  {
    title: 'keeps children when an earlier section of the same name is deleted',
    previous: ['Cases', ' Vosburg', 'Cases', ' Garratt'],
    next: ['Cases', ' Garratt'],
    expected: [0, 3],
  },
  {
    title: 'pairs a renamed heading when most children match',
    previous: ['Negligence', ' Duty', ' Breach', ' Harm'],
    next: ['Fault', ' Duty', ' Breach', ' Cause'],
    expected: [0, 1, 2, null],
  },
  {
    title: 'does not pair sections that share few children',
    previous: ['Battery', ' Intent', ' Contact', ' Harm'],
    next: ['Assault', ' Intent', ' Fear', ' Imminence'],
    expected: [null, null, null, null],
  },
  {
    title: 'pairs nested renamed headings',
    previous: ['Torts', ' Negligence', '  Duty'],
    next: ['Tort law', ' Fault', '  Duty'],
    expected: [0, 1, 2],
  },
  {
    title: 'pairs a renamed heading whose subsections were rewritten',
    previous: ['Torts', ' Duty', '  Owed'],
    next: ['Tort law', ' Duty', '  Assumed'],
    expected: [0, 1, null],
  },
  {
    title: 'pairs renamed case briefs by their distinctive rows',
    previous: [
      'Vosburg',
      ' Facts',
      ' Holding',
      ' Kick',
      'Garratt',
      ' Facts',
      ' Holding',
      ' Chair',
    ],
    next: ['Garratt v. Dailey', ' Facts', ' Holding', ' Chair'],
    expected: [4, 5, 6, 7],
  },
  {
    title: 'does not pair a copy with a section that still exists',
    previous: ['Battery', ' Intent'],
    next: ['Assault', ' Intent', 'Battery', ' Intent'],
    expected: [null, null, 0, 1],
  },
])('$title', ({ previous, next, expected }) => {
  expect(matchRevisionRows(createRows(previous), createRows(next))).toEqual(
    expected
  )
})

it('matches every row of an unchanged outline to itself', () => {
  fc.assert(
    fc.property(rowsArbitrary, (rows) => {
      expect(matchRevisionRows(rows, rows)).toEqual([...rows.keys()])
    }),
    { seed: 1 }
  )
})

it('never matches a previous row twice', () => {
  fc.assert(
    fc.property(rowsArbitrary, rowsArbitrary, (rows, addedRows) => {
      const matches = matchRevisionRows(rows, [
        ...addedRows,
        ...rows,
        ...rows,
      ]).filter((index) => index !== null)

      expect(new Set(matches).size).toBe(matches.length)
    }),
    { seed: 1 }
  )
})
