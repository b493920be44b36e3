import { errorResponseSchema } from '@dry-run/domain';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { PUBLIC_ROUTE } from './authentication';

/** Serves the OpenAPI document of the routes that are registered after this call. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Dry Run API', version: '1.0.0' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: document => {
      const { schema, route } = document;
      const security = route.config?.isPublic ? [] : [{ bearerToken: [] }];
      const response = Object.assign({ default: errorResponseSchema }, schema.response);
      return jsonSchemaTransform({ ...document, schema: { ...schema, security, response } });
    },
  });
  app.get('/openapi.json', { config: PUBLIC_ROUTE, schema: { hide: true } }, () => app.swagger());
}
