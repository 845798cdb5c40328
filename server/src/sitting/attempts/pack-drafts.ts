import type { Activity } from '@tracker/core/rules/activity';
import { chunks } from '../../platform/db/chunks';
import type { Store, Write } from '../../platform/db/store';
import type { Db, Row } from '../../platform/db/tables';
import type { Services } from '../../platform/services';
import { packOf } from './packed-drafts';
import { activityOf } from './queries';

const DRAFTS_PER_PACK = 200;
/** Few enough that a backlog neither crowds out a sitting nor holds up a shutdown. */
const ATTEMPTS_PER_SWEEP = 20;

type Waiting = Pick<Row<'attempts'>, 'id' | 'activity' | 'eventCount'>;

/** For attempts that have been handed in. */
export async function queuePacking(
  { db }: Write,
  submitted: readonly { attempt: { id: string }; activity: Activity }[],
): Promise<void> {
  const written = submitted.filter(({ activity }) => activity.draftSeqs.some(Boolean));
  for (const some of chunks(written)) {
    await db
      .insertInto('draftsToPack')
      .values(some.map(({ attempt }) => ({ attemptId: attempt.id })))
      .onConflict((clash) => clash.doNothing())
      .execute();
  }
}

/** A question's standing draft and its latest stay in `events`, where everyday reads find them. */
async function listSuperseded(db: Db, attempt: Waiting): Promise<number[]> {
  const drafts = await db
    .selectFrom('events')
    .select(['seq', 'questionIndex'])
    .where('attemptId', '=', attempt.id)
    .where('writtenText', 'is not', null)
    .orderBy('seq')
    .execute();
  const latest = new Map(drafts.map(({ questionIndex, seq }) => [questionIndex, seq]));
  const kept = new Set([...activityOf(attempt).draftSeqs, ...latest.values()]);
  return drafts.map(({ seq }) => seq).filter((seq) => !kept.has(seq));
}

/** Compresses outside the write, and gives way if another server has packed any of them, or they are erased. */
async function pack(store: Store, attemptId: string, seqs: number[]): Promise<boolean> {
  const drafts = await store.db
    .selectFrom('events')
    .selectAll()
    .where('attemptId', '=', attemptId)
    .where('seq', 'in', seqs)
    .orderBy('seq')
    .execute();
  if (drafts.length < seqs.length) return false;
  const row = await packOf(attemptId, drafts);
  return store.write(async ({ db }) => {
    const present = await db
      .selectFrom('events')
      .select('seq')
      .where('attemptId', '=', attemptId)
      .where('seq', 'in', seqs)
      .execute();
    if (present.length < seqs.length) return false;
    await db.insertInto('packedDrafts').values(row).execute();
    await db.deleteFrom('events').where('attemptId', '=', attemptId).where('seq', 'in', seqs).execute();
    return true;
  });
}

async function packAttempt(store: Store, attempt: Waiting): Promise<void> {
  for (const seqs of chunks(await listSuperseded(store.db, attempt), DRAFTS_PER_PACK)) {
    if (!(await pack(store, attempt.id, seqs))) return;
  }
  await store.write(async ({ db }) => {
    const { id, eventCount } = attempt;
    const unchanged = db
      .selectFrom('attempts')
      .select('id')
      .where((eb) => eb.and({ id, eventCount }));
    await db.deleteFrom('draftsToPack').where('attemptId', 'in', unchanged).execute();
  });
}

/** Packs the superseded drafts of papers that are handed in and, in a trial, released. */
export async function packDrafts({ store }: Services): Promise<void> {
  const waiting = await store.db
    .selectFrom('attempts')
    .leftJoin('trials', 'trials.id', 'attempts.trialId')
    .select(['attempts.id', 'activity', 'eventCount'])
    .where('attempts.id', 'in', store.db.selectFrom('draftsToPack').select('attemptId'))
    .where((eb) => eb('trialId', 'is', null).or('releasedAt', 'is not', null))
    .limit(ATTEMPTS_PER_SWEEP)
    .execute();
  for (const attempt of waiting) await packAttempt(store, attempt);
}
