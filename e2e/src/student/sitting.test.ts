import { HOUR, MINUTE } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { axeFaults } from '../harness/axe';
import {
  choose,
  flagQuestion,
  openQuestion,
  pickWork,
  reminderOn,
  submitPaper,
  untilClockCaughtUp,
  untilSaved,
  writingBox,
} from '../harness/student';
import { heading, openClassroom, setHidden } from './set-up';

it('takes a child from the link to a marked paper, naming blanks first, and is sent no key', async () => {
  const { page, live, picks } = await openClassroom();
  const replies = [];
  page.on('response', (reply) => reply.url().includes('/student/') && replies.push(reply.text().catch(() => '')));
  await page.getByText('A parent can follow along').waitFor();
  await page.getByRole('button', { name: 'Start: Paper trial' }).dblclick();
  await page.getByRole('link', { name: 'Back to your papers' }).click();
  await heading(page, 'Not finished');
  const id = await pickWork(page, 'Paper trial');

  await choose(page, 'A');
  await page.getByRole('button', { name: 'Next' }).click();
  await choose(page, 'E');
  await page.getByRole('button', { name: 'Clear my answer' }).click();
  await openQuestion(page, 3);
  await flagQuestion(page);
  await choose(page, 'C');
  await untilSaved(page);
  expect((await live(id)).questions.map(({ status }) => status)).toEqual(['answered', 'skipped', 'current', 'unseen']);

  await page.getByRole('button', { name: 'Submit paper' }).click();
  expect(await page.getByRole('dialog').innerText()).toMatch(/not answered questions 2 and 4.*flagged question 3/s);
  await page.getByRole('button', { name: 'Keep working' }).click();
  expect((await live(id)).state).toBe('in_progress');
  await submitPaper(page);
  expect(await picks(id)).toEqual(['A', null, 'C', null]);

  await page.getByRole('link', { name: 'Back to your papers' }).click();
  await page.getByText('Finished (1)').waitFor();
  expect((await Promise.all(replies)).join()).not.toMatch(/correctKey|explanation|score/i);
});

it('can be sat with the keyboard alone', async () => {
  const { page, picks } = await openClassroom();
  const tabTo = async (target) => {
    await target.waitFor();
    for (let presses = 0; !(await target.evaluate((node) => node === document.activeElement)); presses += 1) {
      expect(presses).toBeLessThan(20);
      await page.keyboard.press('Tab');
    }
  };
  const press = async (name) => {
    await tabTo(page.getByRole('button', { name, exact: true }));
    await page.keyboard.press('Enter');
  };
  await press('Start: Paper trial');
  await tabTo(page.getByRole('radio').first());
  await page.keyboard.press('Space');
  await press('Next');
  await tabTo(page.getByRole('radio').first());
  for (const key of ['ArrowDown', 'Space', 'ArrowDown']) await page.keyboard.press(key);
  await press('Submit paper');
  await press('Submit');
  await heading(page, 'Paper submitted');
  expect(await picks(page.url().split('=')[1])).toEqual(['A', 'B', null, null]);
});

it("stamps events and runs the timer by the server's clock, and never submits by itself", async () => {
  const { college, page, events } = await openClassroom();
  await page.clock.setSystemTime(Date.now() - 5 * HOUR);
  const id = await pickWork(page, 'Paper trial');
  college.clock.advance(42 * MINUTE);
  const earliest = college.clock() - MINUTE;
  await untilClockCaughtUp(page);
  await choose(page, 'A');
  await untilSaved(page);

  const { claimedAt } = (await events(id)).find(({ type }) => type === 'answer');
  expect(claimedAt).toBeGreaterThan(earliest);
  expect(claimedAt).toBeLessThanOrEqual(college.clock());
  await expect.poll(() => page.getByRole('timer').innerText()).toMatch(/^[2-4]:\d\d over$/);
  expect((await events(id)).map(({ type }) => type)).not.toContain('submit');
});

