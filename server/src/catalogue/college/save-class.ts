import type { ClassBody, CourseBody } from '@tracker/core/contract/course';
import { findById } from '../../platform/db/find';
import type { Write } from '../../platform/db/store';
import { upsert } from '../../platform/db/upsert';

export async function saveCourse({ db }: Write, id: string, course: CourseBody): Promise<void> {
  await upsert(db, 'courses', [{ id, ...course }]);
}

export async function saveClass({ db }: Write, id: string, body: ClassBody): Promise<void> {
  await findById(db, 'courses', body.courseId);
  await upsert(db, 'classes', [{ id, ...body }]);
}
