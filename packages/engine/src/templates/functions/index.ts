import type { TaskTemplate } from '../taskTemplate';
import { argumentOfMinimum } from './argumentOfMinimum';
import { argumentOrder } from './argumentOrder';
import { callInLoop } from './callInLoop';
import { digitSumSequence } from './digitSumSequence';
import { firstDivisor } from './firstDivisor';
import { inputsWithCommonDivisor } from './inputsWithCommonDivisor';
import { leastCommonMultiple } from './leastCommonMultiple';
import { localHidesGlobal } from './localHidesGlobal';
import { lookUpEachElement } from './lookUpEachElement';
import { nestedCalls } from './nestedCalls';
import { numberAndArrayArguments } from './numberAndArrayArguments';
import { numberArgument } from './numberArgument';
import { predicateInLoop } from './predicateInLoop';
import { predicateOnInputs } from './predicateOnInputs';
import { procedureCallOrder } from './procedureCallOrder';
import { procedureUpdatesGlobal } from './procedureUpdatesGlobal';
import { reduceFirstMatch } from './reduceFirstMatch';
import { resultsAsArguments } from './resultsAsArguments';
import { returnFromBranch } from './returnFromBranch';
import { shortCircuitCallCount } from './shortCircuitCallCount';
import { smallestByCrossingPoint } from './smallestByCrossingPoint';
import { swapInsideProcedures } from './swapInsideProcedures';

export const FUNCTIONS_TEMPLATES: TaskTemplate[] = [
  argumentOrder,
  callInLoop,
  nestedCalls,
  numberArgument,
  procedureCallOrder,
  procedureUpdatesGlobal,
  returnFromBranch,
  firstDivisor,
  localHidesGlobal,
  numberAndArrayArguments,
  predicateInLoop,
  predicateOnInputs,
  resultsAsArguments,
  swapInsideProcedures,
  argumentOfMinimum,
  digitSumSequence,
  inputsWithCommonDivisor,
  leastCommonMultiple,
  lookUpEachElement,
  reduceFirstMatch,
  shortCircuitCallCount,
  smallestByCrossingPoint,
];
