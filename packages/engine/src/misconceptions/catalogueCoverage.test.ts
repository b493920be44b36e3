import { expect, it } from 'vitest';
import { generateTask } from '../generator/generateTask';
import { isAnswerCorrect } from '../grading/answerMatching';
import { TEMPLATES } from '../templates/catalogue';
import { traceTask } from '../trace/traceTask';
import { diagnoseAnswer, listMisconceptionAnswers } from './diagnoseAnswer';
import { MISCONCEPTIONS } from './registry';

const SEEDS_PER_LANGUAGE = 3;

const tasks = TEMPLATES.flatMap(({ id, languages }) =>
  languages.flatMap((lang, languageIndex) =>
    Array.from({ length: SEEDS_PER_LANGUAGE }, (_, index) =>
      generateTask({ templateId: id, lang, seed: languageIndex * SEEDS_PER_LANGUAGE + index })
    )
  )
);

const wrongAnswers = tasks.flatMap(task =>
  listMisconceptionAnswers(task).map(({ id, answer }) => ({
    task,
    id,
    answer,
    diagnosis: diagnoseAnswer(task, answer),
  }))
);

function listViolations(isValid) {
  return wrongAnswers
    .filter(wrongAnswer => !isValid(wrongAnswer))
    .map(({ task, id, answer }) => `${task.id}: ${id} gives "${answer}"`);
}

it('explains a wrong answer in at least 85% of tasks', () => {
  const explainedTasks = new Set(wrongAnswers.map(({ task }) => task));
  expect(explainedTasks.size / tasks.length).toBeGreaterThanOrEqual(0.85);
});

it('has a trace for every task', () => {
  const untracedTasks = tasks.filter(task => !traceTask(task)?.runs[0].steps.length);
  expect(untracedTasks.map(({ id }) => id)).toEqual([]);
});

it('registers 26 distinct misconceptions', () => {
  expect(new Set(MISCONCEPTIONS.map(({ id }) => id)).size).toBe(26);
});

it('diagnoses each misconception in some task', () => {
  const diagnosedIds = new Set(wrongAnswers.map(({ diagnosis }) => diagnosis?.misconceptionId));
  expect(diagnosedIds).toEqual(new Set(MISCONCEPTIONS.map(({ id }) => id)));
});

it('never gives the correct answer for a misconception', () => {
  expect(listViolations(({ task, answer }) => !isAnswerCorrect(task, answer))).toEqual([]);
});

it('diagnoses every misconception answer with a line inside the listing', () => {
  const hasListedLine = ({ task, diagnosis }) => task.code.split('\n')[diagnosis?.line - 1];
  expect(listViolations(hasListedLine)).toEqual([]);
});

it('never starts a sentence of an explanation with code', () => {
  expect(listViolations(({ diagnosis }) => !diagnosis?.explanation.includes('. `'))).toEqual([]);
});

it('fills in every value of an explanation', () => {
  const isComplete = ({ diagnosis }) =>
    !/undefined|null|NaN|\[object|``| [.,] | \.$/.test(diagnosis?.explanation);
  expect(listViolations(isComplete)).toEqual([]);
});
