// Column types for the query builder. Constraints and indexes are declared in migrations/.
import type { AccountRating, AnswersByTaskId, Submission } from '@dry-run/domain';
import { difficultyFilterSchema } from '@dry-run/domain';
import type { DifficultyFilter, GeneratedTask, Lang, TopicId } from '@dry-run/engine';
import {
  bigint,
  boolean,
  customType,
  integer,
  json,
  jsonb,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

const WITH_TIME_ZONE = { withTimezone: true };

const difficultyFilter = customType<{ data: DifficultyFilter; driverData: string }>({
  dataType: () => 'text',
  toDriver: String,
  fromDriver: value => difficultyFilterSchema.parse(value === 'mixed' ? value : Number(value)),
});

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull(),
  createdAt: timestamp('created_at', WITH_TIME_ZONE).notNull(),
});

export const signInCodes = pgTable('sign_in_codes', {
  id: bigint('id', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  emailHash: text('email_hash').notNull(),
  codeHash: text('code_hash'),
  requestedAt: timestamp('requested_at', WITH_TIME_ZONE).notNull(),
  tryCount: integer('try_count').notNull().default(0),
  isUsed: boolean('is_used').notNull().default(false),
});

export const sessions = pgTable('sessions', {
  tokenHash: text('token_hash').primaryKey(),
  userId: uuid('user_id').notNull(),
  lastUsedAt: timestamp('last_used_at', WITH_TIME_ZONE).notNull(),
});

export const tests = pgTable('tests', {
  id: uuid('id').primaryKey(),
  sequenceNumber: bigint('sequence_number', { mode: 'number' }).generatedAlwaysAsIdentity(),
  ownerId: uuid('owner_id').notNull(),
  title: text('title').notNull(),
  topics: text('topics').array().$type<TopicId[]>().notNull(),
  langs: text('langs').array().$type<Lang[]>().notNull(),
  difficulty: difficultyFilter('difficulty').notNull(),
  count: integer('count').notNull(),
  timeLimitMin: integer('time_limit_min').notNull(),
  shuffle: boolean('shuffle').notNull(),
  seed: bigint('seed', { mode: 'number' }).notNull(),
  variantKey: uuid('variant_key').notNull().defaultRandom(),
  joinCode: text('join_code').notNull(),
  tasks: json('tasks').$type<GeneratedTask[]>().notNull(),
  createdAt: timestamp('created_at', WITH_TIME_ZONE).notNull(),
  publishedAt: timestamp('published_at', WITH_TIME_ZONE),
  openUntil: timestamp('open_until', WITH_TIME_ZONE),
  lastStartedAt: timestamp('last_started_at', WITH_TIME_ZONE),
  closesAt: timestamp('closes_at', WITH_TIME_ZONE),
  /** Despite the column's name, an automatic closing sets it too. */
  isClosingFinal: boolean('is_closed_by_owner').notNull(),
});

export const paperVariants = pgTable('paper_variants', {
  testId: uuid('test_id').notNull(),
  variantIndex: integer('variant_index').notNull(),
  tasks: json('tasks').$type<GeneratedTask[]>().notNull(),
});

export const participations = pgTable('participations', {
  id: uuid('id').primaryKey(),
  sequenceNumber: bigint('sequence_number', { mode: 'number' }).generatedAlwaysAsIdentity(),
  testId: uuid('test_id').notNull(),
  userId: uuid('user_id').notNull(),
  displayName: text('display_name').notNull(),
  startedAt: timestamp('started_at', WITH_TIME_ZONE).notNull(),
  tasks: json('tasks').$type<GeneratedTask[]>().notNull(),
  savedAnswers: jsonb('saved_answers').$type<AnswersByTaskId>().notNull(),
  savedRevision: integer('saved_revision').notNull(),
  submission: jsonb('submission').$type<Submission>(),
  /** True while `submission` lacks its `misconceptionId` values. */
  isDiagnosisPending: boolean('is_diagnosis_pending').notNull().default(false),
  /** PostgreSQL generates it from `submission`. */
  score: integer('score'),
});

export const ratings = pgTable('ratings', {
  userId: uuid('user_id').primaryKey(),
  topicRatings: jsonb('topic_ratings').$type<AccountRating['ratings']>().notNull(),
  devices: jsonb('devices').$type<AccountRating['devices']>().notNull(),
  resetAt: timestamp('reset_at', WITH_TIME_ZONE),
});
