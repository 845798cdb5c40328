import { calendarReply, redeemBody } from '@tracker/core/contract/accounts';
import { empty } from '@tracker/core/contract/common';
import type { ParentRoutes } from '../../people/access';
import { findToken, issueToken, revokeTokens } from '../../people/accounts/tokens';
import { notFound } from '../../platform/http/refusal';
import { writeCalendar } from './write-calendar';

export const calendarRoutes: ParentRoutes = (app, { store, access, clock, config: { publicUrl } }) => {
  const config = { caller: 'parent' } as const;

  app.post(
    '/me/calendar',
    {
      config,
      schema: {
        summary: 'Make the address of a homework calendar, replacing any other',
        response: { 200: calendarReply },
      },
    },
    ({ parentId }) =>
      store.write(async (write) => {
        await revokeTokens(write, 'calendar', parentId);
        return { url: `${publicUrl}/calendar.ics?token=${await issueToken(write, 'calendar', parentId)}` };
      }),
  );

  app.delete(
    '/me/calendar',
    { config, schema: { summary: 'End the calendar', response: { 200: empty } } },
    async ({ parentId }) => {
      await store.write((write) => revokeTokens(write, 'calendar', parentId));
      return {};
    },
  );

  app.get(
    '/calendar.ics',
    {
      config: { caller: 'anyone' },
      schema: { summary: "The linked children's tasks, as iCalendar", querystring: redeemBody },
    },
    async ({ query }, reply) => {
      const now = clock();
      const token = await findToken({ db: store.db, now }, 'calendar', query.token);
      if (!token) throw notFound('such calendar');
      const feed = await writeCalendar(store.db, token.parentId, await access.children(token.parentId), now);
      return reply.type('text/calendar; charset=utf-8').header('x-content-type-options', 'nosniff').send(feed);
    },
  );
};
