import { isUtf8 } from 'node:buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { invalid } from '../http/refusal';
import { COLUMNS_READ, type SheetRow } from './sheet';

const SEPARATORS = [',', ';', '\t', '|'];
const CERTAIN = 100;
const BYTES_SAMPLED = 32_768;
const LINES_TO_FIND_HEADER = 100;

function decode(bytes: Buffer): string {
  if (isUtf8(bytes)) return iconv.decode(bytes, 'utf8');
  // Short of certainty, chardet takes a few accented names for Turkish or Czech; an Australian office saves Western.
  const guesses = chardet.analyse(bytes.subarray(0, BYTES_SAMPLED));
  const certain = guesses.find(({ name, confidence }) => confidence === CERTAIN && name !== 'ASCII')?.name;
  return iconv.decode(bytes, certain && iconv.encodingExists(certain) ? certain : 'windows-1252');
}

function split(text: string, delimiter: string, preview: number, onRow?: (count: number) => void): SheetRow[] {
  const rows: SheetRow[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview,
    step({ data: cells, errors }) {
      number += 1;
      const fault = errors.length > 0 ? 'a quotation mark is not closed where its cell ends' : undefined;
      if (cells.every((cell) => !cell.trim())) return;
      rows.push({ number, cells: cells.slice(0, COLUMNS_READ), fault });
      onRow?.(rows.length);
    },
  });
  return rows;
}

/** A title above the header misleads a guess at the separator, so the one that gives the best `fit` is taken. */
export function readText(bytes: Buffer, fit: (rows: SheetRow[]) => number, onRow: (count: number) => void): SheetRow[] {
  const text = decode(bytes).replace(/\r+\n?/g, '\n');
  if (text.includes('\0')) throw invalid('This is not a spreadsheet. Save it as an Excel workbook (.xlsx) or as CSV.');
  const fits = SEPARATORS.map((separator) => fit(split(text, separator, LINES_TO_FIND_HEADER)));
  return split(text, SEPARATORS[fits.indexOf(Math.max(...fits))] ?? ',', 0, onRow);
}
