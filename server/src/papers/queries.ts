import type { QuestionBody } from '@tracker/core/contract/course';
import type { Db, Row } from '../db/tables';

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
