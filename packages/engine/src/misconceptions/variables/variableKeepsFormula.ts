import type { TaskInstance } from '../../generator/taskInstance';
import { mapProgram } from '../../program/mapProgram';
import { listCalls } from '../../program/traversal';
import type { Statement, StatementOf } from '../../program/tree';
import type { Explanation, Misconception, Misreading } from '../misconception';
import { filterSteps, type RecordedStep } from '../recordSteps';
import { assignsAnyName, listBlocks, listReadNames } from '../shared/programQueries';
import { printRecordedValue, quoteExpression, quoteStatement } from '../shared/quoting';

type Formula = StatementOf<'declaration'>;

/** Returns a new statement that stores the same expression in the same variable, or null. */
function extractFormula(statement: Statement): Formula | null {
  if (statement.kind === 'declaration') {
    return { kind: 'declaration', name: statement.name, value: statement.value };
  }
  if (statement.kind !== 'assignment' || statement.operator !== null) {
    return null;
  }
  const { target, value } = statement;
  return target.kind === 'variable' ? { kind: 'declaration', name: target.name, value } : null;
}

/** Returns the assignments to the formula's operands, until its own variable is assigned again. */
function listOperandUpdates(
  { name, value }: Formula,
  laterStatements: Statement[]
): StatementOf<'assignment'>[] {
  const operandNames = listReadNames(value);
  if (operandNames.length === 0 || operandNames.includes(name)) {
    return [];
  }
  const endIndex = laterStatements.findIndex(statement => assignsAnyName([statement], [name]));
  return (endIndex < 0 ? laterStatements : laterStatements.slice(0, endIndex))
    .filter(statement => statement.kind === 'assignment')
    .filter(({ target }) => operandNames.includes(target.name));
}

function listRecalculations(
  instance: TaskInstance,
  statement: Statement,
  laterStatements: Statement[]
): Misreading[] {
  const formula = extractFormula(statement);
  const updates = formula === null ? [] : listOperandUpdates(formula, laterStatements);
  const [firstUpdate] = updates;
  if (formula === null || firstUpdate === undefined || listCalls(statement).length > 0) {
    return [];
  }
  const program = mapProgram(instance.program, {
    mapStatement: (mapped, original) =>
      updates.some(update => update === original) ? [mapped, formula] : mapped,
  });
  const explain = (steps: RecordedStep[]): Explanation | null => {
    const [step] = filterSteps(steps, statement);
    if (step === undefined) {
      return null;
    }
    const variable = `\`${formula.name}\``;
    const value = printRecordedValue(formula.value, step);
    return {
      statement,
      premise: `${variable} is updated whenever ${quoteExpression(formula.value, step)} changes`,
      correction: `${quoteStatement(statement, instance)} stores only the value ${value}, so changing ${quoteExpression(firstUpdate.target, step)} later does not change ${variable}.`,
    };
  };
  return [{ program, explain }];
}

export const variableKeepsFormula: Misconception = {
  id: 'variable-keeps-formula',
  title: 'A variable holds a value, not a formula',
  classSummary: 'expected a variable to follow its formula',
  listMisreadings: instance =>
    listBlocks(instance.program).flatMap(block =>
      block.flatMap((statement, index) =>
        listRecalculations(instance, statement, block.slice(index + 1))
      )
    ),
};
