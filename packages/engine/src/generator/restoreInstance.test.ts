import { expect, it } from 'vitest';
import { generateTask } from './generateTask';
import { restoreInstance } from './restoreInstance';

const task = generateTask({ templateId: 'math/rotate-digits', lang: 'py', seed: 1 });

it('restores a stored task', () => {
  expect(restoreInstance(JSON.parse(JSON.stringify(task))).listing.code).toBe(task.code);
});

it.each([
  { templateId: 'math/none' },
  { code: 'print(1)' },
  { expected: '0' },
  { params: {} },
  { params: { digits: 5 } },
])('returns null for a task stored with %j', fields => {
  expect(restoreInstance({ ...task, ...fields })).toBeNull();
});
