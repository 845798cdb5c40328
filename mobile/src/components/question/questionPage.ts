import type { Question } from '@tracker/core/contract/question';
import type { Palette } from '@tracker/core/design/tokens';

import { pageStyles } from './pageStyles';

export interface PageImage {
  uri: string;
  description: string;
}

export interface FrameProps {
  html: string;
  title: string;
  /** Given the image's position in the page. */
  onZoom: (position: number) => void;
}

/** Inter is the web app's own; a phone's frame uses the system's typeface. */
const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'; font-src 'self'";
/** The server writes every image in this one form. */
const IMAGE = /<img src="([^"]*)" alt="([^"]*)">/g;
/** A stem with more text than this is set as a passage, not as a heading. */
const LONGEST_SHORT_STEM = 220;
const ENTITIES = Object.entries({ '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' });

const escaped = (text: string): string =>
  ENTITIES.reduce((html, [sign, entity]) => html.replaceAll(sign, entity), text);
const unescaped = (html: string): string =>
  ENTITIES.reduceRight((text, [sign, entity]) => text.replaceAll(entity, sign), html);

/** Without scripts, following a link is the only way for a page to say that an image was tapped. */
export function zoomPositionOf(url: string): number | null {
  const position = /^zoom:(\d+)$/.exec(url)?.[1];
  return position === undefined ? null : Number(position);
}

const disc = (stroke: string): string =>
  `<svg aria-hidden="true" viewBox="0 0 24 24"><circle cx="12" cy="12" r="12"/><path d="${stroke}"/></svg>`;
const DISCS = { right: disc('M7 12.5l3.5 3.5 6.5-7.5'), wrong: disc('M8 8l8 8M16 8l-8 8'), other: '' };

function choiceRow(
  { key, html }: Question['choices'][number],
  { chosenKey, correctKey }: Question,
  name: string,
): string {
  const isPick = key === chosenKey;
  const look = key === correctKey ? 'right' : isPick ? 'wrong' : 'other';
  const note = isPick
    ? `${name}’s answer – ${look === 'right' ? 'correct' : 'wrong'}`
    : look === 'right' && 'Correct answer';
  return `<li class="${look}"><b>${key}</b><div><div class="wide">${html}</div>${note ? `<small>${note}</small>` : ''}</div>${DISCS[look]}</li>`;
}

const section = (heading: string, html: string | null, look = ''): string =>
  html ? `<section class="${look}"><h2 class="label">${heading}</h2>${html}</section>` : '';

function bodyOf(question: Question, name: string): string {
  const { stemHtml, choices, isWriting, writtenText, feedbackHtml, explanationHtml } = question;
  const isPassage = stemHtml.replace(/<[^>]*>/g, '').length > LONGEST_SHORT_STEM;
  return [
    `<div class="${isPassage ? 'passage' : 'stem'}">${stemHtml}</div>`,
    isWriting
      ? section(`${name}’s writing`, `<p class="writing">${escaped(writtenText ?? 'Nothing was written.')}</p>`)
      : `<ul class="choices">${choices.map((choice) => choiceRow(choice, question, name)).join('')}</ul>`,
    section('Marker’s feedback', feedbackHtml, 'feedback'),
    section('Explanation', explanationHtml),
  ].join('');
}

/** A whole question as a page that runs nothing and loads nothing, with the images that it shows. */
export function questionPage(
  question: Question,
  { childName, palette, fontScale }: { childName: string; palette: Palette; fontScale: number },
): { html: string; images: PageImage[] } {
  const images: PageImage[] = [];
  const body = bodyOf(question, escaped(childName)).replace(IMAGE, (tag, uri: string, alt: string) => {
    const position = images.push({ uri, description: unescaped(alt) }) - 1;
    return `<a href="zoom:${position}" aria-label="Zoom in on ${alt || 'the image'}">${tag}</a>`;
  });
  const head = [
    '<meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${POLICY}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<title>Question ${question.index}</title>`,
    `<style>${pageStyles(palette, fontScale)}</style>`,
  ].join('');
  return {
    html: `<!doctype html><html lang="en-AU"><head>${head}</head><body><main>${body}</main></body></html>`,
    images,
  };
}
