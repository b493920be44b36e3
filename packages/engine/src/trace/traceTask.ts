import { restoreInstance } from '../generator/restoreInstance';
import type { GeneratedTask } from '../task';
import { buildTrace } from './buildTrace';
import type { Trace } from './trace';

/** Returns null when the task's template and params no longer give its stored listing. */
export function traceTask(task: GeneratedTask): Trace | null {
  const instance = restoreInstance(task);
  return instance && buildTrace(instance);
}
