import {
  submissionDetailSchema,
  testCreationSchema,
  testListSchema,
  testResultsSchema,
  testSchema,
  testUpdateSchema,
  variantListSchema,
  variantQuerySchema,
} from '@dry-run/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { getCaller } from '../http/authentication';
import { getResults, getSubmission } from '../services/resultsService';
import type { ServiceContext } from '../services/serviceContext';
import { createTest, deleteTest, listTests, updateTest } from '../services/testService';
import { getVariants } from '../services/variantService';
import { NO_CONTENT, testParamsSchema } from './routeSchemas';

/** The routes of a test's owner. */
export const testRoutes: FastifyPluginAsyncZod<ServiceContext> = async (app, context) => {
  app.route({
    method: 'POST',
    url: '/tests',
    schema: { summary: 'Create a draft', body: testCreationSchema, response: { 201: testSchema } },
    handler: async (request, reply) => {
      const test = await createTest(context, getCaller(request), request.body);
      return reply.status(201).send(test);
    },
  });

  app.route({
    method: 'GET',
    url: '/tests/mine',
    schema: { summary: 'List own tests, newest first', response: { 200: testListSchema } },
    handler: request => listTests(context, getCaller(request)),
  });

  app.route({
    method: 'PATCH',
    url: '/tests/:id',
    schema: {
      summary: 'Edit, publish or close a test',
      params: testParamsSchema,
      body: testUpdateSchema,
      response: { 200: testSchema },
    },
    handler: request => updateTest(context, getCaller(request), request.params.id, request.body),
  });

  app.route({
    method: 'DELETE',
    url: '/tests/:id',
    schema: {
      summary: 'Delete a test and its submissions',
      params: testParamsSchema,
      response: NO_CONTENT,
    },
    handler: async (request, reply) => {
      await deleteTest(context, getCaller(request), request.params.id);
      return reply.status(204).send(null);
    },
  });

  app.route({
    method: 'GET',
    url: '/tests/:id/variants',
    schema: {
      summary: 'Generate variants with answers, for preview and print',
      params: testParamsSchema,
      querystring: variantQuerySchema,
      response: { 200: variantListSchema },
    },
    handler: request =>
      getVariants(context, getCaller(request), request.params.id, request.query.variantCount),
  });

  app.route({
    method: 'GET',
    url: '/tests/:id/submissions',
    schema: {
      summary: 'List submissions and the participants who have none',
      params: testParamsSchema,
      response: { 200: testResultsSchema },
    },
    handler: request => getResults(context, getCaller(request), request.params.id),
  });

  app.route({
    method: 'GET',
    url: '/tests/:id/submissions/:submissionId',
    schema: {
      summary: "Get a submission with its student's tasks",
      params: testParamsSchema.extend({ submissionId: z.guid() }),
      response: { 200: submissionDetailSchema },
    },
    handler: request =>
      getSubmission(context, getCaller(request), request.params.id, request.params.submissionId),
  });
};
