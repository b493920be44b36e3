import { isDeepStrictEqual } from 'node:util';
import type { TraceStep, TraceVariable } from '@dry-run/engine';
import { it } from 'vitest';
import { expectNoMismatches, type Mismatch } from './mismatchReport';
import { runBuild } from './runBuild';
import { generateBatchTasks, listBatches } from './taskBatches';
import { listTaskRuns, type TaskRun } from './taskRuns';
import { TOOLCHAINS } from './toolchains';
import { getDriverPath } from './toolchains/driverPath';

interface StepState extends Pick<TraceStep, 'lines' | 'output'> {
  variables: Record<string, string>;
  functionNames: string[];
  returnValue: string | null;
}

type PythonStep = StepState & { changedNames: string[] };

async function recordPythonSteps(runs: TaskRun[]): Promise<PythonStep[][]> {
  const requests = runs.map(({ task, inputValues }) =>
    JSON.stringify({ source: task.code, inputValues })
  );
  const build = { files: {}, runCommand: ['python3', getDriverPath('record_traces.py')] };
  const output = await runBuild(TOOLCHAINS.py, build, requests.join('\n'));
  return output
    .trimEnd()
    .split('\n')
    .map(line => JSON.parse(line));
}

function formatList(values: string[]): string {
  return `[${values.join(', ')}]`;
}

function formatVariable(variable: TraceVariable): string {
  switch (variable.kind) {
    case 'scalar':
      return variable.value;
    case 'array':
      return formatList(variable.cells.map(({ value }) => value));
    case 'matrix':
      return formatList(variable.rows.map(row => formatList(row.map(({ value }) => value))));
  }
}

function getTraceState({ lines, variables, callStack, output }: TraceStep): StepState {
  return {
    lines,
    variables: Object.fromEntries(
      variables.map(variable => [variable.name, formatVariable(variable)])
    ),
    functionNames: callStack.map(({ functionName }) => functionName),
    returnValue: callStack.at(-1)?.returnValue ?? null,
    output,
  };
}

/**
 * Keeps the variables that the step changed or that `traceState` shows. Python also holds the
 * counters of finished loops and, in a function, the variables of the main program.
 */
function getPythonState({ changedNames, ...state }: PythonStep, traceState?: StepState): StepState {
  const names = [...Object.keys(traceState?.variables ?? {}), ...changedNames];
  return {
    ...state,
    variables: Object.fromEntries(names.map(name => [name, state.variables[name]])),
  };
}

/** Returns the first step that differs, if any. */
function listMismatches(
  { task, inputValues, steps }: TaskRun,
  pythonSteps: PythonStep[]
): Mismatch[] {
  const expectedStates = steps.map(getTraceState);
  const actualStates = pythonSteps.map((step, index) =>
    getPythonState(step, expectedStates[index])
  );
  for (let index = 0; index < Math.max(steps.length, pythonSteps.length); index += 1) {
    if (!isDeepStrictEqual(expectedStates[index], actualStates[index])) {
      const position = `at step ${index + 1}, input [${inputValues}]`;
      const expected = `${JSON.stringify(expectedStates[index])} ${position}`;
      return [{ task, expected, actual: JSON.stringify(actualStates[index]) }];
    }
  }
  return [];
}

for (const batch of listBatches(['py'])) {
  it.concurrent(`${batch.name}: the trace agrees with sys.settrace`, async () => {
    const runs = generateBatchTasks(batch).flatMap(listTaskRuns);

    const pythonSteps = await recordPythonSteps(runs);

    expectNoMismatches(runs.flatMap((run, index) => listMismatches(run, pythonSteps[index])));
  });
}
