import type { Db, StaffRole } from '../../platform/db/tables';

/** Whoever is signed in at the desk. */
export interface Staff {
  /** Null for someone who signed in with the course key. */
  id: string | null;
  name: string;
  role: StaffRole;
  /** A tutor's own classes, and empty for the other roles. */
  classIds: string[];
}

export const KEY_HOLDER: Staff = { id: null, name: 'Course key', role: 'office', classIds: [] };

export async function readStaff(db: Db, id: string): Promise<Staff | undefined> {
  const rows = await db
    .selectFrom('staff')
    .leftJoin('staffClasses', 'staffClasses.staffId', 'staff.id')
    .select(['name', 'role', 'classId'])
    .where('id', '=', id)
    .execute();
  return rows[0] && { id, name: rows[0].name, role: rows[0].role, classIds: rows.flatMap((row) => row.classId ?? []) };
}
