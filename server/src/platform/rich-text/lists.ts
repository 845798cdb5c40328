import type { MarkdownIt, StateBlock } from 'markdown-it';
import { blockLine, wrapRule } from './wrap-rule';

/** "1984. That was the year" is a sentence, and a browser would redraw "01." and "1)" as "1.". */
const NUMBERED = /^[1-9]\d?(\.)[ \t]+(?=\S)/;
/** Before words, unlike "- 45", "- x = 3" and "* + * = 8". */
const BULLETED = /^([-*])[ \t]+(?![a-z]\s*[-+*/=]\s)(?!.*\s\*(?:\s|$))(?=[*"'“‘`([!\\]*\p{L}|\\\(|\*\*\S|\[\[)/u;
/** markdown-it drops what is nested far deeper than this. */
const DEEPEST_LEVEL = 20;

function itemAt(state: StateBlock, line: number): RegExpExecArray | null {
  const text = blockLine(state, line);
  return NUMBERED.exec(text) ?? BULLETED.exec(text);
}

/** The line after the list that starts at `first`, if it has two items or more. */
function endOfList(state: StateBlock, first: number, limit: number): number | undefined {
  const indentOf = (line: number): number => state.sCount[line] ?? 0;
  const mark = itemAt(state, first)?.[1];
  let items = 0;
  let wordsIndent = Infinity;
  let end = first;
  for (; end < limit; end += 1) {
    if (state.isEmpty(end) || indentOf(end) >= wordsIndent) continue;
    const item = itemAt(state, end);
    if (!item || item[1] !== mark || indentOf(end) < state.blkIndent) break;
    items += 1;
    wordsIndent = indentOf(end) + item[0].length;
  }
  return items > 1 ? end : undefined;
}

/** A list has two items, keeps its numbers, and takes in no line that is not indented under an item. */
export function realLists(markdown: MarkdownIt): void {
  const { ruler } = markdown.block;
  wrapRule(ruler, 'list', (list) => (state, first, limit, silent) => {
    if (state.level > DEEPEST_LEVEL || !list(state, first, limit, true)) return false;
    const end = endOfList(state, first, limit);
    return end !== undefined && (silent || list(state, first, end, false));
  });
  const endsItem = (state: StateBlock, line: number, _limit: number, silent: boolean): boolean =>
    silent && (state.sCount[line] ?? 0) < state.blkIndent;
  ruler.before('list', 'item_end', endsItem, { alt: ['paragraph'] });

  markdown.core.ruler.push('list_numbers', ({ tokens }) => {
    for (const token of tokens) if (token.type === 'list_item_open' && token.info) token.attrSet('value', token.info);
  });
}
