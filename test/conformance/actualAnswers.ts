import type { GeneratedTask, Lang } from '@dry-run/engine';
import { createAnswerCheck, type AnswerCheck } from './answerChecks';
import { runBuild } from './runBuild';
import { TOOLCHAINS } from './toolchains';

interface RunResult {
  output: string;
  exitCode: number;
}

function parseRunResults(driverOutput: string): RunResult[] {
  return [...driverOutput.matchAll(/([^]*?)<exit (\d+)>\n/gy)].map(([, output, exitCode]) => ({
    output,
    exitCode: Number(exitCode),
  }));
}

function readActualAnswer({ readAnswer }: AnswerCheck, results: RunResult[]): string {
  const failure = results.find(({ exitCode }) => exitCode !== 0);
  return failure === undefined
    ? readAnswer(results.map(({ output }) => output))
    : `exit code ${failure.exitCode}: ${failure.output}`;
}

/** Returns the answer that the real program gives for each task, or its run-time error. */
export async function findActualAnswers(lang: Lang, tasks: GeneratedTask[]): Promise<string[]> {
  const toolchain = TOOLCHAINS[lang];
  // A compiler's diagnostics include the name, and so identify the task.
  const programs = tasks.map(task => ({
    name: task.id.replace(/\W/g, '_'),
    ...createAnswerCheck(task),
  }));
  const runLines = programs.flatMap(({ name, inputs }) =>
    inputs.map(input => `${[name, ...input].join(' ')}\n`)
  );

  const driverOutput = await runBuild(
    toolchain,
    toolchain.createBatchBuild(programs),
    runLines.join('')
  );

  const results = parseRunResults(driverOutput);
  if (results.length !== runLines.length) {
    throw new Error(`the ${lang} driver reported ${results.length} of ${runLines.length} runs`);
  }
  return programs.map(program =>
    readActualAnswer(program, results.splice(0, program.inputs.length))
  );
}
