import { openCollege, PASSWORD } from '@tracker/server/testing/college';
import { chromium } from 'playwright-core';
import { afterAll, onTestFinished } from 'vitest';
import { LAUNCH, PHONE } from './chromium';

let launched;

afterAll(async () => {
  await (await launched)?.close();
  launched = undefined;
});

function browser() {
  launched ??= chromium.launch(LAUNCH);
  return launched;
}

/** A page in a profile of its own, the size of a phone, closed when the test ends. Options are Playwright's. */
export async function openPage(options = {}) {
  const context = await (await browser()).newContext({ ...PHONE, ...options });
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
