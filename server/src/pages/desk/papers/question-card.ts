import type { PaperBody, QuestionBody } from '@tracker/core/contract/course';
import { counted } from '@tracker/core/rules/counted';
import { SUBJECT_NAMES } from '@tracker/core/rules/subject-names';
import { html, Html, type Content } from '../../../platform/html/html';
import { imageIdsIn, inlineImageIdsIn, renderBlock, renderInline } from '../../../platform/rich-text/markdown';
import { link } from '../parts/pieces';
import { KINDS } from '../parts/words';

/** By address, not inline as on the phone: one page here may show the same picture 200 times. */
export function richText(text: string, isChoice = false): Html {
  const [idsIn, render] = isChoice ? [inlineImageIdsIn, renderInline] : [imageIdsIn, renderBlock];
  const sources = idsIn(text).map((id) => [id, `/desk/images/${encodeURIComponent(id)}`] as const);
  return new Html(render(text, new Map(sources)));
}

/** The question as the child sees it, and under it what the child does not. */
export function questionCard(question: QuestionBody, slot: number, keyUrl?: string): Content {
  const { stemMd, choices, correctKey, explanationMd, marks } = question;
  return html`<section class="card question" id="question-${slot + 1}">
    <h2>Question ${slot + 1} · ${counted(marks, 'mark')}</h2>
    <div class="rich stem">${richText(stemMd)}</div>
    ${choices.map(
      ({ key, textMd }) =>
        html`<div class="choice"><strong>${key}</strong><span class="rich">${richText(textMd, true)}</span></div>`,
    )}
    <div class="key rich">
      ${correctKey && keyUrl && link(keyUrl, 'Correct the key')}
      <strong>${correctKey ? `Answer: ${correctKey}` : 'Writing, marked at this desk'}</strong>
      ${richText(explanationMd)}
    </div>
  </section>`;
}

export const paperFacts = ({ kind, subject, questions, allowedSeconds, passPercent }: PaperBody): string =>
  [
    KINDS[kind],
    SUBJECT_NAMES[subject],
    counted(questions.length, 'question'),
    counted(allowedSeconds / 60, 'minute'),
    `pass mark ${passPercent}%`,
  ].join(' · ');
