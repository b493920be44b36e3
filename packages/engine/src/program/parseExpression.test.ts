import { describe, expect, it } from 'vitest';
import { parseExpression } from './parseExpression';
import { ProgramError } from './programError';

describe('parseExpression', () => {
  it.each([
    ['a + b // c * d', 'a + ((b // c) * d)'],
    ['a || b && !c', 'a || (b && (!c))'],
    ['x + -3', 'x - 3'],
    ['x - -3 * y', 'x + 3 * y'],
  ])('reads %s as %s', (source, equivalent) => {
    expect(parseExpression(source)).toEqual(parseExpression(equivalent));
  });

  it('keeps the sign of a negative dividend', () => {
    expect(parseExpression('x + -7 // 2')).toMatchObject({
      operator: '+',
      right: { left: { value: -7 } },
    });
  });

  it.each([
    ['2', 'integer'],
    ['2.0', 'real'],
  ])('gives %s the type %s', (source, type) => {
    expect(parseExpression(source)).toEqual({ kind: 'literal', type, value: 2 });
  });

  it.each(['a and b', 'a ? b : c', 'a.length', 'a === b', 'a & b', '[1]', 'null', '', 'a +'])(
    'rejects "%s"',
    source => {
      expect(() => parseExpression(source)).toThrow(ProgramError);
    }
  );
});
