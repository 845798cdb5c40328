import { sql, type SelectQueryBuilder } from 'kysely';
import { missing } from '../../../platform/db/find';
import type { Db, Row, Tables } from '../../../platform/db/tables';
import { attemptsOf } from '../../../results/college/queries';
import { inOwnClasses, isOffice, type Staff } from '../staff-access';

type Select<Table extends keyof Tables> = SelectQueryBuilder<Tables, Table, object>;

export const isMarker = ({ role }: Staff): boolean => role === 'marker';

/** A tutor marks what counts among their classes' results. A marker has every class's queue. */
const selectScripts = (db: Db, { role, classIds }: Staff): Select<'attempts'> =>
  attemptsOf(db, role === 'tutor' ? classIds : undefined);

export async function findScript(db: Db, staff: Staff, id: string): Promise<Row<'attempts'>> {
  const script = await selectScripts(db, staff).selectAll().where('id', '=', id).executeTakeFirst();
  if (!script) throw missing('attempts', id);
  return script;
}

/** The queue's ids, oldest first. The state is written into the query, so that both engines use the queue's own index. */
export const selectWaiting = (db: Db, staff: Staff): SelectQueryBuilder<Tables, 'attempts', { id: string }> =>
  selectScripts(db, staff)
    .select('id')
    .where('state', '=', sql.lit('marking' as const))
    .orderBy('submittedAt')
    .orderBy('id');

/** Telling whose class a script is costs too much to do for years of them, so a tutor's list looks only this far back. */
export const TUTORS_LATEST = 500;

/** The marked scripts that someone may correct: for a marker, only those whose marks are their own. */
export function selectMarked(db: Db, staff: Staff): Select<'markedScripts'> {
  const all = db.selectFrom('markedScripts');
  if (isOffice(staff)) return all;
  if (isMarker(staff)) return all.where('staffId', '=', staff.id);
  const itsAttempt = selectScripts(db, staff).select('id').where('id', '=', sql.ref<string>('markedScripts.attemptId'));
  const latest = all
    .select('attemptId')
    .where('childId', 'in', db.selectFrom('memberships').select('childId').where(inOwnClasses(staff, 'classId')))
    .orderBy('markedAt', 'desc')
    .orderBy('attemptId', 'desc')
    .limit(TUTORS_LATEST);
  return all.where('attemptId', 'in', latest).where(({ exists }) => exists(itsAttempt));
}
