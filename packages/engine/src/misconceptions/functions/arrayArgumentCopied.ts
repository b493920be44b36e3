import type { Lang } from '../../task';
import type { Explanation, Misconception } from '../misconception';
import type { RecordedStep } from '../recordSteps';
import { quoteExpression } from '../shared/quoting';
import {
  findPassedArgument,
  listAssignedParameters,
  type AssignedParameter,
} from './passedArguments';

function explainSharing(
  lang: Lang,
  parameters: AssignedParameter[],
  steps: RecordedStep[]
): Explanation | null {
  const passedArgument = findPassedArgument(parameters, steps);
  if (passedArgument === null) {
    return null;
  }
  const { step, parameter, argument } = passedArgument;
  const { functionName, name } = parameter;
  const firstWrite = steps.find(
    ({ scope, write }) => scope.functionName === functionName && write?.name === name
  );
  if (firstWrite === undefined) {
    return null;
  }
  const { arrayTerm } = step.syntax;
  const original = quoteExpression(argument, step);
  const subject = lang === 'pas' ? `Because of \`var\`, \`${name}\`` : `\`${name}\``;
  return {
    statement: firstWrite.statement,
    premise: `\`${functionName}\` works on a copy of the ${arrayTerm} ${original}`,
    correction: `${subject} is just another name for ${original}, so storing ${Number(firstWrite.result)} in \`${name}\` changes ${original}.`,
  };
}

export const arrayArgumentCopied: Misconception = {
  id: 'array-argument-copied',
  title: 'Shared array read as a copy',
  classSummary: 'missed that a function changed the array',
  listMisreadings: ({ program, semantics, lang }) => {
    const parameters = listAssignedParameters(program).filter(
      parameter => parameter.isArray && !semantics.isArrayCopied(parameter)
    );
    if (parameters.length === 0) {
      return [];
    }
    return [
      {
        semantics: { isArrayCopied: () => true },
        explain: steps => explainSharing(lang, parameters, steps),
      },
    ];
  },
};
