import { sql, type Expression } from 'kysely';

/** What a notice with no attempt is about. It is SQL, so that a query can look one up in the unique index. */
export const assignmentTopic = (
  childId: Expression<string>,
  assignmentId: Expression<string | null>,
): Expression<string> => sql`${childId} || ' ' || ${assignmentId}`;
