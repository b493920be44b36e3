import {
  answerUpdateSchema,
  joinRequestSchema,
  participationSchema,
  saveReceiptSchema,
  submissionReceiptSchema,
  submissionRequestSchema,
  testPreviewSchema,
} from '@dry-run/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { getCaller, PUBLIC_ROUTE } from '../http/authentication';
import { getTestByCode, joinTest } from '../services/joinService';
import { getParticipation, saveAnswers, submitTest } from '../services/participationService';
import type { ServiceContext } from '../services/serviceContext';
import { testParamsSchema } from './routeSchemas';

/** Joining a closed test is a conflict (409), while delivering to one is forbidden (403). */
const JOIN_ROUTE = { statusByCode: { TEST_CLOSED: 409 } };

/** The routes of a student. */
export const participationRoutes: FastifyPluginAsyncZod<ServiceContext> = async (app, context) => {
  app.route({
    method: 'GET',
    url: '/tests/by-code/:code',
    config: { ...PUBLIC_ROUTE, ...JOIN_ROUTE },
    schema: {
      summary: 'Find an open test by its join code',
      params: z.object({ code: z.string() }),
      response: { 200: testPreviewSchema },
    },
    handler: request => getTestByCode(context, request.params.code, request.now),
  });

  app.route({
    method: 'POST',
    url: '/tests/:id/participation',
    config: JOIN_ROUTE,
    schema: {
      summary: 'Start or resume a test',
      params: testParamsSchema,
      body: joinRequestSchema,
      response: { 200: participationSchema },
    },
    handler: request =>
      joinTest(context, getCaller(request), request.params.id, request.body.displayName),
  });

  app.route({
    method: 'GET',
    url: '/tests/:id/participation',
    schema: {
      summary: 'Get own tasks, answers and result',
      params: testParamsSchema,
      response: { 200: participationSchema },
    },
    handler: request => getParticipation(context, getCaller(request), request.params.id),
  });

  app.route({
    method: 'PUT',
    url: '/tests/:id/participation/answers',
    schema: {
      summary: 'Save changed answers',
      params: testParamsSchema,
      body: answerUpdateSchema,
      response: { 200: saveReceiptSchema },
    },
    handler: request => saveAnswers(context, getCaller(request), request.params.id, request.body),
  });

  app.route({
    method: 'POST',
    url: '/tests/:id/submissions',
    schema: {
      summary: 'Submit a test for grading',
      params: testParamsSchema,
      body: submissionRequestSchema,
      response: { 201: submissionReceiptSchema },
    },
    handler: async (request, reply) => {
      const { params, body } = request;
      const receipt = await submitTest(context, getCaller(request), params.id, body);
      return reply.status(201).send(receipt);
    },
  });
};
