import { noticesQuery, noticesReply } from '@tracker/core/contract/notices';
import type { Routes } from '../../platform/http/routes';
import { readNotices } from './queries';

export const noticeRoutes: Routes = (app, { store, clock }) => {
  app.get(
    '/notifications',
    {
      config: { caller: 'parent', isPoll: true },
      schema: {
        summary: 'Up to 100 notices after a cursor, or the latest 100',
        querystring: noticesQuery,
        response: { 200: noticesReply },
      },
    },
    ({ parentId, query }) => readNotices(store.db, parentId, query.after, clock()),
  );
};
