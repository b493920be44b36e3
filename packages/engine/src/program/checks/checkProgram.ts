import { listFunctions } from '../traversal';
import type { Program } from '../tree';
import { checkControlFlow } from './checkControlFlow';
import { checkEvaluationOrder } from './checkEvaluationOrder';
import { checkNames } from './checkNames';
import { checkScopes } from './checkScopes';
import { checkTypes } from './checkTypes';

const CHECKS = [checkNames, checkScopes, checkTypes, checkControlFlow, checkEvaluationOrder];

/** Throws a ProgramError unless `program` compiles, with one meaning, in all four languages. */
export function checkProgram(program: Program): void {
  for (const definition of listFunctions(program)) {
    CHECKS.forEach(check => check(definition, program));
  }
}
