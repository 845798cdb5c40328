import type { Paragraph } from '@tracker/core/contract/report';
import type { Token } from 'markdown-it';
import { formulaText } from './formula-text';
import { parseBlock } from './markdown';
import { typedFormula } from './maths';

function textOf(token: Token): string {
  const { type, content } = token;
  if (type === 'softbreak') return '\n';
  if (type === 'maths') return formulaText(content) ?? typedFormula(token);
  return type === 'image' ? `[image: ${content}]` : content;
}

function runsOf(tokens: readonly Token[], isHeading: boolean): Paragraph['runs'] {
  let depth = isHeading ? 1 : 0;
  return tokens.flatMap((token) => {
    depth += token.nesting;
    const text = textOf(token);
    return text ? [{ text, emphasised: depth > 0 }] : [];
  });
}

/**
 * Markdown as paragraphs of plain runs, for a screen that draws it without a frame. Lists and emphasis are kept;
 * a formula is in plain characters, and a table's row is one line.
 */
export function toParagraphs(text: string): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  let marker: string | null = null;
  const tokens = parseBlock(text);
  for (const [position, { type, info, markup, content, children }] of tokens.entries()) {
    if (type === 'list_item_open') marker = info ? info + markup : '•';
    if (type !== 'inline' && type !== 'fence') continue;
    const tag = tokens[position - 1]?.tag ?? '';
    const runs = children ? runsOf(children, /^(h\d|th)$/.test(tag)) : [{ text: content.trimEnd(), emphasised: false }];
    const continuesRow = /^t[hd]_close$/.test(tokens[position - 2]?.type ?? '');
    if (continuesRow) paragraphs.at(-1)?.runs.push({ text: ' | ', emphasised: false }, ...runs);
    else paragraphs.push({ marker, runs });
    marker = null;
  }
  return paragraphs;
}
