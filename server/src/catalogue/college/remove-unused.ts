import { findById } from '../../platform/db/find';
import type { Write } from '../../platform/db/store';
import type { Db } from '../../platform/db/tables';
import { conflict } from '../../platform/http/refusal';
import { restampAllWork, restampWork } from './restamp-work';

/** What points at each kind of record, and what that means to the person removing it. */
const USES = {
  terms: [],
  courses: [
    ['classes', 'courseId', 'it has a class'],
    ['papers', 'courseId', 'it has a paper'],
  ],
  classes: [
    ['memberships', 'classId', 'children are or were in it'],
    ['assignments', 'classId', 'homework is set for it'],
  ],
  papers: [
    ['attempts', 'paperId', 'a child has started it'],
    ['assignments', 'paperId', 'it is set for a class'],
  ],
  assignments: [['attempts', 'assignmentId', 'a child has started it']],
  trials: [['attempts', 'trialId', 'a child has started it']],
} as const;

export type Removable = keyof typeof USES;

export async function assertUnused(db: Db, table: Removable, id: string): Promise<void> {
  for (const [user, column, reason] of USES[table]) {
    const uses = db.selectFrom(user).select(column).where(column, '=', id);
    if (await uses.limit(1).executeTakeFirst()) throw conflict('in_use', `This cannot be removed, because ${reason}.`);
  }
}

/** For undoing a mistake. Nothing that a child's record rests on can go this way. */
export async function removeUnused(write: Write, table: Removable, id: string): Promise<void> {
  const { db } = write;
  await assertUnused(db, table, id);
  if (table === 'trials') {
    await restampWork(write, 'trialId', id);
    await db.deleteFrom('assignments').where('trialId', '=', id).execute();
  }
  if (table === 'assignments') {
    if ((await findById(db, table, id)).trialId)
      throw conflict('in_use', 'This cannot be removed, because it is part of a trial.');
    await restampWork(write, 'id', id);
    await db.deleteFrom('notices').where('assignmentId', '=', id).execute();
  }
  if (table === 'terms') await restampAllWork(write);
  if (table === 'papers') await db.deleteFrom('notices').where('paperId', '=', id).execute();
  await db.deleteFrom(table).where('id', '=', id).execute();
}
