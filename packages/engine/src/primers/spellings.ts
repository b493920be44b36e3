import type { Lang } from '../task';

const C_FAMILY_SPELLINGS = {
  assign: '=',
  equal: '==',
  notEqual: '!=',
  and: '&&',
  or: '||',
  div: '/',
  mod: '%',
  elseIf: 'else if',
  nextIndex: '][',
};

/** The operators and keywords that primers quote. */
export const SPELLINGS: Record<Lang, typeof C_FAMILY_SPELLINGS> = {
  py: { ...C_FAMILY_SPELLINGS, and: 'and', or: 'or', div: '//', elseIf: 'elif' },
  cpp: C_FAMILY_SPELLINGS,
  java: C_FAMILY_SPELLINGS,
  pas: {
    assign: ':=',
    equal: '=',
    notEqual: '<>',
    and: 'and',
    or: 'or',
    div: 'div',
    mod: 'mod',
    elseIf: 'else if',
    nextIndex: ', ',
  },
};
