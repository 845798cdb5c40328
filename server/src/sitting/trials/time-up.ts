import { setImmediate } from 'node:timers/promises';
import { endAtCutOff } from '@tracker/core/rules/activity';
import { SECOND } from '@tracker/core/rules/time';
import type { SelectQueryBuilder } from 'kysely';
import type { Write } from '../../platform/db/store';
import type { Db, Row, Tables } from '../../platform/db/tables';
import type { Services } from '../../platform/services';
import { noteHandIn } from '../attempts/cut-off';
import { activityOf } from '../attempts/queries';
import { saveActivity } from '../attempts/save-activity';

/** A page that is there hands in by itself, and is given this long to do so. */
const LEFT_TO_THE_PAGE = 2 * SECOND;
/** Few enough that an answer waiting its turn is not delayed. */
const HAND_INS_PER_WRITE = 100;

/** A trial has no challenge in it, which is the only kind that marking treats differently. */
export const TRIAL_PAPER = { kind: 'trial' } as const;

export const selectBeingSat = (db: Db): SelectQueryBuilder<Tables, 'attempts', object> =>
  db.selectFrom('attempts').where('state', '=', 'in_progress');

/** Ends open papers at their cut-off, or now if that is sooner. */
export async function handIn(
  write: Write,
  attempts: readonly Row<'attempts'>[],
  by: 'server' | 'tutor',
): Promise<void> {
  const folded = attempts.map((attempt) => {
    const cutOffAt = Math.min(attempt.cutOffAt ?? write.now, write.now);
    noteHandIn(attempt, by, write.now);
    attempt.cutOffAt = cutOffAt;
    return { attempt, paper: TRIAL_PAPER, activity: endAtCutOff(activityOf(attempt), cutOffAt) };
  });
  await saveActivity(write, folded);
}

export async function sweepTimeUp({ store, clock }: Services): Promise<void> {
  const listDue = (db: Db, now: number): Promise<Row<'attempts'>[]> =>
    selectBeingSat(db)
      .selectAll()
      .where('cutOffAt', '<=', now - LEFT_TO_THE_PAGE)
      .limit(HAND_INS_PER_WRITE)
      .execute();
  while ((await listDue(store.db, clock())).length > 0) {
    await store.write(async (write) => handIn(write, await listDue(write.db, write.now), 'server'));
    await setImmediate();
  }
}
