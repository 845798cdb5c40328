import { ABANDONED_AFTER, STALLED_AFTER } from '@tracker/core/rules/activity';
import { raiseNotices, type Occasion } from '../../people/notices/raise-notices';
import type { Db, Flag } from '../../platform/db/tables';
import type { Services } from '../../platform/services';
import { touchAttempts } from './touch-attempts';

function listQuiet(db: Db, hasStalled: Flag[], since: number): Promise<(Occasion & { attemptId: string })[]> {
  return db
    .selectFrom('attempts')
    .select(['id as attemptId', 'childId', 'paperId'])
    .where('state', '=', 'in_progress')
    .where('hasStalled', 'in', hasStalled)
    .where('lastWorkAt', '<=', since)
    .execute();
}

const listAbandoned = (db: Db, now: number): ReturnType<typeof listQuiet> =>
  listQuiet(db, [0, 1], now - ABANDONED_AFTER);
const listStalled = (db: Db, now: number): ReturnType<typeof listQuiet> => listQuiet(db, [0], now - STALLED_AFTER);
const idsOf = (attempts: { attemptId: string }[]): string[] => attempts.map(({ attemptId }) => attemptId);

/** Abandons attempts after an hour's quiet, and raises the stalled notice after five minutes'. */
export async function sweepQuietAttempts({ store, clock }: Services): Promise<void> {
  // Most sweeps find nothing, and need not wait for a turn to write.
  if (!(await listStalled(store.db, clock())).length && !(await listAbandoned(store.db, clock())).length) return;
  await store.write(async (write) => {
    await touchAttempts(write, idsOf(await listAbandoned(write.db, write.now)), { state: 'abandoned' });
    const stalled = await listStalled(write.db, write.now);
    await touchAttempts(write, idsOf(stalled), { hasStalled: 1 });
    await raiseNotices(write, 'stalled', stalled);
  });
}
