import { idParams } from '@tracker/core/contract/common';
import { liveQuery, liveReply, sittingsReply, type Live } from '@tracker/core/contract/live';
import { iso } from '@tracker/core/rules/time';
import { selectTrials } from '../../catalogue/trials/queries';
import type { ParentRoutes } from '../../people/access';
import { batched, batchedByKey } from '../../platform/db/batched';
import type { Db } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import { listReminders } from '../reminders/queries';
import { describeTrials } from '../work/child-trials';
import { listTasksByChild, type Task } from '../work/list-tasks';
import { describeLive } from './describe-live';
import { listSittings } from './list-sittings';

const HOLD_SECONDS = 2;
/** Nothing ticks between two papers, so those polls can wait to share their queries. */
const BREAK_SPACING_MS = 100;

interface Seat {
  childId: string;
  trialId: string;
}

/** A whole room's parents watch the break between two papers. */
async function listProgress(db: Db, seats: readonly Seat[], now: number): Promise<Live['trialProgress'][]> {
  const tasksIn = new Map<string, Map<string, Task[]>>();
  for (const [id, group] of groupBy(seats, ({ trialId }) => trialId)) {
    const childIds = group.map(({ childId }) => childId);
    tasksIn.set(id, await listTasksByChild(db, childIds, now, { trial: { id } }));
  }
  return seats.map(({ childId, trialId }) => describeTrials(tasksIn.get(trialId)?.get(childId) ?? [])[0] ?? null);
}

export const liveRoutes: ParentRoutes = (app, { store, access, clock }) => {
  const remindersOf = batched((attemptIds: readonly string[]) => listReminders(store.db, attemptIds));
  const findTrial = batchedByKey(store.db, 'id', (ids) => selectTrials(store.db, ids));
  const progressOf = batched(
    (asks: readonly Seat[]) => listProgress(store.db, asks, clock()),
    (asks) => (asks.length > 1 ? BREAK_SPACING_MS : 0),
  );

  app.get(
    '/attempts/:id/live',
    {
      config: { caller: 'parent', isPoll: true },
      compress: false,
      // Parsing each reply was a third of a poll's garbage. No row is spread into it, and a test holds it to its schema.
      serializerCompiler: () => JSON.stringify,
      schema: {
        summary: 'An attempt as it stands; with `after`, held until it passes that revision or for two seconds',
        params: idParams,
        querystring: liveQuery,
        response: { 200: liveReply },
      },
    },
    async ({ parentId, params: { id }, query: { after } }, reply) => {
      const attempt = await reply.hold({
        seconds: after === undefined ? 0 : HOLD_SECONDS,
        read: () => access.attempt(parentId, id),
        topics: ({ childId }) => [`child/${childId}`, `parent/${parentId}`],
        hasNews: ({ revision }) => revision !== after,
      });
      const reminders = attempt.lastReminderAt === null ? [] : await remindersOf(id);
      const trial = attempt.trialId === null ? undefined : await findTrial(attempt.trialId);
      const trialProgress =
        trial && attempt.submittedAt !== null
          ? await progressOf({ childId: attempt.childId, trialId: trial.id })
          : null;
      return describeLive(attempt, { reminders, trial, trialProgress }, parentId, clock());
    },
  );

  app.get(
    '/sittings',
    {
      config: { caller: 'parent' },
      schema: { summary: 'The papers that linked children are sitting now', response: { 200: sittingsReply } },
    },
    async ({ parentId }) => {
      const childIds = (await access.children(parentId)).map(({ id }) => id);
      const now = clock();
      return { serverNow: iso(now), sittings: await listSittings(store.db, childIds, now) };
    },
  );
};
