import { RESULTS_CSS } from '../results/stylesheet';
import { SELF_UPDATING_SCRIPT } from './self-updating';

const TONES = ['success', 'warning', 'danger', 'info', 'neutral']
  .map((tone) => `.desk .${tone} { background: var(--${tone}-tint); color: var(--${tone}); }`)
  .join('\n');

const FRAME = `
.desk { display: grid; grid-template-columns: 208px minmax(0, 1fr); min-height: 100vh; }
.side { position: sticky; top: 0; display: flex; flex-direction: column; height: 100vh; overflow-y: auto; padding: 28px 12px 12px; border-right: 1px solid var(--outline); background: var(--card); }
.side .brand { padding: 0 12px; }
.side nav { display: flex; flex: 1; flex-direction: column; gap: 2px; }
.side nav a, button.plain { display: flex; align-items: center; min-height: 44px; padding: 0 12px; border-radius: 12px; background: none; color: var(--secondary); font-weight: 600; text-decoration: none; }
.side nav a:hover, button.plain:hover { background: var(--page); }
.side nav a[aria-current='page'] { background: var(--accent-tint); color: var(--accent); }
.account span { display: block; padding: 8px 12px 0; overflow: hidden; color: var(--muted); font-size: 14px; text-overflow: ellipsis; white-space: nowrap; }
main { width: 100%; max-width: 1080px; padding: 28px 32px 64px; }
h1 { font-size: 28px; margin-bottom: 4px; }
h1, td, .callout { overflow-wrap: anywhere; }
.head { display: flex; flex-wrap: wrap; align-items: flex-start; justify-content: space-between; gap: 12px 24px; margin-bottom: 20px; }
.head > :first-child { flex: 1 1 280px; min-width: 0; }
.head .lead { max-width: 680px; margin: 0; }
.actions { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.card { margin-bottom: 16px; }
.card > p:first-child, .card h2 + p { margin-top: 0; }
.card > .list + .actions, .card > .list + p { margin-top: 16px; }
.empty { padding: 40px 24px; color: var(--secondary); text-align: center; }
.callout { margin: 0 0 16px; padding: 12px 16px; border-radius: 12px; font-size: 15px; font-weight: 500; }
.callout p { margin: 0; }
.points { margin: 8px 0; padding-left: 20px; overflow-wrap: anywhere; }
.points li + li { margin-top: 4px; }
.callout a { color: inherit; }
.muted { color: var(--muted); }
.badge { display: inline-block; }
.list a .badge { white-space: normal; }
.button.risky { background: var(--danger-tint); color: var(--danger); }
button.destructive { background: var(--danger-fill); }
`;

const FORMS = `
.form { max-width: 680px; }
.form .actions { margin-top: 24px; }
.form .risky { margin-left: auto; }
.short { max-width: 220px; }
.pair { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(220px, 100%), 1fr)); column-gap: 16px; }
input, select { height: 52px; }
input[type='file'] { height: auto; padding: 8px; border-style: dashed; }
::file-selector-button { min-height: 36px; margin-right: 12px; padding: 0 14px; border: 0; border-radius: 8px; background: var(--accent-tint); color: var(--accent); font: inherit; font-weight: 700; }
fieldset { min-width: 0; margin: 0; padding: 0; border: 0; }
legend { padding: 0; font-size: 14px; font-weight: 600; }
.ticks { max-height: 320px; overflow-y: auto; }
.boxed .ticks { max-height: 334px; margin-top: 8px; padding: 4px 8px; border: 1px solid var(--control); border-radius: 12px; }
.columns .ticks { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(180px, 100%), 1fr)); }
.letters .ticks { display: flex; flex-wrap: wrap; column-gap: 20px; }
.ticks label { display: flex; align-items: center; gap: 12px; min-height: 44px; margin: 0; padding: 4px; font-size: 16px; font-weight: 400; }
.ticks input { flex: none; width: 20px; height: 20px; min-height: 0; margin: 0; accent-color: var(--accent-fill); }
.filters { display: flex; flex-wrap: wrap; align-items: flex-end; gap: 8px 12px; margin-bottom: 16px; }
.filters .field { flex: 1 1 150px; max-width: 320px; margin: 0; }
.filters .hint { display: none; }
.filters button { min-height: 52px; }
.decision { margin-top: 16px; padding-top: 16px; border-top: 1px solid var(--outline); }
.decision p { margin: 4px 0 12px; }
.decision .key { margin: 0 0 16px; }
.decision .key p { margin: 4px 0 0; }
.decision h3 { margin: 0; font-size: 16px; }
.faults { max-height: 360px; margin-bottom: 24px; overflow-y: auto; }
.faults td:first-child { white-space: nowrap; }
`;

