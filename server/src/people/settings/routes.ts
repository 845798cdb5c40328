import { meReply, prefsBody, pushTokenBody } from '@tracker/core/contract/accounts';
import { empty } from '@tracker/core/contract/common';
import { deletionRequestsReply } from '@tracker/core/contract/course';
import { prepared } from '../../platform/db/prepared';
import { toFlag, type Row } from '../../platform/db/tables';
import type { Routes } from '../../platform/http/routes';
import { requestDeletion } from './deletion';
import { listDeletionRequests, readMe } from './queries';

const readPushToken = prepared((db, { parentId }: { parentId: string }) =>
  db.selectFrom('parents').select('pushToken').where('id', '=', parentId),
);

export const settingsRoutes: Routes = (app, { store }) => {
  const config = { caller: 'parent' } as const;
  const response = { 200: empty };
  const updateParent = async (parentId: string, changes: Partial<Row<'parents'>>): Promise<Record<string, never>> => {
    if (Object.keys(changes).length === 0) return {};
    await store.write(({ db }) => db.updateTable('parents').set(changes).where('id', '=', parentId).execute());
    return {};
  };

  app.get('/me', { config, schema: { summary: 'The signed-in parent', response: { 200: meReply } } }, ({ parentId }) =>
    readMe(store.db, parentId),
  );

  app.put(
    '/prefs',
    { config, schema: { summary: 'Choose which notices to get', body: prefsBody, response } },
    ({ parentId, body }) =>
      updateParent(parentId, Object.fromEntries(Object.entries(body).map(([name, isOn]) => [name, toFlag(isOn)]))),
  );

  app.put(
    '/me/push-token',
    { config, schema: { summary: "Store or clear the phone's push token", body: pushTokenBody, response } },
    async ({ parentId, body: { token } }) => {
      // Every app sends this as it opens, and nearly always the same.
      const [stored] = await readPushToken(store.db, { parentId });
      return stored?.pushToken === token ? {} : updateParent(parentId, { pushToken: token });
    },
  );

  app.put(
    '/me/tour-seen',
    { config, schema: { summary: 'Record that the tour was shown', response } },
    ({ parentId }) => updateParent(parentId, { tourSeen: 1 }),
  );

  app.post(
    '/deletion-requests',
    { config, schema: { summary: 'Ask for the account to be erased', response } },
    async ({ parentId }) => {
      await store.write((write) => requestDeletion(write, parentId));
      return {};
    },
  );

  app.get(
    '/course/deletion-requests',
    {
      config: { caller: 'course' },
      schema: { summary: 'List deletion requests', response: { 200: deletionRequestsReply } },
    },
    async () => ({ requests: await listDeletionRequests(store.db) }),
  );
};
