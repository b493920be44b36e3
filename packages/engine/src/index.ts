export { LANGUAGE_NAMES, TOPIC_NAMES } from './displayNames';
export { generateTask, type TaskRequest } from './generator/generateTask';
export { MAX_SEED } from './generator/random';
export {
  findUnavailableTopics,
  generateRetrySet,
  generateTaskSet,
  generateVariant,
  type RetrySetRequest,
  type TaskSetRequest,
  type TemplateFilter,
} from './generator/taskSets';
export { isAnswerCorrect } from './grading/answerMatching';
export {
  diagnoseAnswer,
  listMisconceptionAnswers,
  type Diagnosis,
} from './misconceptions/diagnoseAnswer';
export { describeMisconception } from './misconceptions/registry';
export { getPrimer } from './primers/getPrimer';
export type { Primer } from './primers/primer';
export { formatComment } from './printers/comments';
export { parseQuestion, type InputTable, type QuestionText } from './questions/questionText';
export * from './task';
export { TEMPLATES } from './templates/catalogue';
export type { TaskTemplate } from './templates/taskTemplate';
export type * from './trace/trace';
export { traceTask } from './trace/traceTask';
