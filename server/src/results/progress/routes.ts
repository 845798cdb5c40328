import { idParams } from '@tracker/core/contract/common';
import { progressQuery, progressReply } from '@tracker/core/contract/progress';
import type { ParentRoutes } from '../../people/access';
import { readProgress } from './read-progress';

export const progressRoutes: ParentRoutes = (app, { store, access, clock }) => {
  app.get(
    '/children/:id/progress',
    {
      config: { caller: 'parent' },
      schema: {
        summary: "A child's submitted attempts, with their average, pass rate and trend, and those abandoned",
        params: idParams,
        querystring: progressQuery,
        response: { 200: progressReply },
      },
    },
    async ({ parentId, params, query }) =>
      readProgress(store.db, (await access.child(parentId, params.id)).id, query, clock()),
  );
};
