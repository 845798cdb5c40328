import { cssVariables } from '@tracker/core/design/css-variables';
import { MATHS_FONT_URL, mathsFontFace, questionCss } from '@tracker/core/design/question-css';
import { palettes } from '@tracker/core/design/tokens';

/** The app's colours and shapes, for the website, the student page and the course desk. */
export const STYLESHEET = `
:root { color-scheme: light dark; ${cssVariables(palettes.light)} }
@media screen and (prefers-color-scheme: dark) { :root { ${cssVariables(palettes.dark)} } }
* { box-sizing: border-box; }
[hidden] { display: none !important; }
body { margin: 0; background: var(--page); color: var(--ink); font: 16px/1.5 Inter, system-ui, sans-serif; overflow-wrap: break-word; }
h1 { margin: 0 0 8px; font-size: 24px; line-height: 1.25; font-weight: 800; }
h2 { margin: 0 0 8px; font-size: 18px; }
a { color: var(--accent); }
:focus-visible { outline: 3px solid var(--accent-fill); outline-offset: 2px; }
.narrow { max-width: 460px; margin: 0 auto; padding: 32px 16px; }
.brand { margin: 0 0 16px; color: var(--accent); font-size: 18px; font-weight: 800; }
.card { padding: 24px; border-radius: 20px; background: var(--card); box-shadow: 0 2px 8px rgb(0 0 0 / 5%); }
.card > :last-child { margin-bottom: 0; }
.lead { margin: 0 0 20px; color: var(--secondary); }
.field { margin-bottom: 16px; }
label { display: block; margin-bottom: 4px; font-size: 14px; font-weight: 600; }
input, select, textarea { width: 100%; min-height: 52px; padding: 12px 14px; border: 1px solid var(--control); border-radius: 8px; background: var(--card); color: inherit; font: inherit; }
[aria-invalid='true'] { border: 2px solid var(--danger); }
.hint, .error { margin: 4px 0 0; color: var(--muted); font-size: 14px; }
.error { color: var(--danger); font-weight: 600; }
button, .button { display: inline-flex; align-items: center; justify-content: center; min-height: 48px; padding: 0 20px; border: 0; border-radius: 16px; background: var(--primary); color: var(--on-fill); font: inherit; font-weight: 700; text-decoration: none; cursor: pointer; }
button:active, .button:active { opacity: 0.8; }
button:disabled, form[aria-busy] button { opacity: 0.5; cursor: default; }
button.secondary, .button.secondary { background: var(--accent-tint); color: var(--accent); }
.narrow button, .narrow .button { width: 100%; min-height: 52px; }
.narrow summary { padding: 10px 0; color: var(--accent); cursor: pointer; }
.badge { padding: 2px 10px; border-radius: 12px; background: var(--accent-tint); color: var(--accent); font-size: 13px; font-weight: 700; white-space: nowrap; }
${mathsFontFace(MATHS_FONT_URL)}
${questionCss}
`;
