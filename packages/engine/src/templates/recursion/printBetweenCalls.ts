import {
  callProcedure,
  createBranch,
  defineFunction,
  defineTemplate,
  isSorted,
  LANGUAGES_WITHOUT_PASCAL,
  printInline,
} from '../authoring';

export const printBetweenCalls = defineTemplate({
  id: 'recursion/print-between-calls',
  topic: 'recursion',
  algorithm: 'print-order',
  difficulty: 3,
  languages: LANGUAGES_WITHOUT_PASCAL,
  answerKind: 'choice',
  params: {
    limit: { min: 1, max: 6 },
    depth: { min: 3, max: 7 },
    decrement: { min: 1, max: 2 },
    second: { choices: ['n - 3', 'n - 4', 'n // 2'] },
  },
  buildProgram: ({ limit, depth, decrement, second }) => [
    defineFunction(
      'f',
      ['n'],
      [
        createBranch(`n > ${limit}`, [
          callProcedure(`f(n - ${decrement})`),
          printInline('n'),
          callProcedure(`f(${second})`),
        ]),
      ]
    ),
    callProcedure(`f(${limit + depth})`),
  ],
  acceptDraw: (_params, result) => result.values.length >= 5 && !isSorted(result.values),
});
