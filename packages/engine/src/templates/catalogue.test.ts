import { describe, expect, it } from 'vitest';
import {
  countDistinctTasks,
  countOccurrences,
  listUnbalancedShares,
} from '../../test/taskStatistics';
import { drawTask, summarizeRejections } from '../generator/drawTask';
import { createTask } from '../generator/generateTask';
import { measureListing } from '../generator/taskLimits';
import { isAnswerCorrect, normalizeAnswer } from '../grading/answerMatching';
import { diagnoseAnswer, listMisconceptionAnswers } from '../misconceptions/diagnoseAnswer';
import { PREFERRED_COLUMN_COUNT } from '../printers/lineBreaking';
import { checkProgram } from '../program/checks/checkProgram';
import { traceTask } from '../trace/traceTask';
import { TEMPLATES } from './catalogue';

// The generator itself rejects a draw that breaks a limit on steps, answer length, listing size or
// meaning, so a template that often breaks one fails the rule on rejections.

/** Options are built alike in every language, so one full sample measures their balance. */
const FIRST_LANGUAGE_SEED_COUNT = 1000;
const OTHER_LANGUAGE_SEED_COUNT = 300;
const TRACED_SEED_COUNT = 10;
/** At this rate, 100 rejections in a row have a probability of about 2e-10. */
const MAX_REJECTIONS_PER_TASK = 4;
/** `x + 0`, `x * 1`, `1 * x` and `x + -3`. */
const MACHINE_MADE_PATTERN =
  /[+-]=? 0(?![\d.])|(\*|\/|%|div|mod)=? 1(?![\d.])|(?<![\w.])[01] \*|[+-]=? -\d/;

function checkPrograms({ programs }) {
  programs.forEach(checkProgram);
}

function checkRejections({ tasks, rejectionReasons }) {
  const message = `Too many draws are rejected; narrow the parameters.\n${summarizeRejections(rejectionReasons)}\nRejections per task`;
  expect
    .soft(rejectionReasons.length / tasks.length, message)
    .toBeLessThanOrEqual(MAX_REJECTIONS_PER_TASK);
}

function checkListingWidth({ tasks }) {
  const wideTasks = tasks.filter(
    ({ code }) => measureListing(code).columnCount > PREFERRED_COLUMN_COUNT
  );
  const message = `Shorten the longest line:\n${wideTasks[0]?.code}\nShare of listings over ${PREFERRED_COLUMN_COUNT} columns`;
  expect.soft(wideTasks.length / tasks.length, message).toBeLessThanOrEqual(0.1);
}

function checkListingStyle({ tasks }) {
  const lines = tasks.find(({ code }) => MACHINE_MADE_PATTERN.test(code))?.code.split('\n');
  const line = lines?.find(candidate => MACHINE_MADE_PATTERN.test(candidate));
  expect
    .soft(line, 'A teacher would not write this line; exclude the parameter value')
    .toBeUndefined();
}

function checkVariety({ tasks }) {
  const distinctCount = countDistinctTasks(tasks);
  expect.soft(distinctCount, 'Add or widen a parameter. Distinct tasks').toBeGreaterThanOrEqual(50);
}

function checkGuessability({ template, tasks }) {
  const answerCounts = countOccurrences(tasks.map(task => task.expected));
  const [[commonestAnswer, count]] = answerCounts;
  const hasFewAnswers = answerCounts.length <= 3 && template.answerKind === 'text';
  const message = `Print more results or reject trivial draws. Share of the answer "${commonestAnswer}"`;
  expect.soft(count / tasks.length, message).toBeLessThanOrEqual(hasFewAnswers ? 0.6 : 0.4);
}

function checkAnswerKind({ template, tasks }) {
  if (template.algorithm === 'large-data-selection' || tasks[0].questionKind === 'smallest-input') {
    expect.soft(template.answerKind, 'This kind of task is always typed').toBe('text');
  }
}

function checkTraces({ tasks }) {
  for (const task of tasks.slice(0, TRACED_SEED_COUNT)) {
    const trace = traceTask(JSON.parse(JSON.stringify(task)));
    expect
      .soft(trace, `buildProgram must depend only on params. Trace of ${task.id}`)
      .not.toBeNull();
  }
}

function checkDiagnoses({ tasks }) {
  for (const task of tasks.slice(0, TRACED_SEED_COUNT)) {
    for (const { id, answer } of listMisconceptionAnswers(task)) {
      const explanation = String(diagnoseAnswer(task, answer)?.explanation);
      expect.soft(explanation, `Explanation of ${id} for ${task.id}`).not.toMatch(/undefined|NaN/);
    }
  }
}

function checkOptions({ tasks }) {
  const faultyTask = tasks.find(
    task =>
      new Set(task.options.map(option => normalizeAnswer(option, task.resultType))).size !== 4 ||
      task.options.filter(option => isAnswerCorrect(task, option)).length !== 1
  );
  expect
    .soft(faultyTask, 'A task needs four distinct options, one of them correct')
    .toBeUndefined();
}

function checkOptionBalance({ tasks }) {
  if (tasks.length < FIRST_LANGUAGE_SEED_COUNT) {
    return;
  }
  const message =
    'An answer under 3 has too few smaller options: make the answers larger, or the task typed';
  expect.soft(listUnbalancedShares(tasks), message).toEqual([]);
}

const RULES = [
  checkPrograms,
  checkRejections,
  checkListingWidth,
  checkListingStyle,
  checkVariety,
  checkGuessability,
  checkAnswerKind,
  checkTraces,
  checkDiagnoses,
];
const CHOICE_RULES = [...RULES, checkOptions, checkOptionBalance];

function drawSample(template, lang) {
  const sample = { template, programs: [], tasks: [], rejectionReasons: [] };
  const seedCount =
    lang === template.languages[0] ? FIRST_LANGUAGE_SEED_COUNT : OTHER_LANGUAGE_SEED_COUNT;
  for (let seed = 0; seed < seedCount; seed += 1) {
    const drawnTask = drawTask(template, lang, seed);
    sample.programs.push(drawnTask.instance.sourceProgram);
    sample.tasks.push(createTask(drawnTask, seed));
    sample.rejectionReasons.push(...drawnTask.rejectionReasons);
  }
  return sample;
}

for (const template of TEMPLATES) {
  describe(template.id, () => {
    it.each(template.languages)('meets the catalogue rules in %s', lang => {
      const sample = drawSample(template, lang);
      const rules = template.answerKind === 'choice' ? CHOICE_RULES : RULES;
      rules.forEach(checkRule => checkRule(sample));
    });
  });
}
