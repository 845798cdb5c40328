import type { SheetAnswer } from '@tracker/core/contract/student';
import { button, element } from '../dom';
import { showModal } from '../modal';
import type { Sitting } from '../saving/sitting';
import { otherVersionText, questionList } from '../words';
import { isAnswered } from './question-grid';

function blanksText(blanks: number[], count: number): string {
  if (count === 1) return blanks.length > 0 ? 'You have not answered yet.' : 'Have you checked your answer?';
  if (blanks.length === count) return 'You have not answered any questions yet.';
  return blanks.length > 0 ? `You have not answered ${questionList(blanks)}.` : 'You have answered every question.';
}

export function confirmSubmit(sitting: Sitting): void {
  const { answers, otherVersions } = sitting;
  const indexesWhere = (test: (answer: SheetAnswer) => boolean): number[] =>
    answers.flatMap((answer, slot) => (test(answer) ? [slot + 1] : []));
  const blanks = indexesWhere((answer) => !isAnswered(answer));
  const flagged = indexesWhere((answer) => answer.flagged);

  showModal('Submit your paper?', (close) => [
    element('p', { className: blanks.length > 0 ? 'caution' : '' }, blanksText(blanks, answers.length)),
    otherVersions.length > 0 && element('p', { className: 'caution' }, otherVersionText(otherVersions)),
    flagged.length > 0 && element('p', {}, `You flagged ${questionList(flagged)}.`),
    element('p', {}, 'You cannot change your answers afterwards.'),
    element(
      'div',
      { className: 'pair' },
      button('Keep working', 'secondary', close),
      button('Submit', '', () => sitting.record({ type: 'submit' })),
    ),
  ]);
}
