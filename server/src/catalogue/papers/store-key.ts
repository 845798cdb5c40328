import type { KeyBody } from '@tracker/core/contract/course';
import { maxScoreOf } from '@tracker/core/rules/marking';
import { isUnchanged } from '../../platform/db/is-unchanged';
import type { Write } from '../../platform/db/store';
import { toFlag, type Row } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import { invalid } from '../../platform/http/refusal';
import { restampWork } from '../college/restamp-work';

type Question = Row<'questions'>;
export type KeyColumns = Pick<Question, 'correctKey' | 'alsoCorrect' | 'voided' | 'explanationMd'>;

export const keyColumns = ({ correctKey, alsoCorrect = [], voided = false, explanationMd }: KeyBody): KeyColumns => ({
  correctKey,
  alsoCorrect: [...new Set(alsoCorrect)]
    .filter((key) => key !== correctKey)
    .sort()
    .join(''),
  voided: toFlag(voided),
  explanationMd,
});

/** Whether the same picks earn the marks, whatever the explanation says. */
export const isSameKey = (before: KeyColumns | undefined, { correctKey, alsoCorrect, voided }: KeyColumns): boolean =>
  isUnchanged(before, { correctKey, alsoCorrect, voided });

/** Changes a question in every version that shares its line. */
export async function updateLine(
  { db }: Write,
  { paperId, index, line }: Pick<Question, 'paperId' | 'index' | 'line'>,
  changes: KeyColumns & Partial<Pick<Question, 'marks' | 'topic'>>,
): Promise<void> {
  await db
    .updateTable('questions')
    .set(changes)
    .where('paperId', '=', paperId)
    .where('index', '=', index)
    .where('line', '=', line)
    .execute();
}

/** Ends any change to a paper's questions: its maximum follows them, and open apps are told. */
export async function settlePaper(write: Write, paperId: string): Promise<void> {
  const { db } = write;
  const rows = await db
    .selectFrom('questions')
    .select(['version', 'voided', 'marks'])
    .where('paperId', '=', paperId)
    .orderBy('version')
    .execute();
  const maxima = [...groupBy(rows, ({ version }) => version).values()].map((questions) =>
    maxScoreOf(questions.map(({ voided, marks }) => ({ voided: voided === 1, marks }))),
  );
  if (maxima.includes(0)) throw invalid('A paper must keep at least one question that is not voided').about('voided');
  await db
    .updateTable('papers')
    .set({ maxScore: maxima.at(-1) })
    .where('id', '=', paperId)
    .execute();
  await restampWork(write, 'paperId', paperId);
}
