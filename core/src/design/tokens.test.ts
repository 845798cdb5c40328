import { describe, expect, it } from 'vitest';
import { palettes, tones } from './tokens';

function channels(color) {
  if (color.startsWith('#')) return [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));
  return color.match(/[\d.]+/g).map(Number);
}

/** Paints the layers over one another, the first at the bottom. */
function flatten(layers) {
  return layers
    .map(channels)
    .reduce((below, [r, g, b, alpha = 1]) => [r, g, b].map((value, at) => value * alpha + below[at] * (1 - alpha)));
}

function luminance(rgb) {
  const [r, g, b] = rgb
    .map((value) => value / 255)
    .map((v) => (v <= 0.04045 ? v / 12.92 : ((v + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(palette, color, ground) {
  const pair = [[color], ground.split('+')].map((names) => luminance(flatten(names.map((name) => palette[name]))));
  return (Math.max(...pair) + 0.05) / (Math.min(...pair) + 0.05);
}

const cross = (colors, grounds) => colors.flatMap((color) => grounds.map((ground) => [color, ground]));
const deepGrounds = ['hero-from', 'hero-to', 'feature'];

const textPairs = [
  ...cross(['ink', 'secondary', 'muted'], ['page', 'card', ...tones.map((tone) => `${tone}-tint`)]),
  ...tones.flatMap((tone) => cross([tone], ['page', 'card', `${tone}-tint`])),
  ...cross(['on-fill'], ['primary', 'danger-fill', ...deepGrounds, ...deepGrounds.map((name) => `${name}+glass`)]),
  ...cross(['on-fill-soft'], ['primary', ...deepGrounds]),
  ['eyebrow', 'feature'],
  ...cross(['on-warning-fill'], ['warning-fill', 'silver', 'bronze']),
];

const graphicPairs = cross(['control', 'accent-fill', 'success-fill', 'danger-fill', 'info-fill'], ['card']);

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  const below = (pairs, least) => pairs.filter(([color, ground]) => contrast(palette, color, ground) < least);

  it('gives every text pair a contrast of 4.5', () => expect(below(textPairs, 4.5)).toEqual([]));
  it('gives controls and graphics a contrast of 3', () => expect(below(graphicPairs, 3)).toEqual([]));
});
