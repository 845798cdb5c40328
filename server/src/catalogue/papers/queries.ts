import type { ChoiceKey } from '@tracker/core/contract/common';
import type { PassageBody, QuestionBody } from '@tracker/core/contract/course';
import { fromHundredths, type QuestionKey } from '@tracker/core/rules/marking';
import type { JoinBuilder, SelectQueryBuilder } from 'kysely';
import type { Db, Row, Tables } from '../../platform/db/tables';

/** One version of one paper. An attempt's row is one. */
export type VersionOf = Pick<Row<'paperVersions'>, 'paperId' | 'version'>;

export interface PaperText {
  passages: PassageBody[];
  questions: QuestionBody[];
}

export type QuestionKeyRow = QuestionKey & Pick<Row<'questions'>, 'id' | 'index' | 'topic'>;

const KEY_COLUMNS = ['id', 'index', 'kind', 'correctKey', 'alsoCorrect', 'voided', 'marks', 'topic'] as const;

export const selectQuestions = (
  db: Db,
  { paperId, version }: VersionOf,
): SelectQueryBuilder<Tables, 'questions', object> =>
  db.selectFrom('questions').where('paperId', '=', paperId).where('version', '=', version).orderBy('index');

export function keyOf(row: Pick<Row<'questions'>, (typeof KEY_COLUMNS)[number]>): QuestionKeyRow {
  const { id, index, kind, marks, topic } = row;
  return {
    id,
    index,
    kind,
    marks,
    topic,
    voided: row.voided === 1,
    rightKeys: [...(row.correctKey ?? ''), ...row.alsoCorrect] as ChoiceKey[],
  };
}

/** What marking needs of a version's questions, in order. */
export const listQuestionKeys = async (db: Db, of: VersionOf): Promise<QuestionKeyRow[]> =>
  (await selectQuestions(db, of).select(KEY_COLUMNS).execute()).map(keyOf);

/** A question as it was saved, with only those optional fields that it uses. */
export function bodyOf(row: Row<'questions'>): QuestionBody {
  const { stemMd, correctKey, alsoCorrect, explanationMd, topic } = row;
  const passageIds: string[] = JSON.parse(row.passageIds);
  return {
    ...{ stemMd, choices: JSON.parse(row.choices), correctKey, explanationMd, marks: fromHundredths(row.marks) },
    ...(alsoCorrect && { alsoCorrect: [...alsoCorrect] as ChoiceKey[] }),
    ...(row.voided === 1 && { voided: true }),
    ...(passageIds.length > 0 && { passageIds }),
    ...(topic && { topic }),
  };
}

export async function listPassages(db: Db, { paperId, version }: VersionOf): Promise<PassageBody[]> {
  const row = await db
    .selectFrom('paperVersions')
    .select('passages')
    .where('paperId', '=', paperId)
    .where('version', '=', version)
    .executeTakeFirst();
  return JSON.parse(row?.passages ?? '[]');
}

/** A version as it was saved, so that it can be shown, or changed and saved again. */
export const readPaperText = async (db: Db, of: VersionOf): Promise<PaperText> => ({
  passages: await listPassages(db, of),
  questions: (await selectQuestions(db, of).selectAll().execute()).map(bodyOf),
});

/** In the order that the question names them. */
export const passagesOf = <Named extends { id: string }>(
  { passageIds = [] }: Pick<QuestionBody, 'passageIds'>,
  passages: readonly Named[],
): Named[] => passageIds.flatMap((id) => passages.find((passage) => passage.id === id) ?? []);

/** The versions that have an attempt, oldest first. */
export async function listSatVersions(db: Db, paperId: string): Promise<{ version: number; attempts: number }[]> {
  return db
    .selectFrom('attempts')
    .select(({ fn }) => ['version', fn.countAll<number>().as('attempts')])
    .where('paperId', '=', paperId)
    .groupBy('version')
    .orderBy('version')
    .execute();
}

/** Joins attempts to the versions that they were started with. */
export const ownVersion = (
  join: JoinBuilder<Tables, 'attempts' | 'papers' | 'paperVersions'>,
): JoinBuilder<Tables, 'attempts' | 'papers' | 'paperVersions'> =>
  join.onRef('paperVersions.paperId', '=', 'attempts.paperId').onRef('paperVersions.version', '=', 'attempts.version');
