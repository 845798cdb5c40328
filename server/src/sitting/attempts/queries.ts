import type { AttemptReply } from '@tracker/core/contract/attempts';
import type { Activity, ActivityEvent } from '@tracker/core/rules/activity';
import type { Db, Row } from '../../platform/db/tables';

export const activityOf = (attempt: Pick<Row<'attempts'>, 'activity'>): Activity => JSON.parse(attempt.activity);

export const receiptOf = (attempt: Pick<Row<'attempts'>, 'takesLateAnswers'>, activity: Activity): AttemptReply => ({
  lastSeq: activity.lastSeq,
  submitted: activity.submittedAt !== null,
  takesLateAnswers: attempt.takesLateAnswers === 1,
});

/** Everything but the drafts' text, which folding does not need. */
export const listEvents = (db: Db, attemptId: string): Promise<ActivityEvent[]> =>
  db
    .selectFrom('events')
    .select(['seq', 'at', 'type', 'questionIndex', 'chosenKey', 'flagged', 'words'])
    .where('attemptId', '=', attemptId)
    .execute();

/** The standing draft of each writing question, by its index. */
export async function readDrafts(db: Db, attemptId: string, activity: Activity): Promise<Map<number, string>> {
  const seqs = activity.draftSeqs.filter((seq) => seq > 0);
  if (seqs.length === 0) return new Map();
  const drafts = await db
    .selectFrom('events')
    .select(['questionIndex', 'writtenText'])
    .where('attemptId', '=', attemptId)
    .where('seq', 'in', seqs)
    .execute();
  return new Map(
    drafts.flatMap(({ questionIndex, writtenText }) =>
      writtenText?.trim() ? [[questionIndex ?? 0, writtenText]] : [],
    ),
  );
}
