import { idParams } from '@tracker/core/contract/common';
import { leaderboardQuery, leaderboardReply } from '@tracker/core/contract/leaderboard';
import type { ParentRoutes } from '../../people/access';
import { readLeaderboard } from './read-leaderboard';
import { createTotals } from './totals';
import { createTrialFields } from './trial-fields';

export const leaderboardRoutes: ParentRoutes = (app, { store, access, clock }) => {
  const totals = createTotals(store.db);
  const trialFields = createTrialFields(store.db);
  app.get(
    '/children/:id/leaderboard',
    {
      config: { caller: 'parent' },
      schema: {
        summary:
          "A class's board for a term, a subject or a trial, by nickname, with the child's own standing and marks",
        params: idParams,
        querystring: leaderboardQuery,
        response: { 200: leaderboardReply },
      },
    },
    async ({ parentId, params, query }) => {
      const child = await access.child(parentId, params.id);
      return readLeaderboard({ db: store.db, totals, trialFields, now: clock() }, child.id, query);
    },
  );
};
