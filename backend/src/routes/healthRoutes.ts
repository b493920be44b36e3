import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { ServiceContext } from '../services/serviceContext';

export const healthRoutes: FastifyPluginAsyncZod<ServiceContext> = async (app, { database }) => {
  app.route({
    method: 'GET',
    url: '/health',
    config: { isPublic: true, rateLimit: false },
    logLevel: 'warn',
    schema: {
      summary: 'Check that the database answers',
      response: { 200: z.object({ status: z.string() }) },
    },
    handler: async () => {
      await database.execute('SELECT 1');
      return { status: 'ok' };
    },
  });
};
