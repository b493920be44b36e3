import type { GeneratedTask } from '@dry-run/engine';
import { INSTRUMENTERS } from './instrumenters';
import { readProbedValues } from './instrumenters/instrumenter';
import { findListingOffset } from './listingOffset';

/** How to get the answer to a question from the real program. */
export interface AnswerCheck {
  source: string;
  /** The input values of each run. */
  inputs: string[][];
  readAnswer: (outputs: string[]) => string;
}

const SINGLE_RUN = [[]];

export function collapseWhitespace(text: string): string {
  return text.trim().split(/\s+/).join(' ');
}

function createProbeValuesCheck(source: string): AnswerCheck {
  return {
    source,
    inputs: SINGLE_RUN,
    readAnswer: ([output]) => readProbedValues(output).join(' '),
  };
}

function createProbeCountCheck(source: string): AnswerCheck {
  return {
    source,
    inputs: SINGLE_RUN,
    readAnswer: ([output]) => String(readProbedValues(output).length),
  };
}

function createOutputCheck({ runnableSource }: GeneratedTask): AnswerCheck {
  return {
    source: runnableSource,
    inputs: SINGLE_RUN,
    readAnswer: ([output]) => output.replace(/ +$/gm, '').trim(),
  };
}

function createFinalValuesCheck(
  { lang, runnableSource }: GeneratedTask,
  nameList: string
): AnswerCheck {
  const names = nameList.split(/, | and /);
  return createProbeValuesCheck(INSTRUMENTERS[lang].probeFinalValues(runnableSource, names));
}

function createFinalArrayCheck({ lang, runnableSource }: GeneratedTask, name: string): AnswerCheck {
  return createProbeValuesCheck(INSTRUMENTERS[lang].probeFinalArray(runnableSource, name));
}

function createValueSequenceCheck(
  { lang, runnableSource }: GeneratedTask,
  name: string
): AnswerCheck {
  return createProbeValuesCheck(INSTRUMENTERS[lang].probeAssignments(runnableSource, name));
}

function createCallCountCheck({ lang, runnableSource }: GeneratedTask, name: string): AnswerCheck {
  return createProbeCountCheck(INSTRUMENTERS[lang].probeCalls(runnableSource, name));
}

function createLineCountCheck(task: GeneratedTask, lineNumber: string): AnswerCheck {
  const lines = task.runnableSource.split('\n');
  const index = findListingOffset(task) + Number(lineNumber) - 1;
  lines[index] = INSTRUMENTERS[task.lang].probeLine(lines[index]);
  return createProbeCountCheck(lines.join('\n'));
}

function createMatchingInputCheck(
  { question, runnableSource }: GeneratedTask,
  target: string
): AnswerCheck {
  const inputList = question.split('\n')[1].replace(/^Inputs \(.+?\): /, '');
  return {
    source: runnableSource,
    inputs: inputList.split(';').map(row => row.match(/-?\d+/g) ?? []),
    readAnswer: outputs =>
      String(outputs.filter(output => collapseWhitespace(output) === target).length),
  };
}

/** Runs no input above `expected`: it cannot confirm the answer, and need not terminate. */
function createSmallestInputCheck(
  task: GeneratedTask,
  min: string,
  max: string,
  target: string
): AnswerCheck {
  const length = Math.min(Number(task.expected), Number(max)) - Number(min) + 1;
  const candidates = Array.from({ length }, (_, index) => String(Number(min) + index));
  return {
    source: task.runnableSource,
    inputs: candidates.map(candidate => [candidate]),
    readAnswer: outputs =>
      candidates.find((_, index) => collapseWhitespace(outputs[index]) === target) ??
      `no input from ${min} to ${candidates.at(-1)}`,
  };
}

/** Each function receives the task and the capture groups of its prompt. */
const CHECKS_BY_PROMPT: [RegExp, (task: GeneratedTask, ...groups: string[]) => AnswerCheck][] = [
  [/^What will be printed\?/, createOutputCheck],
  [/^What (?:is|are) the final values? of (.+)\?/, createFinalValuesCheck],
  [/^What are the final values in the (?:array|list) (\w+)\?/, createFinalArrayCheck],
  [
    /^Which values does (\w+) take, in order, including its starting value\?/,
    createValueSequenceCheck,
  ],
  [/^How many times is (\w+) called(?:, counting the first call)?\?/, createCallCountCheck],
  [/^How many times does line (\d+) run\?/, createLineCountCheck],
  [/^For how many of these inputs is “?(.+?)”? printed\?/, createMatchingInputCheck],
  [
    /^What is the smallest input \w+ from (\S+) to (\S+) for which the program prints “?(.+?)”?\?/,
    createSmallestInputCheck,
  ],
];

/** Reads the question from its text, as a learner does, so the check shares no logic with the engine. */
export function createAnswerCheck(task: GeneratedTask): AnswerCheck {
  for (const [pattern, createCheck] of CHECKS_BY_PROMPT) {
    const match = pattern.exec(task.question);
    if (match !== null) {
      return createCheck(task, ...match.slice(1));
    }
  }
  throw new Error(`no check matches the question of task ${task.id}: "${task.question}"`);
}
