import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from 'playwright-core';

/** The first of these programs that is on `PATH`. */
export const findOnPath = (...names: string[]): string | undefined =>
  names
    .flatMap((name) => (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name)))
    .find(existsSync);

/** The headless shell is the same engine without the browser's own windows, and takes a third less time. */
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export const chromiumPath: string | undefined = process.env.CHROMIUM_PATH ?? findOnPath(...NAMES);

const UNWANTED_FEATURES = [
  // Each profile would draw the address bar's hidden pop-ups as web pages, which costs as much as starting the app.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Each would start a further process: one in reserve for every profile, and one for every question's frame.
  'SpareRendererForSitePerProcess',
  'IsolateSandboxedIframes',
  // This list replaces Playwright's own, so it repeats those that steady a test or keep the browser off the network.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

const launchOptions = (unwanted: string[] = [], args: string[] = []): LaunchOptions => ({
  executablePath: chromiumPath,
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    `--disable-features=${[...UNWANTED_FEATURES, ...unwanted].join()}`,
    ...args,
  ],
});

export const LAUNCH = launchOptions();

/** A profile's pages share one process, whatever their port, and it compiles each script once. */
export const LAUNCH_WARM = launchOptions(
  ['OriginIsolationHeader', 'OriginKeyedProcessesByDefault', 'ScriptStreaming'],
  ['--process-per-site', '--js-flags=--no-flush-bytecode'],
);

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-AU', timezoneId: 'Australia/Sydney' };
