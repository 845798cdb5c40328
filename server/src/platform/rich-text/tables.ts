import type { MarkdownIt } from 'markdown-it';
import { blockLine, wrapRule } from './wrap-rule';

const cellCount = (line: string): number =>
  line
    .trim()
    .replace(/^\||(?<!\\)\|$/g, '')
    .split(/(?<!\\)\|/).length;

/**
 * A table ends at the first line with another number of cells. Markdown would drop a long row's last cells,
 * and pad short rows, which lets a little text become a huge table.
 */
export function evenTables(markdown: MarkdownIt): void {
  wrapRule(markdown.block.ruler, 'table', (table) => (state, first, limit, silent) => {
    const isTable = table(state, first, limit, true);
    if (!isTable || silent) return isTable;
    const columns = cellCount(blockLine(state, first));
    const isRow = (line: string): boolean => line.includes('|') && cellCount(line) === columns;
    let end = first + 2;
    while (end < limit && isRow(blockLine(state, end))) end += 1;
    return table(state, first, end, false);
  });
}
