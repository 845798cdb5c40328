import { empty, idParams } from '@tracker/core/contract/common';
import { reminderBody, reminderReply, waitingRemindersReply } from '@tracker/core/contract/reminders';
import { iso } from '@tracker/core/rules/time';
import type { ParentRoutes } from '../../people/access';
import { COURSE_API } from '../../people/staff/deeds';
import { completeDeletion } from './complete-deletion';
import { listWaitingReminders } from './queries';
import { recordDelivery } from './record-delivery';
import { sendReminder } from './send-reminder';

export const reminderRoutes: ParentRoutes = (app, { store, access, clock, config }) => {
  app.post(
    '/attempts/:id/reminders',
    {
      config: { caller: 'parent' },
      schema: {
        summary: "Show a message on the child's screen; at most one in two minutes",
        params: idParams,
        body: reminderBody,
        response: { 200: reminderReply },
      },
    },
    async ({ parentId, params, body }) => {
      const attempt = await access.attempt(parentId, params.id);
      return store.write((write) => sendReminder(write, attempt.id, parentId, body));
    },
  );

  for (const caller of ['course', 'student'] as const) {
    app.get(
      `/${caller}/attempts/:id/reminders`,
      {
        config: { caller, isPoll: true },
        schema: { summary: 'Reminders not yet shown', params: idParams, response: { 200: waitingRemindersReply } },
      },
      async ({ params, studentId }) => {
        const waiting = await listWaitingReminders(store.db, params.id, studentId, clock());
        return { reminders: waiting.map(({ id, text, sentAt }) => ({ id, text, sentAt: iso(sentAt) })) };
      },
    );

    app.post(
      `/${caller}/reminders/:id/delivered`,
      {
        config: { caller },
        schema: { summary: 'Say that a reminder was shown', params: idParams, response: { 200: empty } },
      },
      async ({ params, studentId }) => {
        await store.write((write) => recordDelivery(write, params.id, studentId));
        return {};
      },
    );
  }

  app.post(
    '/course/deletion-requests/:id/complete',
    {
      config: { caller: 'course' },
      schema: { summary: "Erase the parent's account", params: idParams, response: { 200: empty } },
    },
    async ({ params }) => {
      await store.erase((write) => completeDeletion(write, params.id, config.dataDir, COURSE_API));
      return {};
    },
  );
};
