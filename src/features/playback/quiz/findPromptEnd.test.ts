import { findPromptEnd } from './findPromptEnd'

function findPrompt(text) {
  const end = findPromptEnd(text)
  return end === null ? null : text.slice(0, end)
}

describe('findPromptEnd', () => {
  it.each([
    ['Battery: harmful contact', 'Battery:'],
    ['Battery:harmful contact', 'Battery:'],
    ['Battery : harmful contact', 'Battery :'],
    ['Battery - harmful contact', 'Battery -'],
    ['Battery -- harmful contact', 'Battery --'],
    ['Battery – harmful contact', 'Battery –'],
    ['Battery\u00a0— harmful contact', 'Battery\u00a0—'],
    ['Battery: intent - purpose', 'Battery:'],
    ['Is silence acceptance? Usually not.', 'Is silence acceptance?'],
    ['Duty? If so, breach? Yes to both', 'Duty? If so, breach?'],
    ['Q: Was there a duty? A: No', 'Q: Was there a duty?'],
    ['Issue: was there a duty? No', 'Issue: was there a duty?'],
    ['Rule 12: 7 defenses', 'Rule 12:'],
    ['Rule 12(b)(6) - failure to state a claim', 'Rule 12(b)(6) -'],
    ['Restatement § 90: Reliance', 'Restatement § 90:'],
    ['Filing by 5:00: timely', 'Filing by 5:00:'],
    ['Duty (see: Alder): reasonable care', 'Duty (see: Alder):'],
    ['“Mailbox rule”: effective on dispatch', '“Mailbox rule”:'],
    ["Buyers' and D’s remedies: cover", "Buyers' and D’s remedies:"],
    ['a) Duty: reasonable care', 'a) Duty:'],
    ['∆: the railroad', '∆:'],
  ])('ends the prompt of "%s" after "%s"', (text, expected) => {
    expect(findPrompt(text)).toBe(expected)
  })

  it.each([
    ['plain text', 'D owes P a duty'],
    ['a time', 'File by 5:30 pm'],
    ['a ratio', 'Damages above 9:1 are suspect'],
    ['a spaced ratio', 'Damages above 9 : 1 are suspect'],
    ['a ratio of words', 'a high debt:equity ratio'],
    ['a statute citation', 'N.J.S.A. 2C:11-3 applies'],
    ['a subtitle', 'Restatement (Third) of Torts: Products Liability § 2'],
    ['a web address', 'See https://example.com:8080/a? for more'],
    ['a mail address', 'Mailto:clerk@example.com for more'],
    ['a numeric range', 'Sections 71 - 81 apply'],
    ['a range of amounts', 'Fines of $500 – $1,000'],
    ['a range of times', 'Open 9 am - 5 pm'],
    ['a hyphen', 'Cross-claims and third-party claims'],
    ['parentheses', 'Duty (rule: care (always) - owed) applies'],
    ['double quotes', 'He asked “why? who: me” and left'],
    ['single quotes', 'The sign said ‘owner’s rule: keep out’ in red'],
    ['a missing answer', 'Elements: ***'],
    ['a missing prompt', '*** - harmful contact'],
    ['unanswered questions', 'Duty? Breach? Causation?'],
    ['an introductory label', 'Note: courts are split'],
    ['a dash late in prose', `${'the court held '.repeat(10)}- wrongly`],
  ])('finds no prompt in %s', (_kind, text) => {
    expect(findPromptEnd(text)).toBeNull()
  })
})
