import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { forgetTurns, GUESSES_PER_WINDOW, PER_NETWORK, takeTurn } from '../../people/accounts/throttle';
import { tooSoon } from '../../platform/http/refusal';
import type { Routes } from '../../platform/http/routes';
import { isSameSecret } from '../../platform/secrets';
import { field } from '../../platform/html/fields';
import { html } from '../../platform/html/html';
import { sendCard } from '../../platform/html/page';
import { DESK } from './parts/layout';
import { endDeskSession, startDeskSession } from './session';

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

const show = (reply: FastifyReply, next: string, error?: string): FastifyReply =>
  sendCard(
    reply,
    'Course desk',
    html`<p class="lead">For the college's staff. Parents use <a href="/app">the app</a>.</p>
      <form method="post" action="${SIGN_IN}">
        <input type="hidden" name="next" value="${next}" />
        ${field(KEY, { values: {}, errors: error ? { key: error } : {} })}
        <button>Sign in</button>
      </form>`,
  );

export const signInPages: Routes = (app, { store, config, clock }) => {
  app.get(SIGN_IN, { config: { caller: 'anyone' } }, ({ query }, reply) => show(reply, typed.parse(query).next));

  app.post(
    SIGN_IN,
    { config: { caller: 'anyone', rateLimit: PER_NETWORK }, bodyLimit: 4_096 },
    async (request, reply) => {
      const { key, next } = typed.parse({ ...(request.body as object) });
      const guesses = `course key ${request.ip}`;
      const wait = await store.write((write) => takeTurn(write, guesses, GUESSES_PER_WINDOW));
      if (wait > 0) {
        const { message, retryAfterSeconds } = tooSoon('Too many wrong keys', wait);
        return show(reply.code(429).header('retry-after', retryAfterSeconds), next, message);
      }
      if (!isSameSecret(key, config.courseKey)) return show(reply.code(401), next, 'That is not the course key.');
      await store.write((write) => forgetTurns(write, guesses));
      startDeskSession(reply, config, clock());
      return reply.redirect(next, 303);
    },
  );

  app.post('/desk/sign-out', DESK, (_request, reply) => endDeskSession(reply).redirect(SIGN_IN, 303));
};
