import { findById } from '../../platform/db/find';
import type { Write } from '../../platform/db/store';
import { digest, newSecret } from '../../platform/secrets';

/** The token is in the fragment, which browsers send to no server or proxy log. */
export function newStudentLink(publicUrl: string): { url: string; hash: string } {
  const token = newSecret();
  return { url: `${publicUrl}/sit#token=${token}`, hash: digest(token) };
}

/** Replaces any earlier link. */
export async function issueStudentLink({ db, changed }: Write, childId: string, publicUrl: string): Promise<string> {
  await findById(db, 'children', childId);
  const { url, hash } = newStudentLink(publicUrl);
  await db.updateTable('children').set({ studentTokenHash: hash }).where('id', '=', childId).execute();
  changed.add(`child/${childId}`);
  return url;
}
