import { mapProgram } from '../../program/mapProgram';
import type { Expression, Program, Statement } from '../../program/tree';
import type { Explanation, Misreading } from '../misconception';
import type { RecordedStep } from '../recordSteps';
import { findFirstResult } from './findFirstResult';
import { getExpressionKey } from './programQueries';

/** Makes the explanation of one target true of a misreading that changes several. */
export function extendToOtherTargets(explanation: Explanation): Explanation {
  return { ...explanation, premise: `${explanation.premise}, and the same elsewhere` };
}

/** Returns a misreading of each of `targets` alone, then one of all of them together. */
function listTargetMisreadings<Target>(
  targets: Target[],
  rewriteProgram: (misreadTargets: Target[]) => Program,
  explainTarget: (target: Target, steps: RecordedStep[]) => Explanation | null
): Misreading[] {
  function explainAll(steps: RecordedStep[]): Explanation | null {
    const first = findFirstResult(targets, target => explainTarget(target, steps));
    return first && extendToOtherTargets(first);
  }
  const misreadings = targets.map<Misreading>(target => ({
    program: rewriteProgram([target]),
    explain: steps => explainTarget(target, steps),
  }));
  return targets.length > 1
    ? [...misreadings, { program: rewriteProgram(targets), explain: explainAll }]
    : misreadings;
}

interface StatementRule<Target> {
  targets: Target[];
  /** Receives a target whose nested blocks are already rewritten. */
  rewriteTarget: (target: Target) => Statement | Statement[];
  explainTarget: (target: Target, steps: RecordedStep[]) => Explanation | null;
}

/** Misreads each target statement alone, then all of them. */
export function listStatementMisreadings<Target extends Statement>(
  program: Program,
  { targets, rewriteTarget, explainTarget }: StatementRule<Target>
): Misreading[] {
  if (targets.length === 0) {
    return [];
  }
  function rewriteProgram(misreadTargets: Statement[]): Program {
    return mapProgram(program, {
      mapStatement: (statement, original) =>
        misreadTargets.includes(original) ? rewriteTarget(statement as Target) : statement,
    });
  }
  return listTargetMisreadings(targets, rewriteProgram, explainTarget);
}

interface ExpressionRule<Target> {
  targets: Target[];
  /** Receives a target whose operands are already rewritten. */
  rewriteTarget: (target: Target) => Expression;
  /** Receives every step in order, until it returns an explanation. */
  explainStep: (target: Target, step: RecordedStep) => Explanation | null;
}

/**
 * Misreads each target expression alone, then all of them. Equal expressions are misread together,
 * since an explanation that quotes one cannot tell them apart.
 */
export function listExpressionMisreadings<Target extends Expression>(
  program: Program,
  { targets, rewriteTarget, explainStep }: ExpressionRule<Target>
): Misreading[] {
  if (targets.length === 0) {
    return [];
  }
  const groups = new Map<string, Target[]>();
  for (const target of targets) {
    const key = getExpressionKey(target);
    groups.set(key, [...(groups.get(key) ?? []), target]);
  }
  function rewriteProgram(misreadGroups: Expression[][]): Program {
    const misreadTargets = misreadGroups.flat();
    return mapProgram(program, {
      mapExpression: (expression, original) =>
        misreadTargets.includes(original) ? rewriteTarget(expression as Target) : expression,
    });
  }
  return listTargetMisreadings([...groups.values()], rewriteProgram, (group, steps) =>
    findFirstResult(steps, step => findFirstResult(group, target => explainStep(target, step)))
  );
}
