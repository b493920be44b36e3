import { applyRatingUpload, EMPTY_ACCOUNT_RATING } from '@dry-run/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  createMigratedDatabase,
  createTasks,
  storePractice,
} from '../../../test/fixtures/practiceHistory';
import { resetProgress } from './ownerProgress';
import { listRatings } from './ratingQueries';
import { applyAccountRating, createRatingUpload } from './syncRating';

const OWNER_ID = 'user-1';
const RESET_AT = '2026-06-01T00:00:00.000Z';
const REMOTE_ANSWER = {
  id: 'answer-1',
  topic: 'math',
  difficulty: 1,
  correct: true,
  recordedAt: '2026-01-01T00:00:00.000Z',
};
const OTHER_DEVICE = { deviceId: 'tablet', answers: [REMOTE_ANSWER] };

let database;

beforeEach(async () => {
  database = await createMigratedDatabase();
});

function createUpload() {
  return createRatingUpload(database, OWNER_ID, 'phone');
}

function applyResponse(upload, { devices = [], resetAt = null }) {
  return database.runTransaction(transaction =>
    applyAccountRating(transaction, OWNER_ID, upload, { ratings: [], devices, resetAt })
  );
}

function resetOwnerProgress() {
  return database.runTransaction(transaction =>
    resetProgress(transaction, OWNER_ID, new Date(RESET_AT))
  );
}

it("counts another device's answers", async () => {
  await applyResponse(await createUpload(), { devices: [OTHER_DEVICE] });

  expect(await listRatings(database, OWNER_ID)).toEqual([
    { topic: 'math', score: 100, answersCounted: 1 },
  ]);
});

it("does not upload another device's answers", async () => {
  await applyResponse(await createUpload(), { devices: [OTHER_DEVICE] });

  expect((await createUpload()).answers).toEqual([]);
});

it('stops counting answers older than a reset from another device', async () => {
  await storePractice(database, { ownerId: OWNER_ID, startedAt: new Date(2026, 0, 1) });

  await applyResponse(await createUpload(), { resetAt: RESET_AT });

  expect(await listRatings(database, OWNER_ID)).toEqual([]);
});

it('sends a reset that the server has not recorded', async () => {
  await resetOwnerProgress();

  expect((await createUpload()).resetAt).toBe(RESET_AT);
});

it('does not send a recorded reset again', async () => {
  await resetOwnerProgress();

  await applyResponse(await createUpload(), { resetAt: RESET_AT });

  expect((await createUpload()).resetAt).toBeNull();
});

it('keeps a reset that was made during the request', async () => {
  const upload = await createUpload();
  await resetOwnerProgress();

  await applyResponse(upload, { devices: [OTHER_DEVICE] });

  expect((await createUpload()).resetAt).toBe(RESET_AT);
});

describe('30 correct answers recorded with the date set ahead, then synced', () => {
  beforeEach(async () => {
    const tasks = createTasks({ count: 30 });
    await storePractice(database, { ownerId: OWNER_ID, tasks, startedAt: new Date(2040, 0, 1) });
    const upload = await createUpload();
    const caller = { userId: OWNER_ID, now: new Date(2026, 0, 1) };
    await applyResponse(upload, applyRatingUpload(EMPTY_ACCOUNT_RATING, upload, caller));
  });

  it('leave the rating window as newer answers are recorded', async () => {
    const outcomes = [false, false, false, false, false];

    await storePractice(database, { ownerId: OWNER_ID, outcomes, startedAt: new Date(2026, 0, 2) });

    expect(await listRatings(database, OWNER_ID)).toMatchObject([{ score: 75 }]);
  });

  it('stop counting after a reset from another device', async () => {
    await applyResponse(await createUpload(), { resetAt: RESET_AT });

    expect(await listRatings(database, OWNER_ID)).toEqual([]);
  });
});
