import { childrenReply } from '@tracker/core/contract/children';
import { idParams } from '@tracker/core/contract/common';
import { homeworkQuery, homeworkReply } from '@tracker/core/contract/homework';
import type { ParentRoutes } from '../../people/access';
import { withOutstanding } from './outstanding';
import { readHomework } from './read-homework';

export const homeworkRoutes: ParentRoutes = (app, { store, access, clock }) => {
  app.get(
    '/children',
    {
      config: { caller: 'parent' },
      schema: {
        summary: 'The linked children, each with a count of outstanding work',
        response: { 200: childrenReply },
      },
    },
    async ({ parentId }) => ({
      children: await withOutstanding(store.db, await access.children(parentId), clock()),
    }),
  );

  app.get(
    '/children/:id/homework',
    {
      config: { caller: 'parent' },
      schema: {
        summary:
          "A child's homework by Sydney due day: this term's and what is to come, or with `before`, earlier work",
        params: idParams,
        querystring: homeworkQuery,
        response: { 200: homeworkReply },
      },
    },
    async ({ parentId, params, query }) => {
      const child = await access.child(parentId, params.id);
      return readHomework(store.db, child.id, clock(), query.before);
    },
  );
};
