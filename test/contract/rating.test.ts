import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';

import { startContractTargets } from './contractTargets';

describe.each(await startContractTargets())('rating sync on the $name', target => {
  const { api, clock, signIn } = target;
  let session;

  beforeEach(async () => {
    session = await signIn();
  });

  function createAnswer({ correct = true, minutes = -1 } = {}) {
    const recordedAt = clock.getTimestampIn({ minutes });
    return { id: randomUUID(), topic: 'math', difficulty: 1, correct, recordedAt };
  }

  function uploadAnswers(deviceId, answers, resetAt) {
    return api.uploadRating(session.token, { deviceId, answers, resetAt });
  }

  it('isolates the ratings of different accounts', async () => {
    await uploadAnswers('phone', [createAnswer()]);
    const { token } = await signIn();

    expect(await api.getRating(token)).toEqual({ ratings: [], devices: [], resetAt: null });
  });

  it('rates the answers of all devices together', async () => {
    await uploadAnswers('phone', [createAnswer()]);
    await uploadAnswers('tablet', [createAnswer({ correct: false })]);

    expect((await api.getRating(session.token)).ratings).toEqual([
      { userId: session.userId, topic: 'math', score: 50, answersCounted: 2 },
    ]);
  });

  it('counts an answer that two devices hold once', async () => {
    const answer = createAnswer();
    await uploadAnswers('phone', [answer]);

    expect((await uploadAnswers('tablet', [answer])).ratings).toMatchObject([
      { answersCounted: 1 },
    ]);
  });

  it("drops an answer that is absent from its device's next upload", async () => {
    const keptAnswer = createAnswer();
    await uploadAnswers('phone', [keptAnswer, createAnswer({ correct: false })]);

    expect((await uploadAnswers('phone', [keptAnswer])).ratings).toMatchObject([{ score: 100 }]);
  });

  it("applies a reset to another device's older answers only", async () => {
    await uploadAnswers('tablet', [createAnswer({ minutes: -9, correct: false }), createAnswer()]);

    const { ratings } = await uploadAnswers('phone', [], clock.getTimestampIn({ minutes: -5 }));

    expect(ratings).toMatchObject([{ score: 100, answersCounted: 1 }]);
  });

  it('keeps the later of two resets', async () => {
    const resetAt = clock.getTimestampIn({ minutes: -1 });
    await uploadAnswers('phone', [], resetAt);

    expect(await uploadAnswers('tablet', [], clock.getTimestampIn({ minutes: -5 }))).toMatchObject({
      resetAt,
    });
  });

  it("caps a fast clock's answers at the server's time", async () => {
    const { devices } = await uploadAnswers('phone', [createAnswer({ minutes: 10 })]);

    expect(devices[0].answers[0].recordedAt).toBe(clock.getNow().toISOString());
  });

  it('keeps the order of answers and a reset that a fast clock recorded', async () => {
    const answers = [createAnswer({ minutes: 8, correct: false }), createAnswer({ minutes: 10 })];

    const { ratings } = await uploadAnswers('phone', answers, clock.getTimestampIn({ minutes: 9 }));

    expect(ratings).toMatchObject([{ score: 100, answersCounted: 1 }]);
  });

  it("does not restore a fast clock's answers when they are uploaded again after a reset", async () => {
    const answers = [createAnswer({ minutes: 10 })];
    await uploadAnswers('tablet', answers);
    clock.advanceBy({ minutes: 2 });
    await uploadAnswers('phone', [], clock.getTimestampIn({ minutes: -1 }));

    expect((await uploadAnswers('tablet', answers)).ratings).toEqual([]);
  });

  it('keeps the 10 most recently synced devices', async () => {
    for (const deviceId of 'abcdefghijak') {
      await uploadAnswers(deviceId, []);
    }

    const { devices } = await api.getRating(session.token);

    expect(devices.map(device => device.deviceId).join('')).toBe('kajihgfedc');
  });
});
