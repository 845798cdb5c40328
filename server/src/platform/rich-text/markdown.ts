import markdownIt, { type Token } from 'markdown-it';
import { asTyped } from './as-typed';
import { stretchesOf } from './columns';
import { gaps } from './gaps';
import { maths } from './maths';
import { evenTables } from './tables';
import { WIDE_BLOCK, wideInline } from './wide';

/** Where each uploaded image can be drawn from, by its id. */
export type ImageSources = ReadonlyMap<string, string>;

const NO_IMAGES: ImageSources = new Map();

// Raw HTML is escaped by default.
const markdown = markdownIt().use(asTyped).use(evenTables).use(maths).use(gaps);

export const { escapeHtml } = markdown.utils;

// Only uploaded images are drawn, so that opening a question loads nothing from outside.
markdown.renderer.rules.image = (tokens, position, _options, env) => {
  const token = tokens[position];
  const source = (env?.images as ImageSources).get(String(token?.attrGet('src')));
  const description = escapeHtml(token?.content ?? '');
  return source ? `<img src="${escapeHtml(source)}" alt="${description}">` : `[image: ${description}]`;
};

markdown.renderer.rules.fence = (tokens, position) =>
  `${WIDE_BLOCK}<pre><code>${escapeHtml(tokens[position]?.content ?? '')}</code></pre></div>\n`;

export const renderBlock = (text: string, images = NO_IMAGES): string => markdown.render(text, { images });

export const renderPassage = (text: string, images = NO_IMAGES): string =>
  markdown.render(text, { images, hasGaps: true });

/** The questions whose gaps `renderPassage` would draw, in order. */
export const gapsIn = (text: string): number[] =>
  markdown
    .parse(text, { hasGaps: true })
    .flatMap((block) => block.children ?? [])
    .flatMap(({ type, content }) => (type === 'gap' ? Number(content) : []));

/** For a choice, which is never a list or a heading. */
export function renderInline(text: string, images = NO_IMAGES): string {
  const html = markdown.renderInline(text, { images });
  return stretchesOf(text).some(({ isColumns }) => isColumns)
    ? wideInline(`<span class="columns">${html}</span>`)
    : html;
}

export const parseBlock = (text: string): Token[] => markdown.parse(text, {});

const imageIdsOf = (blocks: Token[]): string[] =>
  blocks
    .flatMap((block) => block.children ?? [])
    .filter((token) => token.type === 'image')
    .map((token) => String(token.attrGet('src')));

/** The ids of the images that `renderBlock` would show, once per showing. */
export const imageIdsIn = (text: string): string[] => (text.includes('![') ? imageIdsOf(parseBlock(text)) : []);

/** The same for `renderInline`. */
export const inlineImageIdsIn = (text: string): string[] =>
  text.includes('![') ? imageIdsOf(markdown.parseInline(text, {})) : [];
