import type { TrialPlace } from '@tracker/core/contract/trials';
import type { Compilable } from 'kysely';
import { selectInChunks } from '../../platform/db/chunks';
import { prepared } from '../../platform/db/prepared';
import type { Db, Row } from '../../platform/db/tables';
import { conflict, type Refusal } from '../../platform/http/refusal';

export type Trial = Row<'trials'>;

export const paperIdsOf = (trial: Pick<Trial, 'paperIds'>): string[] => JSON.parse(trial.paperIds);

export const placeIn = (trial: Pick<Trial, 'id' | 'title' | 'paperIds'>, position: number): TrialPlace => ({
  id: trial.id,
  title: trial.title,
  position,
  paperCount: paperIdsOf(trial).length,
});

export const selectTrials = (db: Db, ids: readonly string[]): Compilable<Trial> =>
  db.selectFrom('trials').selectAll().where('id', 'in', ids);
const readTrials = prepared((db, { ids }: { ids: string[] }) => selectTrials(db, ids));

export const listTrials = (db: Db, ids: readonly string[]): Promise<Trial[]> =>
  selectInChunks(ids, (some) => readTrials(db, { ids: some }));

/** The unreleased trial that has this paper. There is never more than one. */
export const findSealingTrial = (db: Db, paperId: string): Promise<Trial | undefined> =>
  db
    .selectFrom('trials')
    .selectAll()
    .where('unsealedAt', 'is', null)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('assignments')
          .select('assignments.id')
          .where('assignments.trialId', 'is not', null)
          .whereRef('assignments.trialId', '=', 'trials.id')
          .where('paperId', '=', paperId),
      ),
    )
    .executeTakeFirst();

/** The titles of the trials that a class has still to sit, or to have the results of. */
export async function listUnreleasedTitles(db: Db, classId: string): Promise<string[]> {
  const ofClass = db
    .selectFrom('assignments')
    .select('trialId')
    .$narrowType<{ trialId: string }>()
    .where('classId', '=', classId);
  const trials = await db
    .selectFrom('trials')
    .select('title')
    .where('unsealedAt', 'is', null)
    .where('id', 'in', ofClass)
    .orderBy('opensAt')
    .execute();
  return trials.map(({ title }) => title);
}

/** From its start until its release, a trial's papers give nothing away through any attempt; nor ever through its own. */
export const isSealed = (trial: Trial | undefined, attempt: { trialId: string | null }, at: number): boolean =>
  trial !== undefined && (attempt.trialId === trial.id || at >= trial.opensAt);

export const sealed = (): Refusal =>
  conflict('sealed', 'This paper is part of a trial. Its questions open when the results are released.');

export async function listTrialClassIds(db: Db, trialId: string): Promise<string[]> {
  const rows = await db.selectFrom('assignments').select('classId').distinct().where('trialId', '=', trialId).execute();
  return rows.map(({ classId }) => classId);
}

/** One child's attempts, with a slot for each of the trial's papers. */
export const inSlots = <Attempt extends { trialPosition: number | null }>(
  trial: Pick<Trial, 'paperIds'>,
  attempts: readonly Attempt[],
): (Attempt | undefined)[] =>
  paperIdsOf(trial).map((_id, slot) => attempts.find(({ trialPosition }) => trialPosition === slot + 1));
