import { declareVariable, defineFunction, printValues, returnValue } from '../../program/builders';
import type { PrimerDefinition } from '../primer';

const RETURN_STATEMENT =
  '`return` ends the function at once, even inside a loop. The program carries on where the call was, with the returned value in its place.';
const SHARED_ARRAYS =
  'Giving a number parameter a new value changes nothing outside the function. An array is shared, so a change to its cells is seen outside too.';

export const functionsPrimer: PrimerDefinition = {
  points: [
    {
      title: 'Order matters, names do not',
      text: 'A function runs only when it is called. In `f(b, a)`, the value of `b` goes to the first parameter and the value of `a` to the second, whatever they are named.',
    },
    {
      title: 'The result replaces the call',
      text: {
        py: RETURN_STATEMENT,
        cpp: RETURN_STATEMENT,
        java: RETURN_STATEMENT,
        pas: 'Inside `f`, `f := 5` sets the result, and `exit(5)` also ends the function at once. The program carries on where the call was, with the result in its place.',
      },
    },
    {
      title: 'Know what it can change',
      text: {
        py: 'Giving a parameter a new value changes nothing outside the function. A list is shared, so a change to its cells is seen outside too.',
        cpp: SHARED_ARRAYS,
        java: SHARED_ARRAYS,
        pas: 'A parameter is a copy, even of a whole array, so changing it changes nothing outside. Only a parameter marked `var` is shared.',
      },
    },
  ],
  exampleProgram: [
    defineFunction('f', ['a', 'b'], [returnValue('a * 10 + b')]),
    declareVariable('a', 2),
    declareVariable('b', 5),
    printValues('f(b, a)'),
  ],
  solution: 'The call is `f(5, 2)`, so inside `f`, `a` is 5 and `b` is 2. `5 * 10 + 2` is 52.',
};
