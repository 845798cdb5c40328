import type { StudentQuestion } from '@tracker/core/contract/student';
import { button, element, setText } from '../dom';
import type { Sitting } from '../saving/sitting';
import { choiceField, writingField, type AnswerField } from './answer-fields';
import { versionOffer } from './other-versions';
import type { QuestionLoader } from './question-loader';

export interface QuestionCard {
  node: HTMLElement;
  heading: HTMLElement;
  update(): void;
  /** Stops trying for a question that has not loaded. */
  close(): void;
}

export function questionCard(sitting: Sitting, loader: QuestionLoader, questionIndex: number): QuestionCard {
  const answer = (): Sitting['answers'][number] | undefined => sitting.answers[questionIndex - 1];
  const heading = element('h2', { tabIndex: -1 }, `Question ${questionIndex} of ${sitting.sheet.answers.length}`);
  const flag = button('Flag', 'flag', () =>
    sitting.record({ type: 'flag', questionIndex, flagged: !answer()?.flagged }),
  );
  const waiting = element('p', { className: 'waiting', role: 'status' }, 'Loading the question…');
  const offer = versionOffer(sitting, questionIndex);
  const loading = new AbortController();
  let field: AnswerField | undefined;

  function fill({ stemHtml, choices }: StudentQuestion): void {
    field =
      choices.length > 0
        ? choiceField(choices, (chosenKey) => sitting.record({ type: 'answer', questionIndex, chosenKey }))
        : writingField((text) => sitting.write(questionIndex, text));
    waiting.replaceWith(element('div', { className: 'rich stem', innerHTML: stemHtml }), field.node, offer.node);
    update();
  }

  function update(): void {
    const current = answer();
    flag.ariaPressed = String(current?.flagged);
    if (current) field?.show(current);
    offer.update();
  }

  const onFailure = (): void => setText(waiting, 'This question will appear when the connection is back.');
  loader
    .get(questionIndex, { signal: loading.signal, onFailure })
    .then(fill, () => setText(waiting, 'This question could not be opened. Please tell your teacher.'));

  const top = element('div', { className: 'question-top' }, heading, flag);
  const node = element('section', { className: 'card question' }, top, waiting);
  return { node, heading, update, close: () => loading.abort() };
}
