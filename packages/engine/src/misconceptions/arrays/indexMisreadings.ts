import type { TaskInstance } from '../../generator/taskInstance';
import { getStatementLines } from '../../printers/listingWriter';
import { createInteger } from '../../program/expressions';
import { mapOperands, mapProgram, replaceStatement } from '../../program/mapProgram';
import { flattenExpressions, getRootExpressions } from '../../program/traversal';
import type { Expression, ExpressionOf, Statement, StatementOf } from '../../program/tree';
import type { Explanation, Misreading, ProgramNodes } from '../misconception';
import { filterSteps, type RecordedStep } from '../recordSteps';
import { findFirstResult } from '../shared/findFirstResult';
import { quoteExpression } from '../shared/quoting';

/** One read of an element in a correct run. */
export interface ElementAccess {
  /** "`a[0][1]`" */
  code: string;
  indexes: number[];
  value: number;
}

export interface IndexRule {
  /** 1 to misread arrays and matrices, or 2 for matrices only. */
  minIndexCount: 1 | 2;
  rewriteIndexes: (indexes: Expression[]) => Expression[];
  premise: string;
  /** Returns null for an access that the misreading leaves unchanged. */
  describeAccess: (access: ElementAccess) => string | null;
}

function listElements(statement: Statement, rule: IndexRule): ExpressionOf<'element'>[] {
  return flattenExpressions(getRootExpressions(statement)).filter(node => isTarget(node, rule));
}

function isTarget(expression: Expression, rule: IndexRule): expression is ExpressionOf<'element'> {
  return expression.kind === 'element' && expression.indexes.length >= rule.minIndexCount;
}

function rewriteElement(expression: Expression, rule: IndexRule): Expression {
  return isTarget(expression, rule)
    ? { ...expression, indexes: rule.rewriteIndexes(expression.indexes) }
    : expression;
}

function rewriteNestedElements(expression: Expression, rule: IndexRule): Expression {
  const mapped = mapOperands(expression, operand => rewriteNestedElements(operand, rule));
  return rewriteElement(mapped, rule);
}

function getAccess(element: ExpressionOf<'element'>, step: RecordedStep): ElementAccess | null {
  const value = step.values.get(element);
  if (typeof value !== 'number') {
    return null;
  }
  const indexes = element.indexes.map(index => Number(step.values.get(index)));
  const code = quoteExpression({ ...element, indexes: indexes.map(createInteger) }, step);
  return { code, indexes, value };
}

function explainFirstAccess(steps: RecordedStep[], rule: IndexRule): Explanation | null {
  return findFirstResult(steps, step =>
    findFirstResult(listElements(step.statement, rule), element => {
      const access = getAccess(element, step);
      const correction = access && rule.describeAccess(access);
      return correction ? { statement: step.statement, premise: rule.premise, correction } : null;
    })
  );
}

function misreadOutput(
  { program, listing }: TaskInstance,
  output: StatementOf<'output'>,
  rule: IndexRule
): Misreading {
  const values = output.values.map(value => rewriteNestedElements(value, rule));
  const premise = `${rule.premise} on line ${getStatementLines(listing, output).first}`;
  return {
    program: replaceStatement(program, output, { ...output, values }),
    explain: steps => explainFirstAccess(filterSteps(steps, output), { ...rule, premise }),
  };
}

/**
 * Misreads the indexes of the whole program, then those of one output statement, as does a learner
 * who fills an array correctly and then looks up the wrong element.
 */
export function listIndexMisreadings(
  instance: TaskInstance,
  { statements, expressions }: ProgramNodes,
  rule: IndexRule
): Misreading[] {
  if (!expressions.some(expression => isTarget(expression, rule))) {
    return [];
  }
  const program = mapProgram(instance.program, {
    mapExpression: expression => rewriteElement(expression, rule),
  });
  const outputMisreadings = statements
    .filter(statement => statement.kind === 'output')
    .filter(output => listElements(output, rule).length > 0)
    .map(output => misreadOutput(instance, output, rule));
  return [{ program, explain: steps => explainFirstAccess(steps, rule) }, ...outputMisreadings];
}
