import { attemptBody, attemptReply, eventsBody, marksBody } from '@tracker/core/contract/attempts';
import { idParams } from '@tracker/core/contract/common';
import { paperBody } from '@tracker/core/contract/course';
import { COURSE_API } from '../../people/staff/deeds';
import type { Store } from '../../platform/db/store';
import { putRoute } from '../../platform/http/put-route';
import type { Routes } from '../../platform/http/routes';
import { writeAndFollowUp } from './follow-ups';
import { createIntake } from './intake';
import { saveAttempt } from './save-attempt';
import { saveMarks } from './save-marks';
import { recordCorrections, savePaper } from './save-paper';

export const attemptRoutes: Routes = (app, { store }) => {
  const intake = createIntake(store);
  const summary = 'Save a paper; correcting a key marks its attempts again';
  const followingUp: Pick<Store, 'write'> = { write: (action) => writeAndFollowUp(store, action) };
  putRoute(app, followingUp, { url: '/course/papers/:id', summary, body: paperBody }, async (write, id, paper) =>
    recordCorrections(write, COURSE_API, await savePaper(write, id, paper)),
  );
  putRoute(app, store, { url: '/course/attempts/:id', summary: 'Start an attempt', body: attemptBody }, saveAttempt);
  putRoute(
    app,
    store,
    { url: '/course/attempts/:id/marks', summary: 'Mark writing', body: marksBody },
    (write, id, marks) => saveMarks(write, id, marks, COURSE_API),
  );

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
      ({ params, body, studentId }) => intake({ attemptId: params.id, ...body, studentId }),
    );
  }
};
