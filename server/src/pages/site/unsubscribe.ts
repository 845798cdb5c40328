import { redeemBody } from '@tracker/core/contract/accounts';
import { findSubscriber, unsubscribe } from '../../people/notices/notice-mail';
import { serveForm } from '../../platform/html/form';
import { html } from '../../platform/html/html';
import { acceptFiles } from '../../platform/http/file-body';
import type { Routes } from '../../platform/http/routes';
import { incompleteLink, PUBLIC_FRAME, refusalCard } from './form-page';

/** The address alone says who, so a mail program's one-click POST (RFC 8058) works in either encoding, as the button does. */
export const unsubscribePage: Routes = (app, { store, clock }) => {
  acceptFiles(app);
  serveForm(
    app,
    { ...PUBLIC_FRAME, read: async () => ({}) },
    {
      urls: ['/unsubscribe'],
      async load({ query }) {
        const link = redeemBody.safeParse(query).data;
        if (!link) throw incompleteLink();
        await findSubscriber({ db: store.db, now: clock() }, link.token);
        return link;
      },
      draw: (_link, { fault }) =>
        fault
          ? refusalCard(fault)
          : {
              title: 'Stop notices by e-mail?',
              content: html`<p class="lead">You will still see them in the app.</p>
                <form method="post"><button>Stop the e-mails</button></form>`,
            },
      async submit(link) {
        await store.write((write) => unsubscribe(write, link.token));
        return {
          title: 'Notices by e-mail are off',
          content: html`<p class="lead">You can turn them on again in the app, under Settings.</p>
            <a class="button" href="/app/settings">Open Settings</a>`,
        };
      },
    },
  );
};
