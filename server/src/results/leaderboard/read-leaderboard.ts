import type { Leaderboard, LeaderboardQuery } from '@tracker/core/contract/leaderboard';
import { boardClassIds } from '@tracker/core/rules/board-membership';
import { rankRows, standingOf, type Entrant } from '@tracker/core/rules/ranking';
import { endOfSydneyDay, sydneyDay } from '@tracker/core/rules/sydney';
import { termWeekStarts } from '@tracker/core/rules/terms';
import { listTerms } from '../../catalogue/college/queries';
import type { Db } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import { breakdownOf } from './breakdown';
import { chooseBoard, type Choice } from './choose-board';
import { listMemberSpells, listOwnSpells, listSubmissions, listWorkBeforeJoining } from './queries';
import type { Totals } from './totals';

interface Reader {
  db: Db;
  totals: Totals;
  now: number;
}

/** Classmates' ids end here: ranking is given only nicknames and marks. */
async function listEntrants(
  { db, totals }: Reader,
  ownId: string,
  { classId, courseId, term }: NonNullable<Choice['board']>,
): Promise<Entrant[]> {
  const spellsByChild = groupBy(await listMemberSpells(db, classId, courseId), ({ childId }) => childId);
  const members = [...spellsByChild.values()].flatMap((spells) => spells.slice(0, 1));
  const totalsByChild = await totals(members, courseId, term);
  const endsAt = endOfSydneyDay(term.endsOn);
  return members.flatMap(({ childId, nickname }) => {
    const weekly = totalsByChild.get(childId) ?? [];
    const hasMarkedWork = weekly.some((total) => total !== null);
    const isOnBoard = boardClassIds(spellsByChild.get(childId) ?? [], endsAt, hasMarkedWork).includes(classId);
    return isOnBoard ? [{ nickname, isOwnChild: childId === ownId, totals: weekly }] : [];
  });
}

export async function readLeaderboard(reader: Reader, childId: string, query: LeaderboardQuery): Promise<Leaderboard> {
  const { db, now } = reader;
  const today = sydneyDay(now);
  const [allTerms, spells, earlierWork] = await Promise.all([
    listTerms(db),
    listOwnSpells(db, childId),
    listWorkBeforeJoining(db, childId),
  ]);
  const { terms, board } = chooseBoard({ terms: allTerms, spells, earlierWork }, query, today);
  const classes = new Map(spells.map(({ classId: id, name, courseName }) => [id, { id, name, courseName }]));
  const choices = { terms, classes: [...classes.values()] };
  if (!board) return { ...choices, classId: null, termId: null, rows: [], standing: null, breakdown: breakdownOf([]) };

  const { term, classId, courseId } = board;
  const [entrants, submissions] = await Promise.all([
    listEntrants(reader, childId, board),
    listSubmissions(db, childId, courseId, term),
  ]);
  const weekStarts = termWeekStarts(term).filter((day) => day <= today);
  return {
    ...choices,
    classId,
    termId: term.id,
    rows: rankRows(entrants),
    standing: standingOf(entrants, weekStarts, term.state === 'final'),
    breakdown: breakdownOf(submissions),
  };
}
