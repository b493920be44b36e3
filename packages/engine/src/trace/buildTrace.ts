import type { Frame, Machine, Step } from '../evaluator/machine';
import { listTracedInputs, observeRun, type TaskInstance } from '../generator/taskInstance';
import { getStatementLines } from '../printers/listingWriter';
import type { Syntax } from '../printers/syntax';
import { createInteger, getLoopCondition } from '../program/expressions';
import { listInputNames } from '../program/traversal';
import { getVariableType } from '../program/valueTypes';
import {
  describeStep,
  getStepContext,
  printValue,
  printWithValues,
  type StepText,
} from './stepText';
import type { Trace, TraceFrame, TraceRun, TraceStep } from './trace';
import { VariableSnapshots } from './variableSnapshots';

type StepSummary = StepText & Pick<TraceStep, 'kind' | 'isConditionTrue'>;

function summarizeStep(step: Step, machine: Machine, syntax: Syntax): StepSummary {
  const { kind, statement, result } = step;
  const context = getStepContext(step, machine, syntax);
  // Where the counter passes the bound, the loop's header is a condition like any other.
  if (statement.kind === 'for' && machine.semantics.assignsCounterPastBound) {
    const condition = { ...getLoopCondition(statement), left: createInteger(Number(result)) };
    const isConditionTrue = kind === 'loop-next';
    return {
      kind: 'condition',
      expression: printWithValues(condition, context),
      result: printValue(isConditionTrue, 'boolean', syntax),
      isConditionTrue,
    };
  }
  const text = describeStep(step, context);
  const isConditionTrue = kind === 'condition' ? result === true : null;
  return { kind, expression: text.expression, result: text.result, isConditionTrue };
}

function describeCall({ scope, variables }: Frame, syntax: Syntax): TraceFrame {
  return {
    functionName: scope.functionName,
    arguments: [...variables].map(([name, value]) => ({
      name,
      value: printValue(value, getVariableType(name, scope), syntax),
    })),
    returnValue: null,
  };
}

/** Returns the call stack after `step`, given the stack after the step before it. */
function updateCallStack(
  callStack: TraceFrame[],
  { kind, result }: Step,
  frame: Frame,
  syntax: Syntax
): TraceFrame[] {
  const { depth, scope } = frame;
  if (kind === 'call') {
    return [...callStack.slice(0, depth - 1), describeCall(frame, syntax)];
  }
  const activeFrames = callStack.length === depth ? callStack : callStack.slice(0, depth);
  if (kind !== 'return' || result === undefined) {
    return activeFrames;
  }
  const returnValue = printValue(
    result,
    scope.returnTypes.get(scope.functionName) ?? 'integer',
    syntax
  );
  return activeFrames.map((active, index) =>
    index === depth - 1 ? { ...active, returnValue } : active
  );
}

/** A call by the main program, which has not executed a step since. */
interface OutermostCall {
  step: Step;
  traceStep: TraceStep;
  machine: Machine;
}

/** Must be called after the run, when `machine` is back in the main program's frame. */
function describeExit(
  { step, traceStep, machine }: OutermostCall,
  snapshots: VariableSnapshots
): TraceStep {
  const kind = 'call-end';
  const variables = snapshots.captureVariables({ kind, statement: step.statement }, machine);
  return { ...traceStep, kind, variables, callStack: [], output: machine.output };
}

function traceRun(instance: TaskInstance, input: number[]): TraceRun {
  const { listing, program } = instance;
  const snapshots = new VariableSnapshots(listing.syntax);
  const steps: TraceStep[] = [];
  let callStack: TraceFrame[] = [];
  let outermostCall: OutermostCall | undefined;
  observeRun(instance, input, (step, machine) => {
    const { kind, expression, result, isConditionTrue } = summarizeStep(
      step,
      machine,
      listing.syntax
    );
    callStack = updateCallStack(callStack, step, machine.frame, listing.syntax);
    const traceStep: TraceStep = {
      kind,
      lines: getStatementLines(listing, step.statement),
      expression,
      result,
      isConditionTrue,
      variables: snapshots.captureVariables(step, machine),
      callStack,
      output: machine.output,
    };
    steps.push(traceStep);
    if (callStack.length === 0) {
      outermostCall = undefined;
    } else if (kind === 'call' && callStack.length === 1) {
      outermostCall = { step, traceStep, machine };
    }
  });
  const exitStep = outermostCall ? describeExit(outermostCall, snapshots) : null;
  const assignments = listInputNames(program).map((name, index) => `${name} = ${input[index]}`);
  return { label: assignments.join(', ') || null, steps, exitStep };
}

export function buildTrace(instance: TaskInstance): Trace {
  return { runs: listTracedInputs(instance).map(input => traceRun(instance, input)) };
}
