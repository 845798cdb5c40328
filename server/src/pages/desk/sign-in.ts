import { signInBody } from '@tracker/core/contract/accounts';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { forgetTurns, GUESSES_PER_WINDOW, takeTurn } from '../../people/accounts/throttle';
import { signInStaff } from '../../people/staff/staff-accounts';
import type { Store, Write } from '../../platform/db/store';
import { field, hidden } from '../../platform/html/fields';
import { formState, serveForm, type FormState, type Frame } from '../../platform/html/form';
import { html, type Content } from '../../platform/html/html';
import { tooSoon, unauthorised } from '../../platform/http/refusal';
import type { Routes } from '../../platform/http/routes';
import { isSameSecret } from '../../platform/secrets';
import { PUBLIC_FRAME, type Card } from '../site/form-page';
import { EMAIL } from '../site/password-pages';
import { KEPT_BYTES, readInterrupted, SIGN_IN, SIGN_IN_AGAIN } from './interrupted';
import { endSignIn, sendSignIn, startSignIn } from './session';
import { deskRoute, EVERY_ROLE } from './staff-access';
import { STAFF_RESET } from './staff/password-pages';

const place = z.object({
  next: z
    .string()
    .regex(/^\/desk[/?][!-~]*$/)
    .catch('/desk'),
});

const typedSignIn = place.extend({
  /** Present only in the form that takes the course key. */
  key: z.string().trim().optional().catch(''),
  email: z.string().catch(''),
  password: z.string().catch(''),
  /** The form that the last sign-in's end interrupted. */
  kept: z
    .string()
    .regex(/^[!-~]*$/)
    .optional()
    .catch(undefined),
});
type TypedSignIn = z.infer<typeof typedSignIn>;

const KEY = {
  name: 'key',
  label: 'Course key',
  type: 'password',
  autocomplete: 'current-password',
  hint: "It is in the file course-key in the server's data folder, unless COURSE_KEY was set.",
};
const PASSWORD = { name: 'password', label: 'Password', type: 'password', autocomplete: 'current-password' };

/** A card to show, or the address to go on to. */
const FRAME: Frame<Card | string> = {
  ...PUBLIC_FRAME,
  // A kept form is encoded twice, which makes it up to five times as long.
  taking: { ...PUBLIC_FRAME.taking, bodyLimit: 5 * KEPT_BYTES },
  send: (reply, page) => (typeof page === 'string' ? reply.redirect(page, 303) : PUBLIC_FRAME.send(reply, page)),
  read: async ({ body }) => typedSignIn.parse({ ...(body as object) }),
};

/** Until someone has a password, the key is the only way in. */
function signInCard(hasStaff: boolean, form: FormState): Card {
  const { next, kept, key } = form.values;
  const signInForm = (submit: string, ...fields: Content[]): Content =>
    html`<form method="post" action="${SIGN_IN}" novalidate>
      ${hidden('next', String(next))} ${typeof kept === 'string' && hidden('kept', kept)} ${fields}
      <button>${submit}</button>
    </form>`;
  const lead =
    typeof kept === 'string'
      ? 'Your sign-in has ended, so nothing was saved. Sign in again to go back to what you typed.'
      : html`For the college's staff. Parents use <a href="/app">the app</a>.`;
  const withStaff = html`${signInForm('Sign in', field(EMAIL, form), field(PASSWORD, form))}
    <p><a href="${STAFF_RESET.askUrl}" ${Boolean(kept) && html`target="_blank"`}>Forgotten your password?</a></p>
    <details ${key !== undefined && 'open'}>
      <summary>Use the course key</summary>
      ${signInForm('Sign in with the key', field(KEY, form))}
    </details>`;
  return {
    title: 'Course desk',
    content: html`<p class="lead">${lead}</p>
      ${hasStaff || form.values.email ? withStaff : signInForm('Sign in', field(KEY, form))}`,
  };
}

async function hasStaff({ db }: Store): Promise<boolean> {
  const one = db.selectFrom('staff').select('id').where('passwordHash', 'is not', null).limit(1);
  return Boolean(await one.executeTakeFirst());
}

export const signInPages: Routes = (app, services) => {
  const { store, config } = services;

  async function signIn(typed: TypedSignIn, { ip }: FastifyRequest): Promise<string> {
    const { key, next, kept } = typed;
    const start = (write: Write, staffId: string | null): Promise<string> =>
      startSignIn(write, config, staffId, kept === undefined ? undefined : { keptUrl: next, keptForm: kept });
    if (key === undefined) return signInStaff(store, signInBody.parse(typed), start);

    const guesses = `course key ${ip}`;
    const wait = await store.write((write) => takeTurn(write, guesses, GUESSES_PER_WINDOW));
    if (wait > 0) throw tooSoon('Too many wrong keys', wait).about('key');
    if (!isSameSecret(key, config.courseKey)) throw unauthorised('That is not the course key.').about('key');
    return store.write(async (write) => {
      await forgetTurns(write, guesses);
      return start(write, null);
    });
  }

  serveForm(app, FRAME, {
    urls: [SIGN_IN],
    load: async ({ query }) => ({ ...place.parse(query), hasStaff: await hasStaff(store) }),
    values: ({ next }) => ({ next }),
    draw: (subject, form) => signInCard(subject.hasStaff, form),
    async submit(_subject, sent, reply) {
      const typed = typedSignIn.parse(sent);
      sendSignIn(reply, config, await signIn(typed, reply.request));
      return typed.next;
    },
  });

  app.post(SIGN_IN_AGAIN, { ...PUBLIC_FRAME.taking, bodyLimit: KEPT_BYTES }, async (request, reply) => {
    const form = formState({ ...place.parse(request.query), kept: await readInterrupted(request) });
    return FRAME.send(reply, signInCard(await hasStaff(store), form));
  });

  app.post('/desk/sign-out', deskRoute(EVERY_ROLE), async (_request, reply) => {
    await endSignIn(reply, services);
    return reply.redirect(SIGN_IN, 303);
  });
};
