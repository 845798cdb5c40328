import type { MarkdownIt, StateBlock, StateInline } from 'markdown-it';

/** Rules that would swallow what teachers type: indents, sum lines, blanks to fill, `[1](2)` and `&pi;`. */
const UNWANTED = ['code', 'lheading', 'hr', 'reference', 'link', 'autolink', 'entity', 'strikethrough'];

/** A line of working, such as "+ 45" or "> 5", which is not a list item or a quotation. */
const SUM_LINE = /^(?:[-+*>]\s*[\d$=(.]|[-+*>]\s*$|\d+[.)]\s*$|#+\s+of\b)/;
const WORD_START = /(?:^|[\s([{"'“‘—])[*_]*$/;
const LOOK_BEHIND = 8;

function keepSumLines(markdown: MarkdownIt): void {
  const isSumLine = (state: StateBlock, line: number): boolean => {
    const start = (state.bMarks[line] ?? 0) + (state.tShift[line] ?? 0);
    return SUM_LINE.test(state.src.slice(start, state.eMarks[line]));
  };
  for (const { name, fn, alt } of markdown.block.ruler.__rules__) {
    if (!['list', 'blockquote', 'heading'].includes(name)) continue;
    markdown.block.ruler.at(name, (state, line, ...rest) => !isSumLine(state, line) && fn(state, line, ...rest), {
      alt,
    });
  }
}

function startEmphasisOnlyAtWords(markdown: MarkdownIt): void {
  markdown.inline.State = class extends markdown.inline.State {
    override scanDelims(start: number, canSplitWord: boolean): ReturnType<StateInline['scanDelims']> {
      const run = super.scanDelims(start, canSplitWord);
      const startsWord = WORD_START.test(this.src.slice(Math.max(0, start - LOOK_BEHIND), start));
      // "3 *4*5" closes nothing either: emphasis ends only where a word does.
      const endsWord = !/[\p{L}\p{N}(]/u.test(this.src.charAt(start + run.length));
      return { ...run, can_open: run.can_open && startsWord, can_close: run.can_close && endsWord };
    }
  };
}

function keepListNumbers(markdown: MarkdownIt): void {
  markdown.core.ruler.push('list_numbers', ({ tokens }) => {
    for (const token of tokens) if (token.type === 'list_item_open' && token.info) token.attrSet('value', token.info);
  });
}

/** Narrows Markdown so that arithmetic shows as it was typed. */
export function asTyped(markdown: MarkdownIt): void {
  markdown.disable(UNWANTED);
  keepSumLines(markdown);
  startEmphasisOnlyAtWords(markdown);
  keepListNumbers(markdown);
}
