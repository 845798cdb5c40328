import { openCollege, PASSWORD } from '@tracker/server/testing/college';
import { borrowProfile, newProfile } from './profiles';

/** For a test of two tabs at once, which in a borrowed profile would share a process and so take turns. */
export const TABS_APART = { tabsApart: true };

/** A page in an empty profile, the size of a phone, closed when the test ends. Options are Playwright's. */
export async function openPage({ tabsApart = false, ...options } = {}) {
  // Any other option is fixed when a profile is made.
  if (tabsApart || Object.keys(options).some((name) => name !== 'viewport'))
    return (await newProfile(options)).newPage();
  const page = await (await borrowProfile()).newPage();
  if (options.viewport) await page.setViewportSize(options.viewport);
  return page;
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
