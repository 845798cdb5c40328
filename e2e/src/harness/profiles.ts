import { chromium } from 'playwright-core';
import { onTestFinished } from 'vitest';
import { LAUNCH, LAUNCH_WARM, PHONE } from './chromium';

/** A worker keeps its browsers for all its files. Playwright closes them when the worker is told to end. */
const browsers = new Map();

async function createProfile(launch, options?) {
  if (!browsers.has(launch)) browsers.set(launch, chromium.launch(launch));
  const context = await (await browsers.get(launch)).newContext({ ...PHONE, serviceWorkers: 'block', ...options });
  context.setDefaultTimeout(30_000);
  return context;
}

/** A profile that is made for this test, in a browser that gives each tab a process. Options are Playwright's. */
export async function newProfile(options) {
  const context = await createProfile(LAUNCH, options);
  onTestFinished(() => context.close());
  return context;
}

/** Compiling the app is half the cost of starting it. One blank tab keeps alive the process that has done so. */
async function createWarmProfile() {
  const context = await createProfile(LAUNCH_WARM);
  const keeper = await context.newPage();
  await keeper.route('**', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await keeper.goto('http://127.0.0.1/');
  await keeper.evaluate(() => void (window.realDate = Date));
  const origins = new Set();
  context.on('framenavigated', (frame) => frame.url().startsWith('http') && origins.add(new URL(frame.url()).origin));
  return { context, keeper, origins, session: await context.newCDPSession(keeper) };
}

async function wipe({ context, origins, session }) {
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  await context.setOffline(false);
  await context.clearCookies();
  await context.clearPermissions();
  await session.send('Network.clearBrowserCache');
  for (const origin of origins) await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  origins.clear();
}

const spares = [];

/** A profile that earlier tests have used, with nothing left of them but compiled script. */
export async function borrowProfile() {
  const profile = spares.pop() ?? (await createWarmProfile());
  const { context, keeper } = profile;
  // Not as the last test ends, when its closing pages may still be writing.
  await wipe(profile);
  onTestFinished(async () => {
    // Playwright cannot take its clock out of a profile.
    if (await keeper.evaluate(() => Date !== window.realDate)) return context.close();
    await Promise.all(context.pages().map((page) => page !== keeper && page.close()));
    spares.push(profile);
  });
  return context;
}
