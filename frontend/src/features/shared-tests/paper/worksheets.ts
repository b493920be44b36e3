import { LANGUAGE_NAMES, type GeneratedTask } from '@dry-run/engine';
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

const NAME_LINE_HEIGHT = 44;
const TASK_GAP = 16;
const INNER_GAP = 6;
const ANSWER_BOX_HEIGHT = 56;
/** The padding and the border, above and below together. */
const LISTING_FRAME_HEIGHT = 2 * (INNER_GAP + 1);

// Lower bounds on the characters that fit in one line.
const QUESTION_COLUMN_COUNT = 72;
const OPTION_COLUMN_COUNT = 22;

// The listing's width fits the gutter and the 56 columns of the widest task.
const WORKSHEET_CSS = `
.name-line { height: ${NAME_LINE_HEIGHT}px; display: flex; align-items: flex-end; gap: 8px; padding-bottom: 4px; }
.blank { flex: 1; border-bottom: 1px solid; }
.blank.wide { flex: 6; }
.task { padding-top: ${TASK_GAP}px; }
.statement { display: flex; padding-bottom: ${INNER_GAP}px; }
.task-number { width: 30px; }
.question { flex: 1; }
.question p:first-child { font-weight: bold; }
.language { width: 48px; text-align: right; color: ${LIGHT_COLORS.secondaryText}; }
.columns { display: flex; align-items: flex-start; gap: 10px; }
.listing, .answer { border: 1px solid ${LIGHT_COLORS.outline}; border-radius: 6px; }
.listing { width: 442px; display: flex; }
pre { padding: ${INNER_GAP}px; font: ${CODE_FONT}; }
.gutter {
  flex: none; width: 28px; text-align: right;
  border-right: 1px solid ${LIGHT_COLORS.border}; color: ${LIGHT_COLORS.secondaryText};
}
.response { flex: 1; }
.option { display: flex; padding-bottom: ${INNER_GAP}px; }
.option b { width: 20px; }
.option code { flex: 1; font: ${CODE_FONT}; }
.answer {
  height: ${ANSWER_BOX_HEIGHT}px; padding: 1px 6px; font-size: 10px;
  border-color: ${LIGHT_COLORS.text}; color: ${LIGHT_COLORS.secondaryText};
}`;

function renderNameLine(taskCount: number): Block {
  const html = `<div class="name-line">Name<span class="blank wide"></span>
Class<span class="blank"></span>Score<span class="blank"></span>/ ${taskCount}</div>`;
  return { html, height: NAME_LINE_HEIGHT };
}

function renderQuestionLine(line: string): Block {
  return {
    html: `<p>${escapeHtml(line)}</p>`,
    height: countWrappedLines(line, QUESTION_COLUMN_COUNT) * LINE_HEIGHT,
  };
}

function renderListing(code: string): Block {
  const lineNumbers = code.split('\n').map((_, index) => index + 1);
  const gutterHtml = `<pre class="gutter">${lineNumbers.join('\n')}</pre>`;
  return {
    html: `<div class="listing">${gutterHtml}<pre>${escapeHtml(code)}</pre></div>`,
    height: lineNumbers.length * LINE_HEIGHT + LISTING_FRAME_HEIGHT,
  };
}

function renderOption(option: string, index: number): Block {
  const text = formatInlineAnswer(option);
  return {
    html: `<p class="option"><b>${getOptionLetter(index)}</b><code>${escapeHtml(text)}</code></p>`,
    height: countWrappedLines(text, OPTION_COLUMN_COUNT) * LINE_HEIGHT + INNER_GAP,
  };
}

function renderResponse(options: readonly string[] = []): Block {
  const label = options.length === 0 ? 'Answer' : 'Answer (one letter)';
  const answerBox = { html: `<div class="answer">${label}</div>`, height: ANSWER_BOX_HEIGHT };
  return stackBlocks([...options.map(renderOption), answerBox]);
}

function renderTask(task: GeneratedTask, index: number): Block {
  const question = stackBlocks(task.question.split('\n').map(renderQuestionLine));
  const listing = renderListing(task.code);
  const response = renderResponse(task.options);
  const html = `<article class="task">
<div class="statement"><b class="task-number">${index + 1}.</b>
<div class="question">${question.html}</div><p class="language">${LANGUAGE_NAMES[task.lang]}</p></div>
<div class="columns">${listing.html}<div class="response">${response.html}</div></div>
</article>`;
  const columnsHeight = Math.max(listing.height, response.height);
  return { html, height: TASK_GAP + question.height + INNER_GAP + columnsHeight };
}

/** Renders the students' copy, without answers. Each variant starts a new page. */
export function renderWorksheets(request: PaperRequest): HtmlDocument {
  const pages = request.variants.flatMap(({ tasks }, variantIndex) => {
    const blocks = [renderNameLine(tasks.length), ...tasks.map(renderTask)];
    return numberPages(`Variant ${variantIndex + 1}`, paginateBlocks(blocks, PAGE_BODY_HEIGHT));
  });
  return renderDocument(request, { name: 'worksheets', css: WORKSHEET_CSS, pages });
}
