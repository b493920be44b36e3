import type { TaskInstance } from '../../generator/taskInstance';
import { isEndlOmitted } from '../../printers/cpp';
import { getStatementLines } from '../../printers/listingWriter';
import { mapProgram } from '../../program/mapProgram';
import { isLoop } from '../../program/traversal';
import type { Program, Statement, StatementOf } from '../../program/tree';
import type { Lang } from '../../task';
import type { Explanation, Misconception, Misreading } from '../misconception';
import { filterSteps, type RecordedStep } from '../recordSteps';
import { listAdjacentPairs } from '../shared/programQueries';
import { quoteStatement } from '../shared/quoting';

type Loop = StatementOf<'for' | 'while'>;

function isMovable(statement: Statement, { question }: TaskInstance): boolean {
  if (statement.kind === 'output') {
    return question.kind === 'output' && statement.values.length > 0;
  }
  return statement.kind === 'assignment';
}

function describeBodyEnd(loop: Loop, lang: Lang): string {
  switch (lang) {
    case 'py':
      return 'is not indented under that loop';
    case 'cpp':
    case 'java':
      return 'comes after that loop’s closing `}`';
    case 'pas':
      return loop.body.length > 1
        ? 'comes after that loop’s `end`'
        : 'is not part of the one statement after `do`';
  }
}

/** Replaces `statement` with `movedStatement` at the end of the body of `loop`. */
function moveIntoLoop(
  program: Program,
  loop: Loop,
  statement: Statement,
  movedStatement = statement
): Program {
  return mapProgram(program, {
    mapStatement: (mapped, original) => {
      if (original === loop) {
        return { ...loop, body: [...loop.body, movedStatement] };
      }
      return original === statement ? [] : mapped;
    },
  });
}

function explainPosition(
  instance: TaskInstance,
  loop: Loop,
  statement: Statement,
  steps: RecordedStep[]
): Explanation | null {
  const [step, ...laterSteps] = filterSteps(steps, statement);
  if (step === undefined) {
    return null;
  }
  const loopLine = getStatementLines(instance.listing, loop).first;
  const effect = `${step.kind === 'output' ? 'prints' : 'stores'} ${String(step.result)}`;
  return {
    statement,
    premise: `${quoteStatement(statement, instance)} is inside the loop on line ${loopLine}`,
    correction: `It ${describeBodyEnd(loop, instance.lang)}, so it runs only when the loop is over, and ${effect}${laterSteps.length > 0 ? ' the first time' : ''}.`,
  };
}

function listLoopMisreadings(
  instance: TaskInstance,
  loop: Loop,
  statement: Statement
): Misreading[] {
  const { program, lang } = instance;
  const explain: Misreading['explain'] = steps => explainPosition(instance, loop, statement, steps);
  const misreadings: Misreading[] = [{ program: moveIntoLoop(program, loop, statement), explain }];
  // A repeated `cout` without `endl` prints 136, which a learner may also write as 1 3 6.
  if (lang === 'cpp' && statement.kind === 'output' && isEndlOmitted(statement, program)) {
    const unseparated = moveIntoLoop(program, loop, statement, { ...statement, terminator: '' });
    misreadings.push({ program: unseparated, explain, isTypedOnly: true });
  }
  return misreadings;
}

export const lineAfterLoopInside: Misconception = {
  id: 'line-after-loop-inside',
  title: 'Line after the loop read as inside it',
  classSummary: 'repeated the line after the loop',
  listMisreadings: instance =>
    listAdjacentPairs(instance.program).flatMap(([loop, statement]) =>
      isLoop(loop) && isMovable(statement, instance)
        ? listLoopMisreadings(instance, loop, statement)
        : []
    ),
};
