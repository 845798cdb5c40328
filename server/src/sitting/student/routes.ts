import { idParams } from '@tracker/core/contract/common';
import {
  codeBody,
  codeReply,
  pulseQuery,
  pulseReply,
  sheetReply,
  startBody,
  startReply,
  workQuery,
  workReply,
  type Sheet,
} from '@tracker/core/contract/student';
import { redeemTrialCode } from '../../people/children/trial-passes';
import type { Routes } from '../../platform/http/routes';
import { activityOf } from '../attempts/queries';
import { listWaitingReminders } from '../reminders/queries';
import { listWork } from './list-work';
import { createOwnAttempts } from './own-attempts';
import type { OwnAttempt } from './queries';
import { describePulse, readSheet } from './read-sheet';
import { createStarter } from './start-attempt';

export const studentRoutes: Routes = (app, services) => {
  const { store, clock } = services;
  const config = { caller: 'student' } as const;
  const { db } = store;
  const own = createOwnAttempts(services);
  const start = createStarter(store);
  const findAndHear = async (childId: string, attemptId: string): Promise<OwnAttempt> => {
    const attempt = await own.find(childId, attemptId);
    await own.hear(attempt);
    return attempt;
  };
  const sheetOf = async (childId: string, attemptId: string): Promise<Sheet> =>
    readSheet(db, await findAndHear(childId, attemptId), clock());

  app.post(
    '/student/sign-in',
    {
      config: { caller: 'anyone' },
      schema: {
        summary: "Exchange a code from a trial's roll for a token",
        body: codeBody,
        response: { 200: codeReply },
      },
    },
    ({ body, ip }) => redeemTrialCode(services, body.code, ip),
  );

  app.get(
    '/student/work',
    {
      config: { ...config, isLong: true },
      schema: {
        summary: "The child's unfinished attempts and open work",
        querystring: workQuery,
        response: { 200: workReply },
      },
    },
    ({ studentId = '', passTrialId, query }) =>
      listWork(db, studentId, clock(), {
        onlyTrialId: passTrialId ?? query.trial,
        withReleased: passTrialId !== undefined,
      }),
  );

  app.post(
    '/student/attempts',
    {
      config,
      schema: {
        summary: 'Start open work, or find its unfinished attempt',
        body: startBody,
        response: { 200: startReply },
      },
    },
    async ({ studentId = '', passTrialId, body }) => {
      const attemptId = await start({ childId: studentId, assignmentId: body.assignmentId, onlyTrialId: passTrialId });
      return { attemptId, sheet: await sheetOf(studentId, attemptId) };
    },
  );

  app.get(
    '/student/attempts/:id',
    { config, schema: { summary: "The child's own answers so far", params: idParams, response: { 200: sheetReply } } },
    ({ studentId = '', params }) => sheetOf(studentId, params.id),
  );

  app.get(
    '/student/attempts/:id/pulse',
    {
      config: { ...config, isPoll: true },
      schema: {
        summary: 'What an open page polls: the time, the last event and waiting reminders',
        params: idParams,
        querystring: pulseQuery,
        response: { 200: pulseReply },
      },
    },
    async ({ studentId = '', params: { id }, query: { wait, page, after, reminder, cutOffAt } }, reply) => {
      // Only the call's arrival shows that the page is there: a held one may outlive its network.
      let find = findAndHear;
      const { attempt, waiting } = await reply.hold({
        seconds: wait,
        async read() {
          const found = await find(studentId, id);
          find = own.find;
          const reminders = found.lastReminderAt === null ? [] : await listWaitingReminders(db, id, studentId, clock());
          return { attempt: found, waiting: reminders, lastSeq: activityOf(found).lastSeq };
        },
        topics: () => [`sitting/${studentId}`, `child/${studentId}`],
        hasNews: (state, first) =>
          (state.waiting.length > 0 && state.waiting.at(-1)?.id !== reminder) ||
          (state.lastSeq > (after ?? first.lastSeq) && state.attempt.lastPage !== page) ||
          state.attempt.cutOffAt !== (cutOffAt ? Date.parse(cutOffAt) : first.attempt.cutOffAt) ||
          state.attempt.handedInBy !== null,
      });
      return describePulse(attempt, waiting, clock());
    },
  );
};
