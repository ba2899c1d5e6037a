import {
  buildBoldParagraph,
  buildListItem,
  buildParagraph,
  buildParagraphFromRuns,
  buildRun,
  buildStyledParagraph,
  buildWordFile,
} from '../../../../../test/import/buildWordFile'
import { parseToLines } from '../../../../../test/import/parseFileContent'

function buildListDefinition(listId: number, indentsTwips: number[]) {
  const levels = indentsTwips.map(
    (indent, level) =>
      `<w:lvl w:ilvl="${level}"><w:pPr><w:ind w:left="${indent}"/></w:pPr></w:lvl>`
  )
  return `<w:abstractNum w:abstractNumId="${listId}">${levels.join('')}</w:abstractNum>
    <w:num w:numId="${listId}"><w:abstractNumId w:val="${listId}"/></w:num>`
}

describe('headings', () => {
  it('own the lists that follow them', async () => {
    const bytes = buildWordFile([
      buildStyledParagraph('I. Torts', 'Heading1'),
      buildStyledParagraph('Duty', 'Heading2'),
      buildListItem('Rescuers', 0),
      buildListItem('Peril', 1),
      buildStyledParagraph('Crimes', 'Heading1'),
    ])

    expect(await parseToLines('Torts.docx', bytes)).toEqual([
      'Torts',
      '  Duty',
      '    Rescuers',
      '      Peril',
      'Crimes',
    ])
  })

  it('are inherited from a style with a localized ID', async () => {
    const styles = `<w:style w:styleId="Titre1"><w:name w:val="heading 1"/></w:style>
      <w:style w:styleId="Topic"><w:basedOn w:val="Titre1"/></w:style>`
    const bytes = buildWordFile(
      [buildStyledParagraph('Torts', 'Topic'), buildParagraph('Duty')],
      { styles }
    )

    expect(await parseToLines('Torts.docx', bytes)).toEqual(['Torts', '  Duty'])
  })

  it('in bold type nest by their typed labels', async () => {
    const bytes = buildWordFile([
      buildBoldParagraph('Torts'),
      buildBoldParagraph('I. Negligence'),
      buildBoldParagraph('A. Duty'),
      buildParagraph('Owed'),
      buildBoldParagraph('Crimes'),
      buildBoldParagraph('I. Theft'),
    ])

    expect(await parseToLines('Torts.docx', bytes)).toEqual([
      'Torts',
      '  Negligence',
      '    Duty',
      '      Owed',
      'Crimes',
      '  Theft',
    ])
  })

  it('in centered bold type own other bold headings', async () => {
    const bytes = buildWordFile([
      buildBoldParagraph('Torts', '<w:jc w:val="center"/>'),
      buildBoldParagraph('Duty'),
    ])

    expect(await parseToLines('Torts.docx', bytes)).toEqual(['Torts', '  Duty'])
  })

  it.each([
    ['paragraph', buildStyledParagraph('Torts', 'Topic')],
    [
      'character',
      buildParagraphFromRuns([buildRun('Torts', '<w:rStyle w:val="Topic"/>')]),
    ],
  ])('can be bold through a %s style', async (_, heading) => {
    const styles = '<w:style w:styleId="Topic"><w:rPr><w:b/></w:rPr></w:style>'
    const bytes = buildWordFile([heading, buildParagraph('Duty')], { styles })

    expect(await parseToLines('Torts.docx', bytes)).toEqual(['Torts', '  Duty'])
  })

  it('do not include a bold sentence', async () => {
    const bytes = buildWordFile([
      buildBoldParagraph('Intent transfers.'),
      buildParagraph('Duty'),
    ])

    expect(await parseToLines('Torts.docx', bytes)).toEqual([
      'Intent transfers.',
      'Duty',
    ])
  })
})

describe('indents', () => {
  it('come from the margin, the first line and typed tabs', async () => {
    const bytes = buildWordFile([
      buildParagraph('Torts'),
      buildParagraph('Duty', '<w:ind w:left="720"/>'),
      buildParagraph('Breach', '<w:ind w:firstLine="760"/>'),
      buildParagraph('\t\tCustom'),
    ])

    expect(await parseToLines('Torts.docx', bytes)).toEqual([
      'Torts',
      '  Duty',
      '  Breach',
      '    Custom',
    ])
  })

  it('nest a separate list that starts further right', async () => {
    const numbering =
      buildListDefinition(1, [720]) + buildListDefinition(2, [1080])
    const bytes = buildWordFile(
      [buildListItem('Duty', 0, 1), buildListItem('Owed', 0, 2)],
      { numbering }
    )

    expect(await parseToLines('Torts.docx', bytes)).toEqual(['Duty', '  Owed'])
  })

  it('do not flatten list levels that share one indent', async () => {
    const numbering = buildListDefinition(1, [0, 0])
    const bytes = buildWordFile(
      [buildListItem('Duty', 0), buildListItem('Owed', 1)],
      { numbering }
    )

    expect(await parseToLines('Torts.docx', bytes)).toEqual(['Duty', '  Owed'])
  })

  it('do not flatten list levels that were aligned by hand', async () => {
    const indent = '<w:ind w:left="360"/>'
    const bytes = buildWordFile([
      buildListItem('Duty', 0, 1, indent),
      buildListItem('Owed', 1, 1, indent),
      buildListItem('Breach', 0, 1, indent),
    ])

    expect(await parseToLines('Torts.docx', bytes)).toEqual([
      'Duty',
      '  Owed',
      'Breach',
    ])
  })

  it('resolve when a style is based on itself', async () => {
    const styles = `<w:style w:styleId="Note"><w:basedOn w:val="Note"/>
      <w:pPr><w:ind w:left="720"/></w:pPr></w:style>`
    const bytes = buildWordFile(
      [buildParagraph('Duty'), buildStyledParagraph('Owed', 'Note')],
      { styles }
    )

    expect(await parseToLines('Torts.docx', bytes)).toEqual(['Duty', '  Owed'])
  })
})

describe('line breaks', () => {
  it.each([
    [
      'separate the items of a typed list',
      buildParagraph('Elements:\n\ta. duty\n\tb. breach'),
      ['Elements:', '  duty', '  breach'],
    ],
    [
      'put the later lines of a list item under it',
      buildListItem('Palsgraf\nHolding: no duty', 0),
      ['Palsgraf', '  Holding: no duty'],
    ],
    [
      'do not split a sentence',
      buildParagraph('Vosburg\nv. Putney was\na battery'),
      ['Vosburg v. Putney was a battery'],
    ],
    [
      'do not split a heading',
      buildStyledParagraph('Part One\nTorts', 'Heading1'),
      ['Part One Torts'],
    ],
  ])('%s', async (_, paragraph, expectedLines) => {
    const bytes = buildWordFile([
      paragraph.replaceAll('\n', '</w:t><w:br/><w:t>'),
    ])

    expect(await parseToLines('Torts.docx', bytes)).toEqual(expectedLines)
  })
})

it('keeps the bar of a fraction in an equation', async () => {
  const fraction = `<m:oMath><m:f><m:num><m:r><m:t>1</m:t></m:r></m:num>
    <m:den><m:r><m:t>3</m:t></m:r></m:den></m:f></m:oMath>`
  const bytes = buildWordFile([
    buildParagraphFromRuns([buildRun('Spouse takes '), fraction]),
  ])

  expect(await parseToLines('Torts.docx', bytes)).toEqual(['Spouse takes 1/3'])
})
