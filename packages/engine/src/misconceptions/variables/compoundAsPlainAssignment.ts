import type { TaskInstance } from '../../generator/taskInstance';
import { getAssignedExpression } from '../../program/expressions';
import type { StatementOf } from '../../program/tree';
import type { Explanation, Misconception } from '../misconception';
import { filterSteps, type RecordedStep } from '../recordSteps';
import { quoteStatement, quoteWithValues } from '../shared/quoting';
import { listStatementMisreadings } from '../shared/targetMisreadings';

function explainAddition(
  instance: TaskInstance,
  assignment: StatementOf<'assignment'>,
  steps: RecordedStep[]
): Explanation | null {
  const step = filterSteps(steps, assignment).find(({ write }) => write?.previousValue !== 0);
  if (step === undefined) {
    return null;
  }
  const code = quoteStatement(assignment, instance);
  return {
    statement: assignment,
    premise: `${code} is read as ${code.replace('+=', '=')}`,
    correction: `\`+=\` adds to the old value: ${quoteWithValues(getAssignedExpression(assignment), step)} is ${Number(step.result)}.`,
  };
}

export const compoundAsPlainAssignment: Misconception = {
  id: 'compound-as-plain-assignment',
  title: '+= read as =',
  classSummary: 'read += as =',
  listMisreadings: (instance, { statements }) =>
    listStatementMisreadings(instance.program, {
      targets: statements
        .filter(statement => statement.kind === 'assignment')
        .filter(({ operator }) => operator === '+')
        // C++ and Java print `k += 1` as `k++`.
        .filter(assignment => quoteStatement(assignment, instance).includes('+=')),
      rewriteTarget: assignment => ({ ...assignment, operator: null }),
      explainTarget: (assignment, steps) => explainAddition(instance, assignment, steps),
    }),
};
