import { idParams } from '@tracker/core/contract/common';
import { analysisReply, resultsQuery, resultsReply } from '@tracker/core/contract/results';
import { findById } from '../../platform/db/find';
import type { Routes } from '../../platform/http/routes';
import { analysePaper } from './analyse-paper';
import { listResults } from './list-results';

export const collegeResultRoutes: Routes = (app, { store: { db }, clock }) => {
  app.get(
    '/course/results',
    {
      config: { caller: 'course' },
      schema: {
        summary: 'Submitted attempts with their scores, a page at a time',
        querystring: resultsQuery,
        response: { 200: resultsReply },
      },
    },
    ({ query }) => listResults(db, query, clock()),
  );

  app.get(
    '/course/papers/:id/analysis',
    {
      config: { caller: 'course' },
      schema: {
        summary: "How each of a paper's questions was answered, over first sittings",
        params: idParams,
        response: { 200: analysisReply },
      },
    },
    async ({ params }) => analysePaper(db, await findById(db, 'papers', params.id)),
  );
};
