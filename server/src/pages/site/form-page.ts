import type { ZodType } from 'zod';
import { PER_NETWORK } from '../../people/accounts/throttle';
import { field, hidden, type Field } from '../../platform/html/fields';
import { serveForm, type FormState, type Frame } from '../../platform/html/form';
import { html, type Content } from '../../platform/html/html';
import { sendCard } from '../../platform/html/page';
import type { Refusal } from '../../platform/http/refusal';
import type { App } from '../../platform/http/routes';

export interface Card {
  title: string;
  content: Content;
}

export interface PublicForm<Body> {
  url: string;
  title: string;
  lead: string;
  fields: Field[];
  button: string;
  footer?: Content;
  schema: ZodType<Body>;
  submit(body: Body): Promise<void>;
  done(body: Body): Card;
}

/** One card in the middle of a page that anyone may open. */
export const PUBLIC_FRAME: Frame<Card> = {
  showing: { config: { caller: 'anyone' } },
  taking: { config: { caller: 'anyone', rateLimit: PER_NETWORK } },
  send: (reply, { title, content }) => sendCard(reply, title, content),
};

export const refusalCard = ({ code, message }: Refusal): Card => ({
  title: 'That did not work',
  content: html`<p class="lead">${message}</p>
    ${code === 'link_invalid' && html`<a class="button" href="/forgot-password">Get a new link</a>`}`,
});

const formCard = <Body>(page: PublicForm<Body>, form: FormState): Card => ({
  title: page.title,
  content: html`<p class="lead">${page.lead}</p>
    <form method="post" action="${page.url}" novalidate>
      ${typeof form.values.token === 'string' && hidden('token', form.values.token)}
      ${page.fields.map((each) => field(each, form))}
      ${form.errors.token && html`<p class="error">This link is incomplete. Open it again from the e-mail.</p>`}
      <button>${page.button}</button>
    </form>
    ${page.footer}`,
});

export function addPublicForm<Body>(app: App, page: PublicForm<Body>): void {
  serveForm(app, PUBLIC_FRAME, {
    urls: [page.url],
    load: async ({ query }) => query,
    values: (query) => query,
    draw: (_query, form) => (form.fault ? refusalCard(form.fault) : formCard(page, form)),
    async submit(_query, typed) {
      const body = page.schema.parse(typed);
      await page.submit(body);
      return page.done(body);
    },
  });
}
