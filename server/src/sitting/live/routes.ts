import { idParams } from '@tracker/core/contract/common';
import { liveQuery, liveReply, sittingsReply, unchangedReply, type Live } from '@tracker/core/contract/live';
import { iso, SECOND } from '@tracker/core/rules/time';
import { selectTrials } from '../../catalogue/trials/queries';
import type { AttemptRevision, LinkedAttempt, ParentRoutes } from '../../people/access';
import { batched, batchedByKey } from '../../platform/db/batched';
import type { Db } from '../../platform/db/tables';
import { listReminders } from '../reminders/queries';
import { describeTrials } from '../work/child-trials';
import { listTasks } from '../work/list-tasks';
import { describeLive } from './describe-live';
import { listSittings } from './list-sittings';

const HOLD_SECONDS = 2;
/** Half of the time after which the app gives up. */
const LONGEST_HOLD_SECONDS = 3;
const QUIET_REPLIES_PER_SECOND = 250;
/** Typical times move with no change to the attempt. */
export const WHOLE_EVERY = 20 * SECOND;
/** Nothing ticks between two papers, so those polls can wait to share their queries. */
const BREAK_SPACING_MS = 100;

/** News is answered at once either way, so a crowd's quiet polls are held longer and leave the time to answers. */
export const holdSecondsAmong = (watchers: number): number =>
  Math.min(LONGEST_HOLD_SECONDS, Math.max(HOLD_SECONDS, watchers / QUIET_REPLIES_PER_SECOND));

interface Seat {
  childId: string;
  trialId: string;
}

/** A whole room's parents watch the break between two papers. */
function listProgress(db: Db, seats: readonly Seat[], now: number): Promise<Live['trialProgress'][]> {
  const readings = seats.map(async ({ childId, trialId }) => {
    const tasks = await listTasks(db, childId, now, { trial: { id: trialId } });
    return describeTrials(tasks)[0] ?? null;
  });
  return Promise.all(readings);
}

export const liveRoutes: ParentRoutes = (app, { store, access, clock }) => {
  const remindersOf = batched((attemptIds: readonly string[]) => listReminders(store.db, attemptIds));
  const findTrial = batchedByKey(store.db, 'id', (ids) => selectTrials(store.db, ids));
  const progressOf = batched(
    (asks: readonly Seat[]) => listProgress(store.db, asks, clock()),
    (asks) => (asks.length > 1 ? BREAK_SPACING_MS : 0),
  );
  let watchers = 0;
  const leave = (): void => void (watchers -= 1);

  async function describe(attempt: LinkedAttempt, parentId: string): Promise<Live> {
    const { id, childId, trialId } = attempt;
    const [reminders, trial, trialProgress] = await Promise.all([
      attempt.lastReminderAt === null ? [] : remindersOf(id),
      trialId === null ? undefined : findTrial(trialId),
      trialId !== null && attempt.submittedAt !== null ? progressOf({ childId, trialId }) : null,
    ]);
    return describeLive(attempt, { reminders, trial, trialProgress }, parentId, clock());
  }

  app.get(
    '/attempts/:id/live',
    {
      config: { caller: 'parent', isPoll: true },
      compress: false,
      // Parsing each reply was a third of a poll's garbage. No row is spread into it, and a test holds it to its schema.
      serializerCompiler: () => JSON.stringify,
      schema: {
        summary:
          'An attempt as it stands; with `after`, held until it passes that revision or for two seconds (three in a crowd)',
        params: idParams,
        querystring: liveQuery,
        response: { 200: liveReply.or(unchangedReply) },
      },
    },
    async ({ parentId, params: { id }, query: { after, wholeAt = -Infinity } }, reply) => {
      // The first read nearly always finds no news, and a later one follows a change.
      let find = clock() - wholeAt < WHOLE_EVERY ? access.revision : access.attempt;
      watchers += 1;
      const found = await reply
        .hold<AttemptRevision | LinkedAttempt>({
          seconds: after === undefined ? 0 : holdSecondsAmong(watchers),
          read() {
            const reading = find(parentId, id);
            find = access.attempt;
            return reading;
          },
          topics: ({ childId }) => [`sitting/${childId}`, `child/${childId}`, `parent/${parentId}`],
          hasNews: ({ revision }) => revision !== after,
        })
        .finally(leave);
      const now = clock();
      if (found.revision === after && now - wholeAt < WHOLE_EVERY) return { revision: after, serverNow: iso(now) };
      return describe('activity' in found ? found : await access.attempt(parentId, id), parentId);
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
