import type { Difficulty } from '../task';
import type { TemplateMetadata } from '../templates/taskTemplate';

export const MAX_ANSWER_VALUE_COUNT = 12;
export const MAX_COLUMN_COUNT = 56;
export const MAX_LINE_COUNT = 30;

const STEP_LIMITS: Record<Difficulty, number> = { 1: 25, 2: 60, 3: 150 };
const LARGE_DATA_STEP_LIMIT = 2500;

export function getStepLimit({ algorithm, difficulty }: TemplateMetadata): number {
  return algorithm === 'large-data-selection' ? LARGE_DATA_STEP_LIMIT : STEP_LIMITS[difficulty];
}

export function splitAnswer(answer: string): string[] {
  return answer.match(/\S+/g) ?? [];
}

export function measureListing(code: string): { lineCount: number; columnCount: number } {
  const lines = code.split('\n');
  return { lineCount: lines.length, columnCount: Math.max(...lines.map(line => line.length)) };
}
