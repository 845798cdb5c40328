import { sql } from 'kysely';
import type { Store, Write } from '../../platform/db/store';
import type { Db } from '../../platform/db/tables';
import { storeEnrolments } from '../children/save-children';
import { planRoster, type RosterOutcome } from './plan-roster';
import type { Roster } from './read-roster';

const TRIES_OUTSIDE_THE_WRITE = 3;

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

/**
 * Saves a whole roster or none of it. The slow part, checking it, is done outside the write and done again if a child
 * or class changes meanwhile. `settle` ends the same write, and may refuse it.
 */
export async function saveRoster<Result>(
  store: Store,
  roster: Roster,
  settle: (write: Write, outcome: RosterOutcome) => Promise<Result>,
): Promise<Result> {
  const save = async (write: Write, outcome: RosterOutcome): Promise<{ result: Result }> => {
    await storeEnrolments(write, outcome.enrolments);
    return { result: await settle(write, outcome) };
  };
  for (let tries = 0; tries < TRIES_OUTSIDE_THE_WRITE; tries += 1) {
    const basis = await readBasis(store.db);
    const outcome = await planRoster(store.db, roster);
    const saved = await store.write(async (write) => (await readBasis(write.db)) === basis && save(write, outcome));
    if (saved) return saved.result;
  }
  return (await store.write(async (write) => save(write, await planRoster(write.db, roster)))).result;
}
