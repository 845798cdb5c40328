import { z } from 'zod';
import { forgetTurns, GUESSES_PER_WINDOW, takeTurn } from '../../people/accounts/throttle';
import { field, hidden } from '../../platform/html/fields';
import { serveForm, type Frame } from '../../platform/html/form';
import { html } from '../../platform/html/html';
import { tooSoon, unauthorised } from '../../platform/http/refusal';
import type { Routes } from '../../platform/http/routes';
import { isSameSecret } from '../../platform/secrets';
import { PUBLIC_FRAME, type Card } from '../site/form-page';
import { endSignIn, sendSignIn, startSignIn } from './session';
import { deskRoute, EVERY_ROLE } from './staff-access';

export const SIGN_IN = '/desk/sign-in';

const typed = z.object({
  key: z.string().trim().catch(''),
  next: z
    .string()
    .regex(/^\/desk[/?][!-~]*$/)
    .catch('/desk'),
});

const KEY = {
  name: 'key',
  label: 'Course key',
  type: 'password',
  autocomplete: 'current-password',
  hint: "It is in the file course-key in the server's data folder, unless COURSE_KEY was set.",
};

/** A card to show, or the address to go on to. */
const FRAME: Frame<Card | string> = {
  ...PUBLIC_FRAME,
  taking: { ...PUBLIC_FRAME.taking, bodyLimit: 4_096 },
  send: (reply, page) => (typeof page === 'string' ? reply.redirect(page, 303) : PUBLIC_FRAME.send(reply, page)),
  read: async ({ body }) => typed.parse({ ...(body as object) }),
};

export const signInPages: Routes = (app, services) => {
  const { store, config } = services;
  serveForm(app, FRAME, {
    urls: [SIGN_IN],
    load: async ({ query }) => typed.parse(query),
    values: ({ next }) => ({ next }),
    draw: (_asked, form) => ({
      title: 'Course desk',
      content: html`<p class="lead">For the college's staff. Parents use <a href="/app">the app</a>.</p>
        <form method="post" action="${SIGN_IN}">
          ${hidden('next', String(form.values.next))} ${field(KEY, form)}
          <button>Sign in</button>
        </form>`,
    }),
    async submit(_asked, { key, next }, reply) {
      const guesses = `course key ${reply.request.ip}`;
      const wait = await store.write((write) => takeTurn(write, guesses, GUESSES_PER_WINDOW));
      if (wait > 0) throw tooSoon('Too many wrong keys', wait).about('key');
      if (!isSameSecret(String(key), config.courseKey)) throw unauthorised('That is not the course key.').about('key');
      const secret = await store.write(async (write) => {
        await forgetTurns(write, guesses);
        return startSignIn(write, config, null);
      });
      sendSignIn(reply, config, secret);
      return String(next);
    },
  });

  app.post('/desk/sign-out', deskRoute(EVERY_ROLE), async (_request, reply) => {
    await endSignIn(reply, services);
    return reply.redirect(SIGN_IN, 303);
  });
};
