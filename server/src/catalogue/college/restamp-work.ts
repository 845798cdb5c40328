import { randomUUID } from 'node:crypto';
import type { Write } from '../../platform/db/store';

/** Tells open apps that the work of the classes with these assignments has changed. */
export async function restampWork({ db, changed }: Write, column: 'id' | 'paperId', id: string): Promise<void> {
  const classes = await db
    .updateTable('classes')
    .set({ workStamp: randomUUID() })
    .where('id', 'in', db.selectFrom('assignments').select('classId').where(`assignments.${column}`, '=', id))
    .returning('id')
    .execute();
  for (const each of classes) changed.add(`class/${each.id}`);
}
