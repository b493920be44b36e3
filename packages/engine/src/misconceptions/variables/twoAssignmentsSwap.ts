import type { TaskInstance } from '../../generator/taskInstance';
import { replaceStatement } from '../../program/mapProgram';
import type { Explanation, Misconception, Misreading } from '../misconception';
import { filterSteps, type RecordedStep } from '../recordSteps';
import {
  getExpressionKey,
  isCopyAssignment,
  listAdjacentPairs,
  type CopyAssignment,
} from '../shared/programQueries';
import { printRecordedValue, quoteExpression, quoteStatement } from '../shared/quoting';

/** No template can use this name, because it has an underscore. */
const TEMPORARY_NAME = 'previous_value';

function areMirrored(first: CopyAssignment, second: CopyAssignment): boolean {
  return (
    getExpressionKey(first.target) === getExpressionKey(second.value) &&
    getExpressionKey(first.value) === getExpressionKey(second.target)
  );
}

function createSwap(
  instance: TaskInstance,
  first: CopyAssignment,
  second: CopyAssignment
): Misreading {
  const programWithTemporary = replaceStatement(instance.program, first, [
    { kind: 'declaration', name: TEMPORARY_NAME, value: first.target },
    first,
  ]);
  const program = replaceStatement(programWithTemporary, second, {
    ...second,
    value: { kind: 'variable', name: TEMPORARY_NAME },
  });
  function explainSwap(steps: RecordedStep[]): Explanation | null {
    const [step] = filterSteps(steps, first);
    if (step === undefined) {
      return null;
    }
    return {
      statement: first,
      premise: `${quoteStatement(first, instance)} and ${quoteStatement(second, instance)} swap the two values`,
      correction: `The first one overwrites the old value of ${quoteExpression(first.target, step)}, so both end up as ${printRecordedValue(first.value, step)}.`,
    };
  }
  return { program, explain: explainSwap };
}

export const twoAssignmentsSwap: Misconception = {
  id: 'two-assignments-swap',
  title: 'Two assignments read as a swap',
  classSummary: 'read two assignments as a swap',
  listMisreadings: instance =>
    listAdjacentPairs(instance.program).flatMap(([first, second]) =>
      isCopyAssignment(first) && isCopyAssignment(second) && areMirrored(first, second)
        ? createSwap(instance, first, second)
        : []
    ),
};
