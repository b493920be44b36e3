import type { ProgramItem } from '../src/program/tree';
import {
  assignValue,
  callProcedure,
  declareArray,
  defineFunction,
  printValues,
} from '../src/templates/authoring';

/** Prints 9 if `parameter` shares its array argument, and 1 if it copies it. */
export function buildArrayUpdate(parameter: 'b' | 'var b'): ProgramItem[] {
  return [
    defineFunction('f', [parameter], [assignValue('b[0]', '=', 9)]),
    declareArray('a', [1]),
    callProcedure('f(a)'),
    printValues('a[0]'),
  ];
}
