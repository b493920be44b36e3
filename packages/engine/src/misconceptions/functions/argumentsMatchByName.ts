import { getFunction } from '../../program/traversal';
import type { ExpressionOf, Program } from '../../program/tree';
import type { Explanation, Misconception } from '../misconception';
import type { RecordedStep } from '../recordSteps';
import { printRecordedValue, quoteExpression } from '../shared/quoting';
import { listExpressionMisreadings } from '../shared/targetMisreadings';

type Call = ExpressionOf<'call'>;

function listParameterNames(program: Program, call: Call): string[] {
  return getFunction(program, call.name).parameters.map(({ name }) => name);
}

/** Returns whether the arguments of `call` are the names of its parameters, in another order. */
function hasPermutedArguments(program: Program, call: Call): boolean {
  const argumentNames = call.args.map(argument =>
    argument.kind === 'variable' ? argument.name : null
  );
  const parameterNames = listParameterNames(program, call);
  return (
    parameterNames.every(name => argumentNames.includes(name)) &&
    parameterNames.some((name, index) => name !== argumentNames[index])
  );
}

function explainOrder(program: Program, call: Call, step: RecordedStep): Explanation | null {
  if (step.call !== call) {
    return null;
  }
  const parameterNames = listParameterNames(program, call);
  const bindings = call.args.map(
    (argument, index) => `\`${parameterNames[index]}\` is ${printRecordedValue(argument, step)}`
  );
  return {
    statement: step.statement,
    premise: `the arguments of ${quoteExpression(call, step)} are matched by name`,
    correction: `They are matched in order, so inside \`${call.name}\`, ${bindings.join(' and ')}.`,
  };
}

export const argumentsMatchByName: Misconception = {
  id: 'arguments-match-by-name',
  title: 'Arguments matched by name',
  classSummary: 'matched arguments by name instead of order',
  listMisreadings: ({ program }, { expressions }) =>
    listExpressionMisreadings(program, {
      targets: expressions
        .filter(expression => expression.kind === 'call')
        .filter(call => hasPermutedArguments(program, call)),
      rewriteTarget: call => ({
        ...call,
        args: listParameterNames(program, call).map(name => ({ kind: 'variable', name })),
      }),
      explainStep: (call, step) => explainOrder(program, call, step),
    }),
};
