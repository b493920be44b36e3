import { traceTask, type GeneratedTask, type TraceStep } from '@dry-run/engine';

/** One run of a task's trace. */
export interface TaskRun {
  task: GeneratedTask;
  inputValues: string[];
  steps: TraceStep[];
}

export function listTaskRuns(task: GeneratedTask): TaskRun[] {
  const trace = traceTask(task);
  if (trace === null || trace.runs.length === 0) {
    throw new Error(`task ${task.id} has no trace`);
  }
  return trace.runs.map(({ label, steps }) => ({
    task,
    inputValues: label?.match(/(?<== )-?\d+/g) ?? [],
    steps,
  }));
}
