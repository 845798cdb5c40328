import type { PaperBody } from '@tracker/core/contract/course';
import { readPaperText, type PaperText } from '../../../catalogue/papers/queries';
import { findById } from '../../../platform/db/find';
import type { Db, Row } from '../../../platform/db/tables';
import { inOrder } from '../parts/words';

export type ListedPaper = Row<'papers'> & { courseName: string };

export async function listPapers(db: Db): Promise<ListedPaper[]> {
  const papers = await db
    .selectFrom('papers')
    .innerJoin('courses', 'courses.id', 'papers.courseId')
    .selectAll('papers')
    .select('courses.name as courseName')
    .execute();
  return papers.sort((a, b) => inOrder(a.courseName, b.courseName) || inOrder(a.title, b.title));
}

/** A stored paper in the form that saves it. */
export async function readPaper(db: Db, id: string): Promise<PaperBody & PaperText> {
  const { courseId, title, subject, kind, allowedSeconds, passPercent, version } = await findById(db, 'papers', id);
  return {
    courseId,
    title,
    subject,
    kind,
    allowedSeconds,
    passPercent,
    ...(await readPaperText(db, { paperId: id, version })),
  };
}

export async function countAttempts(db: Db, of: 'paperId' | 'childId', id: string): Promise<number> {
  const { count } = await db
    .selectFrom('attempts')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(of, '=', id)
    .executeTakeFirstOrThrow();
  return count;
}
