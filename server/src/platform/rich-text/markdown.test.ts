import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { renderBlock, renderInline } from './markdown';
import { toParagraphs } from './paragraphs';

const ENTITIES = { '&lt;': '<', '&gt;': '>', '&quot;': '"', '&amp;': '&' };
const textOf = (html) =>
  html
    .replace(/<[^>]*>/g, '')
    .replace(/&\w+;/g, (entity) => ENTITIES[entity])
    .trim();
const maths = (tex) => `\\(${tex}\\)`;
const filled = (unit, length = 50_000) => unit.repeat(Math.floor(length / unit.length));

describe('what teachers type', () => {
  it.each([
    'Sam has $5 and spends $2. Is 3 < 4? 2*3*4',
    '3 * 4 * 5 and a_1 + a_2',
    'The cat ____ on the ____.',
    '  12\n+ 45\n-----\n= 57'.trim(),
    '- x = 3\n> 5',
    '5! is not 3![2](4), nor [1](2)',
    'It`s Jo`s turn',
    '``` is a fence\nbut not here',
    '&pi; <b>bold</b> <script>alert(1)</script> <https://example.com>',
  ])('shows %j unchanged', (typed) => {
    expect(textOf(renderBlock(typed))).toBe(typed);
  });

  it('keeps line breaks, and starts emphasis at the start of a word', () => {
    expect(renderBlock('one *two*\n**three** _four_')).toBe(
      '<p>one <em>two</em><br>\n<strong>three</strong> <em>four</em></p>\n',
    );
  });

  it.each(['1. First', '# 4', '- less', '> 7'])('never makes a list or heading of the choice %j', (choice) => {
    expect(renderInline(choice)).toBe(choice.replace('>', '&gt;'));
  });

  it('ends a table at an uneven row, and loses none of that row', () => {
    const html = renderBlock('| Day | Rain |\n| - | - |\n| Mon | 4 |\n| Tue | 5 | 6 |\nWhich was wetter?');
    expect(html.match(/<td>.*<\/td>/g)).toEqual(['<td>Mon</td>', '<td>4</td>']);
    expect(html).toContain('<p>| Tue | 5 | 6 |<br>\nWhich was wetter?</p>');
  });
});

describe('maths', () => {
  it('becomes MathML between its marks only', () => {
    expect(renderInline(`$1$ ${maths('\\frac{1}{2}')}`)).toBe('$1$ <math><mfrac><mn>1</mn><mn>2</mn></mfrac></math>');
  });

  it('carries its own bars and alignment, which Chromium would not draw', () => {
    expect(renderInline(maths('0.\\overline{3}'))).toMatch(
      /<mrow style="[^"]*border-top[^>]*><mrow[^>]*><mn>3<\/mn><\/mrow><\/mrow>/,
    );
    expect(
      renderInline(maths('\\begin{array}{r}12\\\\3\\end{array}')).match(/<mtd style="text-align:-webkit-right;/g),
    ).toHaveLength(2);
  });

  it('takes percent and dollar signs as signs', () => {
    expect(renderInline(maths('50% + $4 + 5\\%'))).toMatch(/^<math>/);
    expect(textOf(renderInline(maths('50% + $4 + 5\\%')))).toBe('50%+$4+5%');
  });

  it.each(['\\frac{1', '\\href{https://example.com}{x}', '\\includegraphics{a.png}', '\\ref{a}', '\\def\\a{x}\\a'])(
    'shows %s as it was typed',
    (tex) => expect(renderInline(maths(tex))).toBe(maths(tex)),
  );
});

it.each(
  Object.entries({
    macros: filled(maths(`\\def\\a{${filled('x', 1000)}}${filled('\\a', 900)}`)),
    'padded grids': filled(maths(`\\begin{matrix}${filled('&', 900)}${filled('\\\\', 900)}\\end{matrix}`)),
    'small padded grids': filled(maths(`\\begin{matrix}${filled('&', 40)}${filled('\\\\', 80)}\\end{matrix}`)),
    'a grid of a stated width': maths('\\begin{alignedat}{999999999}a&b\\end{alignedat}'),
    'padded tables': filled(`${filled('|a', 500)}\n${filled('|-', 500)}\n${filled('a\n', 500)}\n`),
    'unclosed marks': filled('\\(*![`'),
  }),
)('keeps a text of %s to a bounded size', (_name, text) => {
  expect(renderBlock(text).length).toBeLessThan(500_000);
});

it('never writes a script, a link, a handler or an outside address, whatever is typed', () => {
  const pieces = [
    '<script>',
    '<a href="x">',
    '"',
    "'",
    ' onload=x ',
    '![',
    '](',
    'dot',
    'https://example.com',
    ')',
    '\\(',
    '\\)',
    '\\text{',
    '\\color{',
    '\\href{',
    '\\ref{',
    '}',
    '*',
    '`',
    '```',
    '|',
    '|-|',
    '\n',
    '> ',
    '# ',
  ];
  const texts = fc.array(fc.constantFrom(...pieces), { maxLength: 25, size: 'max' }).map((parts) => parts.join(''));
  const images = new Map([['dot', 'data:image/png;base64,AAAA']]);
  const isSafe = (text) => {
    for (const tag of (renderBlock(text, images) + renderInline(text, images)).match(/<[^>]*>/g) ?? []) {
      expect(tag).toMatch(/^<\/?(p|br|em|strong|code|pre|blockquote|h\d|[uo]l|li|t[a-z]+|m[a-z]+|img)\b/);
      expect(tag.replace(/ (alt="[^"]*"|src="data:image\/png;base64,AAAA")/g, '')).not.toMatch(
        / (on\w+|href|src)=|url\(/,
      );
    }
  };
  fc.assert(fc.property(texts, isSafe), { seed: 5, numRuns: 2_000 });
});

it('turns feedback into paragraphs, with its lists, emphasis and tables', () => {
  const paragraphs = toParagraphs(
    '# Ideas\nA **vivid** start.\nGo on.\n\n- Shorter\n\n2. Calmer\n\nPart | Mark\n-|-\nPlot | 4',
  );
  const shown = paragraphs.map(({ marker, runs }) => [
    marker,
    runs.map(({ text, emphasised }) => (emphasised ? `<${text}>` : text)).join(''),
  ]);
  expect(shown).toEqual([
    [null, '<Ideas>'],
    [null, 'A <vivid> start.\nGo on.'],
    ['•', 'Shorter'],
    ['2.', 'Calmer'],
    [null, '<Part> | <Mark>'],
    [null, 'Plot | 4'],
  ]);
});
