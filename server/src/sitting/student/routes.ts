import { idParams } from '@tracker/core/contract/common';
import {
  pulseReply,
  sheetReply,
  startBody,
  startReply,
  studentQuestionParams,
  studentQuestionReply,
  workReply,
} from '@tracker/core/contract/student';
import type { Routes } from '../../platform/http/routes';
import { listWork } from './list-work';
import { findOwnAttempt } from './queries';
import { readQuestion } from './read-question';
import { readPulse, readSheet } from './read-sheet';
import { startAttempt } from './start-attempt';

export const studentRoutes: Routes = (app, { store, clock }) => {
  const config = { caller: 'student' } as const;
  const { db } = store;

  app.get(
    '/student/work',
    { config, schema: { summary: "The child's unfinished attempts and open work", response: { 200: workReply } } },
    ({ studentId = '' }) => listWork(db, studentId, clock()),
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
    async ({ studentId = '', body }) => ({
      attemptId: await store.write((write) => startAttempt(write, studentId, body.assignmentId)),
    }),
  );

  app.get(
    '/student/attempts/:id',
    { config, schema: { summary: "The child's own answers so far", params: idParams, response: { 200: sheetReply } } },
    async ({ studentId = '', params }) => readSheet(db, await findOwnAttempt(db, studentId, params.id), clock()),
  );

  app.get(
    '/student/attempts/:id/pulse',
    {
      config: { ...config, isPoll: true },
      schema: {
        summary: 'What an open page polls: the time, the last event and waiting reminders',
        params: idParams,
        response: { 200: pulseReply },
      },
    },
    async ({ studentId = '', params }) => readPulse(db, await findOwnAttempt(db, studentId, params.id), clock()),
  );

  app.get(
    '/student/attempts/:id/questions/:index',
    {
      config,
      schema: {
        summary: 'A question of an unfinished attempt, without its key',
        params: studentQuestionParams,
        response: { 200: studentQuestionReply },
      },
    },
    async ({ studentId = '', params }) =>
      readQuestion(db, await findOwnAttempt(db, studentId, params.id), params.index),
  );
};
