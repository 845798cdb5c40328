import type { TodayReply } from '@tracker/core/contract/today';
import type { Db } from '../../platform/db/tables';
import { listSittings } from '../../sitting/live/list-sittings';
import { listChallenges } from '../challenges/list-challenges';
import { listLatestReports } from '../reports/attempt-summaries';

const REPORTS_SHOWN = 3;

export async function readToday(db: Db, childId: string, now: number): Promise<TodayReply> {
  const [live, { serverNow, changesAt, current }, reports] = await Promise.all([
    listSittings(db, [childId], now),
    listChallenges(db, childId, now, { withPast: false }),
    listLatestReports(db, childId, REPORTS_SHOWN),
  ]);
  const [challenge = null, ...others] = current;
  return { serverNow, changesAt, live, challenge, otherChallenges: others.length, reports };
}
