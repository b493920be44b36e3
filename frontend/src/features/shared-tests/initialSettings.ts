import {
  MAX_TITLE_LENGTH,
  testSettingsSchema,
  type Test,
  type TestSettings,
} from '@dry-run/domain';
import type { Lang } from '@dry-run/engine';

export const DEFAULT_TIME_LIMIT_MIN = 20;

export function createDefaultSettings(langs: Lang[]): TestSettings {
  return {
    title: '',
    topics: [],
    langs,
    count: 10,
    timeLimitMin: DEFAULT_TIME_LIMIT_MIN,
    shuffle: true,
    difficulty: 'mixed',
    openUntil: null,
  };
}

/** Returns only the fields of `test` that the form edits. */
export function pickSettings(test: Test): TestSettings {
  return testSettingsSchema.parse(test);
}

/** Omits the source's `openUntil`, which may have passed. */
export function createDuplicateSettings(source: Test): TestSettings {
  const copyTitle = `${source.title} (copy)`;
  return {
    ...pickSettings(source),
    title: copyTitle.length <= MAX_TITLE_LENGTH ? copyTitle : source.title,
    openUntil: null,
  };
}
