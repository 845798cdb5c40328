const LINE = '0.07em solid';
const stroke = (towards: string): string =>
  `linear-gradient(to ${towards},transparent 46%,currentColor 47% 53%,transparent 54%)`;

const NOTATIONS: Partial<Record<string, string>> = {
  top: `padding-top:0.1em;border-top:${LINE}`,
  bottom: `padding-bottom:0.1em;border-bottom:${LINE}`,
  longdiv: `padding:0.1em 0 0 0.2em;border-top:${LINE};border-left:${LINE}`,
  updiagonalstrike: `background:${stroke('top left')}`,
  downdiagonalstrike: `background:${stroke('top right')}`,
  'updiagonalstrike downdiagonalstrike': `background:${stroke('top left')},${stroke('top right')}`,
  circle: `padding:0.25em;border:${LINE};border-radius:50%`,
  horizontalstrike: `background:${stroke('top')}`,
};
const BOX = `padding:0.15em;border:${LINE}`;

/**
 * Chromium draws no bar, stroke or column alignment in MathML by itself, so a recurring 0.3 would read as 0.3.
 * Writing them into the markup spares every page that shows a question a stylesheet for them.
 */
export function drawNotation(mathml: string): string {
  return mathml
    .replace(/<menclose([^>]*)>/g, (_tag, attributes: string) => {
      const notation = /notation="([^"]*)"/.exec(attributes)?.[1] ?? '';
      return `<mrow style="${NOTATIONS[notation] ?? BOX}"><mrow${attributes}>`;
    })
    .replaceAll('</menclose>', '</mrow></mrow>')
    .replace(/<mtd class="tml-(left|right)"(?: style="([^"]*)")?/g, '<mtd style="text-align:-webkit-$1;$2"');
}
