import { MAX_RATING_DEVICE_COUNT } from '../limits';
import type { AccountRating, RatedAnswer, RatingUpload } from '../schemas/rating';
import { addMilliseconds, getEarlierTime, getLaterTime, parseOptionalTime } from '../time';
import { calculateTopicRatings, selectCountedAnswers } from './topicRatings';

export const EMPTY_ACCOUNT_RATING: AccountRating = { ratings: [], devices: [], resetAt: null };

function mergeResetTime(stored: AccountRating, upload: RatingUpload, now: Date): string | null {
  const uploadedTime = parseOptionalTime(upload.resetAt);
  if (uploadedTime === null) {
    return stored.resetAt;
  }
  // Answers that followed the reset on a fast clock are capped at `now`, and must stay after it.
  const cappedTime = uploadedTime > now ? addMilliseconds(now, -1) : uploadedTime;
  return getLaterTime(cappedTime, parseOptionalTime(stored.resetAt)).toISOString();
}

/** An answer keeps the time of its first upload, so a fast clock cannot carry it past a reset. */
function capAnswerTimes(stored: AccountRating, upload: RatingUpload, now: Date): RatedAnswer[] {
  const storedAnswers = stored.devices.flatMap(device => device.answers);
  const storedTimes = new Map(storedAnswers.map(answer => [answer.id, answer.recordedAt]));
  return selectCountedAnswers(upload.answers, upload.resetAt ?? null).map(answer => {
    const latestTime = parseOptionalTime(storedTimes.get(answer.id)) ?? now;
    const recordedAt = getEarlierTime(new Date(answer.recordedAt), latestTime).toISOString();
    return { ...answer, recordedAt };
  });
}

/** Replaces the device's previous upload and recalculates the rating over all devices. */
export function applyRatingUpload(
  stored: AccountRating,
  upload: RatingUpload,
  { userId, now }: { userId: string; now: Date }
): AccountRating {
  const resetAt = mergeResetTime(stored, upload, now);
  const devices = [
    { deviceId: upload.deviceId, answers: capAnswerTimes(stored, upload, now) },
    ...stored.devices.filter(device => device.deviceId !== upload.deviceId),
  ].slice(0, MAX_RATING_DEVICE_COUNT);
  const answers = devices.flatMap(device => device.answers);
  const ratings = calculateTopicRatings(answers, resetAt).map(rating => ({ ...rating, userId }));
  return { ratings, devices, resetAt };
}
