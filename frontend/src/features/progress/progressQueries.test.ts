import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import {
  ANSWER_DURATION_MS,
  createMigratedDatabase,
  storePractice,
} from '../../../test/fixtures/practiceHistory';
import { deleteAttempt } from '../attempts/attemptQueries';
import { transferAttempts } from '../attempts/transferAttempts';
import { countStreakDays, loadProgressReport } from './progressQueries';

/** A Wednesday. */
const NOW = new Date(2026, 2, 11, 18);
const ALL_WRONG = Array(5).fill(false);

let database;

beforeEach(async () => {
  database = await createMigratedDatabase();
});

afterEach(() => vi.unstubAllEnvs());

function storePracticeOn(dayOfMarch, fixture = {}) {
  return storePractice(database, { startedAt: new Date(2026, 2, dayOfMarch, 12), ...fixture });
}

describe('countStreakDays', () => {
  it.each([
    { description: 'consecutive days up to today', days: [9, 10, 11], expected: 3 },
    { description: 'a streak that ended yesterday', days: [9, 10], expected: 2 },
    { description: 'only the days after a gap', days: [8, 10, 11], expected: 2 },
    { description: 'nothing after a missed day', days: [8, 9], expected: 0 },
    { description: 'a day with two attempts once', days: [11, 11], expected: 1 },
  ])('counts $description', async ({ days, expected }) => {
    for (const day of days) {
      await storePracticeOn(day);
    }

    expect(await countStreakDays(database, 'local', NOW)).toBe(expected);
  });

  it('restarts after a day whose only attempt was deleted', async () => {
    await storePracticeOn(9);
    const attemptId = await storePracticeOn(10);
    await storePracticeOn(11);

    await database.runTransaction(transaction => deleteAttempt(transaction, attemptId));

    expect(await countStreakDays(database, 'local', NOW)).toBe(1);
  });

  it("joins an account's days with the days that were transferred to it", async () => {
    await storePracticeOn(9, { ownerId: 'user-1' });
    await storePracticeOn(10);
    await storePracticeOn(11, { ownerId: 'user-1' });

    await database.runTransaction(transaction => transferAttempts(transaction, 'local', 'user-1'));

    expect(await countStreakDays(database, 'user-1', NOW)).toBe(3);
  });

  it("separates days at midnight in the phone's time zone", async () => {
    vi.stubEnv('TZ', 'Asia/Tokyo');
    const afterMidnight = new Date('2026-03-11T00:10:00+09:00');
    await storePractice(database, { startedAt: new Date('2026-03-10T23:50:00+09:00') });
    await storePractice(database, { startedAt: afterMidnight });

    expect(await countStreakDays(database, 'local', afterMidnight)).toBe(2);
  });
});

describe('loadProgressReport', () => {
  it('returns the rating at the end of each day since the first rated one', async () => {
    await storePracticeOn(9);
    await storePracticeOn(11, { outcomes: ALL_WRONG });

    const { ratingTrend } = await loadProgressReport(database, 'local', NOW);

    expect(ratingTrend.scores).toEqual([100, 100, 50]);
  });

  it('starts from the rating that answers before the 30 days give', async () => {
    await storePractice(database, { startedAt: new Date(2025, 0, 1) });

    const { ratingTrend } = await loadProgressReport(database, 'local', NOW);

    expect(ratingTrend.scores).toEqual(Array(30).fill(100));
  });

  it('sums only the answers since Monday', async () => {
    await storePracticeOn(8);
    await storePracticeOn(9, { outcomes: [true, false] });

    const { weekTotals } = await loadProgressReport(database, 'local', NOW);

    expect(weekTotals).toEqual({
      taskCount: 2,
      correctCount: 1,
      durationMs: 2 * ANSWER_DURATION_MS,
    });
  });

  it('lists the most frequent misconception first', async () => {
    await storePracticeOn(9, { outcomes: ALL_WRONG, misconceptionId: 'frequent' });
    await storePracticeOn(10, { outcomes: [false], misconceptionId: 'rare' });

    const { frequentMistakes } = await loadProgressReport(database, 'local', NOW);

    expect(frequentMistakes).toEqual([
      { misconceptionId: 'frequent', answerCount: 5 },
      { misconceptionId: 'rare', answerCount: 1 },
    ]);
  });
});
