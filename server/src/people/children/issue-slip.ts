import type { LinkCodeReply } from '@tracker/core/contract/course';
import type { Write } from '../../platform/db/store';
import { issueLinkCode, revokeLinkCodes } from './link-codes';
import { issueStudentLink } from './student-link';

export interface SlipSecrets {
  codes: LinkCodeReply[];
  /** Absent where the child keeps the link that they hold. */
  studentLink: string | undefined;
}

/** A code for each of two guardians. A new link means that the old slip is lost, so its unused codes stop too. */
export async function issueSlip(
  write: Write,
  child: { id: string; studentTokenHash: string | null },
  { replace, publicUrl }: { replace: boolean; publicUrl: string },
): Promise<SlipSecrets> {
  if (replace) await revokeLinkCodes(write, child.id);
  const needsLink = replace || child.studentTokenHash === null;
  return {
    codes: [await issueLinkCode(write, child.id), await issueLinkCode(write, child.id)],
    studentLink: needsLink ? await issueStudentLink(write, child.id, publicUrl) : undefined,
  };
}
