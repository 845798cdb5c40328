import { MINUTE } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { openPage } from '../harness/browser';
import { untilInstalled, WITH_WORKERS } from '../harness/offline';
import { choose, openQuestion, pickWork, submitPaper, untilSaved, writingBox } from '../harness/student';
import { heading, openClassroom, setHidden } from './set-up';

const cutOff = (page) => page.route('**/student/**', (route) => route.abort());
const back = (page) => page.getByRole('link', { name: 'Back to your papers' }).click();

async function reconnect(page) {
  await page.unrouteAll();
  await page.evaluate(() => dispatchEvent(new Event('online')));
}

/** How many sheets, and papers and images, the browser holds. */
const kept = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('sit'));
    const questions = await done(database.transaction('questions').objectStore('questions').count());
    const sheets = Object.keys({ ...sessionStorage, ...localStorage }).filter((key) => key.startsWith('sit.copy'));
    return { sheets: sheets.length, questions };
  });

const untilKept = (page, sheets, questions) => expect.poll(() => kept(page)).toEqual({ sheets, questions });

it('gets past a lost reply to Start and a dropped sheet by itself, and back into the paper with no network', async () => {
  const { page } = await openClassroom();
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/student/attempts', loseReply, { times: 1 });
  await page.route('**/student/attempts/*', (route) => route.abort(), { times: 1 });
  await pickWork(page, 'Paper trial');
  await choose(page, 'B');

  await cutOff(page);
  await back(page);
  await heading(page, 'No connection');
  await page.getByRole('button', { name: 'Carry on: Paper trial' }).click();
  expect(await page.getByRole('radio', { checked: true }).inputValue()).toBe('B');
  await back(page);
  await heading(page, 'No connection');
  await reconnect(page);
  await heading(page, 'Not finished');
});

it('returns to the paper, its answers and its clock after a reload with no network', async () => {
  const { page, picks } = await openClassroom(WITH_WORKERS);
  await untilInstalled(page);
  await page.clock.setSystemTime(Date.now() - 90 * MINUTE);
  const id = await pickWork(page, 'Paper trial');
  await choose(page, 'A');
  await untilSaved(page);
  await untilKept(page, 1, 1);
  await page.context().setOffline(true);
  await openQuestion(page, 2);
  await choose(page, 'B');
  await page.reload();

  await heading(page, 'Question 2 of 4');
  await heading(page, '2 of 4 answered');
  expect(await page.getByRole('timer').innerText()).toMatch(/^(40:00|39:\d\d) left$/);
  await openQuestion(page, 4);
  await choose(page, 'D');
  await page.context().setOffline(false);
  await submitPaper(page);
  expect(await picks(id)).toEqual(['A', 'B', null, 'D']);
  await untilKept(page, 0, 0);
});

it("keeps no copy of a paper after a sign-out, a refused link or another child's link", async () => {
  const { college, page } = await openClassroom();
  await college.child('next');
  const signOut = () => back(page).then(() => page.getByRole('button', { name: 'Sign out' }).click());
  const endings = [
    [signOut, 'Open your own link'],
    [() => college.student('kid'), 'This link no longer works'],
    [async () => page.goto((await college.student('next')).link), 'Hello'],
  ];
  for (const [end, title] of endings) {
    await page.goto('about:blank');
    await page.goto((await college.student('kid')).link);
    await page.getByLabel('Remember me').check();
    await pickWork(page, 'Paper trial');
    await untilKept(page, 1, 1);
    await end();
    await heading(page, title);
    await untilKept(page, 0, 0);
  }
});

it('sends nothing from a second device that is merely opened, and offers writing that cannot be merged', async () => {
  const { college, page, events, lastDraft } = await openClassroom();
  const { link } = await college.student('kid');
  const second = await openPage();
  for (const each of [page, second]) await each.goto(link);
  const id = await pickWork(page, 'Paper essay');
  await writingBox(page).fill('It began.');
  await untilSaved(page);
  await cutOff(page);
  await writingBox(page).fill('It began. We ran.');

  const before = await events(id);
  await pickWork(second, 'Paper essay');
  for (const isHidden of [true, false]) await setHidden(second, isHidden);
  await back(second);
  await pickWork(second, 'Paper essay');
  expect(await events(id)).toEqual(before);

  await writingBox(second).fill('It began. We hid.');
  await untilSaved(second);
  await reconnect(page);
  const offer = page.getByRole('group', { name: 'Other version' });
  await offer.waitFor();
  await page.reload();
  await offer.getByText('It began. We ran.').waitFor();
  expect(await writingBox(page).inputValue()).toBe('It began. We hid.');
  await offer.getByRole('button', { name: 'Use this one instead' }).click();
  await expect.poll(() => lastDraft(id)).toBe('It began. We ran.');
});
