import type { Subject } from '@tracker/core/contract/common';
import type { BoardRow, BoardTerm, Leaderboard, Standing, UnsatPaper } from '@tracker/core/contract/leaderboard';
import { counted } from '@tracker/core/rules/counted';
import dayjs from 'dayjs';

import { subjectLooks } from '@/constants/subjects';

export const figure = (value: number): string => value.toLocaleString('en-AU');
export const dayAndMonth = (day: string): string => dayjs(day).format('D MMM');

export function ordinal(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  return figure(rank) + ((!isTeen && ['th', 'st', 'nd', 'rd'][rank % 10]) || 'th');
}

/** A row, knowing whether another has its rank and what its score is in. */
export type Place = BoardRow & { isShared: boolean; unit: 'marks' | 'percent' };

export const placesOf = (rows: readonly BoardRow[], unit: Place['unit'] = 'marks'): Place[] =>
  rows.map((row, index) => ({
    ...row,
    unit,
    isShared: row.rank !== null && (rows[index - 1]?.rank === row.rank || rows[index + 1]?.rank === row.rank),
  }));

/** "4", or "=4" for a tie. */
export const rankMark = ({ rank, isShared }: Place): string => (rank === null ? '–' : `${isShared ? '=' : ''}${rank}`);

/** "4th", or "Equal 4th". */
export const rankWords = (rank: number, isShared: boolean): string => `${isShared ? 'Equal ' : ''}${ordinal(rank)}`;

/** "62", or "78.3%". */
export const scoreFigure = ({ score, unit }: Place): string => figure(score) + (unit === 'percent' ? '%' : '');

/** "62 marks", or "78.3%". */
export const scoreText = (place: Place): string =>
  place.unit === 'percent' ? scoreFigure(place) : counted(place.score, 'mark');

/** Other families are not told why a child has no rank in a trial. */
export const unrankedText = ({ unit }: Place): string => (unit === 'percent' ? 'Not ranked' : 'No marked work');

/** For a screen reader: "Equal 4th, Swift Wombat, your child, 62 marks". */
export function placeText(place: Place): string {
  const { rank, isShared, nickname, isOwnChild } = place;
  const who = isOwnChild ? `${nickname}, your child` : nickname;
  if (rank === null) return `${who}, ${unrankedText(place).toLowerCase()}`;
  return `${rankWords(rank, isShared)}, ${who}, ${scoreText(place)}`;
}

/** "paper", or "Reading paper". */
export const paperOf = (subject: Subject | null): string =>
  subject ? `${subjectLooks[subject].shortLabel} paper` : 'paper';

export const canStillCount = ({ status }: UnsatPaper): boolean => status === 'open' || status === 'in_progress';

export function termStatus({ state, startsOn, daysLeft }: BoardTerm): string {
  if (state === 'final') return 'Final';
  if (state === 'upcoming') return `Starts ${dayAndMonth(startsOn)}`;
  return daysLeft === 0 ? 'Last day' : `${counted(daysLeft, 'day')} left`;
}

export function moveText(move: number): string {
  return move === 0 ? 'No change since Monday' : `${move > 0 ? 'Up' : 'Down'} ${figure(Math.abs(move))} since Monday`;
}

export function gapText({ next }: Standing, isFinal: boolean): string {
  if (!next) return isFinal ? 'Finished top of the class' : 'Top of the class';
  return `${counted(next.marks, 'mark')} ${isFinal ? 'behind' : 'to reach'} ${ordinal(next.rank)}`;
}

export const classNameOf = ({ classes, classId }: Leaderboard): string | undefined =>
  classes.find(({ id }) => id === classId)?.name;

/** "Reading · Term 1 2027 · 6A". The class comes last, since its name may be long enough to be cut. */
export function boardTitle(board: Leaderboard): string | undefined {
  const term = board.terms.find(({ id }) => id === board.termId);
  const subject = board.subject ? [subjectLooks[board.subject].shortLabel] : [];
  return term && [...subject, term.label, classNameOf(board)].join(' · ');
}
