import { SAMPLE_OUTLINE_TEXT } from '@/assets/sampleOutline'
import type { PreviewApp } from '../../e2e/support/PreviewApp'

export const LONG_TITLE =
  'Constitutional Law II: Equal Protection, Substantive Due Process and the First Amendment, with Professor Okonkwo-Bennett'

const LONG_ROW =
  'A law that burdens a fundamental right must be narrowly tailored to a compelling interest. '
    .repeat(34)
    .slice(0, 3000)

/** Eleven levels, and then a row of 3,000 characters. */
export const DEEP_OUTLINE_TEXT = [
  'Individual rights',
  'Equal protection',
  'Suspect classes',
  'Race',
  'Facially neutral laws',
  'Purpose',
  'Evidence',
  'Impact',
  'Stark patterns',
  'Yick Wo v. Hopkins',
  'Permits were denied to nearly every Chinese applicant',
]
  .map((text, level) => '\t'.repeat(level) + text)
  .concat('Strict scrutiny', `\t${LONG_ROW}`)
  .join('\n')

/** Imports one outline per title, each of a different length. */
export async function importCourses(
  app: PreviewApp,
  titles: string[]
): Promise<void> {
  for (const [index, title] of titles.entries()) {
    await app.importOutline(
      `${title}.txt`,
      SAMPLE_OUTLINE_TEXT.repeat(5 + ((index * 7) % 11))
    )
    await app.pressButtons('Back')
  }
}

/** Buys a plan from the Library and returns there. */
export async function buyPlan(
  app: PreviewApp,
  planName: 'Five outlines' | 'Unlimited outlines'
): Promise<void> {
  await app.pressButtons(/^\d+ of \d+ outlines$/)
  await app.getText(planName).tap()
  await app.pressButtons(/^Buy for/, 'Continue')
}

/** Plays the first row that contains `query` and opens the Player. */
export async function playSearchResult(
  app: PreviewApp,
  query: string
): Promise<void> {
  await app.pressButtons('Search this outline')
  await app.page.getByRole('textbox').fill(query)
  await app.pressButtons(/^Play from/, 'Cancel', /^Open player/)
}
