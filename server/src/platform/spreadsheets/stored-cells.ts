import { parseXML, type Element } from '@borgar/simple-xml';
import { placeOf } from './address';
import { childOf, markedText } from './text-runs';

// A tree of a whole sheet takes fifty times the memory of its XML, so rows and shared texts are parsed one at a time.

export interface StoredCell {
  row: number;
  /** From 0. */
  column: number;
  /** Its place among the workbook's styles. */
  style: number;
  /** Text carries the marks that `readRuns` reads. */
  value: string | number | boolean | Date | undefined;
  isError: boolean;
  hasFormula: boolean;
}

/** Google Sheets saves a formula's error as its text. */
const ERROR = /^#(?:DIV\/0!|N\/A|NAME\?|NULL!|NUM!|REF!|VALUE!|ERROR!)$/;

function* elementsIn(xml: string, name: string): Generator<Element> {
  const element = new RegExp(`<((?:\\w+:)?${name})(?:\\s[^>]*?)?(?:/>|>[^]*?</\\1\\s*>)`, 'g');
  for (const [source] of xml.matchAll(element)) yield parseXML(source).root!;
}

/** How a workbook spells a character that XML cannot hold. */
const unescaped = (text: string): string =>
  text.replace(/_x([\da-fA-F]{4})_/g, (_escape, code: string) => String.fromCharCode(parseInt(code, 16)));

export const sharedTextsIn = (xml: string): string[] =>
  Array.from(elementsIn(xml, 'si'), (item) => unescaped(markedText(item)));

function valueOf(cell: Element, type: string, sharedTexts: readonly string[]): StoredCell['value'] {
  const inline = childOf(cell, 'is');
  const stored = childOf(cell, 'v')?.textContent ?? '';
  if (type === 'inlineStr') return inline ? unescaped(markedText(inline)) : '';
  if (type === 'str' || type === 'e') return unescaped(stored);
  if (!stored) return undefined;
  if (type === 'b') return stored !== '0' && stored !== 'false';
  if (type === 'd') return new Date(stored);
  const value = type === 's' ? sharedTexts[Number(stored)] : Number(stored);
  if (value === undefined || Number.isNaN(value)) throw new Error(`A cell of type ${type} holds ${stored}`);
  return value;
}

/** A row or a cell with no address follows the one before it. */
export function* cellsIn(sheetXml: string, sharedTexts: readonly string[]): Generator<StoredCell> {
  let row = 0;
  for (const element of elementsIn(sheetXml, 'row')) {
    row = Number(element.getAttribute('r') ?? row + 1);
    let place = { row, column: -1 };
    for (const cell of element.children.filter(({ tagName }) => tagName === 'c')) {
      const address = cell.getAttribute('r');
      place = address ? placeOf(address) : { row, column: place.column + 1 };
      const type = cell.getAttribute('t') ?? 'n';
      const value = valueOf(cell, type, sharedTexts);
      const hasFormula = childOf(cell, 'f') !== undefined;
      const isError = type === 'e' || (hasFormula && ERROR.test(String(value)));
      yield { row: place.row, column: place.column, style: Number(cell.getAttribute('s')), value, isError, hasFormula };
    }
  }
}
