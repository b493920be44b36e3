import { generateTask, TEMPLATES, type GeneratedTask } from '@dry-run/engine';

/** Returns the task for which `measureTask` is largest, over every template and language at seed 1. */
export function findLargestTask(measureTask: (task: GeneratedTask) => number): GeneratedTask {
  const measuredTasks = TEMPLATES.flatMap(({ id, languages }) =>
    languages.map(lang => generateTask({ templateId: id, lang, seed: 1 }))
  ).map(task => ({ task, size: measureTask(task) }));
  return measuredTasks.sort((first, second) => second.size - first.size)[0].task;
}
