import { ALL_LANGUAGES, DIFFICULTIES, TOPIC_IDS, type GeneratedTask } from '@dry-run/engine';
import { z } from 'zod';

export const langSchema = z.enum(ALL_LANGUAGES);
export const topicIdSchema = z.enum(TOPIC_IDS);
export const difficultySchema = z.literal(DIFFICULTIES);
export const difficultyFilterSchema = z.literal([...DIFFICULTIES, 'mixed']);

/** The only fields of a task that a student receives before the answers are revealed. */
export const studentTaskSchema = z.object({
  id: z.string(),
  topic: topicIdSchema,
  difficulty: difficultySchema,
  lang: langSchema,
  code: z.string(),
  question: z.string(),
  options: z.array(z.string()).optional(),
});
export type StudentTask = z.infer<typeof studentTaskSchema>;

export const generatedTaskSchema = studentTaskSchema.extend({
  templateId: z.string(),
  algorithm: z.string(),
  seed: z.number(),
  params: z.record(z.string(), z.union([z.number(), z.array(z.number())])),
  runnableSource: z.string(),
  // A newer server can add values. The app only compares these two, so it preserves any string.
  questionKind: z.string() as z.ZodType<GeneratedTask['questionKind']>,
  resultType: z.string() as z.ZodType<GeneratedTask['resultType']>,
  expected: z.string(),
}) satisfies z.ZodType<GeneratedTask>;

export const hiddenTasksSchema = z.object({
  isRevealed: z.literal(false),
  tasks: z.array(studentTaskSchema),
});

export const revealedTasksSchema = z.object({
  isRevealed: z.literal(true),
  tasks: z.array(generatedTaskSchema),
});

export type VisibleTasks = z.infer<typeof hiddenTasksSchema | typeof revealedTasksSchema>;
