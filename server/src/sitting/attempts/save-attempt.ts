import type { AttemptBody } from '@tracker/core/contract/attempts';
import { ABANDONED_AFTER, foldEvents, startActivity } from '@tracker/core/rules/activity';
import { raiseNotices } from '../../people/notices/raise-notices';
import { findById } from '../../platform/db/find';
import type { Write } from '../../platform/db/store';
import type { Row } from '../../platform/db/tables';
import { conflict, invalid } from '../../platform/http/refusal';
import { listEvents } from './queries';
import { saveActivity } from './save-activity';

const UNTOUCHED = {
  state: 'in_progress',
  lastWorkAt: 0,
  submittedAt: null,
  score: null,
  activeSeconds: 0,
  idleSeconds: 0,
  isFirst: 0,
  hasStalled: 0,
  lastReminderAt: null,
  revision: 0,
  eventCount: 0,
  activity: '',
} as const;

async function updateAttempt(
  write: Write,
  attempt: Row<'attempts'>,
  paper: Row<'papers'>,
  body: AttemptBody,
): Promise<void> {
  if (attempt.childId !== body.childId || attempt.paperId !== body.paperId) {
    throw conflict('attempt_fixed', "An attempt's childId and paperId cannot change");
  }
  const claimedStartAt = Date.parse(body.startedAt);
  const isKept = claimedStartAt > write.now || claimedStartAt === attempt.claimedStartAt;
  const startedAt = isKept ? attempt.startedAt : claimedStartAt;
  const assignmentId = body.assignmentId ?? null;
  await write.db
    .updateTable('attempts')
    .set({ assignmentId, startedAt, claimedStartAt })
    .where('id', '=', attempt.id)
    .execute();
  if (startedAt === attempt.startedAt) return;
  const activity = foldEvents(startActivity(startedAt, paper.questionCount), await listEvents(write.db, attempt.id));
  await saveActivity(write, [{ attempt, paper, activity }]);
}

/** A start ahead of the server's clock is stored as the moment it was first received. `heardAt` is for our own student page. */
export async function saveAttempt(
  write: Write,
  id: string,
  body: AttemptBody,
  heardAt: number | null = null,
): Promise<void> {
  const { db, now } = write;
  const { childId, paperId, assignmentId = null } = body;
  await findById(db, 'children', childId);
  const paper = await findById(db, 'papers', paperId);
  if (assignmentId && (await findById(db, 'assignments', assignmentId)).paperId !== paperId) {
    throw invalid(`"${assignmentId}" sets a different paper`).about('assignmentId');
  }
  const existing = await db.selectFrom('attempts').selectAll().where('id', '=', id).executeTakeFirst();
  if (existing) return updateAttempt(write, existing, paper, body);

  const claimedStartAt = Date.parse(body.startedAt);
  const startedAt = Math.min(claimedStartAt, now);
  const attempt = {
    ...UNTOUCHED,
    id,
    childId,
    paperId,
    assignmentId,
    startedAt,
    claimedStartAt,
    heardAt,
    version: paper.version,
  };
  await saveActivity(write, [{ attempt, paper, activity: startActivity(startedAt, paper.questionCount) }]);
  if (now - startedAt < ABANDONED_AFTER)
    await raiseNotices(write, 'paper_started', [{ childId, paperId, attemptId: id }]);
}
