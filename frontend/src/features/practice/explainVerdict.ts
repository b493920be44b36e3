import { isAnswerCorrect, type GeneratedTask } from '@dry-run/engine';

import type { Verdict } from './practiceStore';

/** Commas, semicolons, quotes, brackets, and a full stop that is not a decimal point. */
const PUNCTUATION = /[,;'"‘’“”()[\]{}]|\.(?!\d)/g;

/** Returns what the learner reads under the verdict, with code between backticks. */
export function explainVerdict(
  task: GeneratedTask,
  { given, correct, diagnosis }: Verdict
): string {
  if (correct) {
    return '';
  }
  if (given === '') {
    return 'A skipped task counts as wrong. Step through it to see how it works.';
  }
  if (isAnswerCorrect(task, given.replace(PUNCTUATION, ' '))) {
    return 'Only the punctuation differs. Write the values alone, with spaces between them.';
  }
  if (isAnswerCorrect({ ...task, expected: task.expected.toLowerCase() }, given.toLowerCase())) {
    return 'Only the capital letters differ. Write each word exactly as it is printed.';
  }
  return diagnosis?.explanation ?? 'Step through the program to see where your answer differs.';
}
