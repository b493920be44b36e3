import type { GeneratedTask } from '@dry-run/engine';
import escapeHtml from 'escape-html';

import { LIGHT_COLORS } from '../../../../constants/colors';
import type { HtmlDocument } from '../../../services/documentPrinter';
import { formatInlineAnswer } from '../../task/formatInlineAnswer';
import { getOptionLetter } from '../../task/optionLetters';
import { countWrappedLines, paginateBlocks, stackBlocks, type Block } from './pagination';
import {
  CODE_FONT,
  LINE_HEIGHT,
  numberPages,
  PAGE_BODY_HEIGHT,
  renderDocument,
  type PaperRequest,
} from './paperDocument';

const CELLS_PER_ROW = 3;
/** Keeps a table within one page even if each row wraps to four lines. */
const ROWS_PER_TABLE = 10;
/** A lower bound on the characters that fit in one line of a cell. */
const ANSWER_COLUMN_COUNT = 22;
const HEADING_HEIGHT = 40;
const ROW_PADDING = 4;
const ROW_BORDER_WIDTH = 1;

const ANSWER_KEY_CSS = `
h2 { height: ${HEADING_HEIGHT}px; padding-top: 18px; font-size: 14px; }
.row { display: flex; padding: ${ROW_PADDING}px 0; border-top: ${ROW_BORDER_WIDTH}px solid ${LIGHT_COLORS.outline}; }
.cell { width: calc(100% / ${CELLS_PER_ROW}); display: flex; padding-right: 12px; }
.cell b { width: 38px; padding-right: 12px; text-align: right; }
.cell code { flex: 1; font: ${CODE_FONT}; }`;

function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize)
  );
}

/** Returns "28" for a typed task, and "C (28)" for a multiple-choice task. */
function formatAnswer({ expected, options }: GeneratedTask): string {
  const answer = formatInlineAnswer(expected);
  return options ? `${getOptionLetter(options.indexOf(expected))} (${answer})` : answer;
}

function renderCell(task: GeneratedTask, index: number): Block {
  const answer = formatAnswer(task);
  return {
    html: `<p class="cell"><b>${index + 1}.</b><code>${escapeHtml(answer)}</code></p>`,
    height: countWrappedLines(answer, ANSWER_COLUMN_COUNT) * LINE_HEIGHT,
  };
}

function renderRow(cells: readonly Block[]): Block {
  return {
    html: `<div class="row">${cells.map(cell => cell.html).join('')}</div>`,
    height: Math.max(...cells.map(cell => cell.height)) + 2 * ROW_PADDING + ROW_BORDER_WIDTH,
  };
}

function renderTables(tasks: readonly GeneratedTask[], variantNumber: number): Block[] {
  const rows = splitIntoChunks(tasks.map(renderCell), CELLS_PER_ROW).map(renderRow);
  return splitIntoChunks(rows, ROWS_PER_TABLE).map((tableRows, tableIndex) => {
    const heading = `Variant ${variantNumber}${tableIndex === 0 ? '' : ', continued'}`;
    return stackBlocks([{ html: `<h2>${heading}</h2>`, height: HEADING_HEIGHT }, ...tableRows]);
  });
}

export function renderAnswerKey(request: PaperRequest): HtmlDocument {
  const tables = request.variants.flatMap(({ tasks }, index) => renderTables(tasks, index + 1));
  const pages = numberPages('Answer key', paginateBlocks(tables, PAGE_BODY_HEIGHT));
  return renderDocument(request, { name: 'answer key', css: ANSWER_KEY_CSS, pages });
}
