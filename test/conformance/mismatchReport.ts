import { LANGUAGE_NAMES, type GeneratedTask } from '@dry-run/engine';
import { expect } from 'vitest';

export interface Mismatch {
  task: GeneratedTask;
  expected: string;
  actual: string;
}

function formatMismatch({ task, expected, actual }: Mismatch): string {
  return [
    `${task.templateId} in ${LANGUAGE_NAMES[task.lang]}, seed ${task.seed}`,
    ...task.code.split('\n').map((line, index) => `${String(index + 1).padStart(3)} | ${line}`),
    task.question,
    `expected: ${expected}`,
    `actual:   ${actual}`,
  ].join('\n');
}

/** Fails the test with the number of `mismatches`, and one of each template in full. */
export function expectNoMismatches(mismatches: Mismatch[]): void {
  if (mismatches.length > 0) {
    const examples = new Map(mismatches.map(mismatch => [mismatch.task.templateId, mismatch]));
    const summary = `${mismatches.length} mismatches in ${examples.size} templates`;
    expect.fail([summary, ...[...examples.values()].map(formatMismatch)].join('\n\n'));
  }
}
