import { describe, expect, it } from 'vitest';

import { countWrappedLines, paginateBlocks } from './pagination';

describe('paginateBlocks', () => {
  const blocks = [
    { html: 'a', height: 60 },
    { html: 'b', height: 40 },
    { html: 'c', height: 10 },
  ];

  it('fills a page to its exact height', () => {
    expect(paginateBlocks(blocks, 100)).toEqual(['ab', 'c']);
  });

  it('moves a block that does not fit to the next page, keeping the order', () => {
    expect(paginateBlocks(blocks, 99)).toEqual(['a', 'bc']);
  });
});

describe('countWrappedLines', () => {
  it.each([
    ['', 1],
    ['12 45', 1],
    ['12 456', 2],
    ['123 123 123', 3],
    ['12345678901 1', 3],
  ])('wraps "%s" at 5 columns into %i lines', (text, expected) => {
    expect(countWrappedLines(text, 5)).toBe(expected);
  });
});
