import type { PaperBody, QuestionBody } from '@tracker/core/contract/course';
import type { ReportQuestion } from '@tracker/core/contract/report';
import { choicesHtml, passagesHtml, stemHtml, type ChoiceMarks } from '@tracker/core/design/question-html';
import { counted } from '@tracker/core/rules/counted';
import { SUBJECT_NAMES } from '@tracker/core/rules/subject-names';
import { clockText } from '@tracker/core/rules/time';
import { shownImageIds } from '../../../catalogue/images/queries';
import { passagesOf, type PaperText } from '../../../catalogue/papers/queries';
import { renderPaper } from '../../../catalogue/papers/render-paper';
import { html, Html, type Content } from '../../../platform/html/html';
import { mapPaced } from '../../../platform/paced';
import { imageIdsIn, renderBlock, type ImageSources } from '../../../platform/rich-text/markdown';
import { badge, link } from '../parts/pieces';
import { KINDS } from '../parts/words';

/** By address, not inline as on the phone: one page here may show the same picture 200 times. */
const addressesOf = (ids: string[]): ImageSources =>
  new Map(ids.map((id) => [id, `/desk/images/${encodeURIComponent(id)}`]));

export const richText = (text: string): Html => new Html(renderBlock(text, addressesOf(imageIdsIn(text))));

/** What the child is not shown. */
function keyPanel({ correctKey, alsoCorrect = [], voided, topic, explanationMd }: QuestionBody, url?: string): Content {
  const answer = correctKey ? `Answer: ${[correctKey, ...alsoCorrect].join(' or ')}` : 'Writing, marked at this desk';
  return html`<div class="key">
    ${url && link(url, 'Correct the key')}
    <strong>${answer}</strong>
    ${voided && html`<span class="badge warning">Void: not counted</span>`}
    ${topic && html`<div class="muted">Topic: ${topic}</div>`}
    ${explanationMd && html`<div class="rich">${richText(explanationMd)}</div>`}
  </div>`;
}

function pickMark({ chosenKey, correct }: ReportQuestion): ChoiceMarks {
  if (!chosenKey) return {};
  if (correct === null) return { [chosenKey]: { look: 'picked', note: 'Chosen' } };
  return { [chosenKey]: correct ? { look: 'right', note: 'Chosen: right' } : { look: 'wrong', note: 'Chosen: wrong' } };
}

const answerFacts = ({ secondsSpent, flagged, isWriting, chosenKey }: ReportQuestion): Content => [
  ` · ${clockText(secondsSpent)} spent`,
  flagged && ' · flagged',
  !isWriting && !chosenKey && [' ', badge('Blank', 'danger')],
];

const writingPanel = ({ isWriting, writtenText, score, marks, feedbackHtml }: ReportQuestion): Content =>
  isWriting && [
    html`<div class="key"><p class="script">${writtenText ?? html`<em>Nothing was written.</em>`}</p></div>`,
    score !== null &&
      html`<div class="key">
        <strong>Mark: ${score} of ${marks}</strong>
        <div class="rich">${new Html(feedbackHtml ?? '')}</div>
      </div>`,
  ];

interface Showing {
  only?: number;
  keyUrl?: (index: number) => string;
  /** One attempt's, by question. */
  answers?: readonly ReportQuestion[];
}

/** Each question as the child sees it, after those of its passages that have not been drawn yet. */
export async function questionCards(text: PaperText, { only, keyUrl, answers }: Showing = {}): Promise<Content> {
  const { passages, questions } = await renderPaper(text, addressesOf(shownImageIds(text)));
  const drawn = new Set<string>();
  return mapPaced(questions, (question, slot) => {
    const [index, body, answer] = [slot + 1, text.questions[slot], answers?.[slot]];
    if (!body || index !== (only ?? index)) return null;
    const fresh = passagesOf(question, passages).filter(({ id }) => !drawn.has(id));
    for (const { id } of fresh) drawn.add(id);
    const passageMarkup = passagesHtml(fresh, `extracts-${index}`, only ? { index } : undefined);
    return [
      passageMarkup && html`<div class="card question">${new Html(passageMarkup)}</div>`,
      html`<section class="card question" id="question-${index}">
        <h2>Question ${index} · ${counted(body.marks, 'mark')}${answer && answerFacts(answer)}</h2>
        ${new Html(stemHtml(question, index) + choicesHtml(question.choices, answer && pickMark(answer)))}
        ${answer && writingPanel(answer)} ${keyPanel(body, keyUrl?.(index))}
      </section>`,
    ];
  });
}

export const paperFacts = ({ kind, subject, questions, allowedSeconds, passPercent }: PaperBody): string =>
  [
    KINDS[kind],
    SUBJECT_NAMES[subject],
    counted(questions.length, 'question'),
    counted(allowedSeconds / 60, 'minute'),
    `pass mark ${passPercent}%`,
  ].join(' · ');
