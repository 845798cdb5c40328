// A question's markup, the same for the child, the parent and the course desk. `questionCss` styles it.
// Whatever is named `html` is the server's own rendering; every other string is escaped here.
import type { ChoiceKey } from '../contract/common';
import type { Passage, ShownQuestion } from '../contract/question';

/** A stem with more text than this is set as prose, not as a heading. */
const LONGEST_SHORT_STEM = 220;
const ENTITIES = Object.entries({ '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' });
/** The server writes every gap, and every image, in one form. */
const GAP = /<span class="gap" data-gap="(\d+)">\d+<\/span>/g;
const IMAGE = /<img src="([^"]*)" alt="([^"]*)">/g;

export const escaped = (text: string): string =>
  ENTITIES.reduce((html, [sign, entity]) => html.replaceAll(sign, entity), text);
const unescaped = (html: string): string =>
  ENTITIES.reduceRight((text, [sign, entity]) => text.replaceAll(entity, sign), html);

export interface ShownImage {
  uri: string;
  description: string;
}

export const replaceImages = (html: string, draw: (image: ShownImage, tag: string) => string): string =>
  html.replace(IMAGE, (tag, uri: string, alt: string) =>
    draw({ uri: unescaped(uri), description: unescaped(alt) }, tag),
  );

export const hasMaths = (html: string): boolean => html.includes('<math');

export type Look = 'picked' | 'right' | 'wrong';

/** What stands in a gap: its number, and the choice that fills it. */
export const gapContent = (index: number, html = ''): string => `<b>${index}</b>&nbsp;<span>${html}</span>`;

export interface OwnGap {
  index: number;
  html?: string;
  look?: Look;
}

const holdsGap = (html: string, gap?: OwnGap): boolean => html.includes(` data-gap="${gap?.index}">`);

const drawGaps = (html: string, own?: OwnGap): string =>
  html.replace(GAP, (_tag, digits: string) => {
    const index = Number(digits);
    const [classes, filling] = index === own?.index ? [`gap ${own.look ?? 'current'}`, own.html] : ['gap'];
    return `<span class="${classes}" data-gap="${index}">${gapContent(index, filling)}</span>`;
  });

/**
 * One passage, or several as tabs. The tabs are radio buttons, so they work where no script runs.
 * `name` tells them from a page's other tabs. The passage with `gap` is the one that is open.
 */
export function passagesHtml(passages: readonly Passage[], name: string, gap?: OwnGap): string {
  if (passages.length === 0) return '';
  const hasTabs = passages.length > 1;
  const withGap = passages.findIndex(({ html }) => holdsGap(html, gap));
  const parts = passages.map(({ title, html }, slot) => {
    const id = escaped(`${name}-${slot}`);
    const label = escaped(title) || (hasTabs ? `Extract ${slot + 1}` : 'Passage');
    const checked = slot === Math.max(withGap, 0) ? ' checked' : '';
    const heading = title && !hasTabs ? `<h2>${label}</h2>` : '';
    return {
      input: `<input type="radio" name="${escaped(name)}" id="${id}"${checked}>`,
      tab: `<label for="${id}">${label}</label>`,
      panel: `<section class="passage" tabindex="0" aria-label="${label}"><div class="rich">${heading}${drawGaps(html, gap)}</div></section>`,
    };
  });
  const all = (part: 'input' | 'tab' | 'panel'): string => parts.map((each) => each[part]).join('');
  return hasTabs
    ? `<div class="passages" role="group" aria-label="Extracts">${all('input')}<div class="tabs">${all('tab')}</div>${all('panel')}</div>`
    : `<div class="passages">${all('panel')}</div>`;
}

/** The paragraph that holds a gap, for a screen that shows the passage itself further down. */
export function gapParagraphHtml(passages: readonly Passage[], gap: OwnGap): string {
  const paragraphs = passages.flatMap(({ html }) => html.match(/<p>[^]*?<\/p>/g) ?? []);
  const own = paragraphs.find((html) => holdsGap(html, gap));
  return own ? `<div class="rich passage">${drawGaps(own, gap)}</div>` : '';
}

export function stemHtml(question: ShownQuestion, index: number): string {
  const html = question.stemHtml || `<p>Choose what goes in gap ${index}.</p>`;
  const isLong = html.replace(/<[^>]*>/g, '').length > LONGEST_SHORT_STEM;
  return `<div class="rich stem${isLong ? ' long' : ''}">${html}</div>`;
}

type Choice = ShownQuestion['choices'][number];

const rowContent = ({ key, html }: Choice, note = ''): string =>
  `<b>${key}</b><span class="choice-text"><span class="rich">${html}</span>${note && `<small>${escaped(note)}</small>`}</span>`;

/** Rows to choose from. The page gives the chosen one the class `picked`. */
export function choiceInputsHtml(choices: readonly Choice[], name: string): string {
  const rows = choices.map(
    (choice) =>
      `<label class="choice">${rowContent(choice)}<input class="choice-disc" type="radio" name="${escaped(name)}" value="${choice.key}"></label>`,
  );
  return `<div class="choices" role="radiogroup" aria-label="Choices">${rows.join('')}</div>`;
}

export type ChoiceMarks = Partial<Record<ChoiceKey, { look: Look; note: string }>>;

/** Rows to read. */
export function choicesHtml(choices: readonly Choice[], marks: ChoiceMarks = {}): string {
  const rows = choices.map((choice) => {
    const mark = marks[choice.key];
    // Among marked rows, a tick would read as "right".
    const disc = mark && mark.look !== 'picked' ? '<span class="choice-disc"></span>' : '';
    return `<li class="choice ${mark?.look ?? ''}">${rowContent(choice, mark?.note)}${disc}</li>`;
  });
  return rows.length > 0 ? `<ul class="choices">${rows.join('')}</ul>` : '';
}
