import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isAnswerCorrect } from '../grading/answerMatching';
import { listMisconceptionAnswers } from '../misconceptions/diagnoseAnswer';
import { findTemplate, TEMPLATES } from '../templates/catalogue';
import { generateTask } from './generateTask';
import { MAX_SEED } from './random';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const DIVISION_ID = 'math/quotient-or-remainder';

const taskRequests = fc.constantFrom(...TEMPLATES).chain(({ id, languages }) =>
  fc.record({
    templateId: fc.constant(id),
    lang: fc.constantFrom(...languages),
    seed: fc.nat(MAX_SEED),
  })
);

function generateTasks(templateId, seedCount) {
  return Array.from({ length: seedCount }, (_, seed) =>
    generateTask({ templateId, lang: 'py', seed })
  );
}

describe('generateTask', () => {
  it('gives the same task for the same request', () => {
    const property = fc.property(taskRequests, request => {
      expect(generateTask(request)).toEqual(generateTask(request));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('stores the params from which the template renders and evaluates the task', () => {
    const property = fc.property(taskRequests, request => {
      const task = generateTask(request);
      const { render, evaluate } = findTemplate(task.templateId);
      expect(render[task.lang](task.params)).toBe(task.code);
      expect(isAnswerCorrect(task, evaluate(task.params, task.lang).output)).toBe(true);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('draws -7 divided by 2, which is -4 in Python and -3 in Java', () => {
    const pythonTask = generateTasks(DIVISION_ID, 100).find(
      ({ code }) => code === 'print(-7 // 2)'
    );
    const javaTask = generateTask({ ...pythonTask, lang: 'java' });
    expect([pythonTask.expected, javaTask.expected]).toEqual(['-4', '-3']);
  });

  it('offers a misconception answer when one lies on each side of the expected answer', () => {
    const tasksWithoutOne = generateTasks('for-loop/sum-of-terms', 50).filter(
      task => !listMisconceptionAnswers(task).some(({ answer }) => task.options.includes(answer))
    );
    expect(tasksWithoutOne).toEqual([]);
  });

  it.each([-1, 1.5, 2 ** 32, NaN])('rejects the seed %d', seed => {
    expect(() => generateTask({ templateId: DIVISION_ID, lang: 'py', seed })).toThrow(
      /seed must be/
    );
  });

  it('rejects an unknown templateId', () => {
    expect(() => generateTask({ templateId: 'math/none', lang: 'py', seed: 1 })).toThrow(
      /unknown templateId/
    );
  });

  it('rejects a lang that the template lacks', () => {
    const request = { templateId: 'recursion/linear-recurrence', lang: 'pas', seed: 1 };
    expect(() => generateTask(request)).toThrow(/does not support/);
  });
});
