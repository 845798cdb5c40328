import { fontFamilies, palettes, radii, type FontWeight, type Palette } from '@tracker/core/design/tokens';

const WEIGHTS = { regular: 400, semibold: 600, bold: 700, extrabold: 800 };

const face = (weight: FontWeight): string =>
  `font-family: ${fontFamilies[weight]}, system-ui, sans-serif; font-weight: ${WEIGHTS[weight]};`;

const markedChoice = (name: string, palette: Palette, tone: 'success' | 'danger'): string => `
.choices > .${name} { border-color: ${palette[`${tone}-fill`]}; box-shadow: inset 0 0 0 1px ${palette[`${tone}-fill`]}; background: ${palette[`${tone}-tint`]}; }
.choices > .${name} > b, .${name} small { color: ${palette[tone]}; }
.${name} circle { fill: ${palette[tone]}; }`;

export const pageStyles = (palette: Palette, fontScale: number): string => `
html { font-size: ${16 * Math.min(fontScale, 2)}px; -webkit-text-size-adjust: none; color-scheme: ${palette === palettes.dark ? 'dark' : 'light'}; }
body { margin: 0; background: ${palette.card}; color: ${palette.ink}; ${face('regular')} font-synthesis-weight: none; line-height: 1.5; overflow-wrap: anywhere; }
main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 20px; padding: 20px 20px 24px; }
main > * > :first-child { margin-top: 0; }
main > * > :last-child { margin-bottom: 0; }
p, ul, ol, blockquote, table, pre { margin: 0 0 0.75em; }
p, pre, table, .wide { overflow-x: auto; overflow-y: hidden; }
h1, h2, h3, h4, h5, h6 { margin: 1em 0 0.5em; font-size: 1.125em; line-height: 1.35; }
h1, h2, h3, h4, h5, h6, b, strong, th { ${face('bold')} }
blockquote { padding-left: 16px; border-left: 3px solid ${palette.control}; }
table { display: block; border-collapse: collapse; font-size: 0.9375rem; ${face('regular')} overflow-wrap: normal; }
th, td { padding: 8px 12px; border: 1px solid ${palette.control}; text-align: left; }
a { display: inline-block; max-width: 100%; vertical-align: middle; cursor: zoom-in; }
img { display: block; box-sizing: border-box; max-width: 100%; padding: 8px; border-radius: ${radii.field}px; background: ${palette.paper}; }
.stem { font-size: 1.25rem; line-height: 1.4; ${face('semibold')} }
.stem strong { ${face('extrabold')} }
.passage { font-size: 1.0625rem; line-height: 1.6; }
.writing { white-space: pre-wrap; }
.choices { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; margin: 0; padding: 0; }
.choices > li { display: flex; align-items: center; gap: 16px; padding: 14px 20px; border: 1px solid ${palette.outline}; border-radius: ${radii.row}px; }
.choices > li > b { color: ${palette.muted}; }
.choices > li > div { flex: 1; min-width: 0; }
.choices small { display: block; font-size: 0.875rem; ${face('semibold')} }
.choices svg { flex: none; width: 24px; height: 24px; }
.choices path { fill: none; stroke: ${palette.card}; stroke-width: 2.2; stroke-linecap: round; stroke-linejoin: round; }
${markedChoice('right', palette, 'success')}
${markedChoice('wrong', palette, 'danger')}
section { padding: 16px 20px; border-radius: ${radii.row}px; background: ${palette['neutral-tint']}; }
.feedback { background: ${palette['accent-tint']}; }
.label { font-size: 0.875rem; color: ${palette.accent}; }
math { padding: 0.15em 0; font-size: 1.1em; font-weight: normal; math-style: normal; }`;
