import { DAY } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { openApp } from './harness/browser';
import { storedOnPhone } from './harness/homework';
import { button, MIA, openMiasFamily, textOf } from './harness/sitting';

const NO_TREND = 'Not enough attempts for a trend';
const rows = (page) => button(page, /Sample (maths trial|reading)/);
const pickSubject = (page, name) => page.getByRole('radio', { name }).click();

async function pickTerm(page, name) {
  await button(page, /^Term:/).click();
  await page.getByRole('radio', { name }).click();
}

/** A sitting a day with these scores out of 100, the last of them yesterday. */
async function openScores(scores) {
  const family = await openMiasFamily(100);
  const { college } = family;
  for (const [position, score] of scores.entries()) {
    const start = college.clock() - (scores.length - position) * DAY;
    await college.sit(`sat-${position}`, MIA, 'A'.repeat(score).padEnd(100, 'B'), start);
  }
  return family;
}

async function sitReadingInTheHolidays(college) {
  await college.paper('reading', 'AAAA', { title: 'Sample reading', subject: 'reading' });
  await college.sit('holiday', { ...MIA, paperId: 'reading' }, 'ABBB', Date.parse('2027-01-15T00:00:00Z'));
}

it('check 10: 50, 55, 60, 70, 72 and 75 show an average of 63.7, a pass rate of 100% and an upward trend', async () => {
  const { college, parent } = await openScores([50, 55, 60, 70, 72, 75]);
  const page = await openApp(college, parent);
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect.poll(textOf(page, 'Average')).toContain('63.7%');
  expect(await textOf(page, 'Pass rate')()).toContain('100%');
  await page.getByText('Trending up').waitFor();

  const scores = page.getByRole('img', { name: 'Scores, oldest first: 50%, 55%, 60%, 70%, 72%, 75%' });
  await expect.poll(() => scores.locator('circle').count()).toBe(6);
  await page.getByRole('img', { name: /against allowed time\. 0 of 6 ran over/ }).waitFor();
  await page.getByText('Active 16:40').waitFor();
  await rows(page).filter({ hasText: '75/100' }).click();
  await page.waitForURL('**/report/sat-5');
});

it('filters by subject and term, with holiday work under all terms', async () => {
  const { college, parent } = await openScores([40, 80]);
  await sitReadingInTheHolidays(college);
  const page = await openApp(college, parent, '/progress');
  await expect.poll(textOf(page, 'Average')).toContain('60%');
  await page.getByText(NO_TREND).waitFor();

  await pickSubject(page, 'Reading');
  await page.getByText('No attempts to show').waitFor();
  await pickTerm(page, 'All terms');
  await expect.poll(textOf(page, 'Average')).toContain('25%');

  await pickSubject(page, 'Writing');
  await button(page, 'Show all attempts').click();
  await expect.poll(textOf(page, 'Average')).toContain('48.3%');
  expect(await textOf(page, 'Pass rate')()).toContain('33.3%');
});

it('is readable offline without having been opened, under any filter, as is a latest report’s question', async () => {
  const { college, parent } = await openScores([40, 80]);
  await sitReadingInTheHolidays(college);
  const page = await openApp(college, parent);
  await expect.poll(storedOnPhone(page)).toContain('Sample explanation 1');

  await page.context().setOffline(true);
  await button(page, /80\/100/).click();
  await button(page, /Question 1\b/).click();
  await page.frameLocator('iframe').getByText('Sample explanation 1').waitFor();
  await page.evaluate(() => history.go(-2));
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect.poll(textOf(page, 'Average')).toContain('60%');
  await page
    .getByText(/Offline – last updated \d/)
    .last()
    .waitFor();
  await pickTerm(page, 'All terms');
  await pickSubject(page, 'Reading');
  await expect.poll(textOf(page, 'Average')).toContain('25%');
});

it('shows a writing mark as it is given', async () => {
  const { college, parent } = await openScores([]);
  await college.writingPaper('essay');
  await college.write('written', { ...MIA, paperId: 'essay' }, 'Sample writing', college.clock() - DAY);
  const page = await openApp(college, parent, '/progress');
  await page.getByText('Awaiting marking').waitFor();
  expect(await textOf(page, 'Average')()).toContain('Nothing marked yet');

  await college.mark('written', 15);
  await expect.poll(textOf(page, 'Average')).toContain('75%');
});
