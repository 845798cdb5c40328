import { PASSWORD } from '@tracker/server/testing/college';
import { expect, it } from 'vitest';
import { openApp, openPage, openRunningCollege, signIn } from './harness/browser';
import { button, openMiasFamily } from './harness/sitting';

const EMAIL = 'new@example.com';
const NOTHING_YET = 'Nothing yet – papers your child starts appear here.';
const heading = (page, name) => page.getByRole('heading', { name, exact: true }).waitFor();

async function openSignIn(college, path = '/', options = {}) {
  const page = await openPage(options);
  await page.goto(`${college.url}/app${path}`);
  await heading(page, 'Welcome');
  return page;
}

async function askForLink(college, page, email) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  const mail = await college.nextMail(email, () => button(page, 'Send me a sign-in link').click());
  await page.getByText('Check your e-mail').waitFor();
  return mail;
}

it('check 1: a new parent sees the tour once, then an empty Home with no child linked', async () => {
  const college = await openRunningCollege();
  const parent = await college.parent(EMAIL);
  const page = await openSignIn(college, '/', { reducedMotion: 'reduce' });
  await signIn(page, EMAIL);
  for (const title of ['Live', 'Reports', 'Homework', 'Progress']) {
    await heading(page, title);
    await button(page, title === 'Progress' ? 'Done' : 'Next').click();
  }
  await page.getByText(NOTHING_YET).waitFor();
  await button(page, /Choose a child/).click();
  await page.getByRole('dialog').getByText('No child linked yet').waitFor();
  await expect.poll(async () => (await parent.get('/me')).tourSeen).toBe(true);

  const otherPhone = await openSignIn(college);
  await signIn(otherPhone, EMAIL);
  await otherPhone.getByText(NOTHING_YET).waitFor();
});

it('swipes through the tour, and Skip leads to where the parent was heading, even after a restart', async () => {
  const { college, parent } = await openMiasFamily();
  const page = await openSignIn(college, '/settings');
  await signIn(page, parent.email);
  await heading(page, 'Live');
  await page.reload();
  await page.getByRole('heading', { name: 'Live' }).hover();
  await page.mouse.wheel(390, 0);
  await page.getByText('2 of 4').waitFor();
  await button(page, 'Skip').click();
  await heading(page, 'Settings');
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Today', selected: true }).waitFor();
  expect(new URL(page.url()).pathname).toMatch(/^\/app\/?$/);
});

it('signs in by a mailed link that only a tap spends, and only once', async () => {
  const { college, parent } = await openMiasFamily();
  await parent.put('/me/tour-seen');
  const page = await openSignIn(college, '/settings');
  const { link } = await askForLink(college, page, parent.email);

  const scanner = await openPage();
  await scanner.goto(link);
  await heading(scanner, 'Finish signing in');

  await page.goto(link);
  await button(page, 'Continue in this browser').dblclick();
  await page.getByText(parent.email, { exact: true }).waitFor();
  expect(new URL(page.url()).pathname).toBe('/app/settings');

  await button(scanner, 'Continue in this browser').click();
  await heading(scanner, 'This link no longer works');
  await button(scanner, 'Go to Sign in').click();
  await heading(scanner, 'Welcome');
});

it('hands a mailed link to the phone app unspent', async () => {
  const { college, parent } = await openMiasFamily();
  const page = await openSignIn(college);
  const { link, token } = await askForLink(college, page, parent.email);
  await page.goto(link);
  // Held back, since no app is installed here to take it.
  const asked = await page.evaluateHandle(() => {
    const urls = [];
    navigation.addEventListener('navigate', (event) => {
      if (event.destination.sameDocument) return;
      urls.push(event.destination.url);
      event.preventDefault();
    });
    return urls;
  });
  await button(page, 'Open the phone app').click();
  await expect.poll(() => asked.jsonValue()).toEqual([`testtracker://email-link?token=${token}`]);
  expect((await college.anyone.send('POST', '/auth/email-link/redeem', { token })).status).toBe(200);
});

it('replaces another parent’s sign-in with the link’s, leaving nothing of their child', async () => {
  const { college, parent } = await openMiasFamily();
  const page = await openApp(college, parent);
  await button(page, /Choose a child: Mia/).waitFor();
  await college.parent(EMAIL);
  const { link } = await college.nextMail(EMAIL, () => college.anyone.post('/auth/email-link', { email: EMAIL }));
  await page.goto(link);
  await button(page, 'Continue in this browser').click();
  await button(page, 'Skip').click();
  await button(page, /No child linked yet/).waitFor();
  expect(await page.evaluate(() => JSON.stringify({ ...localStorage }))).not.toContain('Mia');
});

it('asks an unconfirmed parent to confirm first, and resends the link', async () => {
  const college = await openRunningCollege();
  await college.register(EMAIL);
  const page = await openSignIn(college);
  await signIn(page, EMAIL);
  await page.getByText('Confirm your e-mail first').waitFor();
  const { token } = await college.nextMail(EMAIL, () => button(page, 'Resend').click());
  await page.getByText(`Open the link sent to ${EMAIL}`).waitFor();

  await college.anyone.post('/auth/confirm', { token, password: PASSWORD });
  await button(page, 'Sign in').click();
  await page.getByText('1 of 4').waitFor();
  expect(await page.getByText('Confirm your e-mail first').count()).toBe(0);
});

it.each([
  ['Create account', '/register'],
  ['Forgot your password?', '/forgot-password'],
])('opens the website from “%s”', async (name, path) => {
  const college = await openRunningCollege();
  const page = await openSignIn(college);
  await page.getByRole('link', { name }).click();
  await expect.poll(() => page.url()).toBe(college.url + path);
});
