import { empty, idParams } from '@tracker/core/contract/common';
import { LIMITS } from '@tracker/core/contract/limits';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { IMAGE_TYPES, saveImage } from './save-image';

export const imageRoutes: Routes = (app, { store }) => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));

  app.put(
    '/course/images/:id',
    {
      config: { caller: 'course' },
      schema: {
        summary: 'Upload an image, which Markdown then shows with `![description](id)`',
        description: `One question may show ${LIMITS.imageBytesPerQuestion / 2 ** 20} MB of images, counting every showing.`,
        consumes: IMAGE_TYPES,
        params: idParams,
        body: z.custom<Buffer>(Buffer.isBuffer, "must be the image's bytes").meta({ type: 'string', format: 'binary' }),
        response: { 200: empty },
      },
    },
    async ({ params, body }) => {
      await store.write((write) => saveImage(write, params.id, body));
      return {};
    },
  );
};
