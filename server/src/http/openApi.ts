import swagger from '@fastify/swagger';

import type { App } from './app';
import { errorSchema } from './schemas';

/** Adds `app.swagger()`, which returns the OpenAPI document of the routes that are registered afterwards. */
export const registerOpenApi = async (app: App): Promise<void> => {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Leeward API', version: '1.0.0' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } }
    },
    transform: ({ url, route, schema = {} }) => ({
      url,
      schema: {
        security: route.config?.isPublic ? [] : [{ session: [] }],
        ...schema,
        response: { ...(schema.response as object), default: errorSchema }
      }
    })
  });
};
