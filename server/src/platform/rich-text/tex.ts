import temml from 'temml';

/** Macros, and grids of a stated width, let a short formula grow without limit. */
const MULTIPLIES = /\\(?:[egx]?def|let|futurelet|(?:re)?newcommand|providecommand)(?![a-z])|align(?:ed)?at/;
const LINKS = /\\(?:eq)?ref(?![a-z])/;
/** To a teacher these are signs, where TeX would start a comment or more maths. */
const PLAIN_SIGNS = /(?<!\\)[%$]/g;
const MOST_CELLS = 2_000;

/** TeX pads every row of a grid to the widest, so one long row and many empty ones make a huge grid. */
const cellsAtMost = (tex: string): number => tex.split('&').length * tex.split(/\\\\|\\cr|\\newline/).length;

/** Outside display mode, each `<mrow>` at the top ends at an operator. Nothing if the TeX is unsafe or unreadable. */
export function toMathml(tex: string, displayMode: boolean): string | undefined {
  if (MULTIPLIES.test(tex) || LINKS.test(tex) || cellsAtMost(tex) > MOST_CELLS) return undefined;
  try {
    const escaped = tex.replace(PLAIN_SIGNS, '\\$&');
    return temml.renderToString(escaped, { displayMode, wrap: 'tex', throwOnError: true, maxSize: [20, 300] });
  } catch {
    return undefined;
  }
}
