import { palettes } from './tokens';

/** Noto Sans Math. Roots and brackets stretch only in a font with a MATH table, and Android has none. */
export const MATHS_FONT_FAMILY = 'Maths';

const GROUND = 'var(--rich-ground, var(--card))';

/**
 * A shade at one edge of a box, under a cover that scrolls with the content, so it shows only while more lies that way.
 * It stops a pixel short of the edges, where rounding would let it peep out.
 */
const edgeCue = (side: 'left' | 'right', towards: 'left' | 'right'): string =>
  `linear-gradient(to ${towards}, ${GROUND} 50%, transparent) ${side} / 40px 100% no-repeat local,
    linear-gradient(to ${towards}, var(--control), transparent) ${side} 1px center / 14px calc(100% - 2px) no-repeat scroll`;

/** Temml's classes for an accent over a slanted letter, with how far to nudge it. */
const SLANTS = Object.entries({ sml: '0.07em', med: '0.14em', lrg: '0.21em' });
/** WebKit sets an accent an x-height too high. */
const X_HEIGHT = '0.431em';

/**
 * Everything that the server's rendering of question text needs, inside an element of class `rich`.
 * The page declares the font, and sets `--rich-ground` wherever the text is not on a card.
 */
export const richCss = `
.rich { overflow-wrap: anywhere; }
.rich img { max-width: 100%; border-radius: 8px; background: var(--paper); }
.rich .spaces, .rich code { white-space: pre-wrap; }
.rich .columns, .rich pre, .rich code { font-family: ui-monospace, Menlo, Consolas, 'Liberation Mono', monospace; }
.rich .columns, .rich pre { display: block; flex: none; width: max-content; margin: 0; overflow: visible; font-size: 0.9em; }
.rich .columns { white-space: nowrap; }
.rich .columns .spaces, .rich pre code { white-space: pre; }
.rich table { display: table; margin: 0; border-collapse: collapse; overflow-wrap: normal; }
.rich th, .rich td { padding: 6px 12px; border: 1px solid var(--control); text-align: left; }

.rich .wide {
  max-width: 100%;
  overflow-x: auto;
  overflow-y: hidden;
  background: ${edgeCue('left', 'right')},
    ${edgeCue('right', 'left')},
    ${GROUND};
}
.rich div.wide { width: fit-content; margin: 0.75em 0; }
.rich span.wide { display: inline-flex; }
.rich span.wide > * { flex: none; padding-block: 0.2em; }
.rich .wide::-webkit-scrollbar { height: 6px; }
.rich .wide::-webkit-scrollbar-track { border-radius: 3px; background: var(--outline); }
.rich .wide::-webkit-scrollbar-thumb { border-radius: 3px; background: var(--control); }

.rich math {
  padding-block: 0.15em;
  font: normal 1.05em / normal ${MATHS_FONT_FAMILY}, 'Cambria Math', 'STIX Two Math', math;
  font-feature-settings: 'dtls' off;
  math-style: normal;
  letter-spacing: normal;
  overflow-wrap: normal;
}
.rich math * { border-color: currentColor; }
.rich .display { display: block; margin: 0.5em 0; text-align: center; }
.rich .on-paper { display: inline-block; padding: 0 2px; border-radius: 4px; background: var(--paper); color: ${palettes.light.ink}; }
.rich .tml-sml-pad { padding-left: 0.05em; }
.rich .tml-med-pad { padding-left: 0.1em; }
.rich .tml-lrg-pad { padding-left: 0.15em; }
.rich .tml-prime { font-feature-settings: 'ssty'; }
@supports (-webkit-backdrop-filter: blur(1px)) {
  .rich .wbk-acc { transform: translateY(${X_HEIGHT}); }
  ${SLANTS.map(
    ([size, nudge]) => `.rich .wbk-${size} { transform: translateX(${nudge}); }
  .rich .wbk-${size}-acc { transform: translate(${nudge}, ${X_HEIGHT}); }
  .rich .wbk-${size}-vec { transform: scale(0.75) translateX(${nudge}); }`,
  ).join('\n  ')}
}`;
