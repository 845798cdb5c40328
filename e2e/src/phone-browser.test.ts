import { expect, it } from 'vitest';
import { openApp, openSignedInPage } from './harness/browser';
import { untilInstalled, WITH_WORKERS } from './harness/offline';
import { beginSitting, button, openMiasFamily } from './harness/sitting';
import { dragByTouch } from './harness/touch';

/** Chrome on Android refuses the constructor. The headless shell has no tray, so the page keeps one. */
function actAsAndroid() {
  window.tray = [];
  window.Notification = class {
    static permission = 'granted';
    constructor() {
      throw new TypeError('Illegal constructor. Use ServiceWorkerRegistration.showNotification() instead.');
    }
  };
  ServiceWorkerRegistration.prototype.showNotification = async (title, { data }) => void tray.push({ title, data });
}

const tapInTray = (worker, notice) =>
  worker.evaluate(({ data }) => {
    const tap = { notification: { data, close() {} }, waitUntil: (work) => work.catch(() => {}) };
    self.dispatchEvent(Object.assign(new Event('notificationclick'), tap));
  }, notice);

it('raises a notice through the service worker, and a tap opens Live in the open page, or else in a new one', async () => {
  const { college, parent } = await openMiasFamily();
  const page = await openSignedInPage(college, parent, WITH_WORKERS);
  await page.addInitScript(actAsAndroid);
  await page.goto(`${college.url}/app`);
  await untilInstalled(page);
  await beginSitting(college);
  const notice = await (await page.waitForFunction(() => tray[0])).jsonValue();
  expect(notice.title).toBe('Mia has started a paper');

  const [worker] = page.context().serviceWorkers();
  await tapInTray(worker, notice);
  await page.waitForURL('**/app/live/sitting');
  expect(await page.evaluate(() => tray.length)).toBe(1);

  await page.goto(`${college.url}/health`);
  await expect.poll(() => worker.evaluate(async () => (await clients.matchAll()).length)).toBe(0);
  await worker.evaluate(() => void (clients.openWindow = async (url) => void (self.opened = url)));
  await tapInTray(worker, notice);
  await expect.poll(() => worker.evaluate(() => self.opened)).toBe('/app/live/sitting');
});

it('swipes the tour and drags a sheet away by touch, and says when the browser has no notifications', async () => {
  const { college, parent } = await openMiasFamily();
  const page = await openApp(college, parent, '/tour', { hasTouch: true, isMobile: true });
  await page.evaluate(() => delete window.Notification);
  await dragByTouch(page, page.getByRole('heading', { name: 'Live' }), { right: -260 });
  await page.getByText('2 of 4').waitFor();
  await button(page, 'Skip').click();

  await button(page, /Choose a child/).click();
  await dragByTouch(page, page.getByRole('dialog').getByRole('heading').first(), { down: 120 });
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await button(page, 'Settings').click();
  await page.getByText('This browser can’t show notifications').waitFor();
  expect(await page.getByText(/system settings|Allow notifications/).count()).toBe(0);
});
