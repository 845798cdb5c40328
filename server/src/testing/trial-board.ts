import { iso, MINUTE } from '@tracker/core/rules/time';
import { openBoard } from './board';
import { setTrial } from './trials';

const TEN = 'A'.repeat(10);

/**
 * `openBoard`, and the unreleased trial `sat` for 6a and 6b: `reading` and `maths`, of ten marks each, and then any of
 * `morePapers`, which are writing.
 */
export async function openTrialBoard(classmates = [], { morePapers = [], ...options } = {}) {
  const board = await openBoard(classmates, options);
  const { college } = board;
  for (const subject of ['reading', 'maths']) await college.paper(subject, TEN, { subject });
  for (const id of morePapers) await college.writingPaper(id);
  const times = { opensAt: iso(college.clock() - 5 * MINUTE) };
  const trial = await setTrial(college, ['reading', 'maths', ...morePapers], { classIds: ['6a', '6b'], ...times });
  return Object.assign(board, {
    trial,
    /** Sits as many of the two papers as there are marks, as `<childId>-<paperId>`. */
    async sitTrial(childId, marks, classId = '6a') {
      for (const [slot, mark] of marks.entries()) {
        const paperId = trial.body.paperIds[slot];
        const [attempt, at] = [trial.attempt(childId, paperId, classId), college.clock()];
        await college.begin(`${childId}-${paperId}`, attempt);
        const answers = Array.from({ length: mark }, (_, index) => ({ questionIndex: index + 1, chosenKey: 'A' }));
        const events = answers.map((answer) => ({ type: 'answer', at, ...answer }));
        await college.record(`${childId}-${paperId}`, ...events, { type: 'submit', at });
      }
    },
    /** Fills 6b with children who score, in each paper, these marks. */
    async fillOtherClass(marks) {
      await Promise.all(
        marks.map(async (mark, slot) => {
          await college.child(`other-${slot}`, { classIds: ['6b'] });
          await board.sitTrial(`other-${slot}`, [mark, mark], '6b');
        }),
      );
    },
  });
}
