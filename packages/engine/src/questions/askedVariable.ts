import { ProgramError } from '../program/programError';
import { MAIN_NAME, type Program, type ValueType } from '../program/tree';
import { getScope, getVariableType } from '../program/valueTypes';

/** Returns the type of a variable that a question names, if all four languages agree on it. */
export function getAskedVariableType(name: string, program: Program): ValueType {
  const isTopLevel = [...program.globals, ...program.main.body].some(
    statement => 'name' in statement && statement.name === name
  );
  if (!isTopLevel) {
    throw new ProgramError(`the question's variable "${name}" must be declared at the top level`);
  }
  const type = getVariableType(name, getScope(program, MAIN_NAME));
  if (type === 'boolean') {
    throw new ProgramError(`Boolean "${name}" is both 1 and true in C++; print it instead`);
  }
  return type;
}
