import {
  parseFileContent,
  parseToLines,
} from '../../../../../test/import/parseFileContent'

/** The body starts on line 2. */
function buildOpml(body: string, title = '') {
  return `<opml><head><title>${title}</title></head><body>\n${body}\n</body></opml>`
}

describe('rows', () => {
  it.each([
    [
      'named and numeric entities',
      'A &amp; B &#167;&nbsp;7&#x2019;s',
      'A & B § 7’s',
    ],
    ['a Windows-1252 reference', 'D&#146;s duty', 'D’s duty'],
    ['any HTML entity', '&pi; v. &Delta;, &para; 2', 'π v. Δ, ¶ 2'],
    [
      'a bare ampersand before an entity',
      'T&E &amp; R & D; tax',
      'T&E & R & D; tax',
    ],
    [
      'Workflowy’s HTML',
      '&lt;a href=&quot;https://example.com&quot;&gt;T &amp;amp; E&lt;/a&gt;',
      'T & E',
    ],
    [
      'Dynalist’s Markdown',
      '**Duty** in [Palsgraf](https://example.com)',
      'Duty in Palsgraf',
    ],
    [
      'comparisons',
      'B &lt;PL and a &lt;b or c&gt; d',
      'B <PL and a <b or c> d',
    ],
    ['nested emphasis', '**_Hanna_** and ***York***', 'Hanna and York'],
    ['italics and code', '*Erie* and `Rule 4`', 'Erie and Rule 4'],
    ['an emphasized formula', '**B = PL**', 'B = PL'],
    [
      'a link with parentheses',
      '[Erie](https://example.com/Erie_(case))',
      'Erie',
    ],
    ['asterisks that are not emphasis', 'P*L*2 at *3, *4', 'P*L*2 at *3, *4'],
    ['blanks', '598 U.S. ___, ___ (2023)', '598 U.S. ___, ___ (2023)'],
    ['a line break', 'Duty&#10;of care', 'Duty of care'],
  ])('reads %s', async (_, attribute, expectedText) => {
    const opml = buildOpml(`<outline text="${attribute}"/>`)

    expect(await parseToLines('Torts.opml', opml)).toEqual([expectedText])
  })

  it('removes bullets and blank lines from a note', async () => {
    const opml = buildOpml(
      '<outline text="Duty" _note="- Owed&#10;&#10;---&#10;• Breached"/>'
    )

    expect(await parseToLines('Torts.opml', opml)).toEqual([
      'Duty',
      '  Owed',
      '  Breached',
    ])
  })

  it('promotes the note of an empty row', async () => {
    const opml = buildOpml('<outline text="Duty"/><outline _note="Breach"/>')

    expect(await parseToLines('Torts.opml', opml)).toEqual(['Duty', 'Breach'])
  })
})

describe('title', () => {
  it.each([
    'Trusts & Estates',
    '\n Trusts &amp; Estates\n',
    '<![CDATA[Trusts & Estates]]>',
  ])('is read from %j', async (titleXml) => {
    const opml = buildOpml('<outline text="Wills"/>', titleXml)

    const { title } = await parseFileContent('Torts.opml', opml)

    expect(title).toBe('Trusts & Estates')
  })
})

describe('errors', () => {
  it.each([
    ['missingQuote', '<outline text="Breach/>'],
    ['missingQuote', '<outline text=Breach/>'],
    ['missingQuote', '<outline text="Breach _note="Custom"/>'],
    ['mismatchedTag', '</outline>'],
    ['invalidXml', '<outline text="Breach" text="Harm"/>'],
    ['invalidXml', '<outline text="The "reasonable" person"/>'],
  ])('reports %s with the line of %s', async (code, lineText) => {
    const opml = buildOpml(
      `<outline text="Duty"/>\n  ${lineText}\n<outline text="Harm"/>`
    )

    await expect(parseFileContent('Torts.opml', opml)).rejects.toMatchObject({
      code,
      lineNumber: 3,
      lineText,
    })
  })

  it('names the last line of a file that ends inside an attribute', async () => {
    const result = parseFileContent(
      'Torts.opml',
      '\r<?xml version="1.0"?>\r<opml><body>\r<outline text="Du'
    )

    await expect(result).rejects.toMatchObject({
      code: 'truncated',
      lineNumber: 4,
    })
  })

  it('shortens the excerpt of a long line', async () => {
    const result = parseFileContent('Torts.opml', `<opml>${'a'.repeat(500)}`)

    await expect(result).rejects.toMatchObject({
      lineText: `<opml>${'a'.repeat(74)}`,
    })
  })
})
