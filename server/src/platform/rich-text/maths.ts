import type { MarkdownIt, Token } from 'markdown-it';
import { drawFormula } from './draw-formula';

const DISPLAY = '\\[';
const CLOSING: Partial<Record<string, string>> = { '\\(': '\\)', [DISPLAY]: '\\]' };
const MARK_LENGTH = 2;
/** Bounds the search for the closing mark, and TeX's work. */
const LONGEST_FORMULA = 2_000;
/** Of one text. Formulas after this much MathML show as they were typed. */
const MOST_MATHML = 200_000;

export const typedFormula = ({ markup, content }: Token): string => `${markup}${content}${CLOSING[markup]}`;

/** Maths between `\(` and `\)`, or `\[` and `\]`, becomes MathML. What TeX cannot read shows as it was typed. */
export function maths(markdown: MarkdownIt): void {
  markdown.inline.ruler.before('escape', 'maths', (state, silent) => {
    const start = state.pos + MARK_LENGTH;
    const markup = state.src.slice(state.pos, start);
    const closing = CLOSING[markup];
    if (!closing) return false;
    const ahead = state.src.slice(start, Math.min(state.posMax, start + LONGEST_FORMULA));
    const content = ahead.slice(0, Math.max(0, ahead.indexOf(closing)));
    if (!content.trim()) return false;
    if (!silent) Object.assign(state.push('maths', 'math', 0), { markup, content });
    state.pos = start + content.length + MARK_LENGTH;
    return true;
  });

  const { rules } = markdown.renderer;
  rules.maths = (tokens, position, _options, env = {}) => {
    const token = tokens[position]!;
    const isDisplay = token.markup === DISPLAY;
    const written = Number(env.mathmlLength ?? 0);
    const html = written < MOST_MATHML ? drawFormula(token.content, isDisplay) : undefined;
    env.mathmlLength = written + (html?.length ?? 0);
    token.block = isDisplay && html !== undefined;
    return html ?? markdown.utils.escapeHtml(typedFormula(token));
  };
  // A displayed formula ends its own line.
  rules.softbreak = (tokens, position) => (tokens[position - 1]?.block ? '\n' : '<br>\n');
}
