import { diagnoseAnswer, generateTaskSet } from '@dry-run/engine';
import { expect, it } from 'vitest';

import { generatedTaskSchema } from './task';

const [task] = generateTaskSet({
  topics: ['math'],
  langs: ['py'],
  difficulty: 1,
  count: 5,
  seed: 1,
});

it.each(['questionKind', 'resultType'])('preserves a %s that a newer server added', field => {
  const newerTask = { ...task, [field]: 'added-later' };

  expect(generatedTaskSchema.parse(newerTask)).toEqual(newerTask);
});

it('gives no diagnosis for a task with an unknown questionKind', () => {
  const newerTask = generatedTaskSchema.parse({ ...task, questionKind: 'added-later' });

  expect(diagnoseAnswer(newerTask, '987654')).toBeNull();
});
