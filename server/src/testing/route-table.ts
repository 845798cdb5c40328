import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { FastifyInstance } from 'fastify';

interface Route {
  method: string;
  url: string;
  name: string;
}

/** Runs `start`, and returns its result with every route that the server registered meanwhile. */
export async function withRouteTable<Started>(start: () => Promise<Started>): Promise<Started & { routes: Route[] }> {
  const routes: Route[] = [];
  const record = (message: unknown) =>
    (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
      for (const each of [method].flat())
        if (each !== 'HEAD') routes.push({ method: each, url, name: `${each} ${url}` });
    });
  subscribe('fastify.initialization', record);
  const started = await start().finally(() => unsubscribe('fastify.initialization', record));
  return { ...started, routes };
}

/** The ids that `openFullCollege` stores, by the word before them in an address. */
export const storedIds = (reminder: { id: string }) => ({
  terms: 't1',
  courses: 'selective',
  classes: '6a',
  children: 'kid',
  papers: 'trial',
  assignments: 'set',
  attempts: 'open',
  questions: 'trial.1',
  images: 'dot.png',
  reminders: reminder.id,
});

export const fillPath = (url: string, idAfter: (word: string) => string) =>
  url.replace(/([\w-]+)\/(?::(?!index)\w+|\*)/g, (_all, word) => `${word}/${idAfter(word)}`).replace(/:\w+/g, '1');
