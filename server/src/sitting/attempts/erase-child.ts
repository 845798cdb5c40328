import { deleteChild } from '../../people/children/erase';
import type { Write } from '../../platform/db/store';
import { restampPapers } from './restamp-papers';
import { updateTimings } from './timings';

/** Erases a child, with their share of each paper's typical times. */
export async function eraseChild(write: Write, childId: string): Promise<void> {
  const firsts = await write.db
    .selectFrom('attempts')
    .select(['paperId', 'activity'])
    .where('childId', '=', childId)
    .where('isFirst', '=', 1)
    .execute();
  await updateTimings(write, firsts, []);
  await restampPapers(
    write,
    firsts.map(({ paperId }) => paperId),
  );
  await deleteChild(write, childId);
}
