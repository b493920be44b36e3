import { describe, expect, it } from 'vitest';
import { createTestInstance } from '../../test/createTestInstance';
import {
  ALL_LANGUAGES,
  assignValue,
  callProcedure,
  continueLoop,
  createBranch,
  createForLoop,
  createLadder,
  declareArray,
  declareGlobal,
  declareMatrix,
  declareVariable,
  defineFunction,
  printArray,
  printMatrix,
  printValues,
  readInput,
  returnValue,
} from '../templates/authoring';

function printCode(items, lang) {
  return createTestInstance(items, lang).listing.code;
}

function printWithX(statement, lang) {
  return printCode([declareVariable('x', 4), statement], lang);
}

describe('expressions', () => {
  it.each([
    ['py', '(x * 2) + (x - 1) * 3', 'print(x * 2 + (x - 1) * 3)'],
    ['py', 'x - (x - 1)', 'print(x - (x - 1))'],
    ['py', '(x < 1) == (x < 2)', 'print((x < 1) == (x < 2))'],
    ['py', '!(x < 1) == true', 'print((not (x < 1)) == True)'],
    ['py', 'max(x, max(1, 2))', 'print(max(x, 1, 2))'],
    ['py', 'min(x, max(1, 2))', 'print(min(x, max(1, 2)))'],
    ['cpp', 'max(x, max(1, 2))', 'cout << max(x, max(1, 2));'],
    ['cpp', 'x < 1', 'cout << (x < 1);'],
    ['cpp', 'x / 2', 'cout << x / 2.0;'],
    ['java', '(x + 1) / x', 'println((double) (x + 1) / x);'],
    ['java', 'abs(x)', 'println(Math.abs(x));'],
    ['pas', 'x % 2 == 0 && x != 1', 'writeln((x mod 2 = 0) and (x <> 1));'],
    ['pas', 'x / 2', 'writeln((x / 2):0:2);'],
  ])('in %s, prints %s as %s', (lang, source, expected) => {
    expect(printWithX(printValues(source), lang)).toContain(expected);
  });

  it('parenthesises a sum in a Java concatenation', () => {
    expect(printWithX(printValues('x', 'x + 1'), 'java')).toContain('x + " " + (x + 1)');
  });
});

describe('for loops', () => {
  it.each([
    ['py', { start: 0, last: 'x - 1' }, 'for i in range(x):'],
    ['py', { start: 5, last: 1, step: -1 }, 'for i in range(5, 0, -1):'],
    ['cpp', { start: 1, last: 'x' }, 'for (int i = 1; i <= x; i++) {'],
    ['java', { start: 9, end: 0, step: -3 }, 'for (int i = 9; i > 0; i -= 3) {'],
    ['pas', { start: 5, end: 0, step: -1 }, 'for i := 5 downto 1 do'],
    [
      'pas',
      { start: 1, end: 9, step: 2 },
      'i := 1;\n  while i < 9 do begin\n    writeln(i);\n    i := i + 2;',
    ],
  ])('in %s, prints the range %j', (lang, range, expected) => {
    expect(
      printWithX(createForLoop({ counter: 'i', ...range }, [printValues('i')]), lang)
    ).toContain(expected);
  });

  it.each([
    ['len(a) - 1', 'high(a) - 1'],
    ['len(a) - a[0]', 'high(a) - a[0]'],
    ['len(a) // 2', 'length(a) div 2 - 1'],
  ])('in Pascal, prints the exclusive bound %s as %s', (end, expected) => {
    const loop = createForLoop({ counter: 'i', start: 0, end }, [printValues('i')]);
    expect(printCode([declareArray('a', [1, 2]), loop], 'pas')).toContain(`0 to ${expected} do`);
  });

  it('rejects continue in a loop that Pascal prints as while', () => {
    const loop = createForLoop({ counter: 'i', start: 1, end: 9, step: 2 }, [continueLoop()]);
    expect(() => printCode([loop], 'pas')).toThrow(/would skip its update/);
  });
});

