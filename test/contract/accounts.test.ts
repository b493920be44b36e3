import { describe, expect, it } from 'vitest';

import { expectRefusal } from '../support/expectRefusal';
import { createUniqueEmail, createWrongCode } from '../support/scenarios';
import { startContractTargets } from './contractTargets';

describe.each(await startContractTargets())('accounts on the $name', target => {
  const { api, clock, requestCode, signIn, startParticipation } = target;

  async function enterWrongCodes({ email, code }, tryCount) {
    for (let index = 0; index < tryCount; index += 1) {
      const call = api.verifySignInCode({ email, code: createWrongCode(code) });
      await expectRefusal(call, 'INVALID_SIGN_IN_CODE');
    }
  }

  it('treats an address with spaces and capitals as the same account', async () => {
    const { userId } = await signIn('teacher@example.com');
    const email = ' Teacher@Example.COM ';
    await api.requestSignInCode({ email });

    const code = target.readSignInCode('teacher@example.com');

    expect(await api.verifySignInCode({ email, code })).toMatchObject({ userId });
  });

  it('accepts a code once', async () => {
    const verification = await requestCode();
    await api.verifySignInCode(verification);

    await expectRefusal(api.verifySignInCode(verification), 'INVALID_SIGN_IN_CODE');
  });

  it('accepts the correct code on the fifth try', async () => {
    const verification = await requestCode();
    await enterWrongCodes(verification, 4);

    expect(await api.verifySignInCode(verification)).toHaveProperty('token');
  });

  it('refuses the correct code on the sixth try', async () => {
    const verification = await requestCode();
    await enterWrongCodes(verification, 5);

    await expectRefusal(api.verifySignInCode(verification), 'INVALID_SIGN_IN_CODE');
  });

  it('accepts a code a second before it expires', async () => {
    const verification = await requestCode();
    clock.advanceBy({ minutes: 10, seconds: -1 });

    expect(await api.verifySignInCode(verification)).toHaveProperty('token');
  });

  it('refuses a code after 10 minutes', async () => {
    const verification = await requestCode();
    clock.advanceBy({ minutes: 10 });

    await expectRefusal(api.verifySignInCode(verification), 'INVALID_SIGN_IN_CODE');
  });

  it('replaces a code with the next one', async () => {
    const first = await requestCode();
    await requestCode(first.email);

    await expectRefusal(api.verifySignInCode(first), 'INVALID_SIGN_IN_CODE');
  });

  it.each([
    { requestCount: 5, intervalMin: 1, retryAfterSec: 10 * 60 },
    { requestCount: 20, intervalMin: 60, retryAfterSec: 4 * 3600 },
  ])(
    'limits an address to $requestCount codes in its window',
    async ({ requestCount, intervalMin, retryAfterSec }) => {
      const email = createUniqueEmail();
      for (let index = 0; index < requestCount; index += 1) {
        await requestCode(email);
        clock.advanceBy({ minutes: intervalMin });
      }

      await expectRefusal(requestCode(email), 'RATE_LIMITED', { retryAfterSec });
      clock.advanceBy({ seconds: retryAfterSec });
      expect(await signIn(email)).toHaveProperty('token');
    }
  );

  it('revokes only the token that signs out', async () => {
    const email = createUniqueEmail();
    const phone = await signIn(email);
    const tablet = await signIn(email);

    await api.signOut(phone.token);

    await expectRefusal(api.listTests(phone.token), 'UNAUTHENTICATED');
    expect(await api.listTests(tablet.token)).toEqual({ tests: [] });
  });

  it('expires a token after 180 days without use', async () => {
    const { token } = await signIn();
    clock.advanceBy({ days: 180 });

    await expectRefusal(api.listTests(token), 'UNAUTHENTICATED');
  });

  it('extends a token on use', async () => {
    const { token } = await signIn();
    clock.advanceBy({ days: 179 });
    await api.listTests(token);
    clock.advanceBy({ days: 179 });

    expect(await api.listTests(token)).toEqual({ tests: [] });
  });

  it("deletes a teacher's sessions and tests with the account", async () => {
    const { teacher, student } = await startParticipation();

    await api.deleteAccount(teacher.token);

    await expectRefusal(api.listTests(teacher.token), 'UNAUTHENTICATED');
    await expectRefusal(student.submitTest(), 'TEST_NOT_FOUND');
  });

  it('gives the email of a deleted account a new userId', async () => {
    const email = createUniqueEmail();
    const { token, userId } = await signIn(email);

    await api.deleteAccount(token);

    expect((await signIn(email)).userId).not.toBe(userId);
  });

  it("deletes a student's submission with the account, without moving closesAt", async () => {
    const { student, getResults } = await startParticipation({ timeLimitMin: 5 });
    await student.submitTest();

    await api.deleteAccount(student.token);

    const closesAt = clock.getTimestampIn({ minutes: 7 });
    expect(await getResults()).toMatchObject({ submissions: [], test: { closesAt } });
  });
});
