import { empty, idParams } from '@tracker/core/contract/common';
import type { ZodType } from 'zod';
import type { Store, Write } from '../db/store';
import type { App } from './routes';

/** A course's `PUT`: one action that creates or updates the record at `:id`, so that a sync can be repeated. */
export function putRoute<Body>(
  app: App,
  store: Pick<Store, 'write'>,
  route: { url: string; summary: string; body: ZodType<Body> },
  save: (write: Write, id: string, body: Body) => Promise<unknown>,
): void {
  const { url, summary, body } = route;
  app.put(
    url,
    { config: { caller: 'course' }, schema: { summary, params: idParams, body, response: { 200: empty } } },
    async (request) => {
      await store.write((write) => save(write, request.params.id, request.body as Body));
      return {};
    },
  );
}
