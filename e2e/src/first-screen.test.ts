import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DIST_DIR } from '@tracker/server/testing/process';
import { expect, it } from 'vitest';

const SCRIPTS = join(DIST_DIR, 'app/_expo/static/js/web');

// The bundler moves a library that two routes share into a script that every page loads.
it.each([
  ['gifted-charts', /referenceLine1Config/],
  ['react-native-svg', /rnsvg/i],
  ['gesture-handler', /NativeViewGestureHandler/],
  ['Reanimated', /\[Reanimated]/],
])('keeps %s out of the first screen’s scripts', (_, trace) => {
  const firstScreen = readFileSync(join(DIST_DIR, 'app/index.html'), 'utf8');
  const holders = readdirSync(SCRIPTS).filter(
    (file) => file.endsWith('.js') && trace.test(readFileSync(join(SCRIPTS, file), 'utf8')),
  );
  expect(holders).not.toEqual([]);
  expect(holders.filter((file) => firstScreen.includes(file))).toEqual([]);
});
