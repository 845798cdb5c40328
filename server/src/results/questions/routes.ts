import { questionParams, questionQuery, questionReply } from '@tracker/core/contract/question';
import type { ParentRoutes } from '../../people/access';
import { readQuestion } from './read-question';

export const questionRoutes: ParentRoutes = (app, { store, access, clock }) => {
  app.get(
    '/questions/:id',
    {
      config: { caller: 'parent' },
      schema: {
        summary: "A submitted attempt's question, with its key; 409 while the paper is sat again",
        params: questionParams,
        querystring: questionQuery,
        response: { 200: questionReply },
      },
    },
    async ({ parentId, params, query }) =>
      readQuestion(store.db, await access.attempt(parentId, query.attempt), params.id, clock()),
  );
};
