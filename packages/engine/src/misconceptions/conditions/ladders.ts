import { getElseIf } from '../../program/traversal';
import type { Statement, StatementOf } from '../../program/tree';
import type { RecordedStep } from '../recordSteps';
import { findFirstResult } from '../shared/findFirstResult';

export type Branch = StatementOf<'branch'>;

/** Returns the branches that are not the else-if of another. A lone `if` is a ladder of one arm. */
export function listLadders(statements: Statement[]): Branch[] {
  const branches = statements.filter(statement => statement.kind === 'branch');
  const elseIfArms = branches.map(getElseIf);
  return branches.filter(branch => !elseIfArms.includes(branch));
}

export function listArms(ladder: Branch): Branch[] {
  const nextArm = getElseIf(ladder);
  return nextArm === null ? [ladder] : [ladder, ...listArms(nextArm)];
}

/** Returns the first of `steps` in which the condition of one of `arms` is true. */
export function findTrueArm(
  arms: Branch[],
  steps: RecordedStep[]
): { arm: Branch; step: RecordedStep } | null {
  return findFirstResult(steps, step => {
    const arm = arms.find(candidate => candidate === step.statement);
    return arm !== undefined && step.result === true ? { arm, step } : null;
  });
}
