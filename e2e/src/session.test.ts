import { DAY, MINUTE, SECOND } from '@tracker/core/rules/time';
import { client } from '@tracker/server/testing/client';
import { expect, it } from 'vitest';
import { axeFaults } from './harness/axe';
import { openApp, signIn, TABS_APART } from './harness/browser';
import { beginSitting, button, openMiasFamily } from './harness/sitting';

const stored = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

it('check 2: a link code adds the child to the picker, and works only once', async () => {
  const { college } = await openMiasFamily();
  const page = await openApp(college, await college.parent('new@example.com'));
  await college.child('mia', { firstName: 'Mia'.repeat(20) });
  const code = await college.linkCode('mia');
  const enter = async (text) => {
    await page.getByLabel('Link code').fill(text);
    await button(page, 'Link child').dblclick();
  };

  await button(page, /No child linked yet/).click();
  await enter(`${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase());
  const row = page.getByRole('radio', { name: /Mia/, checked: true });
  expect(await row.evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth)).toBe(0);
  await page.getByText('Mia is now linked').waitFor();
  expect(await page.getByText(/Code already used|A link code has/).count()).toBe(0);

  await enter(code);
  await page.getByText('Code already used').waitFor();
  expect(await axeFaults(page)).toEqual([]);
});

it('returns the parent to their place after an expired sign-in, even through a restart', async () => {
  const { college, parent } = await openMiasFamily();
  await beginSitting(college);
  const page = await openApp(college, parent, '/live/sitting');
  await button(page, 'Send reminder').waitFor();

  college.clock.advance(91 * DAY);
  await page.getByText('Your sign-in has ended').waitFor();
  await expect.poll(() => stored(page)).not.toContain('Mia');

  await page.goto(`${college.url}/app`);
  await signIn(page, parent.email);
  await page.getByText('This paper was abandoned').waitFor();
  expect(new URL(page.url()).pathname).toBe('/app/live/sitting');
});

it('survives a lost reply to its refresh, and ends on the server after a sign-out with no network', async () => {
  const { college, parent } = await openMiasFamily();
  const page = await openApp(college, parent);
  // Two taps, the second before the screen has changed, open it once.
  await button(page, 'Settings').evaluate((gear) => (gear.click(), setTimeout(() => gear.click())));
  await button(page, 'Sign out').waitFor();
  await page.route(
    '**/auth/refresh',
    async (route) => {
      await route.fetch();
      college.clock.advance(70 * SECOND);
      await route.abort();
    },
    { times: 1 },
  );
  college.clock.advance(16 * MINUTE);
  const [retried] = await Promise.all([page.waitForResponse('**/auth/refresh'), beginSitting(college)]);
  const { sessionToken, refreshToken } = await retried.json();
  await page.getByText('Mia has started').waitFor();

  expect(await page.getByText('Sign out').count()).toBe(1);
  await page.context().setOffline(true);
  await button(page, 'Sign out').click();
  await expect.poll(() => stored(page)).not.toContain(refreshToken);
  const status = async () => (await client(college.url, sessionToken).send('GET', '/me')).status;
  expect(await status()).toBe(200);
  await page.context().setOffline(false);
  await expect.poll(status).toBe(401);
});

it('shares one refresh between simultaneous 401s', async () => {
  const { college, parent } = await openMiasFamily();
  const page = await openApp(college, parent);
  await button(page, /Mia/).waitFor();

  let refusals = 0;
  let refreshes = 0;
  page.on('response', (response) => response.status() === 401 && (refusals += 1));
  await page.route('**/auth/refresh', async (route) => {
    refreshes += 1;
    await expect.poll(() => refusals).toBeGreaterThanOrEqual(2);
    await route.continue();
  });
  college.clock.advance(16 * MINUTE);
  await beginSitting(college);

  await page.getByText('Mia is sitting a paper').waitFor();
  expect(refreshes).toBe(1);
});

it('keeps two tabs signed in as the refresh token rotates', async () => {
  const { college, parent } = await openMiasFamily();
  const first = await openApp(college, parent, '/', TABS_APART);
  const second = await first.context().newPage();
  await second.goto(`${college.url}/app`);
  await button(second, /Mia/).waitFor();

  for (let rotation = 0; rotation < 3; rotation += 1) {
    college.clock.advance(16 * MINUTE);
    const isFresh = async (response) =>
      response.url().endsWith('/sittings') &&
      response.ok() &&
      Date.parse((await response.json()).serverNow) > college.clock() - MINUTE;
    const fetched = [first, second].map((tab) => tab.waitForResponse(isFresh));
    await Promise.all([...fetched, college.begin(`wake-${rotation}`, { childId: 'mia', paperId: 'trial' })]);
  }
  expect([first.url(), second.url()].join()).not.toContain('sign-in');
});

it('drops a cache whose replies have the wrong shape, without showing an error', async () => {
  const { college, parent } = await openMiasFamily();
  const page = await openApp(college, parent);
  await expect.poll(() => stored(page)).toContain('Mia');
  await page.addInitScript(() => {
    const cache = JSON.parse(localStorage.getItem('tracker.offlineCache'));
    for (const query of cache.clientState.queries) query.state.data = 7;
    localStorage.setItem('tracker.offlineCache', JSON.stringify(cache));
  });
  await page.reload();
  await button(page, /Choose a child: Mia/).waitFor();
});
