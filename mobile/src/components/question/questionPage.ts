import type { Question } from '@tracker/core/contract/question';
import {
  choicesHtml,
  escaped,
  gapParagraphHtml,
  passagesHtml,
  replaceImages,
  stemHtml,
  type ChoiceMarks,
  type ShownImage,
} from '@tracker/core/design/question-html';
import type { Palette } from '@tracker/core/design/tokens';

import { pageStyles } from './pageStyles';

export interface FrameProps {
  html: string;
  title: string;
  /** Given the image's position in the page. */
  onZoom: (position: number) => void;
}

/** Inter is the web app's own; a phone's frame uses the system's typeface. */
const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'; font-src 'self' data:";

export const withHead = (html: string, tags: string): string => html.replace('</head>', () => `${tags}</head>`);

/** Without scripts, following a link is the only way for a page to say that an image was tapped. */
export function zoomPositionOf(url: string): number | null {
  const position = /^zoom:(\d+)$/.exec(url)?.[1];
  return position === undefined ? null : Number(position);
}

/** A voided question has no right answer to show. */
function marksOf({ chosenKey, correctKey, alsoCorrect, voided }: Question, name: string): ChoiceMarks {
  const marks: ChoiceMarks = {};
  const rightKeys = correctKey && !voided ? [correctKey, ...alsoCorrect] : [];
  for (const key of rightKeys)
    marks[key] = { look: 'right', note: key === correctKey ? 'Correct answer' : 'Also accepted' };
  if (!chosenKey) return marks;
  const note = `${name}’s answer`;
  if (voided) marks[chosenKey] = { look: 'picked', note };
  else if (marks[chosenKey]) marks[chosenKey] = { look: 'right', note: `${note} – correct` };
  else marks[chosenKey] = { look: 'wrong', note: `${note} – wrong` };
  return marks;
}

const panel = (heading: string, html: string | null, look = ''): string =>
  html ? `<section class="panel ${look}"><h2>${escaped(heading)}</h2><div class="rich">${html}</div></section>` : '';

/** The passages come last, so that stepping through a paper never hides the answer under a page of text. */
function bodyOf(question: Question, name: string): string {
  const { index, passages, choices, chosenKey, isWriting, writtenText, feedbackHtml, explanationHtml } = question;
  const marks = marksOf(question, name);
  const pick = choices.find(({ key }) => key === chosenKey);
  const gap = { index, html: pick?.html, look: pick && marks[pick.key]?.look };
  const writing = `<p class="writing">${escaped(writtenText ?? 'Nothing was written.')}</p>`;
  return [
    question.voided ? '<p class="panel void">The college left this question out, so it counts for no one.</p>' : '',
    gapParagraphHtml(passages, gap),
    `<div>${stemHtml(question, index)}${isWriting ? panel(`${name}’s writing`, writing) : choicesHtml(choices, marks)}</div>`,
    panel('Marker’s feedback', feedbackHtml, 'feedback'),
    panel('Explanation', explanationHtml),
    passagesHtml(passages, 'extract', gap),
  ].join('');
}

/** A whole question as a page that runs nothing and loads nothing, with the images that it shows. */
export function questionPage(
  question: Question,
  { childName, palette, fontScale }: { childName: string; palette: Palette; fontScale: number },
): { html: string; images: ShownImage[] } {
  const images: ShownImage[] = [];
  const body = replaceImages(bodyOf(question, childName), (image, tag) => {
    const position = images.push(image) - 1;
    return `<a href="zoom:${position}" aria-label="Zoom in on ${escaped(image.description) || 'the image'}">${tag}</a>`;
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
