import type { Lang, TraceRun, TraceStep, TraceStepKind } from '@dry-run/engine';

import { describeCode } from '../task/describeLine';

/** A step as one sentence: `prefix`, the step's expression, `connector`, then `result`. */
interface StepPhrase {
  prefix: string;
  connector: string;
  result: string;
}

const PREFIXES: Partial<Record<TraceStepKind, string>> = { input: 'reads ', call: 'calls ' };
const SUFFIXES: Partial<Record<TraceStepKind, string>> = {
  'loop-end': ' has no more values',
  'call-end': ' has finished',
};

export function getStepPhrase({ kind, result, isConditionTrue }: TraceStep): StepPhrase {
  const prefix = PREFIXES[kind] ?? '';
  if (kind === 'condition') {
    return { prefix, connector: ' is ', result: String(isConditionTrue) };
  }
  if (result === null) {
    return { prefix, connector: SUFFIXES[kind] ?? '', result: '' };
  }
  return { prefix, connector: kind === 'output' ? ' prints ' : ' = ', result };
}

/** Returns `step` as a screen reader says it. */
export function describeStep(step: TraceStep, lang: Lang): string {
  const { prefix, connector, result } = getStepPhrase(step);
  const outcome = `${connector.replace('=', 'gives')}${result}`;
  return `Line ${step.lines.first}: ${prefix}${describeCode(step.expression, lang)}${outcome}`;
}

export function formatStepCounter(stepIndex: number, { steps }: TraceRun): string {
  return `Step ${stepIndex + 1} of ${steps.length}`;
}
