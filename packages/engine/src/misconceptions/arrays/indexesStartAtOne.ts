import { addOffset } from '../../program/expressions';
import type { Expression, Program, StatementOf } from '../../program/tree';
import type { Explanation, Misconception, Misreading, ProgramNodes } from '../misconception';
import { filterSteps, type RecordedStep } from '../recordSteps';
import { isCopyAssignment } from '../shared/programQueries';
import { quoteExpression } from '../shared/quoting';
import { listStatementMisreadings } from '../shared/targetMisreadings';
import { listIndexMisreadings, type ElementAccess, type IndexRule } from './indexMisreadings';

const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

/** Returns "1st" for index 0. */
function formatOrdinal(index: number): string {
  const position = index + 1;
  const isTeen = Math.floor(position / 10) % 10 === 1;
  return `${position}${isTeen ? 'th' : (ORDINAL_SUFFIXES[position % 10] ?? 'th')}`;
}

function describeAccess({ code, indexes, value }: ElementAccess): string {
  const [first, second] = indexes.map(formatOrdinal);
  return second === undefined
    ? `They start at 0, so ${code} is the ${first} element, ${value}.`
    : `They start at 0, so ${code} is in the ${first} row and the ${second} column, and holds ${value}.`;
}

const ONE_BASED_INDEXES: IndexRule = {
  minIndexCount: 1,
  rewriteIndexes: indexes => indexes.map(index => addOffset(index, -1)),
  premise: 'indexes start at 1',
  describeAccess,
};

/** Returns the variables in which a search stores an index: `k`, given `a[i]` and `k = i`. */
function listStoredIndexNames({ statements, expressions }: ProgramNodes): string[] {
  const indexNames = expressions
    .filter(expression => expression.kind === 'element')
    .flatMap(({ indexes }) => indexes)
    .filter(index => index.kind === 'variable')
    .map(({ name }) => name);
  return statements
    .filter(isCopyAssignment)
    .filter(({ value }) => indexNames.includes(value.name))
    .map(({ target }) => target.name);
}

/** The learner finds the right element, and reports its position counted from 1. */
function listPrintedIndexMisreadings(program: Program, nodes: ProgramNodes): Misreading[] {
  const names = listStoredIndexNames(nodes);
  function isStoredIndex(value: Expression): boolean {
    return value.kind === 'variable' && names.includes(value.name);
  }
  function explainOutput(output: StatementOf<'output'>, steps: RecordedStep[]): Explanation | null {
    const [step] = filterSteps(steps, output);
    const variable = output.values.find(isStoredIndex);
    if (step === undefined || variable === undefined) {
      return null;
    }
    const index = Number(step.values.get(variable));
    const correction = `They start at 0, so ${quoteExpression(variable, step)} is ${index}, not ${index + 1}.`;
    // A negative value means that the search found nothing.
    return index < 0 ? null : { statement: output, premise: ONE_BASED_INDEXES.premise, correction };
  }
  return listStatementMisreadings(program, {
    targets: nodes.statements
      .filter(statement => statement.kind === 'output')
      .filter(({ values }) => values.some(isStoredIndex)),
    rewriteTarget: output => ({
      ...output,
      values: output.values.map(value => (isStoredIndex(value) ? addOffset(value, 1) : value)),
    }),
    explainTarget: explainOutput,
  });
}

export const indexesStartAtOne: Misconception = {
  id: 'indexes-start-at-one',
  title: 'Indexes counted from 1',
  classSummary: 'counted indexes from 1',
  listMisreadings: (instance, nodes) => [
    ...listPrintedIndexMisreadings(instance.program, nodes),
    ...listIndexMisreadings(instance, nodes, ONE_BASED_INDEXES),
  ],
};
