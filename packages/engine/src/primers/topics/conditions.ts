import { createLadder, declareVariable, printValues } from '../../program/builders';
import type { PrimerDefinition } from '../primer';

export const conditionsPrimer: PrimerDefinition = {
  points: [
    {
      title: 'A test is true or false',
      text: '`{equal}` means “equal to” and `{notEqual}` means “not equal to”. Take care with equal values: `3 < 3` is false, but `3 <= 3` is true.',
    },
    {
      title: 'Only one branch runs',
      text: 'In a chain of `if` and `{elseIf}`, the first true test wins and the rest are skipped. The last `else` runs only if none was true. A separate `if` starts a new chain.',
    },
    {
      title: 'Tests can be joined',
      text: '`{and}` is true only when both sides are true. `{or}` is true when at least one side is.',
    },
  ],
  exampleProgram: [
    declareVariable('x', 7),
    createLadder([
      ['x > 9', [printValues('"A"')]],
      ['x > 5', [printValues('"B"')]],
      ['x > 1', [printValues('"C"')]],
    ]),
  ],
  solution:
    '`7 > 9` is false and `7 > 5` is true. `7 > 1` would be true too, but it is never tested. The program prints only B.',
};
