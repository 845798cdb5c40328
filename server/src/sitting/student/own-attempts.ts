import { LOST_AFTER } from '@tracker/core/rules/contact';
import { SECOND } from '@tracker/core/rules/time';
import { batched, batchedByKey } from '../../platform/db/batched';
import { notFound } from '../../platform/http/refusal';
import type { Services } from '../../platform/services';
import { touchAttempts } from '../attempts/touch-attempts';
import { PAPER_FACTS, type OwnAttempt } from './queries';

/** A call this soon after the last that was recorded costs no write. */
const RECORDED_EVERY = 4 * SECOND;
const SPACING_MS = 100;

export interface OwnAttempts {
  /** Another child's attempt answers exactly as a missing one does. */
  find(childId: string, attemptId: string): Promise<OwnAttempt>;
  /** Records that the child's page has called. */
  hear(attempt: OwnAttempt): Promise<void>;
}

export function createOwnAttempts({ store, clock }: Services): OwnAttempts {
  const findAny = batchedByKey(store.db, 'id', (ids) =>
    store.db
      .selectFrom('attempts')
      .innerJoin('papers', 'papers.id', 'attempts.paperId')
      .selectAll('attempts')
      .select(PAPER_FACTS)
      .where('attempts.id', 'in', ids),
  );
  const recordCall = batched(
    (ids: readonly string[]) =>
      store.write(async (write) => {
        const called = write.db.selectFrom('attempts').select('id').where('id', 'in', ids);
        const regained = await called
          .where((eb) =>
            eb('isUnheard', '=', 1)
              .or('heardAt', 'is', null)
              .or('heardAt', '<=', write.now - LOST_AFTER),
          )
          .execute();
        await write.db
          .updateTable('attempts')
          .set({ heardAt: write.now, isUnheard: 0 })
          .where('id', 'in', ids)
          .execute();
        await touchAttempts(
          write,
          regained.map(({ id }) => id),
        );
        return ids.map(() => undefined);
      }),
    () => SPACING_MS,
  );
  return {
    async find(childId, attemptId) {
      const attempt = await findAny(attemptId);
      if (attempt?.childId !== childId) throw notFound('such attempt');
      return attempt;
    },
    async hear({ id, heardAt, submittedAt }) {
      if (submittedAt === null && clock() - (heardAt ?? 0) >= RECORDED_EVERY) await recordCall(id);
    },
  };
}
