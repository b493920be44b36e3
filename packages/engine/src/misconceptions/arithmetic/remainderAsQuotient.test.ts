import { expect, it } from 'vitest';
import { listDiagnoses } from '../../../test/listDiagnoses';
import { printValues } from '../../templates/authoring';
import { remainderAsQuotient } from './remainderAsQuotient';

it('misreads each operator alone, then both', () => {
  expect(listDiagnoses(remainderAsQuotient, [printValues('17 % 5', '17 // 5')], 'pas')).toEqual([
    '2: 3 3 is what you get if `17 mod 5` is read as the quotient, 3. `mod` gives the remainder, 2.',
    '2: 2 2 is what you get if `17 div 5` is read as the remainder, 2. `div` gives the quotient, 3.',
    '2: 3 2 is what you get if `div` and `mod` change places. `17 mod 5` is the remainder, 2.',
  ]);
});
