import type { Leaderboard, LeaderboardQuery } from '@tracker/core/contract/leaderboard';
import { sydneyDay } from '@tracker/core/rules/sydney';
import { listTerms } from '../../catalogue/college/queries';
import { breakdownOf } from './breakdown';
import { chooseBoard, lastTermEndBeforeJoining } from './choose-board';
import { chooseTrial, describeTrials, listReleasedTrials } from './choose-trial';
import { listMarkedWorkBefore, listOwnSpells } from './queries';
import { readTermBoard, type TermReader } from './read-term-board';
import { readTrialBoard, type TrialReader } from './read-trial-board';

/** Every reply carries the selectors' choices, whichever board it holds. */
export async function readLeaderboard(
  reader: TermReader & TrialReader,
  childId: string,
  query: LeaderboardQuery,
): Promise<Leaderboard> {
  const { db, now } = reader;
  const [allTerms, spells, released] = await Promise.all([
    listTerms(db),
    listOwnSpells(db, childId),
    listReleasedTrials(db, childId),
  ]);
  const decidedBy = lastTermEndBeforeJoining(allTerms, spells);
  const earlierWork = decidedBy === undefined ? [] : await listMarkedWorkBefore(db, childId, decidedBy);
  const history = { terms: allTerms, spells, earlierWork };
  const { terms, board } = chooseBoard(history, query.trial ? {} : query, sydneyDay(now));
  const trials = describeTrials(history, released);
  const classes = new Map(spells.map(({ classId: id, name, courseName }) => [id, { id, name, courseName }]));
  const noBoard: Leaderboard = {
    ...{ terms, classes: [...classes.values()], trials: trials.filter(({ isOwn }) => isOwn) },
    ...{ classId: null, termId: null, subject: query.subject ?? null, trial: null },
    ...{ rows: [], standing: null, breakdown: breakdownOf([], []) },
  };
  if (query.trial) return { ...noBoard, ...(await readTrialBoard(reader, childId, chooseTrial(trials, query))) };
  if (!board) return noBoard;
  return { ...noBoard, ...(await readTermBoard(reader, childId, history, { ...board, subject: query.subject })) };
}
