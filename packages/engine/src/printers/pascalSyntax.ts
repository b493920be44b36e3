import { addOffset } from '../program/expressions';
import { getBlocks } from '../program/traversal';
import type { Expression, Program, Statement, StatementOf } from '../program/tree';
import { getExpressionType } from '../program/valueTypes';
import { listOutputItems } from './outputItems';
import { printExpression } from './printExpression';
import {
  C_OPERATORS,
  PRECEDENCE,
  printLengthOperand,
  type PrintContext,
  type Syntax,
} from './syntax';

const OPERATORS: Syntax['operators'] = {
  ...C_OPERATORS,
  '==': { text: '=', precedence: PRECEDENCE.comparison },
  '!=': { text: '<>', precedence: PRECEDENCE.comparison },
  '||': { text: 'or', precedence: PRECEDENCE.additive },
  '&&': { text: 'and', precedence: PRECEDENCE.multiplicative },
  '//': { text: 'div', precedence: PRECEDENCE.multiplicative },
  '%': { text: 'mod', precedence: PRECEDENCE.multiplicative },
  '!': { text: 'not ', precedence: PRECEDENCE.unary },
};

/** Subtracts 1 from the length in `len(a) - i`, which then prints as `high(a) - i`. */
function decrementLeadingLength(bound: Expression): Expression | null {
  if (bound.kind === 'binary' && bound.operator === '-') {
    const left = decrementLeadingLength(bound.left);
    return left && { ...bound, left };
  }
  return bound.kind === 'length' ? addOffset(bound, -1) : null;
}

function getLastValue({ bound, isInclusive, step }: StatementOf<'for'>): Expression {
  if (isInclusive) {
    return bound;
  }
  return step > 0 ? (decrementLeadingLength(bound) ?? addOffset(bound, -1)) : addOffset(bound, 1);
}

function printLoopRange(loop: StatementOf<'for'>, context: PrintContext): string {
  const first = printExpression(loop.start, context);
  const last = printExpression(getLastValue(loop), context);
  return `${first} ${loop.step > 0 ? 'to' : 'downto'} ${last}`;
}

function printOutputItem(item: Expression, context: PrintContext): string {
  if (item.kind === 'literal' && item.type === 'string') {
    return `'${item.value}'`;
  }
  return getExpressionType(item, context.scope) === 'real'
    ? `${printExpression(item, context, PRECEDENCE.unary)}:0:2`
    : printExpression(item, context);
}

function printOutput(output: StatementOf<'output'>, context: PrintContext): string {
  const procedure = output.terminator === '\n' ? 'writeln' : 'write';
  const items = listOutputItems(output).map(item => printOutputItem(item, context));
  return items.length === 0 ? procedure : `${procedure}(${items.join(', ')})`;
}

/** Returns the statements of `block` after which nothing else in it runs. */
function listTailStatements(block: Statement[]): Statement[] {
  return block
    .slice(-1)
    .flatMap(last => (last.kind === 'branch' ? getBlocks(last).flatMap(listTailStatements) : last));
}

export function createPascalSyntax({ functions }: Program): Syntax {
  const tailStatements = functions.flatMap(({ body }) => listTailStatements(body));
  return {
    operators: OPERATORS,
    assignmentOperator: ':=',
    elseIfKeyword: 'else if',
    trueLiteral: 'true',
    falseLiteral: 'false',
    arrayTerm: 'array',
    arrayBrackets: ['(', ')'],
    builtinPrefix: '',
    indexSeparator: ', ',
    hasOverloadedDivision: false,
    printLength: length => `length(${printLengthOperand(length)})`,
    printLastIndex: length => `high(${printLengthOperand(length)})`,
    printLoopRange,
    printOutput,
    printReturn: (statement, value, { functionName }) => {
      if (value === '') {
        return 'exit';
      }
      return tailStatements.includes(statement) ? `${functionName} := ${value}` : `exit(${value})`;
    },
  };
}
