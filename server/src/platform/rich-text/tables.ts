import type { MarkdownIt } from 'markdown-it';
import { WIDE_BLOCK } from './wide';
import { blockLine, wrapRule } from './wrap-rule';

const cellCount = (line: string): number =>
  line
    .trim()
    .replace(/^\||(?<!\\)\|$/g, '')
    .split(/(?<!\\)\|/).length;

/**
 * A table ends at the first line with another number of cells. Markdown would drop a long row's last cells,
 * and pad short rows, which lets a little text become a huge table. Bars with no row or no words are a drawing.
 */
export function evenTables(markdown: MarkdownIt): void {
  wrapRule(markdown.block.ruler, 'table', (table) => (state, first, limit, silent) => {
    if (!table(state, first, limit, true)) return false;
    const columns = cellCount(blockLine(state, first));
    const isRow = (line: number): boolean =>
      line < limit && blockLine(state, line).includes('|') && cellCount(blockLine(state, line)) === columns;
    let end = first + 2;
    if (!isRow(end) || !/[^\s|_-]/.test(blockLine(state, first) + blockLine(state, end))) return false;
    if (silent) return true;
    while (isRow(end)) end += 1;
    return table(state, first, end, false);
  });
  markdown.renderer.rules.table_open = () => `${WIDE_BLOCK}<table>\n`;
  markdown.renderer.rules.table_close = () => '</table></div>\n';
}
