import type { Expression, StatementOf } from '../program/tree';

function createString(value: string): Expression {
  return { kind: 'literal', type: 'string', value };
}

function getLiteralString(expression: Expression | undefined): string | null {
  return expression?.kind === 'literal' && typeof expression.value === 'string'
    ? expression.value
    : null;
}

function appendItem(items: Expression[], item: Expression): void {
  const previousText = getLiteralString(items[items.length - 1]);
  const text = getLiteralString(item);
  if (previousText !== null && text !== null) {
    items[items.length - 1] = createString(previousText + text);
  } else {
    items.push(item);
  }
}

/** Returns the values of `output` with explicit spaces; adjacent strings are merged: `"A "`. */
export function listOutputItems({ values, terminator }: StatementOf<'output'>): Expression[] {
  const items: Expression[] = [];
  values.forEach((value, index) => {
    appendItem(items, value);
    if (index < values.length - 1 || terminator === ' ') {
      appendItem(items, createString(' '));
    }
  });
  return items;
}
