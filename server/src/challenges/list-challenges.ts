import type { Challenge, ChallengesReply } from '@tracker/core/contract/challenges';
import { challengeWeek } from '@tracker/core/rules/assignment-window';
import { challengeStatusAt } from '@tracker/core/rules/challenge';
import { mondayOf } from '@tracker/core/rules/days';
import { resultOf } from '@tracker/core/rules/marking';
import { hasClosed, hasOpened } from '@tracker/core/rules/opening-hours';
import { sydneyDay, sydneyOffsets } from '@tracker/core/rules/sydney';
import { iso } from '@tracker/core/rules/time';
import { wallClock } from '@tracker/core/rules/wall-clock';
import type { Db } from '../db/tables';
import { listTasks, type Task } from '../homework/list-tasks';

function describe(task: Task, now: number): Challenge {
  const { assignmentId, title, subject, questionCount, allowedSeconds, attempt } = task;
  const { dueFrom, remindAt, closesAt: weekClosesAt } = challengeWeek(task.dueDate);
  const closesAt = task.closesAt ?? weekClosesAt;
  const submittedAt = attempt?.submittedAt ?? null;
  return {
    ...{ assignmentId, title, subject, questionCount, allowedSeconds },
    ...resultOf({ ...task, score: attempt?.score ?? null }),
    status: challengeStatusAt({ isSubmitted: submittedAt !== null, dueFrom, closesAt }, now),
    weekOf: mondayOf(task.dueDate),
    dueFrom: iso(dueFrom),
    remindAt: iso(remindAt),
    closesAt: iso(closesAt),
    closesInSydney: wallClock(sydneyOffsets([closesAt]), closesAt),
    late: submittedAt !== null && hasClosed(task, submittedAt),
    attemptId: attempt?.id ?? null,
  };
}

const nextToDoFirst = (a: Challenge, b: Challenge): number =>
  Number(a.status === 'done') - Number(b.status === 'done') || a.closesAt.localeCompare(b.closesAt);

/** A child's challenges that have opened. The caller has checked access to the child. */
export async function listChallenges(db: Db, childId: string, now: number): Promise<ChallengesReply> {
  const thisWeek = mondayOf(sydneyDay(now));
  const current: Challenge[] = [];
  const past: Challenge[] = [];
  for (const task of await listTasks(db, childId, now, { kind: 'challenge' })) {
    if (!hasOpened(task, now)) continue;
    const challenge = describe(task, now);
    // A course may set its own closing time, before or after the week's end.
    const isCurrent = challenge.status === 'done' ? challenge.weekOf >= thisWeek : challenge.status !== 'missed';
    (isCurrent ? current : past).push(challenge);
  }
  return { serverNow: iso(now), current: current.sort(nextToDoFirst), past: past.reverse() };
}
