import type { Challenge, ChallengesReply, PastChallenge } from '@tracker/core/contract/challenges';
import { challengeWeek } from '@tracker/core/rules/assignment-window';
import { challengeStatusAt } from '@tracker/core/rules/challenge';
import { mondayOf } from '@tracker/core/rules/days';
import { isLate } from '@tracker/core/rules/homework';
import { resultOf } from '@tracker/core/rules/marking';
import { hasOpened } from '@tracker/core/rules/opening-hours';
import { sydneyDay, sydneyOffsets } from '@tracker/core/rules/sydney';
import type { TermDays } from '@tracker/core/rules/terms';
import { iso, isoOrNull, SECOND } from '@tracker/core/rules/time';
import { wallClock } from '@tracker/core/rules/wall-clock';
import { listTerms } from '../../catalogue/college/queries';
import type { Db } from '../../platform/db/tables';
import { listTasks, type Task } from '../../sitting/work/list-tasks';
import { factsOf, lapsesAtOf } from '../../sitting/work/task-facts';

const closingOf = (task: Task): number => task.closesAt ?? challengeWeek(task.dueDate).closesAt;

function outcomeOf(task: Task, terms: TermDays[], now: number): PastChallenge {
  const { assignmentId, title, subject, dueDate, maxScore, passPercent, attempt } = task;
  const { dueFrom } = challengeWeek(dueDate);
  return {
    assignmentId,
    title,
    subject,
    status: challengeStatusAt({ ...factsOf(task, terms), dueFrom }, now),
    weekOf: mondayOf(dueDate),
    late: isLate(task),
    attemptId: attempt?.id ?? null,
    ...resultOf({ score: attempt?.score ?? null, outOf: attempt?.outOf, maxScore, passPercent }),
  };
}

function timingOf(task: Task, terms: TermDays[]): Omit<Challenge, keyof PastChallenge> {
  const { dueFrom, remindAt } = challengeWeek(task.dueDate);
  const closesAt = closingOf(task);
  return {
    questionCount: task.questionCount,
    allowedSeconds: task.allowedSeconds,
    dueFrom: iso(dueFrom),
    remindAt: iso(remindAt),
    dueAt: iso(task.dueAt),
    lapsesAt: isoOrNull(lapsesAtOf(terms, task.dueDate)),
    attemptState: task.attempt?.state ?? null,
    closesAt: iso(closesAt),
    closesInSydney: wallClock(sydneyOffsets([closesAt]), closesAt),
  };
}

const nextToDoFirst = (a: Challenge, b: Challenge): number =>
  Number(a.status === 'done') - Number(b.status === 'done') || a.closesAt.localeCompare(b.closesAt);

/** A child's challenges that have opened. The caller has checked access to the child. */
export async function listChallenges(
  db: Db,
  childId: string,
  now: number,
  { withPast = true } = {},
): Promise<ChallengesReply> {
  const thisWeek = mondayOf(sydneyDay(now));
  const current: Challenge[] = [];
  const past: PastChallenge[] = [];
  const recent = withPast ? undefined : { day: thisWeek, instant: now - SECOND };
  const tasks = await listTasks(db, childId, now, { kind: 'challenge', current: recent });
  // Terms bear only on work that is not yet in.
  const terms = tasks.every(({ attempt }) => attempt?.submittedAt) ? [] : await listTerms(db);
  for (const task of tasks) {
    if (!hasOpened(task, now)) continue;
    const outcome = outcomeOf(task, terms, now);
    // A course may set its own closing time, before or after the week's end.
    const isCurrent = outcome.status === 'done' ? outcome.weekOf >= thisWeek : outcome.status !== 'missed';
    if (isCurrent) current.push({ ...outcome, ...timingOf(task, terms) });
    else past.push(outcome);
  }
  const edges = tasks.flatMap((task) => [task.opensAt ?? now, closingOf(task) + SECOND]).filter((edge) => edge > now);
  const changesAt = iso(Math.min(challengeWeek(thisWeek).closesAt + SECOND, ...edges));
  return { serverNow: iso(now), changesAt, current: current.sort(nextToDoFirst), past: past.reverse() };
}
