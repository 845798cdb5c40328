import type { MarkdownIt } from 'markdown-it';

const GAP = /\[\[ ?(\d{1,3}) ?]]/y;

/** In a passage, `[[7]]` is the gap that question 7 fills. Anywhere else it shows as typed. */
export function gaps(markdown: MarkdownIt): void {
  markdown.inline.ruler.before('image', 'gap', (state, silent) => {
    GAP.lastIndex = state.pos;
    const found = state.env?.hasGaps ? GAP.exec(state.src) : null;
    if (!found || GAP.lastIndex > state.posMax) return false;
    if (!silent) state.push('gap', 'span', 0).content = String(Number(found[1]));
    state.pos += found[0].length;
    return true;
  });
  markdown.renderer.rules.gap = (tokens, position) => {
    const index = tokens[position]?.content;
    return `<span class="gap" data-gap="${index}">${index}</span>`;
  };
}
