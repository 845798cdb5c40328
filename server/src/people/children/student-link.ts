import { findById } from '../../platform/db/find';
import type { Write } from '../../platform/db/store';
import { digest, newSecret } from '../../platform/secrets';

/** Replaces any earlier link. The token is in the fragment, which browsers send to no server or proxy log. */
export async function issueStudentLink({ db, changed }: Write, childId: string, publicUrl: string): Promise<string> {
  await findById(db, 'children', childId);
  const token = newSecret();
  await db
    .updateTable('children')
    .set({ studentTokenHash: digest(token) })
    .where('id', '=', childId)
    .execute();
  changed.add(`child/${childId}`);
  return `${publicUrl}/sit#token=${token}`;
}
