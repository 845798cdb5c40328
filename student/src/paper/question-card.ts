import type { ShownQuestion } from '@tracker/core/contract/question';
import { stemHtml } from '@tracker/core/design/question-html';
import { assign, button, element, fromHtml } from '../dom';
import type { Sitting } from '../saving/sitting';
import { choiceField, writingField } from './answer-fields';
import { versionOffer } from './other-versions';

export interface QuestionCard {
  node: HTMLElement;
  heading: HTMLElement;
  update(): void;
}

export function questionCard(sitting: Sitting, question: ShownQuestion, questionIndex: number): QuestionCard {
  const answer = (): Sitting['answers'][number] | undefined => sitting.answers[questionIndex - 1];
  const heading = element('h2', { tabIndex: -1 }, `Question ${questionIndex} of ${sitting.sheet.answers.length}`);
  const flag = button('Flag', 'flag', () =>
    sitting.record({ type: 'flag', questionIndex, flagged: !answer()?.flagged }),
  );
  const field =
    question.kind === 'choice'
      ? choiceField(question.choices, (chosenKey) => sitting.record({ type: 'answer', questionIndex, chosenKey }))
      : writingField((text) => sitting.write(questionIndex, text));
  const offer = versionOffer(sitting, questionIndex);

  function update(): void {
    const current = answer();
    assign(flag, { ariaPressed: String(current?.flagged) });
    if (current) field.show(current);
    offer.update();
  }

  const top = element('div', { className: 'question-top' }, heading, flag);
  const stem = fromHtml(stemHtml(question, questionIndex));
  return {
    node: element('section', { className: 'card question' }, top, stem, field.node, offer.node),
    heading,
    update,
  };
}
