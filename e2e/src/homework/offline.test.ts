import { DAY, HOUR } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { openApp, openSignedInPage, signIn } from '../harness/browser';
import { cutOffApi, miaOn, openMiasClass, row, storedOnPhone } from '../harness/homework';
import { coldStartOffline, untilInstalled, WITH_WORKERS } from '../harness/offline';
import { button } from '../harness/sitting';

const CACHE = 'tracker.offlineCache';
const OFFLINE_TODAY = /^Offline – last updated \d+:\d\d pm$/;

async function openWithFractionsDue() {
  const { college, parent } = await openMiasClass();
  await college.assign('tonight', 'fractions', '2027-03-10');
  const page = await openApp(college, parent, '/homework');
  await row(page, 'Fractions').waitFor();
  await expect.poll(storedOnPhone(page)).toContain('Fractions');
  return { college, parent, page };
}

/** Holds the replies to `url` until the returned function is called, which waits for them to be let go. */
async function holdReplies(page, url) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const replies = [];
  await page.route(url, (route) => {
    // The app may have cancelled the request by then.
    replies.push(
      route
        .fetch()
        .then((response) => released.then(() => route.fulfill({ response })))
        .catch(() => {}),
    );
  });
  return {
    asked: () => expect.poll(() => replies.length).toBeGreaterThan(0),
    async release() {
      release();
      await Promise.all(replies);
    },
  };
}

it('check 12: started in airplane mode, Homework shows its cached items, and Live needs a connection', async () => {
  const { college, parent } = await openMiasClass();
  await college.assign('done', 'poems', '2027-03-10');
  await college.assign('open', 'fractions', '2027-03-10');
  await college.sit('finished', miaOn('done', 'poems'), 'AAAAB', college.clock() - HOUR);
  await college.begin('sitting', miaOn('open', 'fractions'));
  const before = await openApp(college, parent, '/live/sitting', WITH_WORKERS);
  await button(before, 'Send reminder').waitFor();
  await before.goto(`${college.url}/app/report/finished`);
  await expect.poll(storedOnPhone(before)).toContain('chosenKey');
  expect(await storedOnPhone(before)()).not.toContain('stretches');
  await before.goto(`${college.url}/app`);
  await untilInstalled(before);
  await expect.poll(storedOnPhone(before)).toContain('assignmentId');

  const page = await coldStartOffline(before, `${college.url}/app`);
  await page.getByRole('tab', { name: /Homework/ }).click();
  await row(page, 'Fractions').getByText('In progress').waitFor();
  await page.getByText(OFFLINE_TODAY).last().waitFor();
  await row(page, 'Fractions').click();
  await page.getByText('Needs a connection').waitFor();

  for (const [path, text] of [
    ['/', OFFLINE_TODAY],
    ['/homework', 'Fractions'],
    ['/report/finished', '80%'],
    ['/live/sitting', 'Needs a connection'],
  ]) {
    await page.goto(`${college.url}/app${path}`);
    await page.getByText(text).first().waitFor();
  }
  await page.context().setOffline(false);
  await button(page, 'Send reminder').waitFor();
});

it('names the day of an older copy, has turned its task overdue, and catches up on Retry', async () => {
  const { college, page } = await openWithFractionsDue();
  await cutOffApi(page);
  await page.clock.setSystemTime(Date.now() + DAY);
  await page.reload();
  await page.getByText(/^Offline – last updated Wed 10 Mar, 4:\d\d pm$/).waitFor();
  await row(page, 'Fractions').getByText('Overdue').waitFor();

  college.clock.advance(DAY);
  await college.sit('a1', miaOn('tonight', 'fractions'), 'AAAAA');
  // The poll could otherwise catch up first and take the button away.
  await button(page, 'Retry').focus();
  await page.unrouteAll();
  await page.keyboard.press('Enter');
  await button(page, 'Show 1 past day').waitFor();
  expect(await page.getByText(/^Offline/).count()).toBe(0);
});

it('keeps a slow reply for one child from showing under the other', async () => {
  const { college, parent } = await openMiasClass();
  await college.course.put('/course/classes/6b', { name: '6B', courseId: 'selective' });
  await college.child('leo', { firstName: 'Leo', classIds: ['6b'] });
  await college.link(parent, 'leo');
  await college.assign('hers', 'fractions', '2027-03-10');
  await college.assign('his', 'poems', '2027-03-10', { classId: '6b' });
  const page = await openSignedInPage(college, parent);
  const mias = await holdReplies(page, '**/children/mia/homework');
  await page.goto(`${college.url}/app/homework`);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();

  await button(page, /Choose a child/).click();
  await page.getByRole('radio', { name: /Leo/ }).click();
  await row(page, 'Poems').waitFor();
  await mias.release();
  await expect.poll(storedOnPhone(page)).toContain('Fractions');
  expect(await row(page, 'Fractions').count()).toBe(0);
});

it.each(['offline', 'with a request in flight'])('wipes the cache on signing out %s', async (how) => {
  const { college, page } = await openWithFractionsDue();
  const homework = await holdReplies(page, '**/children/mia/homework');
  await page.reload();
  await homework.asked();
  if (how === 'offline') await cutOffApi(page);
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign in').waitFor();
  await homework.release();
  await expect.poll(storedOnPhone(page)).not.toMatch(/Fractions|Mia/);

  await page.unrouteAll();
  const other = await college.parent('other@example.com');
  await other.put('/me/tour-seen');
  await signIn(page, other.email);
  await page.getByRole('tab', { name: 'Homework', exact: true }).click();
  await page.getByText('No homework set.').waitFor();
  expect(await storedOnPhone(page)()).not.toMatch(/Fractions|Mia/);
});

it.each([
  ['that was cut short', (stored) => stored.slice(0, 200)],
  ['whose days are damaged', (stored) => stored.replace('"items":', '"lost":')],
])('quietly drops a cache %s', async (_what, alter) => {
  const { college, page } = await openWithFractionsDue();
  await page.goto(`${college.url}/health`);
  const stored = await page.evaluate((key) => localStorage.getItem(key), CACHE);
  await page.evaluate(([key, text]) => localStorage.setItem(key, text), [CACHE, alter(stored)]);

  await cutOffApi(page);
  await page.goto(`${college.url}/app/homework`);
  await page.getByText('Needs a connection').waitFor();
  await expect.poll(storedOnPhone(page)).not.toContain('Fractions');
  await page.unrouteAll();
  await page.reload();
  await row(page, 'Fractions').waitFor();
});

it('shows a skeleton for a reply that hangs, then times out with Retry', async () => {
  const { college, parent } = await openMiasClass();
  await college.assign('tonight', 'fractions', '2027-03-10');
  const page = await openSignedInPage(college, parent);
  await holdReplies(page, '**/children/mia/homework');
  await page.goto(`${college.url}/app/homework`);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await page.getByText('This is taking too long').waitFor();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await row(page, 'Fractions').waitFor();
});
