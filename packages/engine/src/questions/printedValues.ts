import { flattenBlock, listFunctions } from '../program/traversal';
import type { Expression, Program, StatementOf, ValueType } from '../program/tree';
import { getExpressionType, getScope } from '../program/valueTypes';

interface PrintedValue {
  statement: StatementOf<'output'>;
  expression: Expression;
  type: ValueType;
}

/** Returns every value that `program` can print, whether or not a run reaches it. */
export function listPrintedValues(program: Program): PrintedValue[] {
  const printedValues: PrintedValue[] = [];
  for (const { name, body } of listFunctions(program)) {
    const scope = getScope(program, name);
    const outputs = flattenBlock(body).filter(statement => statement.kind === 'output');
    for (const statement of outputs) {
      for (const expression of statement.values) {
        printedValues.push({ statement, expression, type: getExpressionType(expression, scope) });
      }
    }
  }
  return printedValues;
}
