import { readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { DIST_DIR } from '@tracker/server/testing/process';
import { expect, it } from 'vitest';
import { openApp } from './harness/browser';
import { openMiasClass, row } from './harness/homework';

const SCRIPTS = join(DIST_DIR, 'app/_expo/static/js/web');
const MAX_GZIPPED_BYTES = 495_000;

const firstScripts = () =>
  [...readFileSync(join(DIST_DIR, 'app/index.html'), 'utf8').matchAll(/<script src="([^"]+)"/g)].map(([, address]) =>
    basename(address),
  );

it('keeps the first screen’s scripts small', () => {
  const sizes = firstScripts().map((file) => statSync(join(SCRIPTS, `${file}.gz`)).size);
  expect(sizes).not.toEqual([]);
  expect(sizes.reduce((total, size) => total + size)).toBeLessThan(MAX_GZIPPED_BYTES);
});

it.each([
  ['gifted-charts', /referenceLine1Config/],
  ['react-native-svg', /rnsvg/i],
  ['gesture-handler', /NativeViewGestureHandler/],
  ['Reanimated', /\[Reanimated]/],
  ['FlashList', /overrideItemLayout/],
  ['react-hook-form', /shouldUnregister/],
])('keeps %s out of the first screen’s scripts', (_, trace) => {
  const holders = readdirSync(SCRIPTS).filter(
    (file) => file.endsWith('.js') && trace.test(readFileSync(join(SCRIPTS, file), 'utf8')),
  );
  expect(holders).not.toEqual([]);
  expect(holders.filter((file) => firstScripts().includes(file))).toEqual([]);
});

it('draws Today with no other script, and the rest once theirs can be had', async () => {
  const { college, parent } = await openMiasClass();
  await college.assign('tonight', 'fractions', '2027-03-10');
  const page = await openApp(college, parent);
  const isLater = ({ pathname }) => pathname.endsWith('.js') && !firstScripts().includes(basename(pathname));
  await page.route(isLater, (route) => route.abort());
  await page.reload();
  const openPicker = () => page.getByRole('button', { name: /^Choose a child/ }).click();
  await openPicker();
  await page.getByText('Linking a child needs a connection').waitFor();
  await page.getByRole('button', { name: 'Close' }).click();

  await page.unroute(isLater);
  await openPicker();
  await page.getByLabel('Link code').waitFor();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('tab', { name: 'Homework' }).click();
  await row(page, 'Fractions').last().waitFor();
});
