import { drawNotation } from './draw-notation';
import { toMathml } from './tex';
import { wideInline } from './wide';

/** In characters, what surely fits in a choice on a small phone. */
const ALWAYS_FITS = 12;
const CHARACTERS_PER_UNIT = { em: 2, pt: 0.2 };
const BLACK = /(?<=style="(?:[^"]*;)?color:|math(?:color|background)=")(?:black|#000(?:000)?)(?=[;"])/gi;
const COLOURED = /(?:[";]color:|math(?:color|background)=")(?!currentColor)/;

function mayOverflow(mathml: string): boolean {
  const spaces = [...mathml.matchAll(/ width="([\d.]+)(em|pt)"/g)].map(
    ([, size, unit]) => Number(size) * CHARACTERS_PER_UNIT[unit as 'em' | 'pt'],
  );
  const width = spaces.reduce((sum, space) => sum + space, mathml.replace(/<[^>]*>/g, '').length);
  return width > ALWAYS_FITS || mathml.includes('<mtable');
}

/** Chromium and WebKit never break a line inside `<math>`, so each stretch up to an operator gets its own. */
function piecesOf(mathml: string): string[] {
  if (!mayOverflow(mathml)) return [mathml];
  const inside = mathml.slice('<math>'.length, -'</math>'.length);
  const pieces: string[] = [];
  let depth = 0;
  let start = 0;
  for (const { 0: tag, index } of inside.matchAll(/<[^>]*>/g)) {
    depth += tag.startsWith('</') ? -1 : 1;
    if (depth > 0) continue;
    pieces.push(`<math>${inside.slice(start, index + tag.length)}</math>`);
    start = index + tag.length;
  }
  return start === inside.length ? pieces : [mathml];
}

/** Black is the page's ink. Any other colour was chosen for white paper, and is drawn on it. */
function inked(piece: string): string {
  const plain = piece.replace(BLACK, 'currentColor');
  return COLOURED.test(plain) ? `<span class="on-paper">${piece}</span>` : plain;
}

const drawPiece = (piece: string): string => {
  const html = inked(drawNotation(piece));
  return mayOverflow(piece) ? wideInline(html) : html;
};

/** A formula as HTML that wraps at `=` and operators, or nothing if its TeX cannot be read. */
export function drawFormula(tex: string, isDisplay: boolean): string | undefined {
  const inline = toMathml(tex, false);
  const pieces = inline ? piecesOf(inline) : [];
  if (!isDisplay) return inline && pieces.map(drawPiece).join('<wbr>');
  // Display mode alone reads `align` and its like, but neither wraps nor obeys `\\`.
  const whole = pieces.length > 1 || inline?.includes('linebreak="newline"') ? undefined : toMathml(tex, true);
  const parts = whole ? [whole] : pieces.map((piece) => piece.replace('<math>', '<math displaystyle="true">'));
  return parts.length > 0 ? `<span class="display">${parts.map(drawPiece).join('<wbr>')}</span>` : undefined;
}
