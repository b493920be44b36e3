import type { Explanation, Misconception, Misreading } from '../misconception';
import type { RecordedStep } from '../recordSteps';
import { printRecordedValue, quoteExpression } from '../shared/quoting';
import { extendToOtherTargets } from '../shared/targetMisreadings';
import {
  findPassedArgument,
  listAssignedParameters,
  type AssignedParameter,
} from './passedArguments';

function explainCopy(parameters: AssignedParameter[], steps: RecordedStep[]): Explanation | null {
  const passedArgument = findPassedArgument(parameters, steps);
  if (passedArgument === null) {
    return null;
  }
  const { step, parameter, argument } = passedArgument;
  const callee = `\`${parameter.functionName}\``;
  const original = quoteExpression(argument, step);
  const explanation = {
    statement: step.statement,
    premise: `changing \`${parameter.name}\` inside ${callee} also changes ${original} outside it`,
    correction: parameter.isArray
      ? `Without \`var\`, ${callee} gets only a copy of the array, so ${original} does not change.`
      : `${callee} gets only a copy of the number, so the call leaves ${original} at ${printRecordedValue(argument, step)}.`,
  };
  return parameters.length > 1 ? extendToOtherTargets(explanation) : explanation;
}

function shareArguments(parameters: AssignedParameter[]): Misreading {
  const copiesScalarsBack = parameters.some(({ isArray }) => !isArray);
  return {
    semantics: parameters.some(({ isArray }) => isArray)
      ? { copiesScalarsBack, isArrayCopied: () => false }
      : { copiesScalarsBack },
    explain: steps => explainCopy(parameters, steps),
  };
}

/** Also covers an array without `var`, which Pascal copies as it does a number. */
export const numberArgumentShared: Misconception = {
  id: 'number-argument-shared',
  title: 'Copied argument read as shared',
  classSummary: 'missed that a function changed only its copy',
  listMisreadings: ({ program, semantics }) => {
    const parameters = listAssignedParameters(program);
    const numbers = parameters.filter(({ isArray }) => !isArray);
    const arrays = parameters.filter(
      parameter => parameter.isArray && semantics.isArrayCopied(parameter)
    );
    const groups = [numbers, arrays].filter(group => group.length > 0);
    return (groups.length > 1 ? [...groups, groups.flat()] : groups).map(shareArguments);
  },
};
