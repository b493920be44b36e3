import { codeRequestSchema, codeVerificationSchema, sessionSchema } from '@dry-run/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getBearerToken, PUBLIC_ROUTE } from '../http/authentication';
import type { ServiceContext } from '../services/serviceContext';
import { deleteAccount, signOut } from '../services/sessionService';
import { requestSignInCode, verifySignInCode } from '../services/signInService';
import { NO_CONTENT } from './routeSchemas';

export const accountRoutes: FastifyPluginAsyncZod<ServiceContext> = async (app, context) => {
  app.route({
    method: 'POST',
    url: '/auth/request',
    config: PUBLIC_ROUTE,
    schema: { summary: 'Email a sign-in code', body: codeRequestSchema, response: NO_CONTENT },
    handler: async (request, reply) => {
      await requestSignInCode(context, request.body.email, request.now);
      return reply.status(204).send(null);
    },
  });

  app.route({
    method: 'POST',
    url: '/auth/verify',
    config: PUBLIC_ROUTE,
    schema: {
      summary: 'Exchange a sign-in code for a token',
      body: codeVerificationSchema,
      response: { 200: sessionSchema },
    },
    handler: request => verifySignInCode(context, request.body, request.now),
  });

  app.route({
    method: 'POST',
    url: '/auth/signout',
    schema: { summary: 'Revoke the token', response: NO_CONTENT },
    handler: async (request, reply) => {
      await signOut(context.database, getBearerToken(request));
      return reply.status(204).send(null);
    },
  });

  app.route({
    method: 'DELETE',
    url: '/account',
    schema: { summary: 'Delete the account and all of its data', response: NO_CONTENT },
    handler: async (request, reply) => {
      await deleteAccount(context.database, request.userId);
      return reply.status(204).send(null);
    },
  });
};
