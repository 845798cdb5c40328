import type { MarkdownIt, StateBlock } from 'markdown-it';
import { emphasisAroundWords, startsWord } from './emphasis';
import { realLists } from './lists';
import { keepSpacing } from './spacing';
import { blockLine, wrapRule } from './wrap-rule';

/** Rules that would swallow what teachers type: indents, sum lines, `> 5`, `/\/\`, `[1](2)` and `&pi;`. */
const UNWANTED = 'code lheading hr blockquote reference escape link autolink entity strikethrough'.split(' ');

/** A title, unlike "# of cats" and "# + # = 10". */
const HEADING = /^(?:# +[*"“]*\p{Lu}|#{2,6} +[*"“]*[\p{L}\p{N}])[^#=]*$/u;
const FENCE = '```';

/** Backticks alone on a line, with text and then another such line below. */
function opensFence(state: StateBlock, first: number, limit: number): boolean {
  const isFence = (line: number): boolean =>
    state.sCount[line] === state.blkIndent && blockLine(state, line).trimEnd() === FENCE;
  if (!isFence(first)) return false;
  for (let line = first + 1; line < limit; line += 1) {
    if (blockLine(state, line).startsWith(FENCE)) return isFence(line) && line > first + 1;
  }
  return false;
}

function keepLines({ block: { ruler } }: MarkdownIt): void {
  wrapRule(
    ruler,
    'heading',
    (rule) => (state, line, limit, silent) => HEADING.test(blockLine(state, line)) && rule(state, line, limit, silent),
  );
  wrapRule(
    ruler,
    'fence',
    (rule) => (state, line, limit, silent) => opensFence(state, line, limit) && rule(state, line, limit, silent),
  );
}

/** A backtick within a word is an apostrophe, and "!" after a digit is a factorial. */
function keepPunctuation({ inline: { ruler } }: MarkdownIt): void {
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

/** Narrows Markdown: what could be either markup or part of the question shows as it was typed. */
export function asTyped(markdown: MarkdownIt): void {
  markdown.disable(UNWANTED).use(keepLines).use(keepPunctuation);
  markdown.use(emphasisAroundWords).use(realLists).use(keepSpacing);
}
