import {
  createDiagnoser,
  diagnoseAnswer,
  type Diagnosis,
  type GeneratedTask,
} from '@dry-run/engine';
import { useDeferredValue, useMemo } from 'react';

/** Runs the misreadings of `task` after its first paint, so that Check does not wait for them. */
export function useDiagnoser(task: GeneratedTask): (given: string) => Diagnosis | null {
  const isPainted = useDeferredValue<GeneratedTask | null>(task, null) === task;
  return useMemo(
    () => (isPainted ? createDiagnoser(task) : given => diagnoseAnswer(task, given)),
    [isPainted, task]
  );
}
