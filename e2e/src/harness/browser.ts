import { openCollege, PASSWORD } from '@tracker/server/testing/college';
import { chromium } from 'playwright-core';
import { onTestFinished } from 'vitest';
import { LAUNCH, PHONE } from './chromium';

let launched;

export async function closeBrowser() {
  await (await launched)?.close();
  launched = undefined;
}

function browser() {
  launched ??= chromium.launch(LAUNCH);
  return launched;
}

/** A page in a profile of its own, the size of a phone, closed when the test ends. Options are Playwright's. */
export async function openPage(options = {}) {
  const context = await (await browser()).newContext({ ...PHONE, serviceWorkers: 'block', ...options });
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

/** A page whose profile holds a sign-in of its own, as the app keeps it, for a parent who has seen the tour. */
export async function openSignedInPage(college, parent, options = {}) {
  await parent.put('/me/tour-seen');
  const tokens = await college.newTokens(parent);
  const page = await openPage(options);
  await page.goto(`${college.url}/health`);
  await page.evaluate((stored) => localStorage.setItem('tracker.tokens', stored), JSON.stringify(tokens));
  return page;
}

/** The app at `path`, signed in as a parent from `college.parent`, once it has started and reached the server. */
export async function openApp(college, parent, path = '/', options = {}) {
  const page = await openSignedInPage(college, parent, options);
  await Promise.all([page.waitForResponse(`${college.url}/children`), page.goto(`${college.url}/app${path}`)]);
  return page;
}
