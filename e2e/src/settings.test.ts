import { expect, it } from 'vitest';
import { openApp, signIn } from './harness/browser';
import { beginSitting, button, openMiasFamily } from './harness/sitting';

const TOGGLES = [
  'Paper started',
  'Paper stalled',
  'Challenge deadline',
  'Challenge report',
  'Result ready',
  'Also by e-mail',
];
const toggle = (page, name, checked?) => page.getByRole('switch', { name, checked });

async function openSettings() {
  const family = await openMiasFamily();
  const page = await openApp(family.college, family.parent);
  await button(page, 'Settings').click();
  await toggle(page, 'Paper started', true).waitFor();
  return { ...family, page, prefs: async () => Object.values((await family.parent.get('/me')).prefs) };
}

it('saves each toggle, and the server then raises no such notice', async () => {
  const { college, parent, page, prefs } = await openSettings();
  for (const name of TOGGLES) await toggle(page, name).click();
  await expect.poll(prefs).toEqual([false, false, false, false, false, true]);
  await toggle(page, 'Challenge deadline').click();
  await expect.poll(prefs).toEqual([false, false, true, false, false, true]);

  await page.reload();
  await toggle(page, 'Challenge deadline', true).waitFor();
  await toggle(page, 'Paper started', false).waitFor();
  await beginSitting(college);
  expect((await parent.get('/notifications')).notifications).toEqual([]);
});

it('takes back a toggle that could not be saved, and says so', async () => {
  const { page, prefs } = await openSettings();
  await page.context().setOffline(true);
  await toggle(page, 'Paper stalled').click();
  await page.getByText(/Not saved/).waitFor();
  await toggle(page, 'Paper stalled', true).waitFor();
  expect(await prefs()).toEqual([true, true, true, true, true, false]);
});

it('says when notifications are refused, and what a closed page cannot do', async () => {
  const { page } = await openSettings();
  await page.addInitScript(() => Object.defineProperty(Notification, 'permission', { value: 'denied' }));
  await page.reload();
  await page.getByText('Notifications are off in system settings').waitFor();
  await button(page, 'Open system settings').click();
  await page.getByText(/your browser’s settings/).waitFor();
  expect(await page.getByText(/only while this page is open/).isVisible()).toBe(true);
});

it('replays the tour, which leads to Home', async () => {
  const { page } = await openSettings();
  await button(page, 'Replay tour').click();
  await page.getByText('1 of 4').waitFor();
  await button(page, 'Skip').click();
  await expect.poll(() => page.getByRole('tab', { name: 'Today', selected: true }).isVisible()).toBe(true);
});

it('signs out, on the server too, and leaves nothing of the family on the phone', async () => {
  const { college, parent, page } = await openSettings();
  const stored = () => page.evaluate(() => JSON.stringify({ ...localStorage }));
  await expect.poll(stored).toContain('Mia');
  const { sessionToken } = JSON.parse(await page.evaluate(() => localStorage.getItem('tracker.tokens')));
  await button(page, 'Sign out').click();
  await page.getByRole('heading', { name: 'Welcome' }).waitFor();
  await expect.poll(stored).not.toMatch(/Mia|example\.com/);
  const asOldSession = () => college.anyone.send('GET', '/me', undefined, { authorization: `Bearer ${sessionToken}` });
  await expect.poll(async () => (await asOldSession()).status).toBe(401);

  await signIn(page, parent.email);
  await page.getByRole('tab', { name: 'Today', selected: true }).waitFor();
});

it('records a deletion request only once it is confirmed', async () => {
  const { college, parent, page } = await openSettings();
  const requests = async () => (await college.course.get('/course/deletion-requests')).requests;
  await button(page, 'Request data deletion').click();
  await button(page, 'Cancel').click();
  expect(await requests()).toEqual([]);

  await button(page, 'Request data deletion').click();
  await button(page, 'Request deletion').click();
  await page.getByText('Data deletion requested').waitFor();
  const recorded = await requests();
  expect(recorded).toMatchObject([{ email: parent.email, status: 'pending' }]);
  await page.reload();
  await page.getByText('Data deletion requested').waitFor();

  await college.course.post(`/course/deletion-requests/${recorded[0].id}/complete`);
  await page.getByText('Your account has been deleted').waitFor();
  await expect.poll(() => page.evaluate(() => JSON.stringify({ ...localStorage }))).not.toContain(parent.parentId);
  await page.reload();
  await page.getByText('Your account has been deleted').waitFor();
});
