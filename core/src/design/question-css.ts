import { LIMITS } from '../contract/limits';
import { MATHS_FONT_FAMILY, richCss } from './rich-css';
import { radii } from './tokens';

/** Where the build puts the font for the server's own pages. */
export const MATHS_FONT_URL = '/sit/assets/maths.woff2';

/** A browser fetches it only once a formula is drawn. */
export const mathsFontFace = (url: string): string =>
  `@font-face { font-family: ${MATHS_FONT_FAMILY}; font-display: swap; src: url("${url}") format("woff2"); }`;

/** Pairs each tab's radio button with its label or its panel, by position. */
const eachTab = (state: string, partAt: (position: number) => string): string =>
  Array.from(
    { length: LIMITS.passagesPerQuestion },
    (_, slot) => `.passages > input:nth-of-type(${slot + 1})${state} ~ ${partAt(slot + 1)}`,
  ).join(', ');
const label = (position: number): string => `.tabs > :nth-child(${position})`;
const panel = (position: number): string => `.passage:nth-of-type(${position})`;

const look = (name: string, tone: string): string =>
  `.choice.${name}, .gap.${name} { --text: var(--${tone}); --line: var(--${tone}-fill); --rich-ground: var(--${tone}-tint); }`;

const TEXT = `
.rich > :first-child { margin-top: 0; }
.rich > :last-child, .rich > div.wide:last-child { margin-bottom: 0; }
.rich p, .rich ul, .rich ol, .rich blockquote { margin: 0 0 0.75em; }
.rich :is(h1, h2, h3, h4, h5, h6) { margin: 1em 0 0.5em; font-size: 1.125em; line-height: 1.35; }
.rich blockquote { padding-left: 16px; border-left: 3px solid var(--accent-fill); }
.rich img { box-sizing: border-box; padding: 6px; vertical-align: middle; }
.rich table { font-size: 1rem; }
.stem { margin-bottom: 16px; font-size: 1.25rem; line-height: 1.4; }
.stem.long, .passage { font-size: 1.0625rem; line-height: 1.65; }`;

const PASSAGES = `
.passages { position: relative; }
.passages > input { position: absolute; top: 0; left: 0; width: 1px; height: 1px; min-height: 0; margin: 0; padding: 0; opacity: 0; }
.tabs { display: flex; flex-wrap: wrap; gap: 6px; margin-bottom: 12px; }
.tabs > label { display: flex; flex: 1 1 0; align-items: center; justify-content: center; box-sizing: border-box; max-width: 100%; min-height: 44px; margin: 0; padding: 4px 6px; border-radius: ${radii.tile}px; background: var(--accent-tint); color: var(--accent); font-size: 0.875rem; font-weight: 700; line-height: 1.25; text-align: center; cursor: pointer; }
.tabs ~ .passage { display: none; }
${eachTab(':checked', panel)} { display: block; }
${eachTab(':checked', label)} { background: var(--primary); color: var(--on-fill); }
${eachTab(':focus', label)} { outline: 2px solid var(--accent-fill); outline-offset: 2px; }
.passages > input:focus:not(:focus-visible) ~ .tabs > label { outline: none !important; }
.gap { padding: 2px 6px; border-bottom: 2px solid var(--line, var(--control)); border-radius: 6px 6px 0 0; background: var(--rich-ground); --rich-ground: var(--neutral-tint); }
.gap > b { color: var(--text, var(--secondary)); font-size: 0.8125em; }
.gap > span:empty { padding-left: 3em; }`;

const CHOICES = `
.choices { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; margin: 0; padding: 0; }
.choice { display: flex; align-items: center; gap: 16px; margin: 0; padding: 14px 20px; border: 1px solid var(--line, var(--control)); border-radius: ${radii.row}px; box-shadow: inset 0 0 0 1px var(--line, transparent); background: var(--rich-ground, var(--card)); font-size: 1rem; font-weight: 400; line-height: 1.5; }
.choice > b, .choice small { color: var(--text, var(--muted)); font-weight: 700; }
.choice > b { min-width: 0.75em; }
.choice small { display: block; font-size: 0.875rem; }
.choice-text { flex: 1; min-width: 0; }
.choice-text > .rich { display: block; }
.choice .choice-disc { -webkit-appearance: none; appearance: none; position: relative; flex: none; box-sizing: border-box; width: 24px; height: 24px; min-height: 0; margin: 0; padding: 0; border: 1px solid var(--text, var(--control)); border-radius: 50%; background: var(--text, var(--card)); }
.choice-disc::before { content: ''; position: absolute; inset: 4px; background: var(--card); }
.choice:is(.picked, .right) .choice-disc::before { clip-path: polygon(0 55%, 13% 42%, 37% 66%, 87% 12%, 100% 25%, 37% 92%); }
.choice.wrong .choice-disc::before { inset: 5px; clip-path: polygon(0 14%, 14% 0, 50% 36%, 86% 0, 100% 14%, 64% 50%, 100% 86%, 86% 100%, 50% 64%, 14% 100%, 0 86%, 36% 50%); }
.choice:not(.picked, .right, .wrong) .choice-disc::before { content: none; }`;

const LOOKS = [look('picked', 'accent'), look('right', 'success'), look('wrong', 'danger'), look('current', 'warning')];

/** For the markup of `question-html.ts`, on a page that has declared the palette's variables. */
export const questionCss = [richCss, TEXT, PASSAGES, CHOICES, ...LOOKS].join('\n');
