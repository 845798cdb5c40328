import { idParams } from '@tracker/core/contract/common';
import { liveQuery, liveReply, sittingsReply } from '@tracker/core/contract/live';
import { iso } from '@tracker/core/rules/time';
import type { ParentRoutes } from '../../people/access';
import { batched } from '../../platform/db/batched';
import { listReminders } from '../reminders/queries';
import { describeLive } from './describe-live';
import { holdPoll } from './hold-poll';
import { listSittings } from './list-sittings';

export const liveRoutes: ParentRoutes = (app, services) => {
  const { store, access, clock } = services;
  const remindersOf = batched((attemptIds: readonly string[]) => listReminders(store.db, attemptIds));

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
    async ({ parentId, params: { id }, query: { after } }) => {
      const attempt = await (after === undefined
        ? access.attempt(parentId, id)
        : holdPoll(services, parentId, id, after));
      const reminders = attempt.lastReminderAt === null ? [] : await remindersOf(id);
      return describeLive(attempt, reminders, parentId, clock());
    },
  );

  app.get(
    '/sittings',
    {
      config: { caller: 'parent', isPoll: true },
      schema: { summary: 'The papers that linked children are sitting now', response: { 200: sittingsReply } },
    },
    async ({ parentId }) => {
      const childIds = (await access.children(parentId)).map(({ id }) => id);
      const now = clock();
      return { serverNow: iso(now), sittings: await listSittings(store.db, childIds, now) };
    },
  );
};
