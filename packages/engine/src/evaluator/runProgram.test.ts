import { describe, expect, it } from 'vitest';
import { buildArrayUpdate } from '../../test/buildArrayUpdate';
import { createProgram } from '../program/createProgram';
import {
  ALL_LANGUAGES,
  allocateArray,
  assignValue,
  breakLoop,
  callProcedure,
  createForLoop,
  createWhileLoop,
  declareArray,
  declareGlobal,
  declareMatrix,
  declareVariable,
  defineFunction,
  printInline,
  printValues,
} from '../templates/authoring';
import { runProgram } from './runProgram';
import { SEMANTICS } from './semantics';

function getOutput(items, lang = 'py') {
  return runProgram(createProgram(items), { semantics: SEMANTICS[lang], stepLimit: 300 }).output;
}

/** In the order Python, C++, Java, Pascal. */
function listOutputs(items) {
  return ALL_LANGUAGES.map(lang => getOutput(items, lang));
}

describe('runProgram', () => {
  it.each([
    ['-7 // 2', ['-4', '-3', '-3', '-3']],
    ['-7 % 2', ['1', '-1', '-1', '-1']],
    ['7 % -2', ['-1', '1', '1', '1']],
    ['-4 % 2', ['0', '0', '0', '0']],
    ['1 < 2', ['True', '1', 'true', 'TRUE']],
    ['10 / 2', ['5.0', '5', '5.0', '5.00']],
  ])('prints %s as each language does', (source, expected) => {
    expect(listOutputs([printValues(source)])).toEqual(expected);
  });

  it('copies an array argument only in Pascal', () => {
    expect(listOutputs(buildArrayUpdate('b'))).toEqual(['9', '9', '9', '1']);
  });

  it('shares a var array argument in Pascal', () => {
    expect(getOutput(buildArrayUpdate('var b'), 'pas')).toBe('9');
  });

  it('skips the right operand of a false &&', () => {
    expect(getOutput([printValues('1 > 2 && 1 // 0 == 0')])).toBe('False');
  });

  it('breaks out of the inner loop only', () => {
    const inner = createForLoop({ counter: 'j', start: 0, end: 9 }, [
      printInline('i'),
      breakLoop(),
    ]);
    expect(getOutput([createForLoop({ counter: 'i', start: 5, last: 1, step: -2 }, [inner])])).toBe(
      '5 3 1'
    );
  });

  it('keeps a global that a local hides', () => {
    const items = [
      declareGlobal('x', 1),
      defineFunction('f', ['x'], [assignValue('x', '=', 5)]),
      callProcedure('f(2)'),
      printValues('x'),
    ];
    expect(getOutput(items)).toBe('1');
  });

  it.each([
    ['an intermediate overflow', [printValues('65536 * 65536 // 65536')], /overflows/],
    ['a division by zero', [printValues('1 % 0')], /division by zero/],
    ['an inexact real', [printValues('0.1 + 0.2')], /not exact/],
    ['a real with seven digits', [printValues('12345.25')], /more than 6 digits/],
    ['a negative zero', [printValues('0 / -2')], /negative zero/],
    ['a comparison that depends on rounding', [printValues('7 / 10 == 0.7')], /rounding/],
    ['a negative index', [declareArray('a', [1]), printValues('a[-1]')], /out of bounds/],
    [
      'a column past its row',
      [declareMatrix('a', [[1], [2]]), printValues('a[0][1]')],
      /out of bounds/,
    ],
    ['an unset cell', [allocateArray('a', 1), printValues('a[0]')], /unset/],
    ['an endless loop', [createWhileLoop('true', [printValues(1)])], /limit of 300 steps/],
    [
      'endless recursion',
      [defineFunction('f', [], [callProcedure('f()')]), callProcedure('f()')],
      /depth limit/,
    ],
    [
      'a changed loop bound',
      [
        declareVariable('n', 3),
        createForLoop({ counter: 'i', start: 0, end: 'n' }, [assignValue('n', '-=', 1)]),
      ],
      /bound of loop/,
    ],
  ])('rejects %s', (_description, items, message) => {
    expect(() => getOutput(items)).toThrow(message);
  });
});
