import { setImmediate } from 'node:timers/promises';
import type { ReleaseReply } from '@tracker/core/contract/trials';
import { hasClosed } from '@tracker/core/rules/opening-hours';
import { MINUTE } from '@tracker/core/rules/time';
import { turnsAt } from '@tracker/core/rules/trial';
import { restampWork } from '../../catalogue/college/restamp-work';
import { inSlots, paperIdsOf, type Trial } from '../../catalogue/trials/queries';
import { raiseNotices } from '../../people/notices/raise-notices';
import { recordDeed, type Doer } from '../../people/staff/deeds';
import { chunks } from '../../platform/db/chunks';
import { findById } from '../../platform/db/find';
import type { Store, Write } from '../../platform/db/store';
import type { Db } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import { conflict } from '../../platform/http/refusal';
import type { Services } from '../../platform/services';
import { PER_WRITE } from '../attempts/follow-ups';
import { markAttempts, MARKED_FROM, restampMarks } from '../attempts/mark-attempts';
import { GRACE } from '../attempts/quiet-attempts';
import { touchAttempts } from '../attempts/touch-attempts';
import { selectBeingSat } from './time-up';

/** For a page that was cut off to return with its answers. */
const LATE_ANSWERS_AWAITED_FOR = 30 * MINUTE;

async function countSitting(db: Db, trialId: string): Promise<number> {
  const count = db.fn.countAll<number>().as('count');
  return (await selectBeingSat(db).select(count).where('trialId', '=', trialId).executeTakeFirstOrThrow()).count;
}

/** Whether anyone can still start a paper, or may yet send answers that a dropped connection held back. */
async function awaitsAnyone(db: Db, trial: Trial, now: number): Promise<boolean> {
  const ofTrial = db.selectFrom('attempts').where('trialId', '=', trial.id);
  const cutOff = await ofTrial
    .select('id')
    .where((eb) => eb.and({ handedInBy: 'server', takesLateAnswers: 1 }))
    .where((eb) => eb('cutOffAt', '>', now - LATE_ANSWERS_AWAITED_FOR).or('handedInAt', '>', now - GRACE))
    .executeTakeFirst();
  if (cutOff) return true;
  const seats = db.selectFrom('trialSeats').select(['childId', 'startBy']).where('trialId', '=', trial.id);
  const extended = await seats.where('startBy', 'is not', null).execute();
  const extendedTo = new Map(extended.map(({ childId, startBy }) => [childId, startBy]));
  const sat = await ofTrial.select(['childId', 'trialPosition', 'submittedAt', 'cutOffAt', 'handedInBy']).execute();
  const satBy = groupBy(sat, ({ childId }) => childId);
  return [...new Set([...satBy.keys(), ...extendedTo.keys()])].some((childId) =>
    turnsAt(trial, inSlots(trial, satBy.get(childId) ?? []), extendedTo.get(childId) ?? null, now).some(
      ({ status }) => status === 'next',
    ),
  );
}

async function isDue(db: Db, trial: Trial, now: number): Promise<boolean> {
  if (trial.closedAt === null && (now < trial.releaseAt || !hasClosed(trial, now))) return false;
  if ((await countSitting(db, trial.id)) > 0) return false;
  return trial.closedAt !== null || !(await awaitsAnyone(db, trial, now));
}

async function reach(
  write: Write,
  id: string,
  step: 'closedAt' | 'unsealedAt' | 'releasedAt' | 'toldAt',
): Promise<void> {
  await write.db.updateTable('trials').set(step, write.now).where('id', '=', id).where(step, 'is', null).execute();
}

async function unseal(write: Write, id: string): Promise<boolean> {
  const { db, now } = write;
  const trial = await findById(db, 'trials', id);
  if (trial.unsealedAt !== null) return true;
  if (!(await isDue(db, trial, now))) return false;
  await reach(write, id, 'closedAt');
  await reach(write, id, 'unsealedAt');
  await db
    .updateTable('attempts')
    .set({ isFrozen: 1 })
    .where((eb) => eb.and({ trialId: id, takesLateAnswers: 1 }))
    .execute();
  return true;
}

