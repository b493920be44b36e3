import { calculateOverallScore } from '@dry-run/domain';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { subDays } from 'date-fns/subDays';

import { formatLocalDate } from '../../formatting/formatLocalDate';
import type { SqlReader } from '../../services/database';
import { listRatingsAt } from '../rating/ratingTimeline';

export const TREND_DAY_COUNT = 30;
/** Only the most recent diagnosed answers count, so a mistake that is overcome leaves the list. */
const RECENT_MISTAKE_COUNT = 100;
const FREQUENT_MISTAKE_COUNT = 3;

export interface RatingTrend {
  /** The start of the first of the TREND_DAY_COUNT days. */
  startsAt: string;
  /** The overall rating at the end of each day, from the first rated day to today. */
  scores: number[];
}

export interface WeekTotals {
  taskCount: number;
  correctCount: number;
  durationMs: number;
}

export interface MistakeFrequency {
  misconceptionId: string;
  answerCount: number;
}

/** Returns the number of consecutive days with an answer, ending today or yesterday. */
export async function countStreakDays(
  reader: SqlReader,
  ownerId: string,
  now: Date
): Promise<number> {
  const row = await reader.getFirstAsync<{ dayCount: number | null }>(
    `SELECT julianday(last_date) - julianday((
       SELECT max(local_date) FROM inactive_days WHERE owner_id = ?1 AND local_date < last_date
     )) AS dayCount
     FROM (SELECT max(local_date) AS last_date FROM answers
           WHERE owner_id = ?1 AND local_date BETWEEN date(?2, '-1 day') AND ?2)`,
    [ownerId, formatLocalDate(now)]
  );
  return row?.dayCount ?? 0;
}

async function loadRatingTrend(
  reader: SqlReader,
  ownerId: string,
  now: Date
): Promise<RatingTrend> {
  const start = startOfDay(subDays(now, TREND_DAY_COUNT - 1));
  const cutoffs = eachDayOfInterval({ start, end: now }).map(date => endOfDay(date).toISOString());
  const timeline = await listRatingsAt(reader, ownerId, cutoffs);
  return {
    startsAt: start.toISOString(),
    scores: timeline.map(calculateOverallScore).filter(score => score !== null),
  };
}

/** Sums the answers since Monday. */
async function sumWeekTotals(reader: SqlReader, ownerId: string, now: Date): Promise<WeekTotals> {
  const totals = await reader.getFirstAsync<WeekTotals>(
    `SELECT count(*) AS taskCount, total(correct) AS correctCount, total(ms) AS durationMs
     FROM answers WHERE owner_id = ? AND local_date BETWEEN ? AND ?`,
    [ownerId, formatLocalDate(startOfISOWeek(now)), formatLocalDate(now)]
  );
  return totals ?? { taskCount: 0, correctCount: 0, durationMs: 0 };
}

function listFrequentMistakes(reader: SqlReader, ownerId: string): Promise<MistakeFrequency[]> {
  return reader.getAllAsync<MistakeFrequency>(
    `SELECT misconception_id AS misconceptionId, count(*) AS answerCount
     FROM (SELECT misconception_id FROM answers WHERE owner_id = ? AND misconception_id IS NOT NULL
           ORDER BY recorded_at DESC LIMIT ?)
     GROUP BY misconception_id ORDER BY answerCount DESC, misconception_id LIMIT ?`,
    [ownerId, RECENT_MISTAKE_COUNT, FREQUENT_MISTAKE_COUNT]
  );
}

export interface ProgressReport {
  ratingTrend: RatingTrend;
  weekTotals: WeekTotals;
  frequentMistakes: MistakeFrequency[];
}

export async function loadProgressReport(
  reader: SqlReader,
  ownerId: string,
  now: Date
): Promise<ProgressReport> {
  return {
    ratingTrend: await loadRatingTrend(reader, ownerId, now),
    weekTotals: await sumWeekTotals(reader, ownerId, now),
    frequentMistakes: await listFrequentMistakes(reader, ownerId),
  };
}
