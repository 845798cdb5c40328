import { setTimeout } from 'node:timers/promises';
import { openCollege, PASSWORD } from '@tracker/server/testing/college';
import { expect, it } from 'vitest';
import { axeFaults } from './harness/axe';
import { openPage } from './harness/browser';

const EMAIL = 'parent@example.com';
const press = (page, name) => page.getByRole('button', { name }).click();
const heading = (page, name) => page.getByRole('heading', { name }).waitFor();
/** The second tap comes when the server has acted on the first, whose reply is still on its way. */
async function tapTwice(page, name) {
  let posts = 0;
  await page.route(
    () => true,
    async (route) => {
      if (route.request().method() !== 'POST') return route.continue();
      posts += 1;
      const response = await route.fetch();
      await setTimeout(500);
      await route.fulfill({ response });
    },
  );
  await page.getByRole('button', { name }).evaluate((button) => {
    button.click();
    window.setTimeout(() => button.click(), 250);
  });
  await page.getByRole('link', { name: 'Sign in' }).waitFor();
  expect(posts).toBe(1);
}
const signInStatus = async (college, password) =>
  (await college.anyone.send('POST', '/auth/sign-in', { email: EMAIL, password })).status;

it('registers, naming each fault and keeping what was typed, then confirms by the mailed link', async () => {
  const college = await openCollege();
  const page = await openPage();
  await page.goto(`${college.url}/register`);
  expect(await axeFaults(page)).toEqual([]);

  await page.getByLabel('Your name').fill('"><b>Sample');
  await page.getByLabel('E-mail').fill('parent@example');
  await page.getByLabel('Password').fill('short');
  await press(page, 'Create account');
  await page.getByText('Enter an e-mail address like').waitFor();
  await page.getByText('Use at least 10 characters').waitFor();
  expect(await page.getByLabel('Your name').inputValue()).toBe('"><b>Sample');
  expect(await page.getByLabel('E-mail').inputValue()).toBe('parent@example');
  expect(await axeFaults(page)).toEqual([]);

  await page.getByLabel('E-mail').fill(EMAIL);
  await page.getByLabel('Password').fill(PASSWORD);
  const { link } = await college.nextMail(EMAIL, () => press(page, 'Create account'));
  await heading(page, 'Check your e-mail');
  expect(await axeFaults(page)).toEqual([]);

  await page.goto(link);
  expect(await axeFaults(page)).toEqual([]);
  expect(await signInStatus(college, PASSWORD)).toBe(403);
  await page.getByLabel('Password').fill(PASSWORD);
  await tapTwice(page, 'Confirm');
  await heading(page, 'Your e-mail is confirmed');
  expect(await axeFaults(page)).toEqual([]);
  expect(await signInStatus(college, PASSWORD)).toBe(200);
});

it('resets a password by a link that works once, and ends every sign-in', async () => {
  const college = await openCollege();
  const parent = await college.parent(EMAIL);
  const page = await openPage();
  await page.goto(`${college.url}/forgot-password`);
  expect(await axeFaults(page)).toEqual([]);
  await page.getByLabel('E-mail').fill(EMAIL);
  const { link } = await college.nextMail(EMAIL, () => press(page, 'Send the link'));
  const choose = async (password) => {
    await page.getByLabel('Password').fill(password);
    await page.getByLabel('Type it again').fill(password);
    await press(page, 'Save password');
  };

  await page.goto(link);
  await choose('short');
  await page.getByText('Use at least 10 characters').waitFor();
  expect(await axeFaults(page)).toEqual([]);
  await choose('another sample password');
  await heading(page, 'Your password is changed');
  expect((await parent.send('GET', '/me')).status).toBe(401);

  await page.goto(link);
  await page.getByRole('link', { name: 'Get a new link' }).waitFor();
  expect(await axeFaults(page)).toEqual([]);
  expect(await signInStatus(college, PASSWORD)).toBe(401);
  expect(await signInStatus(college, 'another sample password')).toBe(200);
});
