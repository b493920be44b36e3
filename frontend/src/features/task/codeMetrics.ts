const LINE_HEIGHT_RATIO = 1.55;

/** The advance width of every Source Code Pro glyph, in ems. */
const CHARACTER_WIDTH_RATIO = 0.6;

export function getCodeLineHeight(fontSize: number, fontScale = 1): number {
  return Math.ceil(Math.round(fontSize * LINE_HEIGHT_RATIO) * fontScale);
}

export function getCodeWidth(characterCount: number, fontSize: number): number {
  return Math.ceil(characterCount * CHARACTER_WIDTH_RATIO * fontSize);
}
