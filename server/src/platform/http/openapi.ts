import swagger from '@fastify/swagger';
import { errorReply } from '@tracker/core/contract/common';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../../../package.json';
import type { App } from './routes';

const bearer = (description: string) => ({ type: 'http', scheme: 'bearer', description }) as const;

/** Publishes every later route that has a summary, from the schemas that validate it. */
export async function publishOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Selective School Test Tracker', version },
      components: {
        securitySchemes: {
          course: bearer('The course key.'),
          parent: bearer('A session token.'),
          student: bearer("The token in a child's student link."),
        },
      },
    },
    transform({ schema, route, ...document }) {
      const caller = route.config?.caller ?? 'anyone';
      return jsonSchemaTransform({
        ...document,
        route,
        schema: {
          ...schema,
          hide: !schema?.summary,
          tags: [caller],
          security: caller === 'anyone' ? [] : [{ [caller]: [] }],
          response: { ...(schema?.response as object), default: errorReply },
        },
      });
    },
  });
  app.get('/openapi.json', { config: { caller: 'anyone' } }, () => app.swagger());
}
