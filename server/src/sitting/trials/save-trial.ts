import type { TrialBody, TrialReply } from '@tracker/core/contract/trials';
import { storeTrial } from '../../catalogue/trials/store-trial';
import type { Write } from '../../platform/db/store';
import { restampMarks } from '../attempts/mark-attempts';
import { touchAttempts } from '../attempts/touch-attempts';

/** Stores a trial, and tells the apps of everyone who has sat its papers, since they must give up the questions. */
export async function saveTrial(write: Write, id: string, body: TrialBody): Promise<TrialReply> {
  const { assignments, wasChanged } = await storeTrial(write, id, body);
  if (!wasChanged) return { assignments };
  const attempts = await write.db.selectFrom('attempts').select('id').where('paperId', 'in', body.paperIds).execute();
  const ids = attempts.map((attempt) => attempt.id);
  await touchAttempts(write, ids);
  await restampMarks(write, ids);
  return { assignments };
}
