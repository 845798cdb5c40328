import { cssVariables } from '@tracker/core/design/css-variables';
import { questionCss } from '@tracker/core/design/question-css';
import { fontFamilies, palettes, radii, type FontWeight, type Palette } from '@tracker/core/design/tokens';

const face = (weight: FontWeight): string => `font-family: ${fontFamilies[weight]}, system-ui, sans-serif;`;

/** The page around a question. Each weight of the app's typeface is a family of its own. */
export const pageStyles = (palette: Palette, fontScale: number): string => `
html { ${cssVariables(palette)} font-size: ${16 * Math.min(fontScale, 2)}px; -webkit-text-size-adjust: none; color-scheme: ${palette === palettes.dark ? 'dark' : 'light'}; }
body { margin: 0; background: var(--card); color: var(--ink); ${face('regular')} font-synthesis-weight: none; line-height: 1.5; overflow-wrap: break-word; }
h1, h2, h3, h4, h5, h6, b, strong, th, small, label { ${face('bold')} }
main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 20px; padding: 20px 20px 24px; }
main > .passages { padding-top: 20px; border-top: 1px solid var(--outline); }
a { display: inline-block; max-width: 100%; vertical-align: middle; cursor: zoom-in; }
.panel { --rich-ground: var(--neutral-tint); margin: 0; padding: 16px 20px; border-radius: ${radii.row}px; background: var(--rich-ground); }
.panel > h2 { margin: 0 0 0.5em; font-size: 0.875rem; color: var(--accent); }
.feedback { --rich-ground: var(--accent-tint); }
.void { --rich-ground: var(--info-tint); color: var(--info); }
.writing { white-space: pre-wrap; }
${questionCss}`;
