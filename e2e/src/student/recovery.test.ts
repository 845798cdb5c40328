import { HOUR } from '@tracker/core/rules/time';
import { describe, expect, it } from 'vitest';
import { openPage, TABS_APART } from '../harness/browser';
import { choose, openQuestion, pickWork, pressSubmit, submitPaper, untilSaved, writingBox } from '../harness/student';
import { heading, openClassroom } from './set-up';

const blockEvents = (target) => target.route('**/events', (route) => route.abort());
const stored = (page) => page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));

describe('unsent answers', () => {
  it('outlast a dropped connection, in which the child can go on to later questions', async () => {
    const { page, picks } = await openClassroom();
    const id = await pickWork(page, 'Paper trial');
    await page.context().setOffline(true);
    await choose(page, 'A');
    await page.getByText('No connection. Keep going').waitFor();
    await openQuestion(page, 3);
    await choose(page, 'C');
    await pressSubmit(page);
    await heading(page, 'Not handed in yet');

    await page.context().setOffline(false);
    await heading(page, 'Paper submitted');
    expect(await picks(id)).toEqual(['A', null, 'C', null]);
  });

  it('outlast a reload, down to the last keystroke', async () => {
    const { page, lastDraft } = await openClassroom();
    const id = await pickWork(page, 'Paper essay');
    await blockEvents(page);
    await writingBox(page).pressSequentially('It was a dark night');
    await page.reload();
    expect(await writingBox(page).inputValue()).toBe('It was a dark night');

    await page.unrouteAll();
    await writingBox(page).press('Control+End');
    await writingBox(page).pressSequentially('. The end');
    await submitPaper(page);
    expect(await lastDraft(id)).toBe('It was a dark night. The end');
    expect(await stored(page)).not.toContain('dark night');
  });

  it('outlast a closed tab and a replaced link, and go when the child next opens the page', async () => {
    const { college, page, picks } = await openClassroom();
    const id = await pickWork(page, 'Paper trial');
    await blockEvents(page);
    await choose(page, 'B');
    await pressSubmit(page);
    await heading(page, 'Not handed in yet');
    const later = await page.context().newPage();
    await page.close();

    await later.goto((await college.student('kid')).link);
    await later.getByText('Finished (1)').waitFor();
    expect(await picks(id)).toEqual(['B', null, null, null]);
  });
});

it.each([
  ['tabs', (page) => page.context().newPage()],
  ['devices', () => openPage()],
])('two %s on one attempt lose no answer, and both see it submitted', async (_name, openSecond) => {
  const { college, page, picks } = await openClassroom(TABS_APART);
  const { link } = await college.student('kid');
  const second = await openSecond(page);
  for (const each of [page, second]) await each.goto(link);
  const id = await pickWork(page, 'Paper trial');
  expect(await pickWork(second, 'Paper trial')).toBe(id);

  await blockEvents(page);
  await choose(page, 'A');
  await openQuestion(second, 2);
  await choose(second, 'B');
  await untilSaved(second);
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Question 2, answered' }).waitFor();
  await second.getByRole('button', { name: 'Question 1, answered' }).waitFor();

  await submitPaper(second);
  await heading(page, 'Paper submitted');
  expect(await picks(id)).toEqual(['A', 'B', null, null]);
});

describe('a shared computer', () => {
  it('keeps the link out of the address bar, other tabs and Back', async () => {
    const { college, page } = await openClassroom();
    expect(page.url()).toBe(`${college.url}/sit`);
    const other = await page.context().newPage();
    await other.goto(page.url());
    await heading(other, 'Open your own link');

    await pickWork(page, 'Paper trial');
    await page.getByRole('link', { name: 'Back to your papers' }).click();
    await page.getByRole('button', { name: 'Sign out' }).click();
    await heading(page, 'Open your own link');
    for (let steps = 0; steps < 2; steps += 1) {
      await page.goBack();
      await heading(page, 'Open your own link');
    }
    expect(await stored(page)).not.toContain('token');
  });

  it("shows the next child their own work, and sends none of the last child's answers as theirs", async () => {
    const { college, page, events } = await openClassroom();
    const id = await pickWork(page, 'Paper trial');
    await blockEvents(page);
    await choose(page, 'A');
    await college.child('next', { firstName: 'Example' });
    await page.goto((await college.student('next')).link);
    await heading(page, 'Hello, Example');
    await page.unrouteAll();

    const nextId = await pickWork(page, 'Paper trial');
    expect(nextId).not.toBe(id);
    expect(await page.getByRole('radio', { checked: true }).count()).toBe(0);
    await page.goto(`${college.url}/sit#paper=${id}`);
    await heading(page, 'Paper not found');
    expect((await events(nextId)).map(({ type }) => type)).not.toContain('answer');
  });

  it('forgets a child who has left it for an hour', async () => {
    const { page } = await openClassroom();
    await page.clock.install();
    await page.reload();
    await heading(page, 'Hello, Sample');
    await page.clock.fastForward(HOUR + 60_000);
    await heading(page, 'Open your own link');
  });

  it('stops at once when the link is replaced, and promises nothing, since the child may have been erased', async () => {
    const { college, page } = await openClassroom();
    await pickWork(page, 'Paper trial');
    await blockEvents(page);
    await choose(page, 'A');
    await college.student('kid');
    await heading(page, 'This link no longer works');
    expect(await page.locator('.message > p').innerText()).toMatch(/^Some of your answers were not sent/);
  });
});
