import type { MarkdownIt, StateInline } from 'markdown-it';
import { blockLine, wrapRule } from './wrap-rule';

/** Rules that would swallow what teachers type: indents, sum lines, blanks to fill, `[1](2)` and `&pi;`. */
const UNWANTED = ['code', 'lheading', 'hr', 'reference', 'link', 'autolink', 'entity', 'strikethrough'];

/** A line of working, such as "+ 45" or "> 5", which is not a list item or a quotation. */
const SUM_LINE = /^(?:[-+*>]\s*[\d$=(.]|[-+*>]\s+[a-z]\s*[-+*/=]\s|[-+*>]\s*$|\d+[.)]\s*$|#+\s+of\b)/;
/** Markdown would hide these words. */
const FENCE_WITH_WORDS = /^(?:```|~~~)[`~\s]*[^`~\s]/;
const WORD_START = /(?:^|[\s([{"'“‘—])[*_]*$/;
const LOOK_BEHIND = 8;

const startsWord = (source: string, position: number): boolean =>
  WORD_START.test(source.slice(Math.max(0, position - LOOK_BEHIND), position));

/** Leaves a line as plain text, which the named rules would have taken. */
function keepLines(markdown: MarkdownIt, pattern: RegExp, names: string[]): void {
  for (const name of names) {
    wrapRule(
      markdown.block.ruler,
      name,
      (rule) =>
        (state, line, ...rest) =>
          !pattern.test(blockLine(state, line)) && rule(state, line, ...rest),
    );
  }
}

/** A backtick within a word is an apostrophe, and "!" after a digit is a factorial. */
function keepPunctuation(markdown: MarkdownIt): void {
  const { ruler } = markdown.inline;
  wrapRule(
    ruler,
    'backticks',
    (rule) => (state, silent) =>
      state.src[state.pos] === '`' && startsWord(state.src, state.pos) && rule(state, silent),
  );
  wrapRule(
    ruler,
    'image',
    (rule) => (state, silent) => !/\d/.test(state.src.charAt(state.pos - 1)) && rule(state, silent),
  );
}

function startEmphasisOnlyAtWords(markdown: MarkdownIt): void {
  markdown.inline.State = class extends markdown.inline.State {
    override scanDelims(start: number, canSplitWord: boolean): ReturnType<StateInline['scanDelims']> {
      const run = super.scanDelims(start, canSplitWord);
      // "3 *4*5" closes nothing either: emphasis ends only where a word does.
      const endsWord = !/[\p{L}\p{N}(]/u.test(this.src.charAt(start + run.length));
      return { ...run, can_open: run.can_open && startsWord(this.src, start), can_close: run.can_close && endsWord };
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
  keepLines(markdown, SUM_LINE, ['list', 'blockquote', 'heading']);
  keepLines(markdown, FENCE_WITH_WORDS, ['fence']);
  keepPunctuation(markdown);
  startEmphasisOnlyAtWords(markdown);
  keepListNumbers(markdown);
}
