import type { AttemptBody } from '@tracker/core/contract/attempts';
import { ABANDONED_AFTER, startActivity } from '@tracker/core/rules/activity';
import { MINUTE, SECOND } from '@tracker/core/rules/time';
import { raiseNotices } from '../../people/notices/raise-notices';
import { findById } from '../../platform/db/find';
import type { Write } from '../../platform/db/store';
import { OUTSIDE_A_TRIAL, type Db, type Row } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import { conflict, invalid } from '../../platform/http/refusal';
import { foldAll } from './cut-off';
import { listEvents } from './queries';
import { saveActivity } from './save-activity';
import { touchTrialAttempts } from './touch-attempts';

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
  ...OUTSIDE_A_TRIAL,
} as const;

async function updateAttempt(
  write: Write,
  attempt: Row<'attempts'>,
  paper: Row<'papers'>,
  body: AttemptBody,
  trialId: string | null,
): Promise<void> {
  if (attempt.childId !== body.childId || attempt.paperId !== body.paperId) {
    throw conflict('attempt_fixed', "An attempt's childId and paperId cannot change");
  }
  if (attempt.trialId !== trialId) throw conflict('attempt_fixed', 'An attempt cannot be moved into or out of a trial');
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
  if (trialId)
    throw conflict('attempt_fixed', "cannot change, since a trial paper's time up follows from it").about('startedAt');
  const activity = foldAll({ ...attempt, startedAt }, paper.questionCount, await listEvents(write.db, attempt.id));
  await saveActivity(write, [{ attempt, paper, activity }]);
}

export const ownSecondsOf = (paper: Pick<Row<'papers'>, 'allowedSeconds'>, extraMinutes = 0): number =>
  paper.allowedSeconds + (extraMinutes * MINUTE) / SECOND;

/** One child's place at one of a trial's papers. */
interface Place {
  trialId: string;
  trialPosition: number | null;
  extraMinutes: number | undefined;
}

/** The course is trusted about order and windows, which are the student page's to keep. */
async function findPlace(
  db: Db,
  { childId, startedAt }: Pick<Row<'attempts'>, 'childId' | 'startedAt'>,
  { trialId = null, trialPosition = null }: Partial<Row<'assignments'>> = {},
): Promise<Place | undefined> {
  if (trialId === null) return undefined;
  const { closedAt } = await findById(db, 'trials', trialId);
  if (startedAt >= (closedAt ?? Infinity)) throw conflict('trial_released', 'This trial was closed for its release');
  const sat = await db
    .selectFrom('attempts')
    .select('id')
    .where((eb) => eb.and({ trialId, childId, trialPosition }))
    .executeTakeFirst();
  if (sat) throw conflict('already_sat', "A trial's paper is sat once, and this child has an attempt at it");
  const seat = await db
    .selectFrom('trialSeats')
    .select('extraMinutes')
    .where((eb) => eb.and({ trialId, childId }))
    .executeTakeFirst();
  return { trialId, trialPosition, extraMinutes: seat?.extraMinutes };
}

export type Start = Pick<
  Row<'attempts'>,
  'id' | 'childId' | 'assignmentId' | 'startedAt' | 'claimedStartAt' | 'heardAt'
> & {
  place: Place | undefined;
};

function newAttempt(paper: Row<'papers'>, { place, ...start }: Start): Row<'attempts'> {
  const attempt = { ...UNTOUCHED, ...start, paperId: paper.id, version: paper.version };
  if (!place) return attempt;
  const { trialId, trialPosition, extraMinutes } = place;
  const ownSeconds = ownSecondsOf(paper, extraMinutes);
  return { ...attempt, trialId, trialPosition, ownSeconds, cutOffAt: start.startedAt + ownSeconds * SECOND };
}

/** Stores new attempts at one paper, whoever starts them, and tells the parents. The caller has checked that each may start. */
export async function beginAttempts(write: Write, paper: Row<'papers'>, starts: readonly Start[]): Promise<void> {
  const attempts = starts.map((start) => newAttempt(paper, start));
  await saveActivity(
    write,
    attempts.map((attempt) => ({ attempt, paper, activity: startActivity(attempt.startedAt, paper.questionCount) })),
  );
  for (const [trialId, group] of groupBy(attempts, (attempt) => attempt.trialId)) {
    if (trialId) await touchTrialAttempts(write, trialId, ...group.map(({ childId }) => childId));
  }
  const occasions = attempts
    .filter(({ cutOffAt, startedAt }) => write.now < (cutOffAt ?? startedAt + ABANDONED_AFTER))
    .map(({ id, childId, trialId }) => ({ childId, paperId: paper.id, attemptId: id, trialId }));
  await raiseNotices(write, 'paper_started', occasions);
}

/** A start ahead of the server's clock is stored as the moment it was first received. */
export async function saveAttempt(write: Write, id: string, body: AttemptBody): Promise<void> {
  const { db, now } = write;
  const { childId, paperId, assignmentId = null } = body;
  await findById(db, 'children', childId);
  const paper = await findById(db, 'papers', paperId);
  const assignment = assignmentId ? await findById(db, 'assignments', assignmentId) : undefined;
  if (assignment && assignment.paperId !== paperId) {
    throw invalid(`"${assignmentId}" sets a different paper`).about('assignmentId');
  }
  const existing = await db.selectFrom('attempts').selectAll().where('id', '=', id).executeTakeFirst();
  if (existing) return updateAttempt(write, existing, paper, body, assignment?.trialId ?? null);

  const claimedStartAt = Date.parse(body.startedAt);
  const startedAt = Math.min(claimedStartAt, now);
  const place = await findPlace(db, { childId, startedAt }, assignment);
  await beginAttempts(write, paper, [{ id, childId, assignmentId, startedAt, claimedStartAt, heardAt: null, place }]);
}
