import { openCollege, PASSWORD } from '@tracker/server/testing/college';
import { chromium } from 'playwright-core';
import { afterAll, onTestFinished } from 'vitest';

const QUIET = ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-quic'];

let launched;

afterAll(async () => {
  await (await launched)?.close();
  launched = undefined;
});

function browser() {
  const executablePath = process.env.CHROMIUM_PATH;
  launched ??= chromium.launch({ executablePath, args: QUIET });
  return launched;
}

/** A page in a profile of its own, the size of a phone, closed when the test ends. Options are Playwright's. */
export async function openPage(options = {}) {
  const profile = { viewport: { width: 390, height: 844 }, locale: 'en-AU', timezoneId: 'Australia/Sydney' };
  const context = await (await browser()).newContext({ ...profile, ...options });
  context.setDefaultTimeout(30_000);
  onTestFinished(() => context.close());
  return context.newPage();
}

/** A college whose clock runs, as a browser's does; `college.clock.advance` still jumps it. */
export const openRunningCollege = (options = {}) => openCollege({ running: true, ...options });

export async function signIn(page, email) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** The app at `path`, signed in as a parent from `college.parent` who has seen the tour. */
export async function openApp(college, parent, path = '/', options = {}) {
  await parent.put('/me/tour-seen');
  const page = await openPage(options);
  await page.goto(`${college.url}/app${path}`);
  await signIn(page, parent.email);
  await page.waitForURL((url) => !url.pathname.endsWith('/sign-in'));
  return page;
}
