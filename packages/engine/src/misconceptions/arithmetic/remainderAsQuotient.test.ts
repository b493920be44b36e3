import { expect, it } from 'vitest';
import { listDiagnoses } from '../../../test/listDiagnoses';
import { printValues } from '../../templates/authoring';
import { remainderAsQuotient } from './remainderAsQuotient';

it('misreads each operator alone, then both', () => {
  expect(listDiagnoses(remainderAsQuotient, [printValues('17 % 5', '17 // 5')], 'pas')).toEqual([
    '2: 3 3 is what you get if `mod` is read as the quotient of a division. It gives the remainder: `17 mod 5` is 2.',
    '2: 2 2 is what you get if `div` is read as the remainder of a division. It gives the quotient: `17 div 5` is 3.',
    '2: 3 2 is what you get if `div` and `mod` change places. But `mod` gives the remainder: `17 mod 5` is 2.',
  ]);
});
