/** An interval of a scroll view's content along its axis, in points. */
export interface ContentRange {
  start: number;
  end: number;
  /** How much of the neighbouring content to show on each side, where it fits. */
  margin: number;
}

/** Returns the offset nearest to `offset` that shows `range`, or its start if it is too long. */
export function getOffsetShowingRange(
  { start, end, margin }: ContentRange,
  offset: number,
  viewportSize: number
): number {
  const freeSize = Math.max(viewportSize - (end - start), 0);
  const fittingMargin = Math.min(margin, freeSize / 2);
  const minOffset = end + fittingMargin - viewportSize;
  const maxOffset = start - fittingMargin;
  return Math.max(Math.min(Math.max(offset, minOffset), maxOffset), 0);
}
