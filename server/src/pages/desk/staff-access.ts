/*
 * Who may use a desk route, and whose records they may see there.
 *
 * A route is the office's alone unless it is given roles: `addPage(app, url, draw, TUTORS_TOO)`, `roles: TUTORS_TOO` for
 * `addForm`, `addConfirmation` and `addRemoval`, or `app.get(url, deskRoute(TUTORS_TOO), …)`. The navigation follows that.
 * A loader gets `{ params, query, staff }`; elsewhere it is `request.staff`.
 *
 * A route that lets tutors in must then hold them to their classes. Look up an id that was sent, in the address or in a
 * form, with `findClass` or `findChild`, and narrow a list with `ownClasses` or `inOwnClasses`, or for attempts with
 * `attemptsOf`. Draw a link to an office page only if `isOffice`. `roles.test.ts` tries every route for all of this.
 *
 * A write that the office may ask about later calls `recordDeed(write, staff, deed)`, from `people/staff/deeds.ts`.
 */
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { Staff } from '../../people/staff/staff-member';
import { findById, missing } from '../../platform/db/find';
import type { Db, Row, StaffRole, Tables } from '../../platform/db/tables';
import type { Asked, Typed } from '../../platform/html/form';

export type { Staff };
export type Roles = readonly StaffRole[];

declare module 'fastify' {
  interface FastifyContextConfig {
    roles?: Roles;
  }
  interface FastifyRequest {
    /** Set on the desk's routes. */
    staff: Staff;
    /** Set on the page that a new sign-in returns to: the form that the last one's end interrupted. */
    keptForm: Typed | undefined;
  }
}

export const OFFICE_ALONE: Roles = ['office'];
export const TUTORS_TOO: Roles = ['office', 'tutor'];
export const EVERY_ROLE: Roles = ['office', 'tutor', 'marker'];

export const deskRoute = (roles = OFFICE_ALONE): { config: { caller: 'desk'; roles: Roles } } => ({
  config: { caller: 'desk', roles },
});

/** What a desk page's loader is given. */
export type DeskAsked = Asked & { staff: Staff; signInId: string };

export const isOffice = ({ role }: Staff): boolean => role === 'office';

export const maySeeClass = (staff: Staff, classId: string): boolean =>
  isOffice(staff) || staff.classIds.includes(classId);

export const ownClasses = <Class extends { id: string }>(staff: Staff, classes: readonly Class[]): Class[] =>
  classes.filter(({ id }) => maySeeClass(staff, id));

const eb = expressionBuilder<Tables>();

/** For a `where`, on a column of class ids such as `'assignments.classId'`. */
export function inOwnClasses(staff: Staff, column: string): Expression<SqlBool> {
  if (isOffice(staff) || staff.classIds.length === 0) return eb.lit(isOffice(staff));
  return eb(sql.ref(column), 'in', staff.classIds);
}

/** A tutor's children are those who are in one of their classes now. */
export async function maySeeChild(db: Db, staff: Staff, childId: string): Promise<boolean> {
  if (isOffice(staff)) return true;
  const spell = db
    .selectFrom('memberships')
    .select('classId')
    .where('childId', '=', childId)
    .where('leftAt', 'is', null)
    .where(inOwnClasses(staff, 'classId'));
  return Boolean(await spell.executeTakeFirst());
}

// Each of these answers for another tutor's record exactly as `findById` does for a missing one.

export async function findClass(db: Db, staff: Staff, id: string): Promise<Row<'classes'>> {
  if (!maySeeClass(staff, id)) throw missing('classes', id);
  return findById(db, 'classes', id);
}

export async function findChild(db: Db, staff: Staff, id: string): Promise<Row<'children'>> {
  if (!(await maySeeChild(db, staff, id))) throw missing('children', id);
  return findById(db, 'children', id);
}
