import { z } from 'zod';

import {
  MAX_TASK_COUNT,
  MAX_TIME_LIMIT_MIN,
  MAX_VARIANT_COUNT,
  MIN_TASK_COUNT,
  MIN_TIME_LIMIT_MIN,
} from '../limits';
import { timestampSchema, titleSchema } from './fields';
import { difficultyFilterSchema, generatedTaskSchema, langSchema, topicIdSchema } from './task';

const TASK_COUNT_MESSAGE = `Choose from ${MIN_TASK_COUNT} to ${MAX_TASK_COUNT} tasks`;
const TIME_LIMIT_MESSAGE = `Choose no limit, or from ${MIN_TIME_LIMIT_MIN} to ${MAX_TIME_LIMIT_MIN} minutes`;
const VARIANT_COUNT_MESSAGE = `Choose from 1 to ${MAX_VARIANT_COUNT} variants`;

function removeDuplicates<Item>(items: Item[]): Item[] {
  return [...new Set(items)];
}

export const testStateSchema = z.enum(['draft', 'open', 'closed']);
export type TestState = z.infer<typeof testStateSchema>;

export const taskCountSchema = z
  .int(TASK_COUNT_MESSAGE)
  .min(MIN_TASK_COUNT, TASK_COUNT_MESSAGE)
  .max(MAX_TASK_COUNT, TASK_COUNT_MESSAGE);

/** The fields of the test form. */
export const testSettingsSchema = z.object({
  title: titleSchema,
  topics: z.array(topicIdSchema).min(1, 'Choose at least one topic').overwrite(removeDuplicates),
  langs: z.array(langSchema).min(1, 'Choose at least one language').overwrite(removeDuplicates),
  count: taskCountSchema,
  timeLimitMin: z
    .int(TIME_LIMIT_MESSAGE)
    .max(MAX_TIME_LIMIT_MIN, TIME_LIMIT_MESSAGE)
    .refine(minutes => minutes === 0 || minutes >= MIN_TIME_LIMIT_MIN, TIME_LIMIT_MESSAGE),
  shuffle: z.boolean(),
  difficulty: difficultyFilterSchema,
  openUntil: timestampSchema.nullable(),
});
export type TestSettings = z.infer<typeof testSettingsSchema>;

export const testCreationSchema = testSettingsSchema.extend({
  /** Makes a retry safe: a second request with this ID edits the test that the first created. */
  id: z.uuid().toLowerCase().optional(),
  difficulty: testSettingsSchema.shape.difficulty.default('mixed'),
  openUntil: testSettingsSchema.shape.openUntil.default(null),
});
export type TestCreation = z.input<typeof testCreationSchema>;
export type ParsedTestCreation = z.output<typeof testCreationSchema>;

export const testUpdateSchema = testSettingsSchema.extend({ state: testStateSchema }).partial();
export type TestUpdate = z.infer<typeof testUpdateSchema>;

/** A test as its owner sees it. */
export const testSchema = testSettingsSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  seed: z.int(),
  joinCode: z.string(),
  state: testStateSchema,
  createdAt: timestampSchema,
  closesAt: z.iso.datetime().nullable(),
  submittedCount: z.int(),
  /** Participants who have not submitted and still have time. */
  workingCount: z.int(),
  /** From 0 to 100, unrounded; null until the first submission. */
  averagePercent: z.number().nullable(),
});
export type Test = z.infer<typeof testSchema>;

export const testListSchema = z.object({ tests: z.array(testSchema) });
export type TestList = z.infer<typeof testListSchema>;

/** What anyone who holds the join code sees. */
export const testPreviewSchema = testSchema.pick({
  id: true,
  title: true,
  topics: true,
  langs: true,
  count: true,
  timeLimitMin: true,
  openUntil: true,
  state: true,
});
export type TestPreview = z.infer<typeof testPreviewSchema>;

export const variantQuerySchema = z.object({
  variantCount: z.coerce
    .number(VARIANT_COUNT_MESSAGE)
    .int(VARIANT_COUNT_MESSAGE)
    .min(1, VARIANT_COUNT_MESSAGE)
    .max(MAX_VARIANT_COUNT, VARIANT_COUNT_MESSAGE)
    .default(1),
});

export const variantListSchema = z.object({
  variants: z.array(z.object({ tasks: z.array(generatedTaskSchema) })),
});
export type VariantList = z.infer<typeof variantListSchema>;
