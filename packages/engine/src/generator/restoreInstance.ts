import { isAnswerCorrect } from '../grading/answerMatching';
import type { GeneratedTask } from '../task';
import { findTemplate } from '../templates/catalogue';
import { createInstance, evaluateDraw, type TaskInstance } from './taskInstance';

/** Rebuilds a stored task; returns null if its template no longer gives its listing and answer. */
export function restoreInstance(task: GeneratedTask): TaskInstance | null {
  const template = findTemplate(task.templateId);
  if (template === undefined) {
    return null;
  }
  try {
    const instance = createInstance(evaluateDraw(template, task.params, task.lang));
    const isUnchanged =
      instance.listing.code === task.code &&
      instance.question.kind === task.questionKind &&
      isAnswerCorrect(task, instance.expected);
    return isUnchanged ? instance : null;
  } catch {
    // The params of another release can have any shape, so a template can fail in any way.
    return null;
  }
}
