import {
  ALL_LANGUAGES,
  diagnoseAnswer,
  generateTask,
  getPrimer,
  listMisconceptionAnswers,
  traceTask,
} from '@dry-run/engine';
import { expect, it } from 'vitest';

import { findMisreadStep } from './tracePosition';

it.each(ALL_LANGUAGES)('finds the loop exit for an extra iteration in %s', lang => {
  const task = generateTask({ templateId: 'for-loop/sum-of-terms', lang, seed: 1 });
  const { answer } = listMisconceptionAnswers(task).find(({ id }) => id === 'loop-extra-iteration');
  const diagnosis = diagnoseAnswer(task, answer);
  const trace = traceTask(task);

  const { stepIndex } = findMisreadStep(trace, diagnosis);

  expect(stepIndex).toBe(
    trace.runs[0].steps.findLastIndex(step => step.lines.first === diagnosis.line)
  );
});

it('finds the first execution of the line when the explanation quotes no step', () => {
  const { trace } = getPrimer('for-loop', 'py');

  expect(findMisreadStep(trace, { line: 3, explanation: '' })).toEqual({
    runIndex: 0,
    stepIndex: 2,
  });
});

it('searches later runs for a line that the first run skips', () => {
  const [run] = getPrimer('for-loop', 'py').trace.runs;
  const trace = { runs: [{ ...run, steps: run.steps.slice(0, 2) }, run] };

  expect(findMisreadStep(trace, { line: 3, explanation: '' })).toEqual({
    runIndex: 1,
    stepIndex: 2,
  });
});

it('returns null for a line that never runs', () => {
  const { trace } = getPrimer('conditions', 'py');

  expect(findMisreadStep(trace, { line: 3, explanation: '' })).toBeNull();
});
