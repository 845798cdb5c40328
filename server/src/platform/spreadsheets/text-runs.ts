import { parseXML, type Element } from '@borgar/simple-xml';
import { atLevel, type Level } from '../raised-text';
import { quoted } from './faults';
import type { Cell } from './sheet';

// Each run of a cell's text is given a mark that says how it is set, from the characters that Unicode keeps for a
// program's own use.
const RAISED = '\uFDD0';
const LOWERED = '\uFDD1';
const ON_THE_LINE = '\uFDD2';
const STYLED = '\uFDD3';
const RUN_START = /(?=[\uFDD0-\uFDD2])/;
const MARKS = /[\uFDD0-\uFDD3]/g;
const LEVELS: Partial<Record<string, Level>> = { [RAISED]: 'raised', [LOWERED]: 'lowered' };
const ALIGNMENTS: Partial<Record<string, string>> = { superscript: RAISED, subscript: LOWERED };
/** Word and Excel raise these by themselves. */
const ORDINAL = /^(?:st|nd|rd|th)\s*$/;

export const childOf = (parent: Element, name: string): Element | undefined =>
  parent.children.find(({ tagName }) => tagName === name);
const levelMark = (font: Element): string | undefined =>
  ALIGNMENTS[childOf(font, 'vertAlign')?.getAttribute('val') ?? ''];
const isStyled = ({ children }: Element): boolean =>
  children.some(
    (each) => /^(b|i|u|strike)$/.test(each.tagName) && !/^(0|false|none)$/.test(each.getAttribute('val') ?? ''),
  );

function markedRun(run: Element): string {
  const [font, text] = [childOf(run, 'rPr'), childOf(run, 't')];
  if (!font || !text) return text?.textContent ?? '';
  return (levelMark(font) ?? ON_THE_LINE) + (isStyled(font) ? STYLED : '') + text.textContent;
}

/** A shared or inline text, with the marks that `readRuns` reads. Its phonetic guide is left out. */
export const markedText = ({ children }: Element): string =>
  children
    .map((part) => (part.tagName === 'r' ? markedRun(part) : part.tagName === 't' ? part.textContent : ''))
    .join('');

/** A cell's first run may have the cell's own font, whose mark travels as the font's name. */
function markFont(font: Element): void {
  const mark = levelMark(font);
  if (!mark) return;
  font.childNodes = [];
  font.createChild('name', { val: mark });
}

/** The workbook reader drops a font's level, so a style sheet is given marks before it is read. */
export function markFonts(stylesXml: string): string {
  const document = parseXML(stylesXml);
  document.getElementsByTagName('font').forEach(markFont);
  return document.print();
}

export const hasStyledRun = (marked: string): boolean => marked.includes(STYLED);

/** A cell's text with ² for a raised 2, or a fault where Unicode has no such character. */
export function readRuns(marked: string, fontName: string | undefined, address: string): Cell {
  let shown = '';
  for (const run of ((fontName && LEVELS[fontName] ? fontName : '') + marked).split(RUN_START)) {
    const level = LEVELS[run.charAt(0)];
    const text = run.replace(MARKS, '');
    const moved = !level || (ORDINAL.test(text) && /\d/.test(shown.slice(-1))) ? text : atLevel(text, level);
    if (moved === undefined) {
      const example = `\\(x${level === 'raised' ? '^' : '_'}{1.5}\\)`;
      return {
        fault: `has ${quoted(text)} ${level} in cell ${address}, which text cannot show. Type it as maths, like ${example}`,
      };
    }
    shown += moved;
  }
  return shown;
}
