/** A time in one class. */
export interface Spell {
  classId: string;
  joinedAt: number;
  leftAt: number | null;
}

/**
 * The classes on whose board a child appears for a term, given their spells in one course's classes.
 *
 * They are the classes that the child is in as the term ends, so a move applies from the term in which it is made
 * and leaves earlier boards alone. A child who came only afterwards appears in the class that they first joined,
 * and only with marked work in the term, which is how history that was loaded later gets its boards.
 */
export function boardClassIds(spells: readonly Spell[], termEndsAt: number, hasMarkedWork: boolean): string[] {
  const lasting = spells.filter(
    ({ joinedAt, leftAt }) => leftAt === null || (leftAt >= termEndsAt && leftAt > joinedAt),
  );
  const firstJoinedAt = Math.min(...lasting.map(({ joinedAt }) => joinedAt));
  return lasting
    .filter(({ joinedAt }) => joinedAt < termEndsAt || (hasMarkedWork && joinedAt === firstJoinedAt))
    .map(({ classId }) => classId);
}
