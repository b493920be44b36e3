import { describe, expect, it } from 'vitest';
import {
  assignValue,
  breakLoop,
  createBranch,
  createForLoop,
  declareGlobal,
  declareVariable,
  defineFunction,
  printValues,
  returnValue,
} from '../../templates/authoring';
import { createProgram } from '../createProgram';
import { checkProgram } from './checkProgram';

const RANGE = { counter: 'i', start: 0, end: 3 };

function defineCounter() {
  return [
    declareGlobal('k', 0),
    defineFunction('f', [], [assignValue('k', '+=', 1), returnValue('k')]),
  ];
}

const FAULTS = [
  [
    'a counter read after its loop',
    [createForLoop(RANGE, [printValues(1)]), printValues('i')],
    /"i" is undeclared/,
  ],
  [
    'a variable read outside its block',
    [createBranch('1 < 2', [declareVariable('x', 1)]), printValues('x')],
    /"x" is undeclared/,
  ],
  ['a second declaration', [declareVariable('x', 1), declareVariable('x', 2)], /already declared/],
  [
    'an assigned counter',
    [createForLoop(RANGE, [assignValue('i', '+=', 1)])],
    /counter "i" is assigned/,
  ],
  [
    'an integer stored in a real',
    [declareVariable('x', '0.5'), assignValue('x', '=', 1)],
    /expects \(real\)/,
  ],
  ['an integer condition', [createBranch('1', [printValues(1)])], /expects \(boolean\)/],
  ['a chained comparison', [printValues('1 < 2 < 3')], /received \(boolean, integer\)/],
  ['a Pascal keyword as a name', [declareVariable('end', 1)], /reserved/],
  [
    'names that differ only in case',
    [declareVariable('ab', 1), declareVariable('aB', 1)],
    /ignores case/,
  ],
  ['break outside a loop', [breakLoop()], /outside a loop/],
  [
    'an unreachable statement',
    [createForLoop(RANGE, [breakLoop(), printValues(1)])],
    /unreachable/,
  ],
  [
    'a missing return',
    [defineFunction('f', ['n'], [createBranch('n > 0', [returnValue(1)])]), printValues('f(1)')],
    /without returning/,
  ],
  [
    'a side effect beside a global',
    [...defineCounter(), printValues('k + f()')],
    /order of evaluation/,
  ],
  [
    'a side effect in a compound assignment',
    [...defineCounter(), assignValue('k', '+=', 'f()')],
    /order of evaluation/,
  ],
  [
    'a side effect among printed values',
    [...defineCounter(), printValues(1, 'f()')],
    /order of evaluation/,
  ],
];

describe('checkProgram', () => {
  it.each(FAULTS)('rejects %s', (_description, items, message) => {
    expect(() => checkProgram(createProgram(items))).toThrow(message);
  });

  it('accepts side effects that a short-circuit operator orders', () => {
    const program = createProgram([...defineCounter(), printValues('f() > 0 && f() > 1')]);
    expect(() => checkProgram(program)).not.toThrow();
  });
});
