import { answerEvents } from '@tracker/server/testing/college';
import { openRunningCollege } from './browser';

export const MIA = { childId: 'mia', paperId: 'trial' };

/** Mia, her parent, and the 40-minute paper `trial`. */
export async function openMiasFamily(questionCount = 30, paperFields = {}) {
  const college = await openRunningCollege();
  await college.child('mia', { firstName: 'Mia' });
  await college.paper('trial', 'A'.repeat(questionCount), { title: 'Sample maths trial', ...paperFields });
  return { college, parent: await college.parent('parent@example.com', 'mia') };
}

/** The attempt `sitting`, with `answered` questions done at `secondsEach` and the next one just opened. */
export async function beginSitting(college, answered = 0, secondsEach = 10) {
  const start = college.clock() - answered * secondsEach * 1000;
  await college.begin('sitting', MIA, start);
  await college.record('sitting', ...answerEvents(start, 'A'.repeat(answered) + '-', secondsEach));
}

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
export const cells = (page) => page.getByTestId('question-strip').getByRole('button');
export const textOf = (page, testId) => () => page.getByTestId(testId).innerText();

/** The first clock in an element's text, in seconds. */
export async function secondsIn(page, testId) {
  const [, minutes, seconds] = /(\d+):(\d\d)/.exec(await page.getByTestId(testId).innerText());
  return minutes * 60 + Number(seconds);
}

/** Clears the started banner, which moves the screen down for its first seconds. */
export const dismissBanner = (page) => button(page, 'Dismiss').click();