const LISTS = `
.list { width: 100%; border-collapse: collapse; font-size: 15px; font-variant-numeric: tabular-nums; }
.list th { padding: 0 16px 8px 0; color: var(--muted); font-size: 13px; font-weight: 600; text-align: left; }
.list td { min-width: 64px; padding: 12px 16px 12px 0; border-top: 1px solid var(--outline); vertical-align: top; }
.list a { display: inline-block; min-width: 44px; margin: -11px 0; padding: 11px 0; font-weight: 600; }
.pager { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.pager span { margin-right: auto; color: var(--secondary); }
.tiles { display: grid; grid-template-columns: repeat(auto-fit, minmax(124px, 1fr)); gap: 12px; margin-bottom: 16px; }
.tiles .card { margin: 0; padding: 16px 20px; color: var(--secondary); font-size: 14px; text-decoration: none; }
.tiles strong { display: block; color: var(--ink); font-size: 28px; font-weight: 800; line-height: 1.25; }
.tiles a strong { color: var(--accent); }
.tiles [aria-current='true'] { outline: 2px solid var(--accent); }
.stage { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 24px; margin-bottom: 16px; }
.stage p { flex: 1 1 320px; margin: 0; }
.list .actions a { margin: 0; padding: 0 20px; display: inline-flex; }
.pass { font: 700 20px ui-monospace, monospace; letter-spacing: 1px; white-space: nowrap; }
.steps { margin: 0; padding: 0; list-style: none; }
.steps li { display: grid; grid-template-columns: 36px minmax(0, 1fr) auto; align-items: center; gap: 8px 16px; padding: 14px 0; }
.steps li + li { border-top: 1px solid var(--outline); }
.steps .disc { display: grid; place-items: center; width: 36px; height: 36px; border-radius: 12px; font-weight: 800; }
.steps [aria-current='step'] .disc { background: var(--primary); color: var(--on-fill); }
.steps p { margin: 0; color: var(--secondary); font-size: 14px; }
`;

const PAPERS = `
.question { max-width: 680px; }
.question > h2 { color: var(--muted); font-size: 14px; }
.key { margin-top: 16px; padding: 12px 16px; border-radius: 12px; background: var(--page); --rich-ground: var(--page); font-size: 15px; }
.key > .rich { clear: both; margin-top: 4px; }
.key a { float: right; margin: -10px 0 -10px 12px; padding: 10px 0; font-weight: 600; }
.script { margin: 0; font-size: 17px; line-height: 1.7; white-space: pre-wrap; }
`;

const SLIPS = `
.slip { display: grid; grid-template-columns: 1fr 1fr; gap: 8px 24px; max-width: 760px; margin-bottom: 12px; padding: 20px; border: 1px dashed var(--control); background: #fff; color: #111827; font-size: 14px; line-height: 1.4; break-inside: avoid; }
.slip > * { min-width: 0; }
.slip h2 { grid-column: 1 / -1; margin: 0; }
.slip h2 small { margin-left: 8px; font-size: 14px; font-weight: 400; }
.slip h3 { margin: 0 0 4px; font-size: 14px; }
.slip p, .slip ol { margin: 0 0 6px; }
.slip ol { padding-left: 20px; }
.slip svg { float: left; width: 124px; height: 124px; margin: 0 10px 6px 0; }
.slip .address { clear: both; display: block; color: inherit; text-decoration: none; font: 12px/1.3 ui-monospace, monospace; word-break: break-all; }
.codes { display: flex; flex-wrap: wrap; gap: 0 20px; margin-bottom: 6px; }
.codes code { display: block; font: 700 20px ui-monospace, monospace; letter-spacing: 1px; }
@page { size: A4; margin: 12mm; }
@media print {
  :root { color-scheme: light; }
  body { background: none; }
  .desk { display: block; min-height: 0; }
  main { padding: 0; }
  .side, .actions, main:has(.slip) > :not(.slip) { display: none; }
  .slip { max-width: none; margin-bottom: 2mm; padding: 4mm 5mm; }
}
`;

const PHONE = `
@media screen and (max-width: 800px) {
  .desk { display: block; }
  .side { position: static; display: grid; grid-template-columns: 1fr auto; align-items: center; height: auto; padding: 4px 4px 8px; border-right: 0; border-bottom: 1px solid var(--outline); }
  .side .brand { margin: 0; }
  .account { display: flex; align-items: center; }
  .account span { max-width: 22vw; padding: 0; }
  .side nav { grid-area: 2 / 1 / 3 / 3; flex-flow: row wrap; gap: 0; font-size: 14px; }
  .side nav a { flex: 1 0 auto; justify-content: center; padding: 0 8px; }
  main { padding: 20px 16px 48px; }
  h1 { font-size: 24px; }
  .card { padding: 16px; }
  .filters .field { max-width: none; }
  .list thead { display: none; }
  .list tr { display: block; padding: 12px 0; }
  .list tr + tr { border-top: 1px solid var(--outline); }
  .list td { display: grid; grid-template-columns: 96px minmax(0, 1fr); gap: 8px; padding: 2px 0; border: 0; }
  .list td { align-items: baseline; }
  .list td:has(> span:empty) { display: none; }
  .tiles.compact { grid-template-columns: repeat(3, 1fr); gap: 8px; }
  .tiles.compact .card { padding: 8px 12px; font-size: 13px; }
  .list a { margin: -6px 0; }
  .list td:has(a) + td a { margin-top: 2px; }
  .list td::before { content: attr(data-heading); color: var(--muted); font-size: 13px; line-height: 22px; }
  .steps li { grid-template-columns: 36px minmax(0, 1fr); }
  .steps .button { grid-column: 2; justify-self: start; }
  .slip { grid-template-columns: 1fr; }
}
`;

/** On top of /site.css. A slip is black on white in both themes, as it is printed and as a camera needs it. */
export const STYLESHEET = [FRAME, TONES, FORMS, LISTS, PAPERS, RESULTS_CSS, SLIPS, PHONE].join('');

/** Every page works without this. A second click on a slow form would otherwise discard the first one's slips. */
export const SCRIPT = `
document.querySelector('[data-print]')?.addEventListener('click', () => print());
document.querySelector('[role="alert"]')?.scrollIntoView({ block: 'nearest' });
${SELF_UPDATING_SCRIPT}`;
