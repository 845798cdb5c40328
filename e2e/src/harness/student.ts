import { expect } from 'vitest';
import { openPage } from './browser';

/** Takes away what Safari 15.0 lacks, so that every test of the page shows that it runs on an old iPad. */
function asOnOldIpad() {
  const aria = Object.keys(Element.prototype).filter((name) => /^(aria|role$)/.test(name));
  for (const [owner, names] of [
    [Array.prototype, 'at findLast findLastIndex toReversed toSorted toSpliced with'],
    [String.prototype, 'at isWellFormed toWellFormed'],
    [Array, 'fromAsync'],
    [Object, 'hasOwn groupBy'],
    [Map, 'groupBy'],
    [Set.prototype, 'union intersection difference isSubsetOf'],
    [Iterator.prototype, 'map filter find some every forEach flatMap reduce take drop toArray'],
    [Promise, 'withResolvers try'],
    [URL, 'canParse parse'],
    [Crypto.prototype, 'randomUUID'],
    [Navigator.prototype, 'locks'],
    [AbortSignal, 'timeout any'],
    [AbortSignal.prototype, 'throwIfAborted reason'],
    [Element.prototype, aria.join(' ')],
    [HTMLElement.prototype, 'inert popover showPopover'],
    [HTMLFormElement.prototype, 'requestSubmit'],
    [HTMLDialogElement.prototype, 'show showModal close'],
    [window, 'structuredClone BroadcastChannel requestIdleCallback'],
  ]) {
    for (const name of names.split(' ')) delete owner[name];
  }
}

/** The student page, opened with a new link for this child, showing their list of work. Options are Playwright's. */
export async function openStudentPage(college, childId, options = {}) {
  const page = await openPage(options);
  await page.addInitScript(asOnOldIpad);
  await page.goto((await college.student(childId)).link);
  await page.getByRole('heading', { name: /^Hello/ }).waitFor();
  return page;
}

/** The student page with no link, as on a college computer. */
export async function openCollegeComputer(college, options = {}) {
  const page = await openPage(options);
  await page.addInitScript(asOnOldIpad);
  await page.goto(`${college.url}/sit`);
  return page;
}

export async function enterCode(page, code) {
  await page.getByLabel('Code from your tutor').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Makes the page call the server at once, where it would wait for its next turn or for the clock's jump to reach it. */
export const nudge = (page) => page.evaluate(() => dispatchEvent(new Event('online')));

/** Waits until the server has everything that was done on the page. */
export const untilSaved = (page) => expect.poll(() => page.locator('.saved').textContent()).toBe('Saved');

/** Starts or carries on with the paper of this title, which must be assigned or begun. Returns the attempt's id. */
export async function pickWork(page, title) {
  await page.getByRole('button', { name: new RegExp(`^(Start|Carry on): ${title}$`) }).click();
  await page.locator('.stem').waitFor();
  await untilSaved(page);
  return new URL(page.url()).hash.replace('#paper=', '');
}

/** On a paper with passages, the number grid is behind a button. */
async function showGrid(page) {
  await page.locator('.stem').waitFor();
  const drawer = page.getByRole('button', { name: 'Questions', exact: true, expanded: false });
  if (await drawer.isVisible()) await drawer.click();
}

export async function openQuestion(page, index) {
  await showGrid(page);
  await page.getByRole('button', { name: new RegExp(`^Question ${index},`) }).click();
}

export const choose = (page, key) => page.locator(`.question input[value=${key}]`).check();

export const gap = (page, index) => page.getByRole('button', { name: new RegExp(`^Gap ${index}:`) });

export const flagQuestion = (page) => page.getByRole('button', { name: 'Flag', exact: true }).click();

export const writingBox = (page) => page.getByLabel('Your writing');

export const timeNoticeOn = (page) => page.getByRole('status', { name: 'Time' });

export const reminderOn = (page) => page.getByRole('status', { name: 'Reminder' });

/** Presses Submit and confirms, without waiting for the server. */
export async function pressSubmit(page) {
  await showGrid(page);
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
  // The page holds its next call only after that reply.
  await Promise.all([page.waitForRequest(/\/pulse\?wait=25/), nudge(page)]);
}
