import type { AssignmentType } from '../contract/common';
import type { Spell } from './board-membership';
import { daysBetween } from './days';
import { attemptThatCounts, wasSetDuring, type TaskAttempt } from './homework';
import type { AssignmentWindow } from './opening-hours';

/** Twins are due at most this many days apart. */
export const TWIN_DAYS = 7;

/** An assignment with the due day and window that are in force. */
export interface SetWork extends AssignmentWindow {
  assignmentId: string;
  paperId: string;
  classId: string;
  type: AssignmentType;
  createdAt: number;
  dueDate: string;
  /** The first instant after the due day. */
  dueAt: number;
  trialId?: string | null;
  /** Of a trial that the child began before leaving its class, and may finish. */
  isKept?: boolean;
}

export type TaskOf<Work, Attempt> = Work & {
  /** Its own assignment and its twins'. An attempt at any of them counts. */
  assignmentIds: string[];
  /** The first finished attempt, or else the latest open one. */
  attempt: Attempt | undefined;
};

export const byDueDay = (a: SetWork, b: SetWork): number =>
  a.dueAt - b.dueAt || (a.assignmentId < b.assignmentId ? -1 : 1);

function areTwins(work: readonly SetWork[]): boolean {
  const isWithinReach = work.every((a) => work.every((b) => daysBetween(a.dueDate, b.dueDate) <= TWIN_DAYS));
  return isWithinReach && new Set(work.map(({ classId }) => classId)).size === work.length;
}

/** The nearest due days pair off first, so a paper that two classes each set weekly stays one task a week. */
function groupTwins<Work extends SetWork>(ascending: readonly Work[]): Work[][] {
  const earlierOf = new Map<string, Work[]>();
  const pairs: [Work, Work][] = [];
  for (const work of ascending) {
    const key = `${work.type} ${work.paperId}`;
    const earlier = earlierOf.get(key) ?? [];
    for (const other of earlier) if (other.classId !== work.classId) pairs.push([other, work]);
    earlierOf.set(key, [...earlier.filter((other) => daysBetween(other.dueDate, work.dueDate) <= TWIN_DAYS), work]);
  }
  const gapOf = ([a, b]: [Work, Work]): number => daysBetween(a.dueDate, b.dueDate);
  const groupOf = new Map(ascending.map((work) => [work, [work]]));
  for (const pair of pairs.sort((a, b) => gapOf(a) - gapOf(b))) {
    const joined = pair.flatMap((work) => groupOf.get(work) ?? []).sort(byDueDay);
    if (areTwins(joined)) for (const work of joined) groupOf.set(work, joined);
  }
  return [...new Set(groupOf.values())];
}

/** A trial's paper never merges with other work, but is one task for a child in two of the trial's classes. */
function groupTrialPapers<Work extends SetWork>(papers: readonly Work[]): Work[][] {
  const groups = new Map<string, Work[]>();
  for (const work of papers) {
    const key = `${work.trialId} ${work.paperId}`;
    groups.set(key, [...(groups.get(key) ?? []), work]);
  }
  return [...groups.values()];
}

/** Null is no limit, which is wider than any. */
const widest = (pick: (...edges: number[]) => number, edges: (number | null)[]): number | null =>
  edges.every((edge) => edge !== null) ? pick(...edges) : null;

/**
 * The one rule for a child's work, by due day and then id: what their present classes have asked of them, and
 * whatever else they have attempted. Twins are one task. It stands under the assignment that was attempted, or else
 * the first to fall due, and is open for as long as any class that asks for it allows. A task is that
 * assignment's own object, added to, since copying hundreds of rows costs as much as reading them.
 */
export function tasksOf<Work extends SetWork, Attempt extends TaskAttempt & { assignmentId: string | null }>(
  spells: readonly Spell[],
  assignments: readonly Work[],
  attemptsAt: ReadonlyMap<string, readonly Attempt[]>,
): TaskOf<Work, Attempt>[] {
  const classIds = new Set(spells.map(({ classId }) => classId));
  const presentIds = new Set(spells.flatMap(({ classId, leftAt }) => (leftAt === null ? [classId] : [])));
  const isAsked = (work: Work): boolean =>
    work.isKept ??
    (presentIds.has(work.classId) &&
      spells.some((spell) => spell.classId === work.classId && wasSetDuring(spell, work)));
  const mayHaveTwin = ({ classId }: Work): boolean => classIds.size > 1 && classIds.has(classId);

  const own = assignments.filter((work) => attemptsAt.has(work.assignmentId) || isAsked(work)).sort(byDueDay);
  const tasks: TaskOf<Work, Attempt>[] = [];
  const homework = own.filter(({ trialId }) => !trialId);
  const alone = homework.filter((work) => !mayHaveTwin(work)).map((work) => [work]);
  const ofTrials = groupTrialPapers(own.filter(({ trialId }) => trialId));
  for (const twins of [...alone, ...groupTwins(homework.filter(mayHaveTwin)), ...ofTrials]) {
    const assignmentIds = twins.map(({ assignmentId }) => assignmentId);
    const attempt = attemptThatCounts(assignmentIds.flatMap((id) => attemptsAt.get(id) ?? []));
    const asked = twins.filter(isAsked);
    const lead = twins.find(({ assignmentId }) => assignmentId === attempt?.assignmentId) ?? asked[0];
    if (!lead) continue;
    const windows = [lead, ...asked];
    const opensAt = widest(
      Math.min,
      windows.map((work) => work.opensAt),
    );
    const closesAt = widest(
      Math.max,
      windows.map((work) => work.closesAt),
    );
    tasks.push(Object.assign(lead, { opensAt, closesAt, assignmentIds, attempt }));
  }
  return tasks.sort(byDueDay);
}
