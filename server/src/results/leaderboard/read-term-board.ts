import type { Subject } from '@tracker/core/contract/common';
import type { Leaderboard } from '@tracker/core/contract/leaderboard';
import { rankRows, standingOf, type Entrant } from '@tracker/core/rules/ranking';
import { endOfSydneyDay, sydneyDay } from '@tracker/core/rules/sydney';
import { termWeekStarts } from '@tracker/core/rules/terms';
import type { Db } from '../../platform/db/tables';
import { breakdownOf } from './breakdown';
import type { Choice, History } from './choose-board';
import { listMembers } from './members';
import { listSubmissions } from './queries';
import type { Totals } from './totals';
import { listUnsatPapers } from './unsat-papers';

export interface TermReader {
  db: Db;
  totals: Totals;
  now: number;
}

type TermBoard = NonNullable<Choice['board']> & { subject?: Subject };

/** Classmates' ids end here: ranking is given only nicknames and marks. A subject's board has the term's members. */
async function listEntrants({ db, totals }: TermReader, ownId: string, board: TermBoard): Promise<Entrant[]> {
  const { classId, courseId, term } = board;
  const { enrolled, latecomers } = await listMembers(db, classId, courseId, endOfSydneyDay(term.endsOn));
  const inAnySubject = await totals(latecomers, { courseId, term });
  const members = [
    ...enrolled,
    ...latecomers.filter(({ childId }) => inAnySubject.get(childId)?.some((total) => total !== null)),
  ];
  const totalsByChild = await totals(members, board);
  return members.map(({ childId, nickname }) => ({
    nickname,
    isOwnChild: childId === ownId,
    totals: totalsByChild.get(childId) ?? [],
  }));
}

export async function readTermBoard(
  reader: TermReader,
  childId: string,
  history: History,
  board: TermBoard,
): Promise<Pick<Leaderboard, 'classId' | 'termId' | 'rows' | 'standing' | 'breakdown'>> {
  const { term, classId, subject } = board;
  const [entrants, submissions, unsat] = await Promise.all([
    listEntrants(reader, childId, board),
    listSubmissions(reader.db, childId, board),
    listUnsatPapers(reader, childId, history, board),
  ]);
  const today = sydneyDay(reader.now);
  const weekStarts = termWeekStarts(term).filter((day) => day <= today);
  return {
    classId,
    termId: term.id,
    rows: rankRows(entrants),
    standing: standingOf(entrants, weekStarts, term.state === 'final'),
    breakdown: breakdownOf(submissions, unsat, subject),
  };
}
