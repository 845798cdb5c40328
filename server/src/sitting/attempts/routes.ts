import { attemptBody, attemptReply, eventsBody, marksBody } from '@tracker/core/contract/attempts';
import { idParams } from '@tracker/core/contract/common';
import { putRoute } from '../../platform/http/put-route';
import type { Routes } from '../../platform/http/routes';
import { saveAttempt } from './save-attempt';
import { saveMarks } from './save-marks';

export const attemptRoutes: Routes = (app, { store, intake }) => {
  putRoute(app, store, { url: '/course/attempts/:id', summary: 'Start an attempt', body: attemptBody }, saveAttempt);
  putRoute(app, store, { url: '/course/attempts/:id/marks', summary: 'Mark writing', body: marksBody }, saveMarks);

  for (const caller of ['course', 'student'] as const) {
    app.post(
      `/${caller}/attempts/:id/events`,
      {
        config: { caller },
        compress: false,
        schema: {
          summary: 'Record events, in any order; success means stored durably, and any marking done',
          params: idParams,
          body: eventsBody,
          response: { 200: attemptReply },
        },
      },
      ({ params, body, studentId }) => intake({ attemptId: params.id, events: body.events, studentId }),
    );
  }
};
