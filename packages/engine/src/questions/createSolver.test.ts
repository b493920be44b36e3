import { describe, expect, it } from 'vitest';
import { createTestInstance } from '../../test/createTestInstance';
import {
  assignValue,
  callProcedure,
  createBranch,
  createForLoop,
  createWhileLoop,
  declareArray,
  declareVariable,
  defineFunction,
  markCounted,
  printInline,
  printValues,
  readInput,
  returnValue,
} from '../templates/authoring';

function solveQuestion(question, items, lang = 'py') {
  const { solver, listing, expected } = createTestInstance(items, lang, question);
  return { expected, resultType: solver.resultType, ...solver.describeQuestion(listing) };
}

function buildDoubling() {
  return [
    declareVariable('x', 1),
    createWhileLoop('x < 5', [markCounted(assignValue('x', '*=', 2))]),
  ];
}

describe('output', () => {
  it('has no hint for a single number', () => {
    expect(solveQuestion({ kind: 'output' }, [printValues(7)])).toMatchObject({
      prompt: 'What will be printed?',
      answerHint: null,
    });
  });

  it('does not reveal in its hint that a loop prints only once', () => {
    const items = [createForLoop({ counter: 'i', start: 0, end: 1 }, [printInline('i')])];
    expect(solveQuestion({ kind: 'output' }, items).answerHint).toBe(
      'Separate values with spaces.'
    );
  });

  it('treats digits without separators as text', () => {
    const items = [printInline(0, ''), printInline(1, '')];
    expect(solveQuestion({ kind: 'output' }, items)).toMatchObject({
      expected: '01',
      resultType: 'text',
    });
  });
});

describe('final-value', () => {
  it.each([
    ['py', 'list'],
    ['java', 'array'],
  ])('in %s, uses the term %s', (lang, term) => {
    const question = { kind: 'final-value', variables: ['a'] };
    expect(solveQuestion(question, [declareArray('a', [1, 2])], lang).prompt).toBe(
      `What are the final values in the ${term} a?`
    );
  });

  it('lists the variables in the order asked', () => {
    const items = [declareVariable('a', 1), declareVariable('b', 2)];
    expect(solveQuestion({ kind: 'final-value', variables: ['b', 'a'] }, items)).toMatchObject({
      prompt: 'What are the final values of b and a?',
      expected: '2 1',
    });
  });
});

describe('execution-count', () => {
  it.each([
    ['py', 3],
    ['pas', 5],
  ])('names the line of the %s listing', (lang, line) => {
    expect(solveQuestion({ kind: 'execution-count' }, buildDoubling(), lang)).toMatchObject({
      prompt: `How many times does line ${line} run?`,
      expected: '3',
    });
  });

  it('counts a line with two calls once', () => {
    const items = [
      defineFunction('f', ['n'], [returnValue('n')]),
      markCounted(printValues('f(f(1))')),
    ];
    expect(solveQuestion({ kind: 'execution-count' }, items).expected).toBe('1');
  });

  it('counts every call of a function', () => {
    const items = [
      defineFunction('f', ['n'], [createBranch('n > 0', [callProcedure('f(n - 1)')])]),
      callProcedure('f(3)'),
    ];
    expect(solveQuestion({ kind: 'execution-count', functionName: 'f' }, items).expected).toBe('4');
  });

  it.each([
    ['How many times is f called?', printValues('n')],
    [
      'How many times is f called, counting the first call?',
      createBranch('n > 0', [callProcedure('f(n - 1)')]),
    ],
  ])('mentions the first call only if a function makes the others: %s', (expected, statement) => {
    const items = [defineFunction('f', ['n'], [statement]), callProcedure('f(3)')];
    expect(solveQuestion({ kind: 'execution-count', functionName: 'f' }, items).prompt).toBe(
      expected
    );
  });

  it('rejects a marked loop header', () => {
    const loop = markCounted(createForLoop({ counter: 'i', start: 0, end: 2 }, [printValues('i')]));
    expect(() => solveQuestion({ kind: 'execution-count' }, [loop])).toThrow(/simple statement/);
  });
});

describe('value-sequence', () => {
  const question = { kind: 'value-sequence', variable: 'x' };

  it('asks for the initial value in the prompt, which a choice task shows too', () => {
    expect(solveQuestion(question, buildDoubling()).prompt).toContain(
      'including its starting value'
    );
  });

  it('starts with the initial value', () => {
    expect(solveQuestion(question, buildDoubling()).expected).toBe('1 2 4 8');
  });

  it('rejects an assignment that repeats the value', () => {
    const items = [declareVariable('x', 1), assignValue('x', '=', 1)];
    expect(() => solveQuestion(question, items)).toThrow(/already has/);
  });
});

describe('questions with inputs', () => {
  const items = [readInput('x'), printValues('x % 5')];

  it('counts the inputs that print the output', () => {
    const question = { kind: 'matching-input-count', inputs: [[2], [3], [7]], output: '2' };
    expect(solveQuestion(question, items).expected).toBe('2');
  });

  it('finds a smaller input than sampleInput with the same output', () => {
    const question = { kind: 'smallest-input', min: 10, max: 30, sampleInput: 23 };
    expect(solveQuestion(question, items).expected).toBe('13');
  });

  it('quotes a target of several values', () => {
    const question = { kind: 'smallest-input', min: 1, max: 9, sampleInput: 4 };
    expect(solveQuestion(question, [readInput('x'), printValues('x', 0)]).prompt).toContain(
      'prints “4 0”?'
    );
  });

  it('rejects more than 50 candidates', () => {
    const question = { kind: 'smallest-input', min: 0, max: 50, output: '1' };
    expect(() => solveQuestion(question, items)).toThrow(/50 candidates/);
  });
});
