import type { LineRange } from '@dry-run/engine';

export function includesLine({ first, last }: LineRange, lineNumber: number): boolean {
  return first <= lineNumber && lineNumber <= last;
}
