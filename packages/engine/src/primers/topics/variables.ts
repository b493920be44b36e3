import { declareVariable, printValues } from '../../program/builders';
import { swapValues } from '../../program/compositeBuilders';
import type { PrimerDefinition } from '../primer';

const SHORT_UPDATE =
  '`s = s + 3` is not an equation: it makes `s` bigger by 3. `s += 3` is a short way to write it.';

export const variablesPrimer: PrimerDefinition = {
  points: [
    {
      title: 'Values move right to left',
      text: '`a {assign} b + 1` works out the right side, then stores that number in `a`. If `b` changes later, `a` stays as it is.',
    },
    {
      title: 'A variable can update itself',
      text: {
        py: SHORT_UPDATE,
        cpp: SHORT_UPDATE,
        java: SHORT_UPDATE,
        pas: '`s := s + 3` is not an equation: it takes the value of `s`, adds 3 and stores the result back in `s`.',
      },
    },
    {
      title: 'The old value is lost',
      text: 'A variable holds one value at a time. `a {assign} b` followed by `b {assign} a` does not swap them: both end up with the value of `b`. To swap, save `a` in a third variable first.',
    },
  ],
  exampleProgram: [
    declareVariable('a', 3),
    declareVariable('b', 8),
    ...swapValues('a', 'b'),
    printValues('a', 'b'),
  ],
  solution: '`t` keeps the 3 while `a` becomes 8. Then `b` takes the 3, so the program prints 8 3.',
};