it('says `idle` when hidden, and `active` only for real input', async () => {
  const { page, events } = await openClassroom();
  await page.clock.install();
  await page.reload();
  const id = await pickWork(page, 'Paper trial');
  const types = async () => (await events(id)).map(({ type }) => type);
  await page.clock.fastForward(2 * MINUTE);
  await setHidden(page, true);
  await setHidden(page, false);
  await expect.poll(types).toEqual(['question_view', 'idle', 'question_view']);

  await page.clock.fastForward(16_000);
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, 50);
  await expect.poll(async () => (await types()).slice(3)).toEqual(['active']);
});

it('shows a reminder as plain text, once, without taking focus or covering the question', async () => {
  const { college, page, parent, live } = await openClassroom();
  const id = await pickWork(page, 'Paper essay');
  await writingBox(page).fill('Once upon');
  for (const help of ['autocorrect', 'autocapitalize']) expect(await writingBox(page).getAttribute(help)).toBe('off');
  const before = await page.locator('.question').boundingBox();
  const text = '<b>Keep</b> *going*! 🙂';
  await parent.post(`/attempts/${id}/reminders`, { text });

  await reminderOn(page).getByText(text).waitFor();
  const [strip, after] = [await reminderOn(page).boundingBox(), await page.locator('.question').boundingBox()];
  expect(after).toEqual(before);
  expect(strip.y + strip.height).toBeLessThanOrEqual(after.y);
  await page.keyboard.type(' a time');
  expect(await writingBox(page).inputValue()).toBe('Once upon a time');
  await expect.poll(async () => (await live(id)).reminders).toMatchObject([{ status: 'shown' }]);
  await reminderOn(page).getByText(text).waitFor({ state: 'detached' });

  await setHidden(page, true);
  college.clock.advance(2 * MINUTE);
  await parent.post(`/attempts/${id}/reminders`, { text: 'Nearly there' });
  await college.course.post(`/course/attempts/${id}/events`, {
    events: [{ seq: 1000, type: 'submit', at: new Date(college.clock()).toISOString() }],
  });
  await setHidden(page, false);
  await heading(page, 'Paper submitted');
  expect((await live(id)).reminders).toMatchObject([{ status: 'shown' }, { status: 'not_shown' }]);
});

it.each([
  ['on its side', 740, 340],
  ['upright', 390, 700],
])(
  'shows the longest reminder whole and at once on a scrolled phone %s, moving nothing',
  async (_name, width, height) => {
    const { page, parent } = await openClassroom({ viewport: { width, height } });
    const id = await pickWork(page, 'Paper trial');
    await page.getByRole('button', { name: 'Submit paper' }).scrollIntoViewIfNeeded();
    const before = await page.getByRole('radiogroup').boundingBox();
    await parent.post(`/attempts/${id}/reminders`, { text: 'W'.repeat(80) });

    const words = await reminderOn(page).locator('span').boundingBox();
    const row = await reminderOn(page).boundingBox();
    expect(row.y).toBeGreaterThanOrEqual(0);
    expect(words.height).toBeLessThanOrEqual(row.height);
    expect(await page.getByRole('radiogroup').boundingBox()).toEqual(before);
  },
);

it.each([
  ['a small phone', 320, 568],
  ['a tablet', 820, 1180],
  ['a laptop', 1280, 720],
])('fits %s, and passes the access checks', async (_name, width, height) => {
  const { page } = await openClassroom({ viewport: { width, height } });
  const check = async () => {
    expect(await axeFaults(page)).toEqual([]);
    const overflows = (nodes) => nodes.some((node) => node.scrollWidth > node.clientWidth);
    expect(await page.locator('html, main').evaluateAll(overflows)).toBe(false);
  };
  await check();
  await pickWork(page, 'Paper essay');
  await check();
  await openQuestion(page, 2);
  await choose(page, 'B');
  await flagQuestion(page);
  await check();
  await page.getByRole('button', { name: 'Finish' }).click();
  await check();
});
