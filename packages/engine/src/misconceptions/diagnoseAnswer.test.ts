import { expect, it } from 'vitest';
import { generateTask } from '../generator/generateTask';
import { createDiagnoser, diagnoseAnswer } from './diagnoseAnswer';
import { describeMisconception } from './registry';

const task = Array.from({ length: 100 }, (_, seed) =>
  generateTask({ templateId: 'math/quotient-or-remainder', lang: 'py', seed })
).find(({ code }) => code === 'print(-7 // 2)');

it('matches an answer as a learner types it', () => {
  expect(diagnoseAnswer(task, ' \u22123,5 ')).toMatchObject({
    misconceptionId: 'integer-division-keeps-fraction',
    line: 1,
  });
});

it.each(['-4', '99', ''])('gives no diagnosis for "%s"', given => {
  expect(diagnoseAnswer(task, given)).toBeNull();
});

it('gives no diagnosis for a task whose listing is outdated', () => {
  expect(diagnoseAnswer({ ...task, code: 'print(1)' }, '-3')).toBeNull();
});

it('gives the same diagnoses when the misreadings were run in advance', () => {
  const answers = ['-3', '-3.5', '-4', '99', '', '-3'];

  expect(answers.map(createDiagnoser(task))).toEqual(
    answers.map(given => diagnoseAnswer(task, given))
  );
});

it('describes the misconception of a diagnosis', () => {
  const { misconceptionId, title } = diagnoseAnswer(task, '-3');
  expect(describeMisconception(misconceptionId)).toEqual({
    title,
    classSummary: 'rounded a negative division the wrong way',
  });
});

it('describes no unknown misconception', () => {
  expect(describeMisconception('none')).toBeNull();
});
