import { flattenBlock, getFunction, listCalls } from '../../program/traversal';
import type { FunctionDefinition, Program } from '../../program/tree';

function listCalleeNames({ body }: FunctionDefinition): string[] {
  return flattenBlock(body)
    .flatMap(listCalls)
    .map(({ name }) => name);
}

/** Returns the functions that call themselves, directly or through other functions. */
export function listRecursiveFunctions(program: Program): FunctionDefinition[] {
  return program.functions.filter(definition => {
    const reachableNames = new Set(listCalleeNames(definition));
    // Iterating a Set also visits the names that are added meanwhile.
    for (const name of reachableNames) {
      listCalleeNames(getFunction(program, name)).forEach(callee => reachableNames.add(callee));
    }
    return reachableNames.has(definition.name);
  });
}
