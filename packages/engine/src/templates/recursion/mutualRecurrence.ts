import {
  createBranch,
  defineFunction,
  defineTemplate,
  LANGUAGES_WITHOUT_PASCAL,
  printValues,
  returnValue,
} from '../authoring';

export const mutualRecurrence = defineTemplate({
  id: 'recursion/mutual-recurrence',
  topic: 'recursion',
  algorithm: 'mutual-recursion',
  difficulty: 3,
  languages: LANGUAGES_WITHOUT_PASCAL,
  answerKind: 'choice',
  params: {
    firstBase: { min: 1, max: 4 },
    secondBase: { min: 1, max: 4 },
    factor: { min: 2, max: 3 },
    argument: { min: 4, max: 6 },
  },
  buildProgram: ({ firstBase, secondBase, factor, argument }) => [
    defineFunction(
      'f',
      ['n'],
      [createBranch('n <= 1', [returnValue(firstBase)]), returnValue('f(n - 1) + g(n - 1)')]
    ),
    defineFunction(
      'g',
      ['n'],
      [createBranch('n <= 2', [returnValue(secondBase)]), returnValue(`n + ${factor} * f(n - 2)`)]
    ),
    printValues(`f(${argument})`),
  ],
});
