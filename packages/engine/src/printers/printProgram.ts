import type { Program } from '../program/tree';
import type { Lang } from '../task';
import { printCpp } from './cpp';
import { printJava } from './java';
import type { Listing } from './listingWriter';
import { printPascal } from './pascal';
import { printPython } from './python';

/**
 * Prints a program that `lowerProgram` returned for `lang`. `maxMagnitude`, the largest magnitude
 * that its runs calculate, selects Pascal's integer type.
 */
export function printProgram(program: Program, lang: Lang, maxMagnitude: number): Listing {
  switch (lang) {
    case 'py':
      return printPython(program);
    case 'cpp':
      return printCpp(program);
    case 'java':
      return printJava(program);
    case 'pas':
      return printPascal(program, maxMagnitude);
  }
}
