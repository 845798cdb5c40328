import { z } from 'zod';
import type { App } from './routes';

export const fileBody = z
  .custom<Buffer>(Buffer.isBuffer, "must be the file's bytes")
  .meta({ type: 'string', format: 'binary' });

/** Gives a scope's routes their bodies as bytes, whatever type the sender claims. */
export function acceptFiles(app: App): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
}
