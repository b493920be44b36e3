import {
  callProcedure,
  createBranch,
  defineFunction,
  defineTemplate,
  LANGUAGES_WITHOUT_PASCAL,
  printInline,
} from '../authoring';

export const printAfterCall = defineTemplate({
  id: 'recursion/print-after-call',
  topic: 'recursion',
  algorithm: 'print-order',
  difficulty: 1,
  languages: LANGUAGES_WITHOUT_PASCAL,
  answerKind: 'choice',
  params: {
    start: { min: 3, max: 9 },
    step: { min: 1, max: 3 },
    depth: { min: 3, max: 4 },
    comparison: { choices: ['<', '<='] },
  },
  buildProgram: ({ start, step, depth, comparison }) => [
    defineFunction(
      'f',
      ['n'],
      [
        createBranch(`n ${comparison} ${start + step * depth}`, [
          callProcedure(`f(n + ${step})`),
          printInline('n'),
        ]),
      ]
    ),
    callProcedure(`f(${start})`),
  ],
});
