import { noticesQuery, noticesReply } from '@tracker/core/contract/notices';
import { iso } from '@tracker/core/rules/time';
import { batched } from '../../platform/db/batched';
import type { Topic } from '../../platform/db/changes';
import type { Routes } from '../../platform/http/routes';
import { createFamilyStamps, withoutSittings } from './family-stamps';
import { cancelMail, type Fetched } from './notice-mail';
import { describeNotice, listNotices } from './queries';

export const noticeRoutes: Routes = (app, { store, clock }) => {
  const stampsOf = createFamilyStamps(store.db);
  const noteFetched = batched(async (fetches: readonly Fetched[]) => {
    await store.write((write) => cancelMail(write, fetches));
    return fetches.map(() => undefined);
  });

  app.get(
    '/notifications',
    {
      config: { caller: 'parent', isPoll: true },
      schema: {
        summary: 'Up to 100 notices after a cursor, or the latest 100; with `wait`, held until there is news',
        querystring: noticesQuery,
        response: { 200: noticesReply },
      },
    },
    async ({ parentId, query: { after, wait, seen, visible, sittings } }, reply) => {
      const followed = (stamp: string): string => (sittings ? stamp : withoutSittings(stamp));
      const held = await reply.hold({
        seconds: wait,
        async read() {
          const family = await stampsOf(parentId);
          // The cursor is the proof: a reply to a held poll may go to a phone that has since been pocketed.
          if (visible && after && (family.unmailedId ?? Infinity) <= after)
            await noteFetched({ parentId, upTo: after });
          return family;
        },
        topics: ({ topics, children }) =>
          topics.concat(sittings ? children.map(({ childId }): Topic => `sitting/${childId}`) : []),
        hasNews: (family, first) =>
          family.latestNoticeId > (after ?? 0) || followed(family.stamp) !== followed(seen ?? first.stamp),
      });
      // It may have slept through answers, and a stamp must be true as of `serverNow`.
      const { stamp, children, latestNoticeId } = sittings ? held : await stampsOf(parentId);
      const rows = latestNoticeId > (after ?? 0) ? await listNotices(store.db, parentId, after) : [];
      const cursor = rows.at(-1)?.id ?? after ?? 0;
      if (visible === undefined && rows.some(({ mailDueAt }) => mailDueAt))
        await noteFetched({ parentId, upTo: cursor });
      const now = clock();
      return {
        serverNow: iso(now),
        cursor,
        notifications: rows.map((row) => describeNotice(row, now)),
        stamp,
        children,
      };
    },
  );
};
