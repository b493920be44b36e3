import {
  accountRatingSchema,
  ApiError,
  errorResponseSchema,
  participationSchema,
  saveReceiptSchema,
  sessionSchema,
  submissionDetailSchema,
  submissionReceiptSchema,
  testListSchema,
  testPreviewSchema,
  testResultsSchema,
  testSchema,
  variantListSchema,
  type ApiClient,
} from '@dry-run/domain';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';

const REQUEST_TIMEOUT_MS = 10_000;

interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  token?: string;
  data?: object;
  params?: object;
}

/** Returns the response's error. A status alone means nothing: a web filter can send any. */
function createResponseError(response: AxiosResponse<unknown>): ApiError {
  const body = errorResponseSchema.safeParse(response.data);
  if (!body.success) {
    const message = `The response with status ${response.status} does not match the API's schema`;
    return new ApiError('UNEXPECTED_RESPONSE', message);
  }
  const { code, message, ...details } = body.data;
  return new ApiError(code, message, details);
}

async function sendRequest(
  config: AxiosRequestConfig,
  timeoutMs: number
): Promise<AxiosResponse<unknown>> {
  // Android reports the expiry of axios's own `timeout` option as a network error.
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    return await axios.request({ ...config, signal, validateStatus: null });
  } catch (error) {
    if (signal.aborted) {
      throw new ApiError('TIMEOUT', `No response within ${timeoutMs} ms`);
    }
    throw new ApiError('NO_CONNECTION', `The request failed: ${String(error)}`);
  }
}

function createTestUrl(...segments: string[]): string {
  return `/tests/${segments.map(encodeURIComponent).join('/')}`;
}

export function createHttpApiClient(baseUrl: string, timeoutMs = REQUEST_TIMEOUT_MS): ApiClient {
  function fetchResponse({ token, ...request }: ApiRequest): Promise<AxiosResponse<unknown>> {
    const headers = token === undefined ? {} : { Authorization: `Bearer ${token}` };
    return sendRequest({ ...request, headers, baseURL: baseUrl }, timeoutMs);
  }

  async function fetchBody<Body>(schema: z.ZodType<Body>, request: ApiRequest): Promise<Body> {
    const response = await fetchResponse(request);
    const body = schema.safeParse(response.data);
    if (response.status >= 300 || !body.success) {
      throw createResponseError(response);
    }
    return body.data;
  }

  async function sendCommand(request: ApiRequest): Promise<void> {
    const response = await fetchResponse(request);
    if (response.status !== 204) {
      throw createResponseError(response);
    }
  }

  return {
    requestSignInCode: data => sendCommand({ method: 'POST', url: '/auth/request', data }),
    verifySignInCode: data =>
      fetchBody(sessionSchema, { method: 'POST', url: '/auth/verify', data }),
    signOut: token => sendCommand({ method: 'POST', url: '/auth/signout', token, data: {} }),
    deleteAccount: token => sendCommand({ method: 'DELETE', url: '/account', token }),

    createTest: (token, data) =>
      fetchBody(testSchema, { method: 'POST', url: '/tests', token, data }),
    updateTest: (token, testId, data) =>
      fetchBody(testSchema, { method: 'PATCH', url: createTestUrl(testId), token, data }),
    deleteTest: (token, testId) =>
      sendCommand({ method: 'DELETE', url: createTestUrl(testId), token }),
    listTests: token => fetchBody(testListSchema, { method: 'GET', url: '/tests/mine', token }),
    getVariants: (token, testId, variantCount) => {
      const url = createTestUrl(testId, 'variants');
      return fetchBody(variantListSchema, { method: 'GET', url, token, params: { variantCount } });
    },
    getResults: (token, testId) => {
      const url = createTestUrl(testId, 'submissions');
      return fetchBody(testResultsSchema, { method: 'GET', url, token });
    },
    getSubmission: (token, testId, submissionId) => {
      const url = createTestUrl(testId, 'submissions', submissionId);
      return fetchBody(submissionDetailSchema, { method: 'GET', url, token });
    },

    getTestByCode: joinCode =>
      fetchBody(testPreviewSchema, { method: 'GET', url: createTestUrl('by-code', joinCode) }),
    joinTest: (token, testId, data) => {
      const url = createTestUrl(testId, 'participation');
      return fetchBody(participationSchema, { method: 'POST', url, token, data });
    },
    getParticipation: (token, testId) => {
      const url = createTestUrl(testId, 'participation');
      return fetchBody(participationSchema, { method: 'GET', url, token });
    },
    saveAnswers: (token, testId, data) => {
      const url = createTestUrl(testId, 'participation', 'answers');
      return fetchBody(saveReceiptSchema, { method: 'PUT', url, token, data });
    },
    submitTest: (token, testId, data) => {
      const url = createTestUrl(testId, 'submissions');
      return fetchBody(submissionReceiptSchema, { method: 'POST', url, token, data });
    },

    getRating: token => fetchBody(accountRatingSchema, { method: 'GET', url: '/rating', token }),
    uploadRating: (token, data) =>
      fetchBody(accountRatingSchema, { method: 'PUT', url: '/rating', token, data }),
  };
}
