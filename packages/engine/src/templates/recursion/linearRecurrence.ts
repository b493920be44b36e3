import {
  createBranch,
  defineFunction,
  defineTemplate,
  LANGUAGES_WITHOUT_PASCAL,
  printValues,
  returnValue,
} from '../authoring';

export const linearRecurrence = defineTemplate({
  id: 'recursion/linear-recurrence',
  topic: 'recursion',
  algorithm: 'recurrence',
  difficulty: 1,
  languages: LANGUAGES_WITHOUT_PASCAL,
  answerKind: 'choice',
  params: { depth: { min: 3, max: 5 }, base: { min: 1, max: 9 }, factor: { min: 2, max: 5 } },
  buildProgram: ({ depth, base, factor }) => [
    defineFunction(
      'f',
      ['n'],
      [createBranch('n == 1', [returnValue(base)]), returnValue(`f(n - 1) + n * ${factor}`)]
    ),
    printValues(`f(${depth})`),
  ],
});
