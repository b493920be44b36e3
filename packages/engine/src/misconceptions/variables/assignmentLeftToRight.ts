import type { TaskInstance } from '../../generator/taskInstance';
import type { Statement } from '../../program/tree';
import type { Explanation, Misconception } from '../misconception';
import { filterSteps, type RecordedStep } from '../recordSteps';
import { isCopyAssignment, type CopyAssignment } from '../shared/programQueries';
import { printRecordedValue, quoteExpression, quoteStatement } from '../shared/quoting';
import { listStatementMisreadings } from '../shared/targetMisreadings';

/** Leaves out a copy of a `for` counter, since assigning a counter has no single meaning. */
function listReversibleCopies(statements: Statement[]): CopyAssignment[] {
  return statements
    .filter(isCopyAssignment)
    .filter(
      ({ value }) => !statements.some(loop => loop.kind === 'for' && loop.counter === value.name)
    );
}

function explainDirection(
  instance: TaskInstance,
  assignment: CopyAssignment,
  steps: RecordedStep[]
): Explanation | null {
  const step = filterSteps(steps, assignment).find(
    ({ result, write }) => result !== write?.previousValue
  );
  if (step === undefined) {
    return null;
  }
  const target = quoteExpression(assignment.target, step);
  const source = quoteExpression(assignment.value, step);
  return {
    statement: assignment,
    premise: `${quoteStatement(assignment, instance)} copies ${target} into ${source}`,
    correction: `An assignment copies from right to left, so here ${target} becomes ${printRecordedValue(assignment.value, step)}.`,
  };
}

export const assignmentLeftToRight: Misconception = {
  id: 'assignment-left-to-right',
  title: 'Assignment copied the wrong way',
  classSummary: 'copied an assignment from left to right',
  listMisreadings: (instance, { statements }) =>
    listStatementMisreadings(instance.program, {
      targets: listReversibleCopies(statements),
      rewriteTarget: copy => ({ ...copy, target: copy.value, value: copy.target }),
      explainTarget: (copy, steps) => explainDirection(instance, copy, steps),
    }),
};
