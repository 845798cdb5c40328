import type { LinkCodeReply } from '@tracker/core/contract/course';
import { chunks } from '../../platform/db/chunks';
import type { Write } from '../../platform/db/store';
import type { Row } from '../../platform/db/tables';
import { upsert } from '../../platform/db/upsert';
import { newLinkCode, revokeLinkCodes } from './link-codes';
import { newStudentLink } from './student-link';

export interface SlipSecrets {
  codes: LinkCodeReply[];
  /** Absent where the child keeps the link that they hold. */
  studentLink: string | undefined;
}

/** A code for each of two guardians. A new link means that the old slip is lost, so its unused codes stop too. */
export async function issueSlipsTo(
  write: Write,
  children: readonly Row<'children'>[],
  { replace, publicUrl }: { replace: boolean; publicUrl: string },
): Promise<(Row<'children'> & SlipSecrets)[]> {
  const { db, now, changed } = write;
  const slips = children.map((child) => ({
    child,
    codes: [newLinkCode(child.id, now), newLinkCode(child.id, now)],
    link: replace || child.studentTokenHash === null ? newStudentLink(publicUrl) : undefined,
  }));
  for (const some of chunks(replace ? children : [])) await revokeLinkCodes(write, ...some.map(({ id }) => id));
  for (const some of chunks(slips.flatMap(({ codes }) => codes.map(({ row }) => row)))) {
    await db.insertInto('linkCodes').values(some).execute();
  }
  const relinked = slips.flatMap(({ child, link }) => (link ? { ...child, studentTokenHash: link.hash } : []));
  await upsert(db, 'children', relinked, { updated: ['studentTokenHash'] });
  for (const { id } of relinked) changed.add(`child/${id}`);
  return slips.map(({ child, codes, link }) => ({
    ...child,
    codes: codes.map(({ reply }) => reply),
    studentLink: link?.url,
  }));
}
