import {
  createBranch,
  defineFunction,
  defineTemplate,
  LANGUAGES_WITHOUT_PASCAL,
  printValues,
  returnValue,
} from '../authoring';

export const scaledPower = defineTemplate({
  id: 'recursion/scaled-power',
  topic: 'recursion',
  algorithm: 'recurrence',
  difficulty: 1,
  languages: LANGUAGES_WITHOUT_PASCAL,
  answerKind: 'choice',
  params: {
    base: { min: 2, max: 5 },
    exponent: { min: 2, max: 5 },
    initial: { min: 1, max: 6 },
    lastExponent: { min: 0, max: 1 },
  },
  buildProgram: ({ base, exponent, initial, lastExponent }) => [
    defineFunction(
      'f',
      ['a', 'n'],
      [createBranch(`n == ${lastExponent}`, [returnValue(initial)]), returnValue('a * f(a, n - 1)')]
    ),
    printValues(`f(${base}, ${exponent + lastExponent})`),
  ],
  acceptDraw: (_params, result) => Number(result.answer) <= 500,
});
