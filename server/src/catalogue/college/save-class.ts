import { randomUUID } from 'node:crypto';
import type { ClassBody, CourseBody } from '@tracker/core/contract/course';
import { findById } from '../../platform/db/find';
import { isUnchanged } from '../../platform/db/is-unchanged';
import type { Write } from '../../platform/db/store';
import { upsert } from '../../platform/db/upsert';
import { conflict } from '../../platform/http/refusal';
import { listUnreleasedTitles } from '../trials/queries';

export async function saveCourse({ db }: Write, id: string, course: CourseBody): Promise<void> {
  await upsert(db, 'courses', [{ id, ...course }]);
}

export async function saveClass({ db, changed }: Write, id: string, body: ClassBody): Promise<void> {
  await findById(db, 'courses', body.courseId);
  const stored = await db.selectFrom('classes').selectAll().where('id', '=', id).executeTakeFirst();
  if (isUnchanged(stored, body)) return;
  const [trial] = stored?.courseId === body.courseId ? [] : await listUnreleasedTitles(db, id);
  if (trial) throw conflict('class_in_trial', `cannot change until ${trial} is released`).about('courseId');
  // Its name and course decide its boards, so open apps fetch them again.
  await upsert(db, 'classes', [{ id, ...body, workStamp: randomUUID() }]);
  changed.add(`class/${id}`);
}
