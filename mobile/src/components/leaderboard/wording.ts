import type { BoardRow, BoardTerm, Leaderboard, Standing } from '@tracker/core/contract/leaderboard';
import { counted } from '@tracker/core/rules/counted';
import dayjs from 'dayjs';

export const figure = (value: number): string => value.toLocaleString('en-AU');
export const dayAndMonth = (day: string): string => dayjs(day).format('D MMM');

export function ordinal(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  return figure(rank) + ((!isTeen && ['th', 'st', 'nd', 'rd'][rank % 10]) || 'th');
}

/** A row, knowing whether another has its rank. */
export type Place = BoardRow & { isShared: boolean };

export const placesOf = (rows: readonly BoardRow[]): Place[] =>
  rows.map((row, index) => ({
    ...row,
    isShared: row.rank !== null && (rows[index - 1]?.rank === row.rank || rows[index + 1]?.rank === row.rank),
  }));

/** "4", or "=4" for a tie. */
export const rankMark = ({ rank, isShared }: Place): string => (rank === null ? '–' : `${isShared ? '=' : ''}${rank}`);

/** "4th", or "Equal 4th". */
export const rankWords = (rank: number, isShared: boolean): string => `${isShared ? 'Equal ' : ''}${ordinal(rank)}`;

/** For a screen reader: "Equal 4th, Swift Wombat, your child, 62 marks". */
export function placeText({ rank, isShared, nickname, isOwnChild, score }: Place): string {
  const who = isOwnChild ? `${nickname}, your child` : nickname;
  return rank === null ? `${who}, no marked work` : `${rankWords(rank, isShared)}, ${who}, ${counted(score, 'mark')}`;
}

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

/** "6A · Term 1 2027". */
export function boardTitle({ classes, classId, terms, termId }: Leaderboard): string | undefined {
  const term = terms.find(({ id }) => id === termId);
  return term && `${classes.find(({ id }) => id === classId)?.name} · ${term.label}`;
}
