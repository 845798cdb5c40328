import { challengesReply } from '@tracker/core/contract/challenges';
import { idParams } from '@tracker/core/contract/common';
import type { ParentRoutes } from '../../people/access';
import { listChallenges } from './list-challenges';

export const challengeRoutes: ParentRoutes = (app, { store, access, clock }) => {
  app.get(
    '/children/:id/challenges',
    {
      config: { caller: 'parent' },
      schema: {
        summary: "A child's weekly challenges, this week's and past",
        params: idParams,
        response: { 200: challengesReply },
      },
    },
    async ({ parentId, params }) => listChallenges(store.db, (await access.child(parentId, params.id)).id, clock()),
  );
};
