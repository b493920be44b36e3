import type { Expression, FunctionDefinition, Parameter, Program } from '../../program/tree';
import { getScope, getVariableType } from '../../program/valueTypes';
import type { RecordedStep } from '../recordSteps';
import { findFirstResult } from '../shared/findFirstResult';
import { assignsAnyName, isAssignable } from '../shared/programQueries';

/** A parameter that its function assigns, or an element of which it assigns. */
export interface AssignedParameter extends Parameter {
  functionName: string;
  index: number;
  isArray: boolean;
}

interface PassedArgument {
  step: RecordedStep;
  parameter: AssignedParameter;
  argument: Expression;
}

function describeParameters(program: Program, definition: FunctionDefinition): AssignedParameter[] {
  const scope = getScope(program, definition.name);
  return definition.parameters.map(({ name, isVar }, index) => ({
    name,
    isVar,
    functionName: definition.name,
    index,
    isArray: typeof getVariableType(name, scope) === 'object',
  }));
}

export function listAssignedParameters(program: Program): AssignedParameter[] {
  return program.functions.flatMap(definition =>
    describeParameters(program, definition).filter(({ name }) =>
      assignsAnyName(definition.body, [name])
    )
  );
}

/** Returns the first variable or element that a call passes to one of `parameters`. */
export function findPassedArgument(
  parameters: AssignedParameter[],
  steps: RecordedStep[]
): PassedArgument | null {
  return findFirstResult(steps, step =>
    findFirstResult(parameters, parameter => {
      const { call } = step;
      const argument = call?.name === parameter.functionName ? call.args[parameter.index] : null;
      return argument && isAssignable(argument) ? { step, parameter, argument } : null;
    })
  );
}
