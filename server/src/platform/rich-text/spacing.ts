import type { MarkdownIt } from 'markdown-it';
import { stretchesOf } from './columns';
import { WIDE_BLOCK } from './wide';
import { wrapRule } from './wrap-rule';

const INDENT = /[ \t]+/y;
/** What HTML would collapse to one space. */
const SPACES = /[ \t]{2,}|\t/g;

const kept = (spaces: string): string => `<span class="spaces">${spaces}</span>`;

function keepIndents({ inline: { ruler }, renderer, utils }: MarkdownIt): void {
  ruler.at('newline', (state, silent) => {
    if (state.src[state.pos] !== '\n') return false;
    if (!silent) {
      state.pending = state.pending.trimEnd();
      state.push('softbreak', 'br', 0);
    }
    state.pos += 1;
    return true;
  });
  ruler.before('text', 'indent', (state, silent) => {
    INDENT.lastIndex = state.pos;
    const [indent] = ((state.pos === 0 || state.src[state.pos - 1] === '\n') && INDENT.exec(state.src)) || [];
    if (!indent) return false;
    if (!silent) state.push('indent', 'span', 0).content = indent;
    state.pos += indent.length;
    return true;
  });
  renderer.rules.indent = (tokens, position) => kept(tokens[position]?.content ?? '');
  renderer.rules.text = (tokens, position) => utils.escapeHtml(tokens[position]?.content ?? '').replace(SPACES, kept);
}

function keepColumns({ block: { ruler }, renderer }: MarkdownIt): void {
  wrapRule(ruler, 'paragraph', (paragraph) => (state, first, limit, silent) => {
    // markdown-it finds where the paragraph ends. Its tokens are made again, as it trims the first line's indent.
    const tokenCount = state.tokens.length;
    paragraph(state, first, limit, silent);
    state.tokens.length = tokenCount;
    const typed = state.getLines(first, state.line, state.blkIndent, false).trimEnd();
    for (const { lines, isColumns } of stretchesOf(typed)) {
      const type = isColumns ? 'columns' : 'paragraph';
      state.push(`${type}_open`, 'p', 1);
      Object.assign(state.push('inline', '', 0), { content: lines.join('\n'), children: [] });
      state.push(`${type}_close`, 'p', -1);
    }
    return true;
  });
  renderer.rules.columns_open = () => `${WIDE_BLOCK}<p class="columns">`;
  renderer.rules.columns_close = () => '</p></div>\n';
}

/** Indents, runs of spaces and aligned columns show as they were typed. */
export function keepSpacing(markdown: MarkdownIt): void {
  markdown.use(keepIndents).use(keepColumns);
}
