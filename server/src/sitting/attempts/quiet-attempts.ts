import { ABANDONED_AFTER, STALLED_AFTER, stateAt, type ActivityEvent } from '@tracker/core/rules/activity';
import { LOST_AFTER } from '@tracker/core/rules/contact';
import { SECOND } from '@tracker/core/rules/time';
import { raiseNotices, withdrawNotices } from '../../people/notices/raise-notices';
import type { Store, Write } from '../../platform/db/store';
import type { Db, Row } from '../../platform/db/tables';
import type { Services } from '../../platform/services';
import { touchAttempts } from './touch-attempts';

/** After an outage of ours, the time that waiting events are given to arrive. */
export const GRACE = 30 * SECOND;
/** Sweeps come every second, so a pause this long means that the server was not running. */
const OUTAGE = 15 * SECOND;

interface Quiet {
  attemptId: string;
  childId: string;
  paperId: string;
  fate: 'abandoned' | 'stalled' | 'unheard';
}

/** What one server knows of its own last outage. */
interface Watch {
  /** By the process's own timer, when a sweep last reached the database. */
  sweptAt: number;
  /** The attempts whose gap reached five minutes meanwhile, and until when they are spared. */
  spared: Set<string>;
  sparedUntil: number;
}

const watches = new WeakMap<Store, Watch>();

async function listQuiet(db: Db, now: number): Promise<Quiet[]> {
  const rows = await db
    .selectFrom('attempts')
    .select(['id as attemptId', 'childId', 'paperId', 'lastWorkAt', 'hasStalled', 'heardAt', 'isUnheard', 'cutOffAt'])
    .where('state', '=', 'in_progress')
    .where((eb) =>
      eb.or([
        eb('lastWorkAt', '<=', now - ABANDONED_AFTER).and('cutOffAt', 'is', null),
        eb('lastWorkAt', '<=', now - STALLED_AFTER).and('hasStalled', '=', 0),
        eb('heardAt', '<=', now - LOST_AFTER).and('isUnheard', '=', 0),
      ]),
    )
    .execute();
  return rows.flatMap(({ lastWorkAt, hasStalled, heardAt, isUnheard, cutOffAt, ...attempt }): Quiet[] => {
    if (now >= (cutOffAt ?? Infinity)) return [];
    if (stateAt({ state: 'in_progress', lastWorkAt, cutOffAt }, now) === 'abandoned')
      return [{ ...attempt, fate: 'abandoned' }];
    const fates: Quiet['fate'][] = [];
    if (now - lastWorkAt >= STALLED_AFTER && !hasStalled) fates.push('stalled');
    if (now - (heardAt ?? now) >= LOST_AFTER && !isUnheard) fates.push('unheard');
    return fates.map((fate) => ({ ...attempt, fate }));
  });
}

const idsOf = (quiet: Quiet[], wanted: Quiet['fate']): string[] =>
  quiet.filter(({ fate }) => fate === wanted).map(({ attemptId }) => attemptId);

/** Our own outage is not the child's stall, so this leaves out the stalls that it may have caused. */
function sparing(store: Store, quiet: Quiet[], now: number): Quiet[] {
  let watch = watches.get(store);
  if (!watch || performance.now() - watch.sweptAt > OUTAGE) {
    watch = { sweptAt: 0, spared: new Set(idsOf(quiet, 'stalled')), sparedUntil: now + GRACE };
    watches.set(store, watch);
  }
  watch.sweptAt = performance.now();
  const { spared, sparedUntil } = watch;
  return quiet.filter(({ fate, attemptId }) => fate !== 'stalled' || now >= sparedUntil || !spared.has(attemptId));
}

/** Abandons attempts after an hour's quiet, tells of a stall after five minutes', and wakes watchers to a lost device. */
export async function sweepQuietAttempts({ store, clock }: Services): Promise<void> {
  const find = async (db: Db, now: number): Promise<Quiet[]> => sparing(store, await listQuiet(db, now), now);
  // Most sweeps find nothing, and need not wait for a turn to write.
  if ((await find(store.db, clock())).length === 0) return;
  await store.write(async (write) => {
    const quiet = await find(write.db, write.now);
    await touchAttempts(write, idsOf(quiet, 'abandoned'), { state: 'abandoned' });
    await touchAttempts(write, idsOf(quiet, 'unheard'), { isUnheard: 1 });
    await touchAttempts(write, idsOf(quiet, 'stalled'), { hasStalled: 1, stalledAt: write.now });
    await raiseNotices(
      write,
      'stalled',
      quiet.filter(({ fate }) => fate === 'stalled'),
    );
  });
}

/** Work in the five minutes before a stall was told disproves it, and a later real one can be told. The caller saves the row. */
export async function withdrawDisprovedStall(
  write: Write,
  attempt: Row<'attempts'>,
  arrived: readonly ActivityEvent[],
): Promise<void> {
  const { stalledAt } = attempt;
  if (
    !stalledAt ||
    !arrived.some(({ type, at }) => type !== 'idle' && at > stalledAt - STALLED_AFTER && at < stalledAt)
  )
    return;
  Object.assign(attempt, { hasStalled: 0, stalledAt: null });
  await withdrawNotices(write, 'stalled', attempt);
}
