import {
  addMilliseconds,
  assertCodeRequestAllowed,
  CODE_REQUEST_RETENTION_MS,
  createInvalidCodeError,
  generateSignInCode,
  isSignInCodeUsable,
  type CodeVerification,
  type Session,
} from '@dry-run/domain';
import { randomInt } from 'node:crypto';

import { runTransaction, type Database } from '../database/connection';
import * as queries from '../database/signInCodeQueries';
import { hashWithKey } from './hashing';
import type { ServiceContext } from './serviceContext';
import { createSession } from './sessionService';

function hashSignInCode(authSecret: string, { email, code }: CodeVerification): string {
  return hashWithKey(authSecret, `${email}:${code}`);
}

/** Counts the request against the address's limits and returns the new row's ID. */
async function reserveCodeRequest(
  database: Database,
  emailHash: string,
  now: Date
): Promise<number> {
  await queries.deleteSignInCodesUpTo(database, addMilliseconds(now, -CODE_REQUEST_RETENTION_MS));
  return runTransaction(database, async transaction => {
    assertCodeRequestAllowed(await queries.lockSignInCodes(transaction, emailHash), now);
    return queries.insertSignInCode(transaction, emailHash, now);
  });
}

/** A code that could not be sent neither counts toward the limits nor replaces the previous one. */
export async function requestSignInCode(
  { database, mailer, authSecret }: ServiceContext,
  email: string,
  now: Date
): Promise<void> {
  const codeId = await reserveCodeRequest(database, hashWithKey(authSecret, email), now);
  const code = generateSignInCode(randomInt);
  try {
    await mailer.sendSignInCode(email, code);
  } catch (error) {
    await queries.deleteSignInCode(database, codeId);
    throw error;
  }
  const codeHash = hashSignInCode(authSecret, { email, code });
  await queries.updateSignInCode(database, codeId, { codeHash });
}

export async function verifySignInCode(
  { database, authSecret }: ServiceContext,
  verification: CodeVerification,
  now: Date
): Promise<Session> {
  const { email } = verification;
  // A wrong code returns null, because throwing would roll back the try that it used.
  const session = await runTransaction(database, async transaction => {
    const codes = await queries.lockSignInCodes(transaction, hashWithKey(authSecret, email));
    const latestCode = codes.filter(code => code.codeHash !== null).at(-1);
    if (!latestCode || !isSignInCodeUsable(latestCode, now)) {
      return null;
    }
    const isMatch = latestCode.codeHash === hashSignInCode(authSecret, verification);
    await queries.updateSignInCode(transaction, latestCode.id, {
      tryCount: latestCode.tryCount + 1,
      isUsed: isMatch,
    });
    return isMatch ? createSession(transaction, email, now) : null;
  });
  if (session === null) {
    throw createInvalidCodeError();
  }
  return session;
}
