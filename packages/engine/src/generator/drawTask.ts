import { catchEvaluationError, EvaluationError } from '../evaluator/evaluationError';
import { listStatements } from '../program/traversal';
import type { Lang } from '../task';
import type { TemplateSource } from '../templates/taskTemplate';
import { buildOptions } from './buildOptions';
import { drawParams } from './drawParams';
import { createRandom, type Random } from './random';
import { createInstance, evaluateDraw, type Draw, type TaskInstance } from './taskInstance';
import {
  MAX_ANSWER_VALUE_COUNT,
  MAX_COLUMN_COUNT,
  MAX_LINE_COUNT,
  measureListing,
  splitAnswer,
} from './taskLimits';

const MAX_DRAW_COUNT = 100;

interface AcceptedDraw {
  instance: TaskInstance;
  /** Null for a typed task. */
  options: string[] | null;
}

export interface DrawnTask extends AcceptedDraw {
  /** Why each earlier draw was rejected. */
  rejectionReasons: string[];
}

function findAnswerFault({ template, params, program, expected, statistics }: Draw): string | null {
  const values = splitAnswer(expected).map(Number);
  if (values.length === 0 || values.length > MAX_ANSWER_VALUE_COUNT) {
    return `the answer has ${values.length} values; expected 1 to ${MAX_ANSWER_VALUE_COUNT}`;
  }
  const { maxStepCount, trueConditions, falseConditions } = statistics;
  const hasFullBranchCoverage = listStatements(program)
    .filter(statement => statement.kind === 'branch')
    .every(branch => trueConditions.has(branch) && falseConditions.has(branch));
  const result = { answer: expected, values, stepCount: maxStepCount, hasFullBranchCoverage };
  return template.acceptDraw(params, result) ? null : 'acceptDraw returned false';
}

function findListingFault({ listing }: TaskInstance): string | null {
  const { lineCount, columnCount } = measureListing(listing.code);
  return lineCount > MAX_LINE_COUNT || columnCount > MAX_COLUMN_COUNT
    ? `the listing has ${lineCount} lines and ${columnCount} columns; the limits are ${MAX_LINE_COUNT} and ${MAX_COLUMN_COUNT}`
    : null;
}

/** Returns the accepted draw, or the reason for its rejection. */
function attemptDraw(template: TemplateSource, lang: Lang, random: Random): AcceptedDraw | string {
  const params = drawParams(random, template.params);
  const draw = catchEvaluationError(() => evaluateDraw(template, params, lang));
  if (draw instanceof EvaluationError) {
    return draw.message;
  }
  return findAnswerFault(draw) ?? completeDraw(createInstance(draw), random);
}

function completeDraw(instance: TaskInstance, random: Random): AcceptedDraw | string {
  const listingFault = findListingFault(instance);
  if (listingFault !== null) {
    return listingFault;
  }
  if (instance.template.answerKind === 'text') {
    return { instance, options: null };
  }
  const options = buildOptions(instance, random);
  return options === null ? 'fewer than four distinct options exist' : { instance, options };
}

/** Returns one line per kind of reason, most frequent first, with its count and one example. */
export function summarizeRejections(reasons: string[]): string {
  const groups = new Map<string, { example: string; count: number }>();
  for (const reason of reasons) {
    const key = reason.replace(/-?[\d.]+/g, '');
    groups.set(key, { example: reason, count: (groups.get(key)?.count ?? 0) + 1 });
  }
  return [...groups.values()]
    .sort((first, second) => second.count - first.count)
    .map(({ example, count }) => `${count} x ${example}`)
    .join('\n');
}

/** Draws parameters from `seed` until they give a task that meets every limit. */
export function drawTask(template: TemplateSource, lang: Lang, seed: number): DrawnTask {
  const random = createRandom(seed);
  const rejectionReasons: string[] = [];
  while (rejectionReasons.length < MAX_DRAW_COUNT) {
    const outcome = attemptDraw(template, lang, random);
    if (typeof outcome !== 'string') {
      return { instance: outcome.instance, options: outcome.options, rejectionReasons };
    }
    rejectionReasons.push(outcome);
  }
  throw new Error(
    `template "${template.id}" rejected all ${MAX_DRAW_COUNT} draws for lang ${lang} and seed ${seed}:\n${summarizeRejections(rejectionReasons)}`
  );
}