/** Lets other writes, and other requests, in between. */
async function inShortWrites<Item>(
  store: Store,
  items: Item[],
  act: (write: Write, some: Item[]) => Promise<unknown>,
): Promise<void> {
  for (const some of chunks(items, PER_WRITE)) {
    await store.write((write) => act(write, some));
    await setImmediate();
  }
}

async function markHeldPapers(store: Store, trial: Trial): Promise<void> {
  for (const paperId of paperIdsOf(trial)) {
    const held = await store.db
      .selectFrom('attempts')
      .select('id')
      .where((eb) => eb.and({ paperId, state: 'held' }))
      .execute();
    await inShortWrites(
      store,
      held.map(({ id }) => id),
      async (write, ids) =>
        markAttempts(
          write,
          paperId,
          await write.db.selectFrom('attempts').select(MARKED_FROM).where('id', 'in', ids).execute(),
        ),
    );
  }
}

/** Every child with an attempt at the papers has records to fetch again, and those who sat the trial have a notice. */
async function tellParents(store: Store, trial: Trial): Promise<void> {
  const attempts = await store.db
    .selectFrom('attempts')
    .select(['id as attemptId', 'childId', 'paperId', 'trialId'])
    .where('paperId', 'in', paperIdsOf(trial))
    .orderBy('trialPosition')
    .execute();
  await inShortWrites(store, [...groupBy(attempts, ({ childId }) => childId).values()], async (write, children) => {
    const ids = children.flat().map(({ attemptId }) => attemptId);
    await touchAttempts(write, ids);
    await restampMarks(write, ids);
    await raiseNotices(
      write,
      'result_ready',
      children.flatMap((own) => own.find(({ trialId }) => trialId === trial.id) ?? []),
    );
  });
}

/** Takes a release as far as it can go now. Each step can be repeated, so any server carries on from where one stopped. */
async function carryOn(store: Store, trial: Trial, now: number): Promise<void> {
  const { id } = trial;
  if (trial.unsealedAt === null) {
    // Most sweeps find nothing to do, and need not wait for a turn to write.
    if (!(await isDue(store.db, trial, now)) || !(await store.write((write) => unseal(write, id)))) return;
  }
  await markHeldPapers(store, trial);
  await store.write((write) => reach(write, id, 'releasedAt'));
  await tellParents(store, trial);
  await store.write(async (write) => {
    await reach(write, id, 'toldAt');
    await restampWork(write, 'trialId', id);
  });
}

/** Stops any paper from starting. */
export async function closeTrial(write: Write, id: string, doer: Doer): Promise<void> {
  const trial = await findById(write.db, 'trials', id);
  if (write.now < trial.opensAt) throw conflict('not_started', 'This trial has not started');
  if (trial.closedAt !== null) return;
  await reach(write, id, 'closedAt');
  await restampWork(write, 'trialId', id);
  await recordDeed(write, doer, { kind: 'released', what: trial.title });
}

/** After `closeTrial`: releases the results now, or else leaves that to follow the last hand-in. */
export async function releaseWhenFree({ store, clock }: Services, id: string): Promise<ReleaseReply> {
  const trial = await findById(store.db, 'trials', id);
  if (trial.toldAt === null) await carryOn(store, trial, clock());
  const { releasedAt } = await findById(store.db, 'trials', id);
  return { released: releasedAt !== null, sitting: await countSitting(store.db, id) };
}

export async function sweepReleases({ store, clock }: Services): Promise<void> {
  const unfinished = await store.db.selectFrom('trials').selectAll().where('toldAt', 'is', null).execute();
  for (const trial of unfinished) await carryOn(store, trial, clock());
}
