import type { TodayReply } from '@tracker/core/contract/today';
import { sydneyOffsets } from '@tracker/core/rules/sydney';
import { DAY } from '@tracker/core/rules/time';
import type { Db } from '../../platform/db/tables';
import { listSittings } from '../../sitting/live/list-sittings';
import { describeTrials } from '../../sitting/work/child-trials';
import { listTasks } from '../../sitting/work/list-tasks';
import { listChallenges } from '../challenges/list-challenges';
import { listLatestReports } from '../reports/attempt-summaries';

const RELEASED_TRIAL_SHOWN_FOR = 7 * DAY;

export async function readToday(db: Db, childId: string, now: number): Promise<TodayReply> {
  const [live, { serverNow, changesAt, current }, reports, trialPapers] = await Promise.all([
    listSittings(db, [childId], now),
    listChallenges(db, childId, now, { withPast: false }),
    listLatestReports(db, childId),
    listTasks(db, childId, now, { trial: { unreleasedAt: now - RELEASED_TRIAL_SHOWN_FOR } }),
  ]);
  const [challenge = null, ...others] = current;
  const trials = describeTrials(trialPapers).filter(
    ({ releasedAt, papers }) => releasedAt === null || papers.some(({ attemptId }) => attemptId),
  );
  const moments = trials.flatMap(({ opensAt, releaseAt }) => [Date.parse(opensAt), Date.parse(releaseAt)]);
  const otherChallenges = others.length;
  return {
    serverNow,
    changesAt,
    live,
    challenge,
    otherChallenges,
    trials,
    sydneyOffsets: sydneyOffsets(moments),
    reports,
  };
}
