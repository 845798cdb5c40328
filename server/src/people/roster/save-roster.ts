import { sql } from 'kysely';
import type { Store, Write } from '../../platform/db/store';
import type { Db } from '../../platform/db/tables';
import { finishEnrolments, finishEnrolmentsNow, storeEnrolments } from '../children/store-enrolments';
import { planRoster, type RosterOutcome } from './plan-roster';
import type { Roster } from './read-roster';

const TRIES_OUTSIDE_THE_WRITE = 3;

type Settle<Result> = (write: Write, outcome: RosterOutcome) => Promise<Result>;

/** All that a plan rests on, joined up by the database, which is far quicker than reading the rows. */
async function readBasis(db: Db): Promise<string> {
  const { rows } = await sql<Record<string, string | null>>`select
    (select string_agg(id || ',' || name || ',' || "courseId" || ',' || coalesce("retiredAt", 0), ';') from classes) as classes,
    (select string_agg(id || ',' || "firstName" || ',' || nickname || ',' || "yearLevel" || track, ';' order by id)
      from children) as children,
    (select string_agg("childId" || ',' || "classId" || ',' || "joinedAt" || ',' || coalesce("leftAt", 0), ';')
      from memberships) as memberships`.execute(db);
  return JSON.stringify(rows);
}

async function commitRoster<Result>(store: Store, roster: Roster, settle: Settle<Result>): Promise<Result> {
  for (let tries = 1; ; tries += 1) {
    await finishEnrolments({ store });
    const basis = await readBasis(store.db);
    const planned = await planRoster(store.db, roster);
    const saved = await store.write(async (write) => {
      await finishEnrolmentsNow(write);
      const isStale = (await readBasis(write.db)) !== basis;
      if (isStale && tries < TRIES_OUTSIDE_THE_WRITE) return undefined;
      const outcome = isStale ? await planRoster(write.db, roster) : planned;
      await storeEnrolments(write, outcome.enrolments);
      return { result: await settle(write, outcome) };
    });
    if (saved) return saved.result;
  }
}

/**
 * Saves a whole roster or none of it. The slow part, checking it, is done outside the write and done again if a child
 * or class changes meanwhile. `settle` ends the write that commits to it, and may refuse it.
 */
export async function saveRoster<Result>(store: Store, roster: Roster, settle: Settle<Result>): Promise<Result> {
  const result = await commitRoster(store, roster, settle);
  await finishEnrolments({ store });
  return result;
}
