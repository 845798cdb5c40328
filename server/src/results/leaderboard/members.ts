import { boardClassIds } from '@tracker/core/rules/board-membership';
import type { Db } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import { listMemberSpells, type MemberSpell } from './queries';

export type Member = Pick<MemberSpell, 'childId' | 'nickname' | 'marksStamp'>;

export interface Members {
  /** On the board whatever they have sat. */
  enrolled: Member[];
  /** On it only with marked work, since they joined after it had ended. */
  latecomers: Member[];
}

/** Who is on a class's board for a term or a trial that ends at this instant. */
export async function listMembers(db: Db, classId: string, courseId: string, endsAt: number): Promise<Members> {
  const members: Members = { enrolled: [], latecomers: [] };
  for (const spells of groupBy(await listMemberSpells(db, classId, courseId), ({ childId }) => childId).values()) {
    const isOnBoard = (hasMarkedWork: boolean): boolean =>
      boardClassIds(spells, endsAt, hasMarkedWork).includes(classId);
    if (isOnBoard(false)) members.enrolled.push(...spells.slice(0, 1));
    else if (isOnBoard(true)) members.latecomers.push(...spells.slice(0, 1));
  }
  return members;
}
