import { expect, it } from 'vitest';
import { openPage, openRunningCollege } from './browser';

it.each(['first', 'second', 'third'])('gives the %s test a profile with no trace of another', async (turn) => {
  const college = await openRunningCollege();
  const asked = [];
  college.server.app.server.on('request', ({ url }) => asked.push(url));
  const page = await openPage();
  await page.goto(`${college.url}/health`);
  const traces = await page.evaluate(async () => [
    ...Object.keys({ ...localStorage, ...sessionStorage }),
    ...(await indexedDB.databases()),
    ...(await caches.keys()),
    ...(await cookieStore.getAll()),
  ]);
  expect(traces).toEqual([]);
  expect(await page.evaluate(() => Date.now())).toBeGreaterThan(1);
  await page.goto(`${college.url}/app/sign-in`);
  expect(asked).toContainEqual(expect.stringContaining('/entry-'));

  await page.evaluate(async () => {
    localStorage.trace = sessionStorage.trace = document.cookie = 'trace=1; path=/';
    await caches.open('trace');
    await new Promise((opened) => (indexedDB.open('trace').onsuccess = opened));
  });
  await page.context().route('**', (route) => route.abort());
  await page.context().setOffline(true);
  if (turn === 'second') await page.clock.setFixedTime(1);
});
