import { formatQuestion } from '../questions/questionText';
import type { GeneratedTask, Lang } from '../task';
import { findTemplate } from '../templates/catalogue';
import { drawTask, type DrawnTask } from './drawTask';
import { splitAnswer } from './taskLimits';

interface TaskRequest {
  templateId: string;
  lang: Lang;
  /** An unsigned 32-bit integer. */
  seed: number;
}

export function createTask({ instance, options }: DrawnTask, seed: number): GeneratedTask {
  const { template, lang, params, listing, question, solver, expected } = instance;
  const { prompt, answerHint = null, inputTable = null } = solver.describeQuestion(listing);
  const task: GeneratedTask = {
    id: `${template.id}:${lang}:${seed}`,
    templateId: template.id,
    topic: template.topic,
    algorithm: template.algorithm,
    difficulty: template.difficulty,
    lang,
    seed,
    params,
    code: listing.code,
    runnableSource: listing.runnableSource,
    questionKind: question.kind,
    question: formatQuestion({ prompt, inputTable, answerHint: options ? null : answerHint }),
    resultType: solver.resultType,
    expected,
  };
  if (options) {
    // Options have one line, and `expected` is exactly one of them.
    task.expected = splitAnswer(expected).join(' ');
    task.options = options;
  }
  return task;
}

/** The same request always gives the same task. Its `id` names the template and the seed. */
export function generateTask({ templateId, lang, seed }: TaskRequest): GeneratedTask {
  const template = findTemplate(templateId);
  if (template === undefined) {
    throw new RangeError(`unknown templateId "${templateId}"`);
  }
  if (!template.languages.includes(lang)) {
    throw new RangeError(`template "${templateId}" does not support lang "${lang}"`);
  }
  return createTask(drawTask(template, lang, seed), seed);
}
