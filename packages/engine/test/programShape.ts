import { getAssignedExpression } from '../src/program/expressions';

/** The keys of the program tree that only hold numbers, operators or the question's marker. */
const IGNORED_KEYS = new Set(['operator', 'cells', 'shape', 'step', 'isInclusive', 'isCounted']);

function normalizeNode(node) {
  switch (node?.kind) {
    case 'literal':
      return { kind: node.kind };
    case 'builtin':
      return { kind: node.kind, args: node.args };
    case 'assignment':
      return { kind: node.kind, target: node.target, value: getAssignedExpression(node) };
    default:
      return node;
  }
}

/** Returns equal strings for programs that differ only in their numbers, operators and names. */
export function getProgramShape({ globals, functions, main }) {
  const names = [];
  return JSON.stringify({ globals, functions, main }, (key, value) => {
    if (key !== 'name' && key !== 'counter') {
      return IGNORED_KEYS.has(key) ? undefined : normalizeNode(value);
    }
    if (!names.includes(value)) {
      names.push(value);
    }
    return names.indexOf(value);
  });
}
