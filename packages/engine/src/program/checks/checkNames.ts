import { ProgramError } from '../programError';
import type { FunctionDefinition, Program } from '../tree';
import { getScope } from '../valueTypes';

/** Keywords that could pass for a variable, and the library names that listings use. */
const RESERVED_NAMES = new Set(
  `abs and array as auto begin bool boolean break byte case char cin class const continue cout def
  default del delete div do double downto elif else end endl exit false file final float for from
  function global goto high if in input int integer is label len length long longint main math max
  min mod new nil not of or pass print procedure program range readln real record repeat return set
  shl short shr static std string switch then this to true try type unit until uses var void while
  with write writeln xor`.split(/\s+/)
);

/** Rejects a name that one of the four languages cannot use. */
export function checkNames(definition: FunctionDefinition, program: Program): void {
  const { variables, globals } = getScope(program, definition.name);
  const variableNames = new Set([...globals.keys(), ...variables.keys()]);
  const usedNames = new Set<string>();
  for (const name of [...program.functions.map(callee => callee.name), ...variableNames]) {
    const lowerCaseName = name.toLowerCase();
    if (!/^[a-z][a-zA-Z0-9]*$/.test(name) || RESERVED_NAMES.has(lowerCaseName)) {
      throw new ProgramError(`name "${name}" is reserved or is not in camelCase`);
    }
    if (usedNames.has(lowerCaseName)) {
      throw new ProgramError(`name "${name}" collides with another name; Pascal ignores case`);
    }
    usedNames.add(lowerCaseName);
  }
}
