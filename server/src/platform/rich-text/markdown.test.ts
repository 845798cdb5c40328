import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { richCss } from '@tracker/core/design/rich-css';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { gapsIn, renderBlock, renderInline } from './markdown';
import { toParagraphs } from './paragraphs';

const ENTITIES = { '&lt;': '<', '&gt;': '>', '&quot;': '"', '&amp;': '&' };
const textOf = (html) =>
  html
    .replace(/<[^>]*>/g, '')
    .replace(/&\w+;/g, (entity) => ENTITIES[entity])
    .trimEnd();
const maths = (tex) => `\\(${tex}\\)`;
const filled = (unit, length = 50_000) => unit.repeat(Math.floor(length / unit.length));

describe('what teachers type', () => {
  it.each([
    'Sam has $5 and spends $2. Is 3 < 4? 2*3*4',
    '3 * 4 * 5 and a_1 + a_2',
    'The cat ____ on the ____.',
    '  12\n+ 45\n-----\n= 57',
    'It is __:__ and _at_ or ___act___ or _7_',
    '* - * = 0\n* + * = 6. Find *.',
    '* means double\n* then * again',
    '*5* + 12 = 267, **1 + 1** and (7 *2)* 3',
    'Fill in *a** and 6 *2 plus 1* 3',
    '# of cats\n# + # = 4\n# Means #\n## 3 ##',
    '> is more than\n> quoted',
    '\\/\\/ \\* \\_ \\\\ \\( \\) and \\\nmore',
    '1788. A fleet came.\n1789. It stayed.',
    '- Only one',
    '3. Only one',
    '1) Ash\n2) Oak',
    '~~~\nwaves\n~~~\n```',
    '|   |\n|---|\n|   |',
    '- x = 3\n> 5',
    '5! is not 3![2](4), nor [1](2)',
    'It`s Jo`s turn',
    '``` is a fence\nbut not here',
    '&pi; <b>bold</b> <script>alert(1)</script> <https://example.com>',
  ])('shows %j unchanged', (typed) => {
    expect(textOf(renderBlock(typed))).toBe(typed);
    expect(textOf(renderInline(typed))).toBe(typed);
  });

  it('loses no character of a text that holds no markup around words', () => {
    const signs = [
      ...'_#>\\/+-=.,:?()[]<&~$%"\'',
      '*',
      '* ',
      ' ',
      '    ',
      '\t',
      '\n',
      '\n\n',
      '7',
      '1984. ',
      'ox',
      'x',
    ];
    // Each of these may be markup: stars on both sides of a letter, two dashes or stars before words, maths, a list.
    const mayBeMarkup = /\*[^*]*[ox][^*]*\*|\*\*[^*]*\d[^*]*\*|(^\s*([-*]|7+\.)\s[^]*){2}|\\[([][^]*\\[)\]]|^\s*##+ /m;
    const texts = fc
      .array(fc.constantFrom(...signs), { maxLength: 30, size: 'max' })
      .map((parts) => parts.join(''))
      .filter((text) => !mayBeMarkup.test(text));
    const linesOf = (text) => text.split('\n').flatMap((line) => line.trimEnd() || []);
    const survives = (text) => {
      const feedback = toParagraphs(text).map(({ runs }) => runs.map((run) => run.text).join(''));
      for (const shown of [textOf(renderBlock(text)), textOf(renderInline(text)), feedback.join('\n')]) {
        expect(linesOf(shown)).toEqual(linesOf(text));
      }
    };
    fc.assert(fc.property(texts, survives), { seed: 13, numRuns: 3_000 });
  });

  it('loses no letter or digit to any markup', () => {
    const pieces = ['- ', '* ', '1. ', '# ', '*', '**', '`', '```', '|', '|-|', ' ', '   ', '\n', '\n\n', 'Ox', '42'];
    const texts = fc.array(fc.constantFrom(...pieces), { maxLength: 40, size: 'max' }).map((parts) => parts.join(''));
    const wordsOf = (text) => text.replace(/[^\p{L}\p{N}]/gu, '');
    const survives = (text) => {
      const html = renderBlock(text).replace(/<li value="(\d+)">/g, '$1');
      expect(wordsOf(textOf(html))).toBe(wordsOf(text));
    };
    fc.assert(fc.property(texts, survives), { seed: 13, numRuns: 3_000 });
  });

  it.each([
    ['**12** and *Apollo 13*', '<strong>12</strong> and <em>Apollo 13</em>'],
    ['(*x*), **$5** or ***both***', '(<em>x</em>), <strong>$5</strong> or <em><strong>both</strong></em>'],
    ['**not *this***', '<strong>not <em>this</em></strong>'],
  ])('takes %j as emphasis', (typed, html) => expect(renderInline(typed)).toBe(html));

  it('ends a list at the first line that is not under an item', () => {
    expect(renderBlock('Facts:\n1. Ash\n   is tall\n3. Oak\n   - old\n   - wide\nWhich?').replaceAll('\n', '')).toBe(
      '<p>Facts:</p><ol><li value="1">Ash<br>is tall</li><li value="3">Oak<ul><li>old</li><li>wide</li></ul></li></ol><p>Which?</p>',
    );
  });

  it('keeps the indents of verse, and sets columns apart from the sentences around them', () => {
    const spaces = (count) => `<span class="spaces">${' '.repeat(count)}</span>`;
    expect(renderBlock('    Rain falls\n on the roof')).toBe(
      `<p>${spaces(4)}Rain falls<br>\n${spaces(1)}on the roof</p>\n`,
    );
    expect(renderBlock('Look.\nTree Age\nOak    9\nWhich is older?')).toBe(
      `<p>Look.</p>\n<div class="wide" tabindex="0"><p class="columns">Tree Age<br>\nOak${spaces(4)}9</p></div>\n<p>Which is older?</p>\n`,
    );
    expect(renderInline(' 12\n+ 5')).toContain('class="columns"');
    expect(renderBlock('It fell.  It broke\nin two')).not.toContain('columns');
  });

  it('finds the gaps of a passage in columns, lists and emphasis', () => {
    expect(gapsIn('Ash   [[1]]\nOak   [[2]]\n\n- [[3]] one\n- **[[4]]**')).toEqual([1, 2, 3, 4]);
  });

  it('keeps line breaks, and starts emphasis at the start of a word', () => {
    expect(renderBlock('one *two*\n**three** _four_')).toBe(
      '<p>one <em>two</em><br>\n<strong>three</strong> _four_</p>\n',
    );
  });

  it.each(['1. First', '# 4', '- less', '> 7'])('never makes a list or heading of the choice %j', (choice) => {
    expect(renderInline(choice)).toBe(choice.replace('>', '&gt;'));
  });

  it('ends a table at an uneven row, and loses none of that row', () => {
    const html = renderBlock('| Day | Rain |\n| - | - |\n| Mon | 4 |\n| Tue | 5 | 6 |\nWhich was wetter?');
    expect(html).toMatch(/^<div class="wide"[^>]*><table>/);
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

  it('may break after each operator of a long formula, and scrolls what cannot break', () => {
    const pieces = renderInline(maths('12 \\times 13 = 120 + (30 + 6) = 156')).split('<wbr>');
    expect(pieces.map(textOf)).toEqual(['12×', '13=', '120+', '(30+6)=', '156']);
    for (const piece of pieces) expect(piece).toMatch(/^<math>.*<\/math>$/);
    expect(renderInline(maths('\\frac{1+2+3+4+5+6+7+8}{2}'))).toMatch(/^<span class="wide"><math><mfrac>/);
  });

  it('displays a formula between square marks on a line of its own', () => {
    expect(renderBlock('\\[\n  x^2\n\\]\nFind x')).toMatch(
      /^<p><span class="display"><math display="block".*<\/span>\nFind x/,
    );
    expect(renderBlock('\\[100 + 200 + 300 = 600\\]').match(/<math displaystyle="true">/g)).toHaveLength(4);
    expect(renderBlock('\\[\\begin{align}x&=1\\end{align}\\]')).toContain('<mtable');
  });

  it('draws black in the colour of the text, and other colours on paper', () => {
    const black = renderInline(maths('\\rule{1em}{1pt}\\color{black}x'));
    expect(black.match(/black|on-paper|currentColor/g)).toEqual(['currentColor', 'currentColor']);
    for (const tex of ['\\colorbox{yellow}{x}', '\\color{blue}x'])
      expect(renderInline(maths(tex))).toContain('on-paper');
  });

  it("has a rule for each of Temml's corrections to WebKit's accents", () => {
    const temmlCss = readFileSync(createRequire(import.meta.url).resolve('temml/dist/Temml-Local.css'), 'utf8');
    const classesIn = (css) => css.match(/\.wbk-[\w-]+/g).sort();
    expect(classesIn(richCss)).toEqual(classesIn(temmlCss));
  });

  it.each([
    ['\\frac{3}{4} \\times 5^2', '3/4 × 5²'],
    ['2\\frac{1}{2} \\div \\frac{1}{4}', '2 1/2 ÷ (1/4)'],
    ['\\frac{a+b}{2c} < \\sqrt{2} + \\sqrt[3]{x-1}', '(a + b)/(2c) < √2 + ∛(x − 1)'],
    ['x_1 = -90^\\circ', 'x₁ = −90°'],
    ['2^{1.5} \\text{ or } 0.\\dot{3}', '2^1.5 or 0.3\u0307'],
    ['a \\\\ b', 'a\nb'],
  ])('reads %s in feedback as %j', (tex, text) => {
    expect(toParagraphs(maths(tex))[0].runs).toEqual([{ text, emphasised: false }]);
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
    'lists of one item': filled('text\n1. a\n'),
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
      expect(tag).toMatch(/^<\/?(p|br|em|strong|code|pre|div|span|wbr|h\d|[uo]l|li|t[a-z]+|m[a-z]+|img)\b/);
      expect(tag.replace(/ (alt="[^"]*"|src="data:image\/png;base64,AAAA")/g, '')).not.toMatch(
        / (on\w+|href|src)=|url\(/,
      );
    }
  };
  fc.assert(fc.property(texts, isSafe), { seed: 5, numRuns: 2_000 });
});

it('turns feedback into paragraphs, with its lists, emphasis and tables', () => {
  const paragraphs = toParagraphs(
    '# Ideas\nA **vivid** start.\nGo on.\n\n- Shorter\n- Plainer\n\n2. Calmer\n3. Done\n\nPart | Mark\n-|-\nPlot | 4',
  );
  const shown = paragraphs.map(({ marker, runs }) => [
    marker,
    runs.map(({ text, emphasised }) => (emphasised ? `<${text}>` : text)).join(''),
  ]);
  expect(shown).toEqual([
    [null, '<Ideas>'],
    [null, 'A <vivid> start.\nGo on.'],
    ['•', 'Shorter'],
    ['•', 'Plainer'],
    ['2.', 'Calmer'],
    ['3.', 'Done'],
    [null, '<Part> | <Mark>'],
    [null, 'Plot | 4'],
  ]);
});
