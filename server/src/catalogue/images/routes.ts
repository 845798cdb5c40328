import { empty, idParams } from '@tracker/core/contract/common';
import { LIMITS } from '@tracker/core/contract/limits';
import { acceptFiles, fileBody } from '../../platform/http/file-body';
import type { Routes } from '../../platform/http/routes';
import { IMAGE_TYPES, prepareImage } from './prepare-image';
import { saveImage } from './save-image';

export const imageRoutes: Routes = (app, { store }) => {
  acceptFiles(app);

  app.put(
    '/course/images/:id',
    {
      config: { caller: 'course' },
      schema: {
        summary: 'Upload an image, which Markdown then shows with `![description](id)`',
        description: `It is turned upright, shrunk and stripped of metadata. One question may show ${LIMITS.imageBytesPerQuestion / 2 ** 20} MB of images, counting every showing.`,
        consumes: IMAGE_TYPES,
        params: idParams,
        body: fileBody,
        response: { 200: empty },
      },
    },
    async ({ params, body }) => {
      const image = await prepareImage(body, params.id);
      await store.write((write) => saveImage(write, params.id, image));
      return {};
    },
  );
};
