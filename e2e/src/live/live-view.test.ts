import { MINUTE } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { axeFaults } from '../harness/axe';
import { openApp } from '../harness/browser';
import { beginSitting, button, cells, dismissBanner, MIA, openMiasFamily, secondsIn, textOf } from '../harness/sitting';

const openLive = (college, parent, options?) => openApp(college, parent, '/live/sitting', options);

/** Whether a cell lies wholly inside the strip's window, without the test scrolling to it. */
async function isInStrip(page, cell) {
  const [inner, outer] = [await cell.boundingBox(), await page.getByTestId('question-strip').boundingBox()];
  return inner.y >= outer.y && inner.y + inner.height <= outer.y + outer.height;
}

it('check 4: ten of thirty answered at sixteen minutes is behind', async () => {
  const { college, parent } = await openMiasFamily();
  await beginSitting(college, 10, 96);
  const page = await openLive(college, parent);

  await expect.poll(textOf(page, 'pace')).toContain('Behind');
  const [elapsed, behind] = /(\d+:\d\d) of 40:00[^]+10 of 30 answered, (\d+:\d\d) behind/
    .exec(await page.locator('body').innerText())
    .slice(1)
    .map((clock) => clock.split(':').reduce((minutes, seconds) => minutes * 60 + Number(seconds)));
  expect(elapsed - behind).toBe(800);
});

it('check 5: five silent minutes raise one stalled notice, and idle time grows', async () => {
  const { college, parent } = await openMiasFamily();
  await beginSitting(college, 2);
  const page = await openLive(college, parent);
  await dismissBanner(page);

  college.clock.advance(5 * MINUTE);
  await page.getByText('Mia’s paper has stalled').waitFor();
  await page.getByText(/No activity from Mia for \d+ minutes/).waitFor();
  await expect.poll(textOf(page, 'presence')).toContain('Idle for');
  const idle = await secondsIn(page, 'idle-total');
  expect(idle).toBeGreaterThanOrEqual(240);
  await expect.poll(() => secondsIn(page, 'idle-total')).toBeGreaterThan(idle);

  // Neither more silence nor a restart of the app raises it again.
  college.clock.advance(5 * MINUTE);
  await college.server.sweep();
  await page.reload({ waitUntil: 'commit' });
  await page.waitForRequest(/\/notifications.*wait=25/);
  await page.getByText(/No activity from Mia/).waitFor();
  expect(await page.getByText('Mia’s paper has stalled').count()).toBe(0);
  const { notifications } = await parent.get('/notifications');
  expect(notifications.filter(({ type }) => type === 'stalled')).toHaveLength(1);

  await college.record('sitting', { type: 'active' });
  await expect.poll(textOf(page, 'presence')).toContain('Working');
});

it('says in words what each cell shows, gives a tapped one’s time and visits, and passes axe', async () => {
  const { college, parent } = await openMiasFamily();
  const start = college.clock() - 300_000;
  const view = (second, questionIndex) => ({ at: start + second * 1000, type: 'question_view', questionIndex });
  await college.begin('sitting', MIA, start);
  await college.record(
    'sitting',
    ...[view(0, 1), view(20, 2), { ...view(30, 2), type: 'flag', flagged: true }, view(40, 3), view(50, 1)],
    ...[{ ...view(200, 1), type: 'answer', chosenKey: 'A' }, view(200, 4)],
  );
  const page = await openLive(college, parent);
  await dismissBanner(page);

  await button(page, 'Question 2: 0:20, not answered, flagged, 1 visit').waitFor();
  await button(page, 'Question 3: 0:10, skipped, 1 visit').waitFor();
  await button(page, 'Question 5: not seen yet').waitFor();
  await button(page, 'Question 1: 2:50, answered, 2 visits, slow').click();
  expect(await textOf(page, 'question-detail')()).toMatch(/Question 1\s+2:50\s+Answered · 2 visits · slow/);
  expect(await axeFaults(page)).toEqual([]);
});

it('shows a paper of one question, and the time over', async () => {
  const { college, parent } = await openMiasFamily(1, { allowedSeconds: 60 });
  await college.begin('sitting', MIA, college.clock() - 180_000);
  const page = await openLive(college, parent);
  await page.getByText(/^\d+:\d\d over$/).waitFor();
  await page.getByText('None opened yet').waitFor();
  await expect.poll(() => cells(page).count()).toBe(1);
});

it('keeps the current one of 200 questions in view on a small phone', async () => {
  const { college, parent } = await openMiasFamily(200);
  await college.begin('sitting', MIA);
  await college.record('sitting', { type: 'question_view', questionIndex: 150 });
  const page = await openLive(college, parent, { viewport: { width: 320, height: 640 } });
  await expect.poll(() => cells(page).count()).toBe(200);

  for (const questionIndex of [150, 200, 1]) {
    await college.record('sitting', { type: 'question_view', questionIndex });
    await expect
      .poll(() => isInStrip(page, button(page, new RegExp(`^Question ${questionIndex}: .*current`))))
      .toBe(true);
  }
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});

it('follows a writing paper by its words, and leads to the report when it is submitted', async () => {
  const { college, parent } = await openMiasFamily();
  await college.writingPaper('story');
  await college.begin('sitting', { childId: 'mia', paperId: 'story' });
  const page = await openLive(college, parent);
  await page.getByText(/^\d+:\d\d left, 0 words so far$/).waitFor();

  await college.record('sitting', { type: 'answer', questionIndex: 1, writtenText: 'A sample first line' });
  await page.getByLabel('Word count: 4 words').waitFor();
  await page.getByLabel(/^Last activity:/).waitFor();
  expect(await page.getByTestId('question-strip').count()).toBe(0);

  await college.record('sitting', { type: 'submit' });
  await page.waitForURL('**/app/report/sitting');
});

it('says that a paper was abandoned and a reminder never shown, and picks it up when it reopens', async () => {
  const { college, parent } = await openMiasFamily();
  await beginSitting(college, 3);
  await parent.post('/attempts/sitting/reminders', { text: 'Keep going!' });
  const page = await openLive(college, parent);
  await button(page, 'Send reminder').waitFor();

  college.clock.advance(60 * MINUTE);
  await page.getByText('This paper was abandoned').waitFor();
  await page.getByText('Not shown').waitFor();
  expect(await textOf(page, 'elapsed')()).toBe('0:30 of 40:00');
  expect(await button(page, 'Send reminder').count()).toBe(0);

  await college.record('sitting', { type: 'question_view', questionIndex: 9 });
  await button(page, /^Question 9: .*current/).waitFor();
});

it('shares the wait between parents, without sharing their words', async () => {
  const { college, parent } = await openMiasFamily();
  const other = await college.parent('other@example.com', 'mia');
  await beginSitting(college);
  const page = await openLive(college, parent);
  await button(page, 'Send reminder').waitFor();

  await other.post('/attempts/sitting/reminders', { text: 'A private word' });
  await page.getByText(/Next reminder in \d:\d\d/).waitFor();
  await page.getByText('From another parent').waitFor();
  expect(await page.getByTestId('reminder-marker').count()).toBe(1);

  college.clock.advance(2 * MINUTE);
  await page.getByTestId('reminder-wait').waitFor({ state: 'detached' });
});

it('treats another family’s paper as missing, with a way home', async () => {
  const { college } = await openMiasFamily();
  await beginSitting(college);
  const page = await openLive(college, await college.parent('stranger@example.com'));
  await button(page, 'Go to Today').click();
  await page.getByText('No child linked yet').waitFor();
});
