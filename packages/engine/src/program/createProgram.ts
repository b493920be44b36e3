import { inferTypes } from './inferTypes';
import { MAIN_NAME, type Program, type ProgramItem, type ProgramTree } from './tree';

/** Sorts `items` into globals, functions and the main program, and infers their types. */
export function createProgram(items: ProgramItem[]): Program {
  const body = items.filter(item => item.kind !== 'global' && item.kind !== 'function');
  const tree: ProgramTree = {
    globals: items.filter(item => item.kind === 'global').map(item => item.declaration),
    functions: items.filter(item => item.kind === 'function'),
    main: { kind: 'function', name: MAIN_NAME, parameters: [], body },
  };
  return { ...tree, scopes: inferTypes(tree) };
}
