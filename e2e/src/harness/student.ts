import { expect } from 'vitest';
import { openPage } from './browser';

/** The student page, opened with a new link for this child, showing their list of work. Options are Playwright's. */
export async function openStudentPage(college, childId, options = {}) {
  const page = await openPage(options);
  await page.goto((await college.student(childId)).link);
  await page.getByRole('heading', { name: /^Hello/ }).waitFor();
  return page;
}

/** Waits until the server has everything that was done on the page. */
export const untilSaved = (page) => expect.poll(() => page.locator('.saved').textContent()).toBe('Saved');

/** Starts or carries on with the paper of this title, which must be assigned or begun. Returns the attempt's id. */
export async function pickWork(page, title) {
  await page.getByRole('button', { name: new RegExp(`^(Start|Carry on): ${title}$`) }).click();
  await page.locator('.stem').waitFor();
  await untilSaved(page);
  return new URL(page.url()).hash.replace('#paper=', '');
}

export const openQuestion = (page, index) =>
  page.getByRole('button', { name: new RegExp(`^Question ${index},`) }).click();

export const choose = (page, key) => page.locator(`input[type=radio][value=${key}]`).check();

export const flagQuestion = (page) => page.getByRole('button', { name: 'Flag', exact: true }).click();

export const writingBox = (page) => page.getByLabel('Your writing');

export const reminderOn = (page) => page.getByRole('status', { name: 'Reminder' });

/** Presses Submit and confirms, without waiting for the server. */
export async function pressSubmit(page) {
  await page
    .getByRole('button', { name: /^(Submit paper|Finish)$/ })
    .first()
    .click();
  await page.getByRole('dialog').getByRole('button', { name: 'Submit' }).click();
}

export async function submitPaper(page) {
  await pressSubmit(page);
  await page.getByRole('heading', { name: 'Paper submitted' }).waitFor();
}

/** After `college.clock.advance`, waits until the page stamps its events by the new time. */
export async function untilClockCaughtUp(page) {
  // The page calls at once when its network returns, and holds its next call only after that reply.
  await Promise.all([page.waitForRequest(/\/pulse\?wait=25/), page.evaluate(() => dispatchEvent(new Event('online')))]);
}
