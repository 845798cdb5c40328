import { listDeletionRequests } from '../../people/settings/queries';
import { notFound } from '../../platform/http/refusal';
import type { Routes } from '../../platform/http/routes';
import { completeDeletion } from '../../sitting/reminders/complete-deletion';
import { addConfirmation } from './parts/confirm';
import { addPage } from './parts/layout';
import { badge, card, emptyCard, link, pageOf, table } from './parts/pieces';
import { instantText } from './parts/words';

const LIST = '/desk/deletions';

export const deletionPages: Routes = (app, { store, config }) => {
  addPage(app, LIST, async ({ query }) => {
    const all = await listDeletionRequests(store.db);
    const pendingFirst = [...all.filter(({ email }) => email), ...all.filter(({ email }) => !email).reverse()];
    const { items, pager } = pageOf(pendingFirst, query);
    const list = table(items, {
      Parent: ({ email }) => email ?? 'Address erased',
      Asked: ({ requestedAt }) => instantText(Date.parse(requestedAt)),
      Status: ({ id, status }) =>
        status === 'done' ? badge('Done', 'success') : link(`${LIST}/${id}`, 'Erase account'),
    });
    return {
      title: 'Deletion requests',
      section: 'Deletions',
      lead: 'Parents ask from Settings in the app. The longest wait is first.',
      body: all.length > 0 ? [card(undefined, list), pager] : emptyCard('No parent has asked.'),
    };
  });

  addConfirmation(app, store, { url: `${LIST}/:id`, section: 'Deletions' }, async ({ params, staff }) => {
    const request = (await listDeletionRequests(store.db)).find(({ id }) => id === params.id);
    if (!request?.email) throw notFound('such request waiting');
    return {
      title: `Erase ${request.email}?`,
      consequence:
        "This erases the parent's account, sign-ins, links, settings, notices and reminders, and cannot be undone. Their children's results and any other parent stay. To erase a child as well, use the child's page.",
      verb: 'Erase account',
      cancel: LIST,
      act: (write) => completeDeletion(write, request.id, config.dataDir, staff),
      done: { to: LIST, note: 'The account is erased.' },
    };
  });
};
