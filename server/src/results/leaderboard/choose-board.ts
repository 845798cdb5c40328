import type { BoardTerm, LeaderboardQuery } from '@tracker/core/contract/leaderboard';
import { boardClassIds } from '@tracker/core/rules/board-membership';
import { daysBetween } from '@tracker/core/rules/days';
import { endOfSydneyDay, sydneyInstant } from '@tracker/core/rules/sydney';
import { termToOpenOn } from '@tracker/core/rules/terms';
import type { Row } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import { notFound } from '../../platform/http/refusal';
import type { MarkedWork, OwnSpell } from './queries';

export interface History {
  /** Oldest first. */
  terms: Row<'terms'>[];
  spells: OwnSpell[];
  earlierWork: MarkedWork[];
}

export interface Choice {
  /** For the selector, newest first. */
  terms: BoardTerm[];
  /** Absent while the child has no class, or the college no term. */
  board?: { term: BoardTerm; classId: string; courseId: string };
}

/** The end of the last term whose boards the child is on only with marked work. Later work decides nothing. */
export function lastTermEndBeforeJoining(
  terms: readonly Row<'terms'>[],
  spells: readonly OwnSpell[],
): number | undefined {
  const byCourse = [...groupBy(spells, ({ courseId }) => courseId).values()];
  return terms
    .map(({ endsOn }) => endOfSydneyDay(endsOn))
    .findLast((endsAt) =>
      byCourse.some((each) => boardClassIds(each, endsAt, true).length > boardClassIds(each, endsAt, false).length),
    );
}

function ownBoards({ spells, earlierWork }: History, term: Row<'terms'>): string[] {
  const [startsAt, endsAt] = [sydneyInstant(term.startsOn), endOfSydneyDay(term.endsOn)];
  const inTerm = earlierWork.filter(({ submittedAt }) => submittedAt >= startsAt && submittedAt < endsAt);
  const workedIn = new Set(inTerm.map(({ courseId }) => courseId));
  return [...groupBy(spells, ({ courseId }) => courseId)].flatMap(([courseId, inCourse]) =>
    boardClassIds(inCourse, endsAt, workedIn.has(courseId)),
  );
}

function describeTerm(term: Row<'terms'>, classIds: string[], today: string): BoardTerm {
  const state = today < term.startsOn ? 'upcoming' : today > term.endsOn ? 'final' : 'running';
  return { ...term, state, daysLeft: Math.max(0, daysBetween(today, term.endsOn)), classIds };
}

/**
 * The board asked for, or the one to open on. A parent may read any board that the child is on, and any of a
 * class that the child is in now. Every other class answers as a missing one does, a former class's later terms too.
 */
export function chooseBoard(history: History, query: Pick<LeaderboardQuery, 'class' | 'term'>, today: string): Choice {
  const present = history.spells.filter(({ leftAt }) => leftAt === null).map(({ classId }) => classId);
  const described = history.terms.map((term) => describeTerm(term, ownBoards(history, term), today));
  const mayRead = (term: BoardTerm | undefined, classId: string): boolean =>
    present.includes(classId) || term?.classIds.includes(classId) === true;

  const asked = described.find(({ id }) => id === query.term);
  if (query.term !== undefined && !asked) throw notFound('such term');
  const readable = described.filter((term) =>
    query.class === undefined ? present.length + term.classIds.length > 0 : mayRead(term, query.class),
  );
  const term = asked ?? termToOpenOn(readable, today);
  if (query.class !== undefined && !mayRead(term, query.class)) throw notFound('such class');

  // Terms from before the child came are left out, but a newcomer in the holidays still opens on the last one.
  const opening = termToOpenOn(described, today);
  const terms = described
    .filter((each) => each === term || each === opening || (each.state !== 'upcoming' && each.classIds.length > 0))
    .map((each) => (each.classIds.length > 0 ? each : { ...each, classIds: present }))
    .filter(({ classIds }) => classIds.length > 0)
    .reverse();
  const shown = terms.find(({ id }) => id === term?.id);
  const spell = history.spells.find(({ classId }) => classId === (query.class ?? shown?.classIds[0]));
  return { terms, board: shown && spell && { term: shown, classId: spell.classId, courseId: spell.courseId } };
}
