import { createBranch, defineFunction, printValues, returnValue } from '../../program/builders';
import type { PrimerDefinition } from '../primer';

export const recursionPrimer: PrimerDefinition = {
  points: [
    {
      title: 'A function can call itself',
      text: 'To work out `f(n)`, it can ask for `f(n - 1)`. Each call has its own `n`, and waits until the call that it made has finished.',
    },
    {
      title: 'The base case stops it',
      text: 'A test such as `n {equal} 1` gives a result with no new call. That is the result of the deepest call, not yet of the first one.',
    },
    {
      title: 'Go down, then back up',
      text: 'List the calls down to the base case. Then fill in their results from the last to the first. Code after a call runs on the way back up.',
    },
  ],
  exampleProgram: [
    defineFunction(
      'f',
      ['n'],
      [createBranch('n == 1', [returnValue(1)]), returnValue('n * f(n - 1)')]
    ),
    printValues('f(3)'),
  ],
  solution:
    '`f(3)` waits for `f(2)`, which waits for `f(1)`. That gives 1, so `f(2)` is `2 * 1`, and `f(3)` is `3 * 2`, which is 6.',
};
