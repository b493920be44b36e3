import { listFunctions } from '../traversal';
import type { Program } from '../tree';
import { checkControlFlow } from './checkControlFlow';
import { checkEvaluationOrder } from './checkEvaluationOrder';
import { checkNames } from './checkNames';
import { checkScopes } from './checkScopes';
import { checkTypes } from './checkTypes';

const CHECKS = [checkNames, checkScopes, checkTypes, checkControlFlow, checkEvaluationOrder];

/**
 * Throws a ProgramError unless `program` compiles, with one meaning, in all four languages. These
 * faults depend on a template's structure, so the catalogue test calls this and generation does not.
 */
export function checkProgram(program: Program): void {
  for (const definition of listFunctions(program)) {
    CHECKS.forEach(check => check(definition, program));
  }
}
