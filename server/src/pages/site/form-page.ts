import type { MailReply } from '@tracker/core/contract/accounts';
import { mailLimitText } from '@tracker/core/rules/mail-limit';
import type { ZodType } from 'zod';
import { PER_NETWORK } from '../../people/accounts/throttle';
import { field, hidden, type Field } from '../../platform/html/fields';
import { askedOf, serveForm, type FormState, type Frame } from '../../platform/html/form';
import { html, type Content } from '../../platform/html/html';
import { sendCard } from '../../platform/html/page';
import { invalid, Refusal } from '../../platform/http/refusal';
import type { App } from '../../platform/http/routes';

export interface Card {
  title: string;
  content: Content;
}

/** Where one kind of account signs in, and asks for a new password. */
export interface Entrance {
  signInUrl: string;
  askUrl: string;
}

export const PARENTS: Entrance = { signInUrl: '/app', askUrl: '/forgot-password' };

export interface PublicForm<Body> {
  url: string;
  title: string;
  lead: string;
  fields: Field[] | ((form: FormState) => Field[]);
  button: string;
  footer?: Content;
  /** For a page that a mailed link opens. It refuses a dead token, before anything is typed. */
  checkToken?(token: string): Promise<unknown>;
  schema: ZodType<Body>;
  submit(body: Body): Promise<void>;
  done(body: Body): Card;
}

/** One card in the middle of a page that anyone may open. */
export const PUBLIC_FRAME: Frame<Card> = {
  showing: { config: { caller: 'anyone' } },
  taking: { config: { caller: 'anyone', rateLimit: PER_NETWORK } },
  askedOf,
  send: (reply, { title, content }) => sendCard(reply, title, content),
};

export const incompleteLink = (): Refusal => invalid('This link is incomplete. Open it again from the e-mail.');

/** A form must not promise a mail that the address's limit has held back. */
export function insistOnMail({ waitSeconds }: MailReply): void {
  if (waitSeconds) throw new Refusal(429, 'too_soon', mailLimitText(waitSeconds), waitSeconds, 'email');
}

// It may have been used a moment ago, by a tap whose reply was lost.
export const deadLinkCard = ({ signInUrl, askUrl }: Entrance): Card => ({
  title: 'This link no longer works',
  content: html`<p class="lead">It has expired, or has been used. If you have used it, your password is saved.</p>
    <a class="button" href="${signInUrl}">Sign in</a>
    <p><a class="button secondary" href="${askUrl}">Get a new link</a></p>`,
});

export const refusalCard = ({ code, message }: Refusal, entrance = PARENTS): Card =>
  code === 'link_invalid'
    ? deadLinkCard(entrance)
    : { title: 'That did not work', content: html`<p class="lead">${message}</p>` };

const formCard = <Body>(page: PublicForm<Body>, form: FormState): Card => ({
  title: page.title,
  content: html`<p class="lead">${page.lead}</p>
    <form method="post" action="${page.url}" novalidate>
      ${page.checkToken && hidden('token', String(form.values.token))}
      ${(Array.isArray(page.fields) ? page.fields : page.fields(form)).map((each) => field(each, form))}
      <button>${page.button}</button>
    </form>
    ${page.footer}`,
});

export function addPublicForm<Body>(app: App, page: PublicForm<Body>, entrance = PARENTS): void {
  const checkLink = async (token: unknown): Promise<void> => {
    if (token && typeof token === 'string') await page.checkToken?.(token);
  };
  serveForm(app, PUBLIC_FRAME, {
    urls: [page.url],
    async load({ query }) {
      await checkLink(query.token);
      return query;
    },
    values: (query) => query,
    draw(_query, form) {
      if (page.checkToken && (!form.values.token || form.errors.token)) return refusalCard(incompleteLink());
      return form.fault ? refusalCard(form.fault, entrance) : formCard(page, form);
    },
    async submit(_query, typed) {
      await checkLink(typed.token);
      const body = page.schema.parse(typed);
      await page.submit(body);
      return page.done(body);
    },
  });
}
