import {
  assignValue,
  createBranch,
  createForLoop,
  declareArray,
  declareVariable,
  printValues,
} from '../../program/builders';
import type { PrimerDefinition } from '../primer';

function describeLength(lengthCode: string): string {
  return `\`${lengthCode}\` is the number of values. The last index is one less than that: four values have the indexes 0, 1, 2 and 3.`;
}

export const arraysPrimer: PrimerDefinition = {
  points: [
    {
      title: 'Indexes start at 0',
      text: 'An array, or list, is a row of numbered cells. If `a` holds 4, 9, 2, 7, then in these tasks `a[0]` is 4 and `a[1]` is 9.',
    },
    {
      title: 'Find the last index',
      text: {
        py: describeLength('len(a)'),
        cpp: '`int a[N]` has `N` cells, so its last index is `N - 1`: four values have the indexes 0, 1, 2 and 3.',
        java: describeLength('a.length'),
        pas: '`array[0..3]` has four cells, with the indexes 0, 1, 2 and 3. Then `length(a)` is 4, and `high(a)`, the last index, is 3.',
      },
    },
    {
      title: 'An index is not a value',
      text: '`i` says which cell, and `a[i]` is what is in it. `a[i + 1]` is the next cell, but `a[i] + 1` is this cell’s value plus 1.',
    },
  ],
  exampleProgram: [
    declareArray('a', [4, 9, 2, 7]),
    declareVariable('m', 'a[0]'),
    createForLoop({ counter: 'i', start: 1, end: 'len(a)' }, [
      createBranch('a[i] > m', [assignValue('m', '=', 'a[i]')]),
    ]),
    printValues('m'),
  ],
  solution:
    '`m` holds the largest value so far. It starts at 4 and becomes 9. Neither 2 nor 7 is larger, so it stays 9.',
};
