import type { TrialBody, TrialReply } from '@tracker/core/contract/trials';
import { removeUnused } from '../../catalogue/college/remove-unused';
import { paperIdsOf } from '../../catalogue/trials/queries';
import { storeTrial } from '../../catalogue/trials/store-trial';
import { findById } from '../../platform/db/find';
import type { Write } from '../../platform/db/store';
import { startFollowUp } from '../attempts/follow-ups';

/**
 * After a change to what is sealed. The apps of everyone who has sat these papers must give up the questions, or may have
 * them back; and a score that was held outside the trial may now have no release to wait for.
 */
async function settleSeals(write: Write, paperIds: readonly string[]): Promise<void> {
  for (const paperId of new Set(paperIds)) {
    const held = write.db
      .selectFrom('attempts')
      .select('id')
      .where((eb) => eb.and({ paperId, state: 'held', trialId: null }));
    if (await held.limit(1).executeTakeFirst()) await startFollowUp(write, paperId, 'mark');
    await startFollowUp(write, paperId, 'tell');
  }
}

export async function saveTrial(write: Write, id: string, body: TrialBody): Promise<TrialReply> {
  const before = await write.db.selectFrom('trials').select('paperIds').where('id', '=', id).executeTakeFirst();
  const { assignments, wasChanged } = await storeTrial(write, id, body);
  if (wasChanged) await settleSeals(write, [...(before ? paperIdsOf(before) : []), ...body.paperIds]);
  return { assignments };
}

export async function removeTrial(write: Write, id: string): Promise<void> {
  const trial = await findById(write.db, 'trials', id);
  await removeUnused(write, 'trials', id);
  await settleSeals(write, paperIdsOf(trial));
}
