import type { Expression, SelectQueryBuilder, SqlBool } from 'kysely';
import { findById } from '../../../platform/db/find';
import type { Db, Row, Tables } from '../../../platform/db/tables';
import { findAttempt, ofOwnChildren, type Staff } from '../staff-access';

type Select<Table extends keyof Tables> = SelectQueryBuilder<Tables, Table, object>;

export const isMarker = ({ role }: Staff): boolean => role === 'marker';

/** A marker has every class's queue, and is never told whose script it is. */
export const writerName = (staff: Staff, child: Pick<Row<'children'>, 'firstName' | 'nickname'>): string =>
  isMarker(staff) ? child.nickname : child.firstName;

export const findScript = (db: Db, staff: Staff, id: string): Promise<Row<'attempts'>> =>
  isMarker(staff) ? findById(db, 'attempts', id) : findAttempt(db, staff, id);

export const selectWaiting = (db: Db, staff: Staff): Select<'attempts'> =>
  db
    .selectFrom('attempts')
    .where('state', '=', 'marking')
    .where((eb): Expression<SqlBool> => (isMarker(staff) ? eb.lit(true) : ofOwnChildren(staff, 'attempts.childId')));

/** The marked scripts that someone may correct: for a marker, only those whose marks are their own. */
export const selectMarked = (db: Db, staff: Staff): Select<'markedScripts'> =>
  db
    .selectFrom('markedScripts')
    .where((eb) => (isMarker(staff) ? eb('staffId', '=', staff.id) : ofOwnChildren(staff, 'markedScripts.childId')));
