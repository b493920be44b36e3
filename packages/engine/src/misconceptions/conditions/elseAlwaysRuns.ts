import { getElseIf } from '../../program/traversal';
import type { Statement } from '../../program/tree';
import type { Explanation, Misconception } from '../misconception';
import type { RecordedStep } from '../recordSteps';
import { describeCondition } from '../shared/quoting';
import { listStatementMisreadings } from '../shared/targetMisreadings';
import { findTrueArm, listArms, listLadders, type Branch } from './ladders';

function getFinalElse(ladder: Branch): Statement[] {
  const nextArm = getElseIf(ladder);
  return nextArm === null ? ladder.elseBody : getFinalElse(nextArm);
}

function removeFinalElse(ladder: Branch): Branch {
  const nextArm = getElseIf(ladder);
  return { ...ladder, elseBody: nextArm === null ? [] : [removeFinalElse(nextArm)] };
}

function explainElse(ladder: Branch, steps: RecordedStep[]): Explanation | null {
  const trueArm = findTrueArm(listArms(ladder), steps);
  if (trueArm === null) {
    return null;
  }
  const { arm, step } = trueArm;
  return {
    statement: arm,
    premise: 'the `else` part always runs',
    correction: `${describeCondition(arm.condition, step)}, so the \`else\` part below it is skipped.`,
  };
}

export const elseAlwaysRuns: Misconception = {
  id: 'else-always-runs',
  title: 'Else ran after a true if',
  classSummary: 'ran the else part after a true if',
  listMisreadings: ({ program }, { statements }) =>
    listStatementMisreadings(program, {
      targets: listLadders(statements).filter(ladder => getFinalElse(ladder).length > 0),
      rewriteTarget: ladder => [removeFinalElse(ladder), ...getFinalElse(ladder)],
      explainTarget: explainElse,
    }),
};
