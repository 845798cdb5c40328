import type { TrialBody, TrialReply } from '@tracker/core/contract/trials';
import { storeTrial } from '../../catalogue/trials/store-trial';
import type { Write } from '../../platform/db/store';
import { startFollowUp } from '../attempts/follow-ups';

/** Stores a trial, and tells the apps of everyone who has sat its papers, since they must give up the questions. */
export async function saveTrial(write: Write, id: string, body: TrialBody): Promise<TrialReply> {
  const { assignments, wasChanged } = await storeTrial(write, id, body);
  if (wasChanged) for (const paperId of body.paperIds) await startFollowUp(write, paperId, 'tell');
  return { assignments };
}
