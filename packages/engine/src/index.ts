export { LANGUAGE_NAMES, TOPIC_NAMES } from './displayNames';
export { generateTask } from './generator/generateTask';
export { MAX_SEED } from './generator/random';
export {
  findUnavailableTopics,
  formatTaskId,
  generateRetrySet,
  generateTaskSet,
  generateVariant,
  type TaskSetRequest,
} from './generator/taskSets';
export { isAnswerCorrect } from './grading/answerMatching';
export {
  createDiagnoser,
  diagnoseAnswer,
  listMisconceptionAnswers,
  type Diagnosis,
} from './misconceptions/diagnoseAnswer';
export { describeMisconception } from './misconceptions/registry';
export { getPrimer } from './primers/getPrimer';
export type { Primer } from './primers/primer';
export { formatComment } from './printers/comments';
export { parseQuestion, type InputTable } from './questions/questionText';
export * from './task';
export { TEMPLATES } from './templates/catalogue';
export type { TaskTemplate } from './templates/taskTemplate';
export type * from './trace/trace';
export { traceTask } from './trace/traceTask';
