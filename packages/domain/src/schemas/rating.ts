import { TOPIC_IDS } from '@dry-run/engine';
import { z } from 'zod';

import { RATING_WINDOW_SIZE } from '../limits';
import { opaqueIdSchema, timestampSchema } from './fields';
import { difficultySchema, topicIdSchema } from './task';

const ratedAnswerSchema = z.object({
  id: opaqueIdSchema,
  topic: topicIdSchema,
  difficulty: difficultySchema,
  correct: z.boolean(),
  recordedAt: timestampSchema,
});
export type RatedAnswer = z.infer<typeof ratedAnswerSchema>;

const topicRatingSchema = z.object({
  topic: topicIdSchema,
  score: z.number(),
  answersCounted: z.int(),
});
export type TopicRating = z.infer<typeof topicRatingSchema>;

const deviceAnswersSchema = z.object({
  deviceId: opaqueIdSchema,
  answers: z.array(ratedAnswerSchema).max(RATING_WINDOW_SIZE * TOPIC_IDS.length),
});

export const ratingUploadSchema = deviceAnswersSchema.extend({
  resetAt: timestampSchema.nullish(),
});
export type RatingUpload = z.infer<typeof ratingUploadSchema>;

export const accountRatingSchema = z.object({
  ratings: z.array(topicRatingSchema.extend({ userId: z.string() })),
  /** Every synced device, the caller's included, most recently synced first. */
  devices: z.array(deviceAnswersSchema),
  resetAt: timestampSchema.nullable(),
});
export type AccountRating = z.infer<typeof accountRatingSchema>;
