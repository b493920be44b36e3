import { declareVariable, printValues } from '../../program/builders';
import type { PrimerDefinition } from '../primer';

const C_FAMILY_DIVISION =
  'Between whole numbers, `/` drops the fraction: `17 / 5` is 3, and `-7 / 2` is -3. With a real number on either side, it keeps it: `17 / 5.0` is 3.4.';

export const mathPrimer: PrimerDefinition = {
  points: [
    {
      title: 'Multiply before you add',
      text: 'Brackets come first, then multiplying and dividing, then adding and subtracting. `2 + 3 * 4` is 14, but `(2 + 3) * 4` is 20.',
    },
    {
      title: 'There are two divisions',
      text: {
        py: '`//` rounds down to a whole number: `17 // 5` is 3, and `-7 // 2` is -4. A single `/` keeps the fraction: `17 / 5` is 3.4.',
        cpp: C_FAMILY_DIVISION,
        java: C_FAMILY_DIVISION,
        pas: '`div` drops the fraction: `17 div 5` is 3, and `-7 div 2` is -3. The sign `/` keeps it: `17 / 5` is 3.4.',
      },
    },
    {
      title: 'The remainder is what is left',
      text: '`17 {mod} 5` is 2, because three fives make 15 and 2 is left over. For a positive `n`, `n {mod} 10` is its last digit.',
    },
  ],
  exampleProgram: [
    declareVariable('n', 47),
    declareVariable('a', 'n // 10'),
    declareVariable('b', 'n % 10'),
    printValues('a + b * 2'),
  ],
  solution: '`47 {div} 10` is 4 and `47 {mod} 10` is 7. Multiply first, so `4 + 7 * 2` is 18.',
};
