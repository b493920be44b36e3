/** HTML that is never split between pages. `height` is an upper bound in CSS pixels. */
export interface Block {
  html: string;
  height: number;
}

export function stackBlocks(blocks: readonly Block[]): Block {
  return {
    html: blocks.map(block => block.html).join(''),
    height: blocks.reduce((sum, block) => sum + block.height, 0),
  };
}

/** Fills pages of `pageHeight` with `blocks` in order, and returns the HTML of each page. */
export function paginateBlocks(blocks: readonly Block[], pageHeight: number): string[] {
  const pages: Block[] = [];
  for (const block of blocks) {
    const lastPage = pages.at(-1);
    if (lastPage && lastPage.height + block.height <= pageHeight) {
      lastPage.html += block.html;
      lastPage.height += block.height;
    } else {
      pages.push({ ...block });
    }
  }
  return pages.map(page => page.html);
}

/** Returns the number of lines that `text` takes when it wraps at spaces within `columnCount`. */
export function countWrappedLines(text: string, columnCount: number): number {
  let lineCount = 0;
  let freeColumnCount = 0;
  for (const word of text.split(' ')) {
    if (word.length < freeColumnCount) {
      freeColumnCount -= word.length + 1;
    } else {
      const wordLineCount = Math.max(1, Math.ceil(word.length / columnCount));
      lineCount += wordLineCount;
      freeColumnCount = wordLineCount * columnCount - word.length;
    }
  }
  return lineCount;
}
