import { getElseIf } from '../../program/traversal';
import type { Explanation, Misconception } from '../misconception';
import type { RecordedStep } from '../recordSteps';
import { describeCondition } from '../shared/quoting';
import { listStatementMisreadings } from '../shared/targetMisreadings';
import { findTrueArm, listArms, listLadders, type Branch } from './ladders';

function separateArms(ladder: Branch): Branch[] {
  return listArms(ladder).map(arm => (getElseIf(arm) === null ? arm : { ...arm, elseBody: [] }));
}

function explainLadder(ladder: Branch, steps: RecordedStep[]): Explanation | null {
  const trueArm = findTrueArm(listArms(ladder).slice(0, -1), steps);
  if (trueArm === null) {
    return null;
  }
  const { arm, step } = trueArm;
  return {
    statement: arm,
    premise: `\`${step.syntax.elseIfKeyword}\` is read as a separate \`if\``,
    correction: `Only the first true branch runs: ${describeCondition(arm.condition, step)}, so the branches after it are skipped.`,
  };
}

export const everyLadderArmTested: Misconception = {
  id: 'every-ladder-arm-tested',
  title: 'Else-if read as a separate if',
  classSummary: 'went on testing after the first true branch',
  listMisreadings: ({ program }, { statements }) =>
    listStatementMisreadings(program, {
      targets: listLadders(statements).filter(ladder => getElseIf(ladder) !== null),
      rewriteTarget: separateArms,
      explainTarget: explainLadder,
    }),
};
