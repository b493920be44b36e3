import { accountRatingSchema, ratingUploadSchema } from '@dry-run/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getCaller } from '../http/authentication';
import { getRating, uploadRating } from '../services/ratingService';
import type { ServiceContext } from '../services/serviceContext';

export const ratingRoutes: FastifyPluginAsyncZod<ServiceContext> = async (app, { database }) => {
  app.route({
    method: 'GET',
    url: '/rating',
    schema: { summary: 'Get the rating over all devices', response: { 200: accountRatingSchema } },
    handler: request => getRating(database, request.userId),
  });

  app.route({
    method: 'PUT',
    url: '/rating',
    schema: {
      summary: "Replace one device's rated answers",
      body: ratingUploadSchema,
      response: { 200: accountRatingSchema },
    },
    handler: request => uploadRating(database, getCaller(request), request.body),
  });
};
