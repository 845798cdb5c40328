import { idParams } from '@tracker/core/contract/common';
import { todayReply } from '@tracker/core/contract/today';
import type { ParentRoutes } from '../../people/access';
import { readToday } from './read-today';

export const todayRoutes: ParentRoutes = (app, { store, access, clock }) => {
  app.get(
    '/children/:id/today',
    {
      config: { caller: 'parent' },
      schema: {
        summary: "A child's open papers, this week's challenge and latest reports",
        params: idParams,
        response: { 200: todayReply },
      },
    },
    async ({ parentId, params }) => readToday(store.db, (await access.child(parentId, params.id)).id, clock()),
  );
};
