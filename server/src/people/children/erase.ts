import { findById } from '../../platform/db/find';
import type { Write } from '../../platform/db/store';
import { revokeLinkCodes } from './link-codes';
import { restampMembers } from './restamp-members';

/** Unused codes stop too, or the slip's second code would let the same person straight back in. */
export async function unlinkParent(write: Write, childId: string, parentId: string): Promise<void> {
  await revokeLinkCodes(write, childId);
  write.changed.add(`parent/${parentId}`);
  for (const table of ['links', 'notices'] as const) {
    await write.db.deleteFrom(table).where('childId', '=', childId).where('parentId', '=', parentId).execute();
  }
}

/** The schema cascades to the child's attempts, writing, marks, reminders, notices, codes, links and classes. */
export async function deleteChild(write: Write, childId: string): Promise<void> {
  const { db, changed } = write;
  await findById(db, 'children', childId);
  await restampMembers(write, [childId]);
  changed.add(`child/${childId}`);
  await db.deleteFrom('children').where('id', '=', childId).execute();
}
