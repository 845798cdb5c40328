import { randomUUID } from 'node:crypto';
import type { OperandExpression } from 'kysely';
import type { Write } from '../../platform/db/store';

async function restamp({ db, changed }: Write, classIds: OperandExpression<string>): Promise<void> {
  const classes = await db
    .updateTable('classes')
    .set({ workStamp: randomUUID() })
    .where('id', 'in', classIds)
    .returning('id')
    .execute();
  for (const each of classes) changed.add(`class/${each.id}`);
}

/** Tells open apps that the work of the classes with these assignments has changed. */
export const restampWork = (write: Write, column: 'id' | 'paperId' | 'trialId', id: string): Promise<void> =>
  restamp(write, write.db.selectFrom('assignments').select('classId').where(`assignments.${column}`, '=', id));

/** For a change to the terms, which decide what is missed in every class. */
export const restampAllWork = (write: Write): Promise<void> =>
  restamp(write, write.db.selectFrom('classes').select('id'));
