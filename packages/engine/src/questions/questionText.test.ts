import { expect, it } from 'vitest';
import { formatQuestion, parseQuestion } from './questionText';

it.each([
  { answerHint: null, inputTable: null },
  { answerHint: 'Separate values with spaces.', inputTable: null },
  { answerHint: null, inputTable: { columns: ['x'], rows: [['3'], ['-4']] } },
  { answerHint: 'Write a number.', inputTable: { columns: ['s', 't'], rows: [['1', '-2']] } },
])('parses the formatted question with %j', parts => {
  const questionText = { prompt: 'What will be printed?', ...parts };
  expect(parseQuestion(formatQuestion(questionText))).toEqual(questionText);
});
