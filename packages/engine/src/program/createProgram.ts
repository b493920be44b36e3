import { inferTypes } from './inferTypes';
import { MAIN_NAME, type FunctionDefinition, type Program, type ProgramItem } from './tree';

/** Sorts `items` into globals, functions and the main program, and infers their types. */
export function createProgram(items: ProgramItem[]): Program {
  const globals = items.filter(item => item.kind === 'global').map(item => item.declaration);
  const functions = items.filter(item => item.kind === 'function');
  const body = items.filter(item => item.kind !== 'global' && item.kind !== 'function');
  const main: FunctionDefinition = { kind: 'function', name: MAIN_NAME, parameters: [], body };
  return { globals, functions, main, scopes: inferTypes({ globals, functions, main }) };
}
