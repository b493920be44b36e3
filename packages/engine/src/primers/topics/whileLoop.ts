import { assignValue, createWhileLoop, declareVariable, printValues } from '../../program/builders';
import type { PrimerDefinition } from '../primer';

export const whileLoopPrimer: PrimerDefinition = {
  points: [
    {
      title: 'Test, run, test again',
      text: 'A `while` loop repeats its body for as long as its test is true. If the test is false from the start, the body never runs.',
    },
    {
      title: 'A pass is not cut short',
      text: 'The test is checked only at the top of the loop. If it turns false halfway through the body, the rest of the body still runs.',
    },
    {
      title: 'Keep a table',
      text: 'Write down every variable after each pass. When the loop ends, they hold the values that made the test false.',
    },
  ],
  exampleProgram: [
    declareVariable('x', 3),
    declareVariable('k', 0),
    createWhileLoop('x < 20', [assignValue('x', '*=', 2), assignValue('k', '+=', 1)]),
    printValues('x', 'k'),
  ],
  solution:
    '`x` doubles to 6, 12 and 24, and `k` counts those three passes. `24 < 20` is false, so the program prints 24 3.',
};
