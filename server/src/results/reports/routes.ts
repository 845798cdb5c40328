import { idParams } from '@tracker/core/contract/common';
import { reportReply } from '@tracker/core/contract/report';
import type { ParentRoutes } from '../../people/access';
import { readReport } from './read-report';

export const reportRoutes: ParentRoutes = (app, { store, access, clock }) => {
  app.get(
    '/attempts/:id/report',
    {
      config: { caller: 'parent' },
      schema: { summary: "An ended attempt's marks and times", params: idParams, response: { 200: reportReply } },
    },
    async ({ parentId, params }) => readReport(store.db, await access.attempt(parentId, params.id), clock()),
  );
};
