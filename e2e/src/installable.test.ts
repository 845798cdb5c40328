import { BUILD_TAG } from '@tracker/core/contract/build';
import { expect, it } from 'vitest';
import { openApp } from './harness/browser';
import { openMiasClass, row, storedOnPhone } from './harness/homework';
import { openGateway, untilInstalled, WITH_WORKERS } from './harness/offline';
import { openClassroom } from './student/set-up';

const buildOf = (page) => page.locator(`meta[name=${BUILD_TAG}]`).getAttribute('content');

const keptAddresses = (page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(stores.map((store) => store.keys()))).flat().map(({ url }) => new URL(url).pathname);
  });

async function openInstalledApp() {
  const { college, parent } = await openMiasClass();
  await college.assign('tonight', 'fractions', '2027-03-10');
  const gateway = await openGateway(college);
  const asked = [];
  gateway.answer = ({ url }) => void asked.push(decodeURI(url));
  const page = await openApp({ ...college, url: gateway.url }, parent, '/homework', WITH_WORKERS);
  await untilInstalled(page);
  await expect.poll(storedOnPhone(page)).toContain('Fractions');
  return { gateway, page, asked };
}

it('installs, keeps only its own files, and opens past whatever is in the server’s way', async () => {
  const { gateway, page, asked } = await openInstalledApp();
  const scripts = asked.filter((url) => url.endsWith('.js'));
  expect(scripts).toEqual([...new Set(scripts)]);
  const { data, errors } = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');
  expect(errors).toEqual([]);
  for (const { src } of JSON.parse(data).icons) {
    expect((await fetch(gateway.url + src)).headers.get('content-type')).toBe('image/png');
  }
  expect((await keptAddresses(page)).filter((path) => !/^\/app($|\/_expo\/|\/assets\/)/.test(path))).toEqual([]);

  const html = { 'content-type': 'text/html' };
  for (const answer of [
    (_asked, response) => response.writeHead(502, html).end('Bad gateway'),
    (_asked, response) => response.writeHead(200, html).end('Sign in to this Wi-Fi'),
    () => 'never',
  ]) {
    gateway.answer = answer;
    await page.reload();
    await row(page, 'Fractions').waitFor();
  }
});

it('becomes the new app after an upgrade, even where the network is too slow for the new page to come first', async () => {
  const { gateway, page } = await openInstalledApp();
  const old = await buildOf(page);
  const upgradeTo = (digit) => {
    const build = digit.repeat(old.length);
    gateway.rewrite = (text) => text.replace(old, build);
    return () => page.locator(`meta[content="${build}"]`).waitFor({ state: 'attached' });
  };

  await page.goto(`${gateway.url}/health`);
  const untilFirst = upgradeTo('1');
  let held;
  gateway.answer = ({ url }, response) => url === '/app/homework' && !held && (held = response);
  const kept = await page.goto(`${gateway.url}/app/homework`, { waitUntil: 'commit' });
  expect(await kept.text()).toContain(old);
  held.end();
  await untilFirst();
  await row(page, 'Fractions').waitFor();

  const untilSecond = upgradeTo('2');
  await page.getByRole('tab', { name: 'Leaderboard' }).click();
  await untilSecond();
});

it('loads the student page with no network, and is not reloaded by its worker taking over', async () => {
  const { page } = await openClassroom(WITH_WORKERS);
  await page.evaluate(() => (window.isSamePage = true));
  await untilInstalled(page);
  expect(await page.evaluate(() => window.isSamePage)).toBe(true);
  expect((await keptAddresses(page)).filter((path) => !/^\/(site\.css|sit$|sit\/assets\/)/.test(path))).toEqual([]);

  const failed = [];
  page.on('requestfailed', (request) => failed.push(new URL(request.url()).pathname));
  await page.context().setOffline(true);
  await page.reload();
  await page.getByRole('heading').first().waitFor();
  expect(failed.filter((path) => /\.(js|css|ttf)$/.test(path))).toEqual([]);
});
