import { parseToLines } from '../../../../../test/import/parseFileContent'

describe('structure', () => {
  it.each([
    [
      'closes a gap in heading ranks',
      '## Torts\n#### Duty\n### Breach',
      ['Torts', '  Duty', '  Breach'],
    ],
    [
      'removes heading labels',
      '# I. Torts\n## A. Duty\n# Appendix',
      ['Torts', '  Duty', 'Appendix'],
    ],
    [
      'nests the body of a Notion toggle',
      '- Duty\n\n    Owed to all\n\n    - Rescuers',
      ['Duty', '  Owed to all', '  Rescuers'],
    ],
    [
      'keeps a heading inside its list',
      '- Torts\n\t- ## Duty\n\t\t- Owed',
      ['Torts', '  Duty', '    Owed'],
    ],
    [
      'splits a lettered list',
      '1. Duty\n   a. Owed\n   b. Breached\n2. Harm',
      ['Duty', '  Owed', '  Breached', 'Harm'],
    ],
    ['nests an over-indented item', '- Duty\n\t\t\t- Owed', ['Duty', '  Owed']],
    [
      'nests lines that are only indented',
      'Torts\n\tDuty\n\n\tBreach\n\t\tCustom',
      ['Torts', '  Duty', '  Breach', '    Custom'],
    ],
    [
      'joins a wrapped citation',
      'See Smith\nv. Jones, decided in\n1928. It held',
      ['See Smith v. Jones, decided in 1928. It held'],
    ],
    [
      'keeps short typed lines apart',
      'Intent to touch\nHarmful contact',
      ['Intent to touch', 'Harmful contact'],
    ],
    [
      'joins a line that was wrapped before a name',
      'A duty is owed only to foreseeable plaintiffs, wrote Chief Judge\nCardozo',
      [
        'A duty is owed only to foreseeable plaintiffs, wrote Chief Judge Cardozo',
      ],
    ],
    [
      'splits at a plain caption after a long line',
      'Facts: P was kicked in the shin by a classmate during a lesson\nHolding: liable',
      [
        'Facts: P was kicked in the shin by a classmate during a lesson',
        'Holding: liable',
      ],
    ],
    [
      'treats every spelling of a bold line as a heading',
      '__Duty__\n- Owed\n\n***Breach***\n- Custom',
      ['Duty', '  Owed', 'Breach', '  Custom'],
    ],
    [
      'skips the table of contents of Google Docs',
      '[**Duty\t1**](#duty)\n\n[Rescue\t2](#rescue)\n\n# Duty',
      ['Duty'],
    ],
    [
      'splits at hard line breaks',
      'Facts  \nIssue\\\nHolding',
      ['Facts', 'Issue', 'Holding'],
    ],
    [
      'keeps the lines of a code block',
      '```text\nDuty\n  Owed\n```',
      ['Duty', '  Owed'],
    ],
    [
      'treats a bold line as a heading',
      '# Torts\n\n**Duty**\n\n- Owed',
      ['Torts', '  Duty', '    Owed'],
    ],
    [
      'splits at bold captions',
      '**Facts:** P fell\n**Holding**: liable',
      ['Facts: P fell', 'Holding: liable'],
    ],
    [
      'keeps a typed label after a bullet',
      '- (2) Lost wages',
      ['(2) Lost wages'],
    ],
    [
      'joins the filled cells of a table row',
      '| Tort | | Intent | Harm |\n|-|-|-|-|',
      ['Tort: Intent; Harm'],
    ],
    [
      'keeps text between horizontal rules',
      '---\n\nDuty\n\n---\n\nBreach',
      ['Duty', 'Breach'],
    ],
    [
      'skips front matter with a list',
      '---\ntags:\n  - torts\n---\nDuty',
      ['Duty'],
    ],
    [
      'skips comments',
      'Duty <!-- check\n\nthis --> owed %%ask%%',
      ['Duty owed'],
    ],
  ])('%s', async (_, markdown, expectedLines) => {
    expect(await parseToLines('Torts.md', markdown)).toEqual(expectedLines)
  })
})

describe('inline markup', () => {
  it.each([
    ['***Duty*** of `care`', 'Duty of care'],
    ['Duty ![chart](chart.png) <https://example.com>', 'Duty'],
    ['Duty ![][image1]\n\n[image1]: <data:image/png;base64,AAAA>', 'Duty'],
    ['[Duty](file:///notes/duty.md)', 'Duty'],
    ['Rule 12\\(b\\) \\- T &amp; E', 'Rule 12(b) - T & E'],
    ['<u>Duty</u><br>B < PL <insert date>', 'Duty B < PL <insert date>'],
    ['<aside>\nDuty\n</aside>', 'Duty'],
    ['- [x] ==Duty==[^1] ^a1b2c3', 'Duty'],
    [
      '[[Palsgraf]] and [[Cases/Hand|Hand]] ![[chart.png]]',
      'Palsgraf and Hand',
    ],
    ['## **Duty** {#duty-of-care}', 'Duty'],
    [
      '[[Erie#Holding]]; [[York#^a1b2c3]]; [[#Hanna]]',
      'Erie, Holding; York; Hanna',
    ],
    ['- [/] Duty ^duty-rule', 'Duty'],
    [
      'Duty (https://example.com/a) owed https://example.com/b_c.',
      'Duty owed.',
    ],
    ['Element #1', 'Element #1'],
    ['> [!note] Duty', 'Duty'],
    ['Duty\0', 'Duty'],
    ['[T]he duty [sic]', '[T]he duty [sic]'],
  ])('reads %j as %j', async (markdown, expectedText) => {
    expect(await parseToLines('Torts.md', markdown)).toEqual([expectedText])
  })
})
