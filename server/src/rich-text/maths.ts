import type { MarkdownIt } from 'markdown-it';
import temml from 'temml';

const OPEN = '\\(';
const CLOSE = '\\)';
/** Bounds the search for the closing mark, and TeX's work. */
const LONGEST_FORMULA = 2_000;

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

  markdown.renderer.rules.maths = (tokens, position) => {
    const tex = tokens[position]?.content ?? '';
    try {
      return temml.renderToString(tex, { throwOnError: true });
    } catch {
      return markdown.utils.escapeHtml(OPEN + tex + CLOSE);
    }
  };
}
