export { LANGUAGE_NAMES, TOPIC_NAMES } from './displayNames';
export { isAnswerCorrect } from './grading/answerMatching';
export { formatComment } from './printers/comments';
export { parseQuestion, type InputTable, type QuestionText } from './questions/questionText';
export * from './task';
export type * from './trace/trace';
