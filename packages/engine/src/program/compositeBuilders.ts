import { assignValue, createForLoop, declareVariable, printInline, printValues } from './builders';
import type { Statement } from './tree';

/** Swaps two variables or elements through the new variable `temporary`. */
export function swapValues(first: string, second: string, temporary = 't'): Statement[] {
  return [
    declareVariable(temporary, first),
    assignValue(first, '=', second),
    assignValue(second, '=', temporary),
  ];
}

/** Prints the elements of array `name` separated by spaces, without ending the line. */
export function printArray(name: string, counter = 'i'): Statement {
  return createForLoop({ counter, start: 0, end: `len(${name})` }, [
    printInline(`${name}[${counter}]`),
  ]);
}

/** Prints matrix `name`, one row per line, with the counters `i` and `j`. */
export function printMatrix(name: string): Statement {
  return createForLoop({ counter: 'i', start: 0, end: `len(${name})` }, [
    createForLoop({ counter: 'j', start: 0, end: `len(${name}[0])` }, [
      printInline(`${name}[i][j]`),
    ]),
    printValues(),
  ]);
}
