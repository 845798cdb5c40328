import { readFileSync } from 'node:fs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { parseTable } from './parse-table';

/** Saved by LibreOffice Calc 7.4: a merged title, merges down Answer and Marks (one hides a 9), and raised text. */
const SAVED = readFileSync(new URL('fixtures/libreoffice.xlsx', import.meta.url));
const SHEET = 'xl/worksheets/sheet1.xml';
const columns = Object.fromEntries(['Question', 'A', 'B', 'Answer', 'Marks'].map((heading) => [heading, { heading }]));
const read = (bytes) => parseTable(bytes, { columns, maxRows: 2_000, unit: 'questions' });

const run = (text, level) => `<r>${level ? `<rPr><vertAlign val="${level}"/></rPr>` : ''}<t>${text}</t></r>`;
const cell = (content, address) =>
  content && `<c r="${address}" t="inlineStr"><is>${content.startsWith('<') ? content : `<t>${content}</t>`}</is></c>`;

/** The saved workbook with other cells, under the header in row 1. */
function workbook(rows, merges = [], editStyles = (xml) => xml) {
  const parts = unzipSync(SAVED);
  const data = [Object.keys(columns), ...rows].map(
    (cells, row) =>
      `<row r="${row + 1}">${cells.map((each, at) => cell(each, 'ABCDEF'[at] + (row + 1))).join('')}</row>`,
  );
  const merged = merges.map((range) => `<mergeCell ref="${range}"/>`);
  parts[SHEET] = strToU8(
    `<worksheet><sheetData>${data.join('')}</sheetData><mergeCells>${merged.join('')}</mergeCells></worksheet>`,
  );
  parts['xl/styles.xml'] = strToU8(editStyles(strFromU8(parts['xl/styles.xml'])));
  return Buffer.from(zipSync(parts));
}
const cellsOf = ({ rows }) => rows.map((row) => Object.keys(columns).map((name) => row[name]));

it('reads the merges, indents and raised text of a workbook that LibreOffice saved', async () => {
  const table = await read(SAVED);
  expect(cellsOf(table)).toEqual([
    ['Which is 36?', '6²', '2⁶', 'A', '2'],
    ['Which is water & not a gas?', 'H₂O', 'CO₂', 'A', '2'],
    ['  31\n+ 14', '45 cm³', '³/₄ of the 2nd', 'A', '2'],
  ]);
  expect(table.cautions).toEqual([expect.stringContaining('are not read, in cell A5.')]);
});

it('makes no data of a merge across columns, down from the header, or over rows with nothing of their own', async () => {
  const rows = [['One', 'wide', 'hidden', 'A'], ['Two', '', '', 'B'], ['Tall', 'x', 'y', 'A'], []];
  const table = await read(workbook(rows, ['B2:C3', 'E1:E3', 'A4:A5', 'D4:D1048576']));
  expect(cellsOf(table)).toEqual([
    ['One', 'wide', '', 'A', ''],
    ['Two', 'wide', '', 'B', ''],
    ['Tall', 'x', 'y', 'A', ''],
  ]);
});

it('refuses a merge that would repeat a long cell past the size of a workbook', async () => {
  const rows = [['x'.repeat(30_000), 'a'], ...Array(1_000).fill(['', 'a'])];
  await expect(read(workbook(rows, ['A2:A1048576']))).rejects.toThrow('holds too much');
});

it('names the cell of raised text that Unicode lacks, but only in a column that is read', async () => {
  const odd = run('2') + run('1.5', 'superscript');
  const table = await read(
    workbook([
      ['Which?', odd],
      ['Which?', run('10') + run('-3', 'superscript'), '', '', '', odd],
    ]),
  );
  expect(table.faults).toEqual([{ row: 2, cause: expect.stringContaining('"1.5" raised in cell B2') }]);
  expect(table.rows).toMatchObject([{ A: '10⁻³' }]);
});

it("raises a first run that has the cell's own raised font, as Excel saves it", async () => {
  const raised = (xml) => xml.replace('<font>', '<font><vertAlign val="superscript"/>');
  const level = (text) => run(text, 'baseline');
  const parts = unzipSync(workbook([[run('3') + level('/') + run('4', 'subscript')]], [], raised));
  parts[SHEET] = strToU8(strFromU8(parts[SHEET]).replace(/<is>(<t>\w+<\/t>)/g, '<is><r><rPr/>$1</r>'));
  expect((await read(Buffer.from(zipSync(parts)))).rows).toMatchObject([{ Question: '³/₄' }]);
});

it('reads cells with no address, prefixed names, escapes and formulas, and leaves out a phonetic guide', async () => {
  const parts = unzipSync(workbook([]));
  const rows = [
    '<x:c t="inlineStr"><x:is><x:t>1_x000D_2</x:t><x:rPh><x:t>guide</x:t></x:rPh></x:is></x:c><x:c/><x:c t="b"><x:v>0</x:v></x:c><x:c t="str"><x:f>A1</x:f><x:v>&lt;/row></x:v></x:c><x:c><x:v>2.50</x:v></x:c>',
    '<x:c><x:f>1+1</x:f></x:c><x:c t="str"><x:f>NA()</x:f><x:v>#N/A</x:v></x:c><x:c t="d"><x:v>2027-01-02</x:v></x:c>',
  ].map((cells) => `<x:row>${cells}</x:row><x:row/>`);
  parts[SHEET] = strToU8(strFromU8(parts[SHEET]).replace('</sheetData>', `${rows.join('')}$&`));
  const table = await read(Buffer.from(zipSync(parts)));
  expect(cellsOf(table)).toEqual([['1\n2', '', 'False', '</row>', '2.5']]);
  expect(table.faults).toEqual(
    ['no result', '#N/A', 'into a date'].map((words) => ({ row: 4, cause: expect.stringContaining(words) })),
  );
});
