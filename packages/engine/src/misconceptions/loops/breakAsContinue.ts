import type { StatementOf } from '../../program/tree';
import type { Explanation, Misconception } from '../misconception';
import type { RecordedStep } from '../recordSteps';
import { findFirstResult } from '../shared/findFirstResult';
import { describeCondition } from '../shared/quoting';
import { listStatementMisreadings } from '../shared/targetMisreadings';

type Jump = StatementOf<'break' | 'continue'>;

const JUMPS = {
  break: { assumedKind: 'continue', effect: 'ends the whole loop, not just that step' },
  continue: { assumedKind: 'break', effect: 'skips the rest of that step, but the loop goes on' },
} as const;

function describeLastBranch(steps: RecordedStep[]): string | null {
  return findFirstResult([...steps].reverse(), step =>
    step.statement.kind === 'branch' ? describeCondition(step.statement.condition, step) : null
  );
}

function explainJump(jump: Jump, steps: RecordedStep[]): Explanation | null {
  const jumpIndex = steps.findIndex(step => step.statement === jump);
  const cause = jumpIndex < 0 ? null : describeLastBranch(steps.slice(0, jumpIndex));
  if (cause === null) {
    return null;
  }
  const { assumedKind, effect } = JUMPS[jump.kind];
  return {
    statement: jump,
    premise: `\`${jump.kind}\` is read as \`${assumedKind}\``,
    correction: `When ${cause}, \`${jump.kind}\` ${effect}.`,
  };
}

export const breakAsContinue: Misconception = {
  id: 'break-as-continue',
  title: 'Break and continue mixed up',
  classSummary: 'mixed up break and continue',
  listMisreadings: ({ program }, { statements }) =>
    listStatementMisreadings(program, {
      targets: statements.filter(
        statement => statement.kind === 'break' || statement.kind === 'continue'
      ),
      rewriteTarget: jump => ({ ...jump, kind: JUMPS[jump.kind].assumedKind }),
      explainTarget: explainJump,
    }),
};
