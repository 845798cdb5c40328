import type { SheetAnswer } from '@tracker/core/contract/student';
import { countWords } from '@tracker/core/rules/activity';
import { assign, button, element, setText } from '../dom';

export interface QuestionGrid {
  node: HTMLElement;
  show(answers: SheetAnswer[], currentIndex: number): void;
}

export const isAnswered = ({ chosenKey, writtenText }: SheetAnswer): boolean =>
  chosenKey !== null || countWords(writtenText) > 0;

const LEGEND = { answered: 'Answered', blank: 'Not answered', flagged: 'Flagged', current: 'This question' };

export function questionGrid(count: number, open: (index: number) => void): QuestionGrid {
  const cells = Array.from({ length: count }, (_, slot) => button(String(slot + 1), '', () => open(slot + 1)));
  const tally = element('h2', {});
  const legend = Object.entries(LEGEND).map(([state, name]) =>
    element('span', {}, element('i', { className: `cell ${state}` }), name),
  );
  return {
    node: element(
      'nav',
      { ariaLabel: 'Questions', hidden: count === 1 },
      tally,
      element('div', { className: 'cells' }, ...cells),
      element('div', { className: 'legend', ariaHidden: 'true' }, ...legend),
    ),
    show(answers, currentIndex) {
      setText(tally, `${answers.filter(isAnswered).length} of ${count} answered`);
      for (const [slot, answer] of answers.entries()) {
        const isCurrent = slot + 1 === currentIndex;
        const states = [isAnswered(answer) ? 'answered' : 'blank', ...(answer.flagged ? ['flagged'] : [])];
        assign(cells[slot] as HTMLElement, {
          className: `cell ${states.join(' ')}${isCurrent ? ' current' : ''}`,
          ariaLabel: `Question ${slot + 1}, ${states.join(', ')}`,
          ariaCurrent: isCurrent ? 'step' : null,
        });
      }
    },
  };
}
