import type { TaskInstance } from '../../generator/taskInstance';
import { getStatementLines } from '../../printers/listingWriter';
import { printExpression } from '../../printers/printExpression';
import type { Expression, Statement } from '../../program/tree';
import { getExpressionType } from '../../program/valueTypes';
import { printValue, printWithValues } from '../../trace/stepText';
import type { RecordedStep } from '../recordSteps';

/** Quotes a simple statement as the listing spells it, on one line and without its semicolon. */
export function quoteStatement(statement: Statement, { listing }: TaskInstance): string {
  const { first, last } = getStatementLines(listing, statement);
  const lines = listing.code.split('\n').slice(first - 1, last);
  const code = lines.map(line => line.trim()).join(' ');
  return `\`${code.replace(/;$/, '')}\``;
}

/** "`x < n`" */
export function quoteExpression(expression: Expression, step: RecordedStep): string {
  return `\`${printExpression(expression, step)}\``;
}

/** "`7 < 9`" */
export function quoteWithValues(expression: Expression, step: RecordedStep): string {
  return `\`${printWithValues(expression, step)}\``;
}

/** Keeps a variable or a call, which would otherwise be filled in as just `True`. */
function quoteCondition(condition: Expression, step: RecordedStep): string {
  if (condition.kind === 'call') {
    const argumentTexts = condition.args.map(argument => printWithValues(argument, step));
    return `\`${condition.name}(${argumentTexts.join(', ')})\``;
  }
  return condition.kind === 'variable'
    ? quoteExpression(condition, step)
    : quoteWithValues(condition, step);
}

/** "`7 < 9` is true" */
export function describeCondition(condition: Expression, step: RecordedStep): string {
  return `${quoteCondition(condition, step)} is ${step.values.get(condition) === true}`;
}

/** Returns the value that `expression` had in `step`, as source code spells it. */
export function printRecordedValue(expression: Expression, step: RecordedStep): string {
  const type = getExpressionType(expression, step.scope);
  return printValue(step.values.get(expression) ?? '', type, step.syntax);
}
