import type { PaperBody } from '@tracker/core/contract/course';
import { storePaper } from '../../catalogue/papers/store-paper';
import type { Write } from '../../platform/db/store';
import { markAttempts } from './mark-attempts';

/** Stores a paper, and marks its submitted attempts again if that has outdated their marks. */
export async function savePaper(write: Write, id: string, paper: PaperBody): Promise<void> {
  const { outdatesMarks } = await storePaper(write, id, paper);
  if (!outdatesMarks) return;
  const submitted = await write.db
    .selectFrom('attempts')
    .select(['id', 'activity'])
    .where('paperId', '=', id)
    .where('submittedAt', 'is not', null)
    .execute();
  await markAttempts(write, id, submitted);
}
