import type { PaperBody } from '@tracker/core/contract/course';
import { toHundredths } from '@tracker/core/rules/marking';
import { findById } from '../../platform/db/find';
import type { Write } from '../../platform/db/store';
import type { Row } from '../../platform/db/tables';
import { upsert } from '../../platform/db/upsert';
import { conflict } from '../../platform/http/refusal';
import { restampWork } from '../college/restamp-work';
import { checkImageLimit } from '../images/queries';
import { listQuestionKeys } from './queries';

function questionRows(paperId: string, questions: PaperBody['questions']): Row<'questions'>[] {
  return questions.map((question, slot) => ({
    ...question,
    id: `${paperId}.${slot + 1}`,
    paperId,
    index: slot + 1,
    choices: JSON.stringify(question.choices),
    marks: toHundredths(question.marks),
  }));
}

/** Marks are outdated by a changed key or mark, and by a move to another course's boards. `savePaper` mends them. */
export async function storePaper(
  write: Write,
  id: string,
  { questions, ...paper }: PaperBody,
): Promise<{ outdatesMarks: boolean }> {
  const { db } = write;
  await findById(db, 'courses', paper.courseId);
  const before = await listQuestionKeys(db, id);
  const stored = await db.selectFrom('papers').select('courseId').where('id', '=', id).executeTakeFirst();
  const attempts = db.selectFrom('attempts').where('paperId', '=', id);
  if (before.length !== questions.length && (await attempts.select('id').limit(1).executeTakeFirst())) {
    throw conflict('paper_attempted', `must stay at ${before.length} now that the paper has an attempt`).about(
      'questions',
    );
  }

  for (const [slot, question] of questions.entries()) await checkImageLimit(db, question, `Question ${slot + 1}`);

  const rows = questionRows(id, questions);
  const maxScore = rows.reduce((total, row) => total + row.marks, 0);
  const choiceKeys = questions.map(({ choices }) => choices.map(({ key }) => key).join('')).join(',');
  await upsert(db, 'papers', [{ id, ...paper, questionCount: rows.length, maxScore, choiceKeys }]);
  await db.deleteFrom('questions').where('paperId', '=', id).execute();
  await db.insertInto('questions').values(rows).execute();
  await restampWork(write, 'paperId', id);

  const sameKey = before.every(
    (old, slot) => old.correctKey === rows[slot]?.correctKey && old.marks === rows[slot].marks,
  );
  return { outdatesMarks: !sameKey || stored?.courseId !== paper.courseId };
}
