import { inSteps } from '../../platform/db/in-steps';
import type { Store, Write } from '../../platform/db/store';
import type { Row } from '../../platform/db/tables';
import { upsert } from '../../platform/db/upsert';
import type { Services } from '../../platform/services';
import { markAttempts, MARKED_FROM, restampMarks } from './mark-attempts';
import { touchAttempts } from './touch-attempts';

type FollowUp = Row<'followUps'>;

/** Few enough that an answer waiting its turn is not delayed. */
export const PER_WRITE = 100;

async function takeStep(write: Write, { paperId, kind, afterChildId }: FollowUp): Promise<void> {
  const { db } = write;
  const ofPaper = db.selectFrom('attempts').where('paperId', '=', paperId);
  const next = ofPaper.select('childId').where('childId', '>', afterChildId).orderBy('childId').limit(PER_WRITE);
  const childIds = (await next.execute()).map(({ childId }) => childId);
  const theirs = ofPaper.where('childId', 'in', next);
  if (kind === 'mark') {
    await markAttempts(write, paperId, await theirs.select(MARKED_FROM).where('submittedAt', 'is not', null).execute());
  } else {
    const ids = (await theirs.select('id').execute()).map(({ id }) => id);
    await touchAttempts(write, ids);
    await restampMarks(write, ids);
  }
  const last = childIds[PER_WRITE - 1];
  if (last) await upsert(db, 'followUps', [{ paperId, kind, afterChildId: last }]);
  else
    await db
      .deleteFrom('followUps')
      .where((eb) => eb.and({ paperId, kind }))
      .execute();
}

/**
 * Marks a paper's attempts again, or tells their watchers. A class or two is done in this write. The rest is recorded
 * with it, for `writeAndFollowUp` or any server's sweep, and a second change meanwhile starts it over.
 */
export const startFollowUp = (write: Write, paperId: string, kind: FollowUp['kind']): Promise<void> =>
  takeStep(write, { paperId, kind, afterChildId: '' });

export const finishFollowUps = ({ store }: Pick<Services, 'store'>): Promise<void> =>
  inSteps(store, (db) => db.selectFrom('followUps').selectAll().limit(1).executeTakeFirst(), takeStep);

/** A write that may start follow-ups. It resolves once they are done, so that its reply may say so. */
export async function writeAndFollowUp<Result>(
  store: Store,
  action: (write: Write) => Promise<Result>,
): Promise<Result> {
  const result = await store.write(action);
  await finishFollowUps({ store });
  return result;
}
