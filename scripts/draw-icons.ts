// Draws the PNGs in mobile/assets: npx tsx scripts/draw-icons.ts <path to Chromium>
import { palettes } from '@tracker/core/design/tokens';
import { chromium } from 'playwright-core';

const { 'hero-from': from, 'hero-to': to, 'on-fill': white, 'warning-fill': amber } = palettes.light;

const cell = (x: number, y: number, paint: string, inset = 0): string =>
  `<rect x="${x + inset}" y="${y + inset}" width="${46 - 2 * inset}" height="${46 - 2 * inset}" rx="${12 - inset}" ${paint}/>`;

/** Four cells of the question strip, 100 units square about the origin: two answered, one current, one unseen. */
const strip = (current: string): string => `
  <mask id="cut">
    <rect x="-50" y="-50" width="100" height="100" fill="white"/>
    <g fill="none" stroke="black" stroke-width="5.5" stroke-linecap="round" stroke-linejoin="round">
      <path d="M-37.5 -26l7.5 7.5 13.5 -16"/><path d="M16.5 -26l7.5 7.5 13.5 -16"/>
    </g>
    <circle cx="-27" cy="27" r="7.5"/>
  </mask>
  <g mask="url(#cut)">
    ${cell(-50, -50, `fill="${white}"`)}${cell(4, -50, `fill="${white}"`)}${cell(-50, 4, `fill="${current}"`)}
    ${cell(4, 4, `fill="none" stroke="${white}" stroke-width="4" opacity="0.6"`, 2)}
  </g>`;

const ground = (radius: number): string => `
  <linearGradient id="violet" x2="1" y2="1"><stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/></linearGradient>
  <rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="url(#violet)"/>`;

const mark = (scale: number, current = amber): string => `<g transform="scale(${scale})">${strip(current)}</g>`;

// Android may crop an adaptive icon to a circle 61% as wide, and a maskable one to 80%, so those marks are smaller.
const PICTURES = [
  { name: 'icon', size: 1024, art: ground(0) + mark(0.58) },
  { name: 'adaptive-icon', size: 1024, art: mark(0.42) },
  { name: 'monochrome-icon', size: 1024, art: mark(0.42, white) },
  { name: 'notification-icon', size: 96, art: mark(0.84, white) },
  { name: 'splash', size: 512, art: mark(0.7) },
  { name: 'favicon', size: 192, art: ground(26) + mark(0.62) },
  { name: 'web/icon-192', size: 192, art: ground(26) + mark(0.62) },
  { name: 'web/icon-512', size: 512, art: ground(26) + mark(0.62) },
  { name: 'web/maskable-512', size: 512, art: ground(0) + mark(0.52) },
  { name: 'web/apple-touch-icon', size: 180, art: ground(0) + mark(0.58) },
];

const browser = await chromium.launch({ executablePath: process.argv[2] });
for (const { name, size, art } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">${art}</svg>`);
  await page.screenshot({ path: `mobile/assets/${name}.png`, omitBackground: true });
}
await browser.close();