describe('branches', () => {
  it.each([
    ['py', 'elif x > 1:'],
    ['cpp', '} else if (x > 1) {'],
    ['pas', 'writeln(1)\n  else if x > 1 then'],
  ])('in %s, flattens a ladder', (lang, expected) => {
    const ladder = createLadder([
      ['x > 9', [printValues(1)]],
      ['x > 1', [printValues(2)]],
    ]);
    expect(printWithX(ladder, lang)).toContain(expected);
  });

  it('keeps a Pascal else with its outer if', () => {
    const branch = createBranch(
      'x > 1',
      [createBranch('x > 2', [printValues(1)])],
      [printValues(2)]
    );
    expect(printWithX(branch, 'pas')).toContain('writeln(1);\n  end\n  else\n');
  });

  it('breaks a long Python condition inside parentheses', () => {
    const branch = createBranch('x % 4 == 0 && x % 100 != 0 || x % 400 == 0', [printValues(1)]);
    expect(printWithX(branch, 'py')).toContain(
      'if (x % 4 == 0 and x % 100 != 0 or\n        x % 400 == 0):'
    );
  });
});

describe('C++ streams', () => {
  it('reads consecutive inputs with one cin', () => {
    const items = [readInput('a'), readInput('b'), printValues('a'), readInput('c')];
    const question = { kind: 'matching-input-count', inputs: [[1, 2, 3]], output: '1' };
    expect(createTestInstance(items, 'cpp', question).listing.code).toBe(
      'int a, b, c;\ncin >> a >> b;\ncout << a << endl;\ncin >> c;'
    );
  });

  it('ends each of several printed lines with endl', () => {
    expect(printCode([printValues(1), printValues(2)], 'cpp')).toBe(
      'cout << 1 << endl;\ncout << 2 << endl;'
    );
  });
});

describe('declarations', () => {
  it('declares loop counters first in Pascal', () => {
    const loop = createForLoop({ counter: 'i', start: 1, end: 3 }, [printValues('i')]);
    expect(printWithX(loop, 'pas')).toContain('var i, x: integer;');
  });

  it('keeps a short Pascal array on one line', () => {
    expect(printCode([declareArray('a', [4, 8])], 'pas')).toContain(
      'a: array[0..1] of integer = (4, 8);'
    );
  });

  it('breaks a long Pascal heading between its parameter groups', () => {
    const items = [
      defineFunction('f', ['c', 'x'], [returnValue('c[x]')]),
      declareArray('a', [4, 8]),
      printValues('f(a, 0)'),
    ];
    expect(printCode(items, 'pas')).toContain('(c: array of integer;\n    x: integer): integer;');
  });

  it('uses longint in Pascal when a result exceeds 16 bits', () => {
    expect(printWithX(printValues('x * 10000'), 'pas')).toContain('var x: longint;');
  });

  it('uses longint in Pascal for a large literal that never runs', () => {
    expect(printWithX(createBranch('x < 0', [assignValue('x', '=', 40000)]), 'pas')).toContain(
      'longint'
    );
  });

  it('names the rows N and the columns M in C++', () => {
    expect(printCode([declareMatrix('a', [[1, 2]]), printMatrix('a')], 'cpp')).toContain(
      'int a[N][M] = {{1, 2}};'
    );
  });

  it('declares an assigned global in a Python function', () => {
    const items = [
      declareGlobal('k', 0),
      defineFunction('f', [], [assignValue('k', '=', 1)]),
      callProcedure('f()'),
    ];
    expect(printCode(items, 'py')).toContain('def f():\n    global k\n    k = 1');
  });

  it.each(ALL_LANGUAGES)('in %s, fits a long array in 44 columns', lang => {
    const lines = printCode([declareArray('a', Array(20).fill(-99))], lang).split('\n');
    expect(lines.filter(line => line.length > 44)).toEqual([]);
  });
});

describe('runnableSource', () => {
  it.each(ALL_LANGUAGES)('in %s, contains the lines of the listing', lang => {
    const { code, runnableSource } = createTestInstance(
      [declareArray('a', [1, 2]), printArray('a')],
      lang
    ).listing;
    const removeIndents = text => text.replace(/^ +/gm, '');
    expect(removeIndents(runnableSource)).toContain(removeIndents(code));
  });
});
