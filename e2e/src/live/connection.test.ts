import { MINUTE } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { openApp, openSignedInPage } from '../harness/browser';
import { beginSitting, button, dismissBanner, openMiasFamily, secondsIn, textOf } from '../harness/sitting';

const LIVE_POLL = /\/attempts\/sitting\/live/;

async function watchSitting() {
  const { college, parent } = await openMiasFamily();
  await beginSitting(college, 2);
  const page = await openApp(college, parent, '/live/sitting');
  await button(page, /^Question 3: .*current/).waitFor();
  return { college, page };
}

async function expectFrozen(page) {
  await expect.poll(textOf(page, 'presence')).toMatch(/As of 4:\d\d pm/);
  const elapsed = await secondsIn(page, 'elapsed');
  await page.waitForTimeout(1500);
  expect(await secondsIn(page, 'elapsed')).toBe(elapsed);
  expect(await button(page, 'Send reminder').isDisabled()).toBe(true);
}

it('shows the server’s time on a phone that is ten minutes fast', async () => {
  const { college, parent } = await openMiasFamily();
  await beginSitting(college, 2);
  const page = await openSignedInPage(college, parent);
  await page.clock.setSystemTime(college.clock() + 10 * MINUTE);
  await page.goto(`${college.url}/app/live/sitting`);

  const first = await secondsIn(page, 'elapsed');
  await expect.poll(() => secondsIn(page, 'elapsed')).toBeGreaterThan(first + 2);
  const shown = await secondsIn(page, 'elapsed');
  expect(shown).toBeLessThanOrEqual((await parent.get('/attempts/sitting/live')).elapsedSeconds);
});

it('freezes and reconnects while the server is down, then catches up', async () => {
  const { college, page } = await watchSitting();
  await college.server.stop();
  await page.getByText('Reconnecting…').waitFor();
  await expectFrozen(page);
  await button(page, /^Question 3: .*current/).waitFor();

  await college.server.start();
  await college.record('sitting', { type: 'question_view', questionIndex: 7 });
  await button(page, /^Question 7: .*current/).waitFor();
  expect(await page.getByText('Reconnecting…').count()).toBe(0);
});

it('opens Live by itself when its very first request failed', async () => {
  const { college, parent } = await openMiasFamily();
  await beginSitting(college, 2);
  const page = await openApp(college, parent);
  // The screen's own script is then at hand, as it is on a phone.
  await button(page, /Watch live/).click();
  await button(page, 'Send reminder').waitFor();
  await button(page, 'Back').click();
  await button(page, /Watch live/).waitFor();

  await college.server.stop();
  await page.getByText('This phone can’t reach the server just now.').click();
  await page.getByText('Needs a connection').waitFor();
  await college.server.start();
  await button(page, /^Question 3: .*current/).waitFor({ timeout: 10_000 });
});

it('takes a poll that hangs for the connection’s silence, not the child’s', async () => {
  const { page } = await watchSitting();
  await page.route(LIVE_POLL, () => {});
  await page.getByText('Reconnecting…').waitFor();
  await expectFrozen(page);
});

it('needs a connection with no network, and resumes by itself', async () => {
  const { college, page } = await watchSitting();
  let lastPoll;
  page.on('request', (request) => LIVE_POLL.test(request.url()) && (lastPoll = request));
  await page.waitForRequest(LIVE_POLL);
  await page.context().setOffline(true);
  // Chromium's offline mode lets a poll that the server is holding finish, and its reply moves the clock once more.
  await (await lastPoll.response())?.finished();
  await page.getByText('Needs a connection').waitFor();
  await expectFrozen(page);

  await college.record('sitting', { type: 'question_view', questionIndex: 7 });
  await page.context().setOffline(false);
  await button(page, /^Question 7: .*current/).waitFor();
});

it('holds its polls on the server, and stops them under another screen', async () => {
  const { college, page } = await watchSitting();
  await page.waitForRequest(/live\?after=\d+/);
  await dismissBanner(page);

  await college.begin('second', { childId: 'mia', paperId: 'trial' });
  await page.getByText('Mia has started a paper').click();
  await page.waitForResponse(/\/attempts\/second\/live\?after/);
  const polls = [];
  page.on('request', (request) => LIVE_POLL.test(request.url()) && polls.push(request));
  for (let poll = 0; poll < 2; poll += 1) await page.waitForResponse(/\/attempts\/second\/live/);
  expect(polls).toEqual([]);
});
