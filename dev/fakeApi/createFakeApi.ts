import * as domain from '@dry-run/domain';
import type { ApiClient, Caller, Clock, Session } from '@dry-run/domain';

import * as accounts from './fakeAccounts';
import * as participations from './fakeParticipations';
import { drawInteger } from './fakeRandom';
import * as ratings from './fakeRatings';
import { createFakeStore, type FakeStore } from './fakeStore';
import * as tests from './fakeTests';

const { parseInput } = domain;

export interface FakeApiOptions {
  clock?: Clock;
  generateSignInCode?: () => string;
  /** While this returns false, every call rejects with NO_CONNECTION. */
  isReachable?: () => boolean;
  store?: FakeStore;
}

export interface FakeApi extends ApiClient {
  /** Returns the last code that was requested for `email`. */
  readSignInCode(email: string): string;
  /** Signs `email` in without a code. */
  createSession(email: string): Session;
}

/** Creates an in-memory ApiClient that applies the backend's schemas and rules. */
export function createFakeApi({
  clock = domain.systemClock,
  generateSignInCode = () => domain.generateSignInCode(drawInteger),
  isReachable = () => true,
  store = createFakeStore(),
}: FakeApiOptions = {}): FakeApi {
  async function handleRequest<Result>(handler: (now: Date) => Result): Promise<Result> {
    if (!isReachable()) {
      throw new domain.ApiError('NO_CONNECTION', 'The fake API is set to be unreachable');
    }
    const result = handler(clock.getNow());
    // As over HTTP, the caller gets a copy and cannot change the store through it.
    return result === undefined ? result : (JSON.parse(JSON.stringify(result)) as Result);
  }

  function handleAs<Result>(token: string, handler: (caller: Caller) => Result): Promise<Result> {
    return handleRequest(now => handler(accounts.authenticateToken(store, token, now)));
  }

  return {
    readSignInCode: email => {
      const latestCode = store.signInCodesByEmail.get(domain.emailSchema.parse(email))?.at(-1);
      if (!latestCode) {
        throw new Error(`No sign-in code was requested for "${email}"`);
      }
      return latestCode.code;
    },
    createSession: email =>
      accounts.createSession(store, domain.emailSchema.parse(email), clock.getNow()),

    requestSignInCode: request =>
      handleRequest(now => {
        const { email } = parseInput(domain.codeRequestSchema, request);
        accounts.issueSignInCode(store, { email, code: generateSignInCode() }, now);
      }),
    verifySignInCode: request =>
      handleRequest(now =>
        accounts.verifySignInCode(store, parseInput(domain.codeVerificationSchema, request), now)
      ),
    signOut: token =>
      handleAs(token, () => {
        store.sessionsByToken.delete(token);
      }),
    deleteAccount: token => handleAs(token, caller => accounts.deleteAccount(store, caller)),

    createTest: (token, settings) =>
      handleAs(token, caller =>
        tests.createTest(store, caller, parseInput(domain.testCreationSchema, settings))
      ),
    updateTest: (token, testId, update) =>
      handleAs(token, caller =>
        tests.updateTest(store, caller, testId, parseInput(domain.testUpdateSchema, update))
      ),
    deleteTest: (token, testId) =>
      handleAs(token, caller => tests.deleteTest(store, caller, testId)),
    listTests: token => handleAs(token, caller => tests.listTests(store, caller)),
    getVariants: (token, testId, variantCount) =>
      handleAs(token, caller => {
        const query = parseInput(domain.variantQuerySchema, { variantCount });
        return tests.getVariants(store, caller, testId, query);
      }),
    getResults: (token, testId) =>
      handleAs(token, caller => tests.getResults(store, caller, testId)),
    getSubmission: (token, testId, submissionId) =>
      handleAs(token, caller => tests.getSubmission(store, caller, testId, submissionId)),

    getTestByCode: code => handleRequest(now => participations.getTestByCode(store, code, now)),
    joinTest: (token, testId, request) =>
      handleAs(token, caller => {
        const body = parseInput(domain.joinRequestSchema, request);
        return participations.joinTest(store, caller, testId, body);
      }),
    getParticipation: (token, testId) =>
      handleAs(token, caller => participations.getParticipation(store, caller, testId)),
    saveAnswers: (token, testId, update) =>
      handleAs(token, caller => {
        const body = parseInput(domain.answerUpdateSchema, update);
        return participations.saveAnswers(store, caller, testId, body);
      }),
    submitTest: (token, testId, request) =>
      handleAs(token, caller => {
        const body = parseInput(domain.submissionRequestSchema, request);
        return participations.submitTest(store, caller, testId, body);
      }),

    getRating: token => handleAs(token, caller => ratings.getRating(store, caller)),
    uploadRating: (token, upload) =>
      handleAs(token, caller =>
        ratings.uploadRating(store, caller, parseInput(domain.ratingUploadSchema, upload))
      ),
  };
}
