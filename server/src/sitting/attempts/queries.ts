import type { AttemptReply } from '@tracker/core/contract/attempts';
import type { Activity, ActivityEvent } from '@tracker/core/rules/activity';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db, Row, Tables } from '../../platform/db/tables';
import type { EventRow } from './event-rows';
import { unpackEvents, withPackedEvents } from './packed-drafts';

/**
 * For one child's attempts. It does not ask for `in_progress`: PostgreSQL's statistics say that hardly any are, so on a
 * Saturday it would go through the whole room's.
 */
export const IS_OPEN = sql<boolean>`"submittedAt" is null and state <> 'abandoned'`;

export const activityOf = (attempt: Pick<Row<'attempts'>, 'activity'>): Activity => JSON.parse(attempt.activity);

export const receiptOf = (attempt: Pick<Row<'attempts'>, 'takesLateAnswers'>, activity: Activity): AttemptReply => ({
  lastSeq: activity.lastSeq,
  submitted: activity.submittedAt !== null,
  takesLateAnswers: attempt.takesLateAnswers === 1,
});

/** Everything but the drafts' text, which folding does not need. */
export async function listEvents(db: Db, attemptId: string): Promise<ActivityEvent[]> {
  const loose = await db
    .selectFrom('events')
    .select(['seq', 'at', 'type', 'questionIndex', 'chosenKey', 'flagged', 'words'])
    .where('attemptId', '=', attemptId)
    .execute();
  return withPackedEvents(db, attemptId, loose);
}

/** Those of these events that are stored, whole. */
export async function findEvents(db: Db, attemptId: string, seqs: readonly number[]): Promise<EventRow[]> {
  if (seqs.length === 0) return [];
  const loose = await db
    .selectFrom('events')
    .selectAll()
    .where('attemptId', '=', attemptId)
    .where('seq', 'in', seqs)
    .execute();
  const found = new Set(loose.map(({ seq }) => seq));
  const others = seqs.filter((seq) => !found.has(seq));
  return [...loose, ...(await unpackEvents(db, attemptId, others))];
}

/** The marks of a script that has gone back to the queue count for nothing, and are kept only for its marker to start from. */
export const selectStandingMarks = (db: Db): SelectQueryBuilder<Tables, 'writingMarks', object> =>
  db
    .selectFrom('writingMarks')
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('markedScripts')
          .select('markedAt')
          .whereRef('markedScripts.attemptId', '=', 'writingMarks.attemptId'),
      ),
    );

/** The standing draft of each writing question, by its index. */
export async function readDrafts(db: Db, attemptId: string, activity: Activity): Promise<Map<number, string>> {
  const seqs = activity.draftSeqs.filter((seq) => seq > 0);
  const drafts = await findEvents(db, attemptId, seqs);
  return new Map(
    drafts.flatMap(({ questionIndex, writtenText }) =>
      writtenText?.trim() ? [[questionIndex ?? 0, writtenText]] : [],
    ),
  );
}
