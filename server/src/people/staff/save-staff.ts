import { randomUUID } from 'node:crypto';
import { findById } from '../../platform/db/find';
import type { Write } from '../../platform/db/store';
import { conflict, invalid } from '../../platform/http/refusal';
import { findStaffByEmail } from './staff-accounts';
import type { Staff } from './staff-member';

export type StaffDetails = Omit<Staff, 'id'>;

async function setClasses({ db }: Write, staffId: string, { role, classIds }: StaffDetails): Promise<void> {
  if (role !== 'tutor' && classIds.length > 0) {
    throw invalid('Only a tutor has classes. Untick them, or choose Tutor.').about('classIds');
  }
  await db.deleteFrom('staffClasses').where('staffId', '=', staffId).execute();
  for (const classId of new Set(classIds)) {
    await findById(db, 'classes', classId);
    await db.insertInto('staffClasses').values({ staffId, classId }).execute();
  }
}

/** The account opens nothing until its mailbox's owner has chosen a password. */
export async function addStaff(write: Write, email: string, details: StaffDetails): Promise<void> {
  const known = await findStaffByEmail(write.db, email);
  if (known) throw conflict('email_taken', `${known.name} is on the staff with this address already.`).about('email');
  const id = randomUUID();
  const { name, role } = details;
  await write.db.insertInto('staff').values({ id, email, name, role, passwordHash: null }).execute();
  await setClasses(write, id, details);
}

export async function changeStaff(write: Write, id: string, details: StaffDetails): Promise<void> {
  await write.db.updateTable('staff').set({ name: details.name, role: details.role }).where('id', '=', id).execute();
  await setClasses(write, id, details);
}

/** The schema cascades to their sign-ins and their claims on scripts. Their marks and deeds stay. */
export async function removeStaff({ db }: Write, id: string): Promise<void> {
  await db.deleteFrom('staff').where('id', '=', id).execute();
}
