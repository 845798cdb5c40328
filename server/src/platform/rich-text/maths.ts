import type { MarkdownIt } from 'markdown-it';
import temml from 'temml';
import { drawNotation } from './draw-notation';

const OPEN = '\\(';
const CLOSE = '\\)';
/** Bounds the search for the closing mark, and TeX's work. */
const LONGEST_FORMULA = 2_000;
/** Of one text. Formulas after this much MathML show as they were typed. */
const MOST_MATHML = 200_000;
/** Macros, and grids of a stated width, let a short formula grow without limit. */
const MULTIPLIES = /\\(?:[egx]?def|let|futurelet|(?:re)?newcommand|providecommand)(?![a-z])|align(?:ed)?at/;
const LINKS = /\\(?:eq)?ref(?![a-z])/;
/** To a teacher these are signs, where TeX would start a comment or more maths. */
const PLAIN_SIGNS = /(?<!\\)[%$]/g;
const MOST_CELLS = 2_000;

/** TeX pads every row of a grid to the widest, so one long row and many empty ones make a huge grid. */
const cellsAtMost = (tex: string): number => tex.split('&').length * tex.split(/\\\\|\\cr|\\newline/).length;

function toMathml(tex: string): string | undefined {
  if (MULTIPLIES.test(tex) || LINKS.test(tex) || cellsAtMost(tex) > MOST_CELLS) return undefined;
  try {
    return drawNotation(
      temml.renderToString(tex.replace(PLAIN_SIGNS, '\\$&'), { throwOnError: true, maxSize: [20, 300] }),
    );
  } catch {
    return undefined;
  }
}

/** Maths between `\(` and `\)` becomes MathML. What TeX cannot read shows as it was typed. */
export function maths(markdown: MarkdownIt): void {
  markdown.inline.ruler.before('escape', 'maths', (state, silent) => {
    if (!state.src.startsWith(OPEN, state.pos)) return false;
    const start = state.pos + OPEN.length;
    const length = state.src.slice(start, Math.min(state.posMax, start + LONGEST_FORMULA)).indexOf(CLOSE);
    if (length < 0) return false;
    if (!silent) state.push('maths', 'math', 0).content = state.src.slice(start, start + length);
    state.pos = start + length + CLOSE.length;
    return true;
  });

  markdown.renderer.rules.maths = (tokens, position, _options, env = {}) => {
    const tex = tokens[position]?.content ?? '';
    const written = Number(env.mathmlLength ?? 0);
    const mathml = written < MOST_MATHML ? toMathml(tex) : undefined;
    env.mathmlLength = written + (mathml?.length ?? 0);
    return mathml ?? markdown.utils.escapeHtml(OPEN + tex + CLOSE);
  };
}
