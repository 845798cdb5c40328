import type { QuestionBody } from '@tracker/core/contract/course';
import { fromHundredths } from '@tracker/core/rules/marking';
import type { Db, Row } from '../../platform/db/tables';

export type QuestionKeyRow = Pick<Row<'questions'>, 'id' | 'index' | 'correctKey' | 'marks'>;

/** What marking needs of a paper's questions, in order. */
export const listQuestionKeys = (db: Db, paperId: string): Promise<QuestionKeyRow[]> =>
  db
    .selectFrom('questions')
    .select(['id', 'index', 'correctKey', 'marks'])
    .where('paperId', '=', paperId)
    .orderBy('index')
    .execute();

export const choicesOf = (question: Pick<Row<'questions'>, 'choices'>): QuestionBody['choices'] =>
  JSON.parse(question.choices);

/** The questions as they were saved, so that one can be changed and the paper saved again. */
export async function listQuestions(db: Db, paperId: string): Promise<QuestionBody[]> {
  const rows = await db.selectFrom('questions').selectAll().where('paperId', '=', paperId).orderBy('index').execute();
  return rows.map((row) => ({
    stemMd: row.stemMd,
    choices: choicesOf(row),
    correctKey: row.correctKey,
    explanationMd: row.explanationMd,
    marks: fromHundredths(row.marks),
  }));
}
