import { parseXML, type Element } from '@borgar/simple-xml';
import { atLevel, type Level } from '../raised-text';
import { toMathml } from './tex';

const INVISIBLE = /[\u2061-\u2064\u200B]/g;
const SPACED = /^[-+−±×÷·⋅∗=≠≈<>≤≥→⇒∴]$/;
const ONE_TERM = /^(?:√?[\d.,]+|√?\p{L}+|\([^()]*\))[⁰¹²³⁴-⁹]*$/u;
/** Combining marks, by the accent or bar that they stand for. */
const MARKS: Partial<Record<string, string>> = { '˙': '\u0307', '‾': '\u0305', top: '\u0305' };
const STRUCK = '\u0336';
const ROOTS: Partial<Record<string, string>> = { 3: '∛', 4: '∜' };

const grouped = (text: string): string => (ONE_TERM.test(text.trim()) ? text.trim() : `(${text.trim()})`);
const marked = (text: string, mark: string): string => text.replace(/\S/gu, `$&${mark}`);

function script(text: string, level: Level): string {
  if (text === '∘') return '°';
  return atLevel(text.replaceAll(' ', ''), level) ?? `${level === 'raised' ? '^' : '_'}${grouped(text)}`;
}

/** A fraction is set off from its neighbours: 2½ must not read as 21/2, nor 1 ÷ ½ as 1 ÷ 1/2. */
function row(nodes: readonly Element[]): string {
  const texts = nodes.map(textOf);
  const touches = (left = '', right = ''): boolean => /[\p{L}\p{N})]$/u.test(left) && /^[\p{L}\p{N}(√]/u.test(right);
  const isFraction = (position: number): boolean => texts[position]?.includes('/') ?? false;
  return texts
    .map((text, at) => (isFraction(at) && texts[at - 1]?.trim().endsWith('÷') ? grouped(text) : text))
    .map((text, at) => ((isFraction(at) || isFraction(at - 1)) && touches(texts[at - 1], text) ? ` ${text}` : text))
    .join('');
}

function textOf(node: Element): string {
  const { tagName, children } = node;
  if (children.length === 0 && tagName !== 'mspace') {
    const text = node.textContent.replace(INVISIBLE, '');
    return tagName === 'mo' && SPACED.test(text) && node.getAttribute('form') !== 'prefix' ? ` ${text} ` : text;
  }
  const part = (position: number): string => (children[position] ? textOf(children[position]).trim() : '');
  switch (tagName) {
    case 'mspace':
      return node.hasAttribute('mathbackground') ? '___' : ' ';
    case 'mphantom':
      return ' ';
    case 'mfrac':
      if (node.getAttribute('linethickness') === '0px') return `${part(0)}, ${part(1)}`;
      return `${grouped(part(0))}/${grouped(part(1))}`;
    case 'msqrt':
      return `√${grouped(row(children))}`;
    case 'mroot': {
      const index = part(1);
      return `${ROOTS[index] ?? `${script(index, 'raised')}√`}${grouped(part(0))}`;
    }
    case 'msup':
    case 'mover': {
      const [base, above] = [part(0), part(1)];
      const mark = tagName === 'mover' && MARKS[above];
      if (mark) return marked(base, mark);
      return (base.includes('/') ? grouped(base) : base) + script(above, 'raised');
    }
    case 'msub':
    case 'munder':
      return part(0) + script(part(1), 'lowered');
    case 'msubsup':
    case 'munderover':
      return part(0) + script(part(1), 'lowered') + script(part(2), 'raised');
    case 'menclose': {
      const notation = node.getAttribute('notation') ?? '';
      const inside = row(children);
      if (!inside.trim()) return '___';
      return marked(inside, notation.includes('strike') ? STRUCK : (MARKS[notation] ?? ''));
    }
    case 'mtable':
      return children.map((each) => textOf(each).trim()).join('\n');
    case 'mtr':
      return children.map(textOf).join(' ');
    case 'math':
    case 'mtd':
      // Temml cuts these into rows at each operator.
      return row(children.flatMap((child) => (child.tagName === 'mrow' ? child.children : child)));
    default:
      return row(children);
  }
}

/** A formula in plain characters, such as 3/4, 5² and √2, or nothing if its TeX cannot be read. */
export function formulaText(tex: string): string | undefined {
  const mathml = toMathml(tex, false) ?? toMathml(tex, true);
  const root = mathml && parseXML(mathml).root;
  return root
    ? textOf(root)
        .replace(/[ \u00A0]+/g, ' ')
        .trim()
    : undefined;
}
