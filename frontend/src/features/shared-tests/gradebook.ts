import type { Submission, TaskOutline, TestResults } from '@dry-run/domain';
// The other builds need Node's global Buffer, which Hermes lacks.
import { stringify } from 'csv-stringify/browser/esm/sync';
import { format } from 'date-fns/format';

import type { CsvFile } from '../../services/shareSheet';
import { sortByName } from './studentOrder';

const SUMMARY_COLUMNS = ['Name', 'Score', 'Total', 'Percent', 'Seconds', 'Submitted at'];

const MONTH =
  'jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(tember)?|oct(ober)?|nov(ember)?|dec(ember)?';

/** A spreadsheet converts "007", "7/10", "May 5" and "True" even when they are quoted. */
const CONVERTIBLE_NAME_PATTERNS = [
  /^(?=.*\d)[\d .,:/%$£€()e+-]+$/i,
  new RegExp(`^(?=.*\\d)[\\d .,/-]*(${MONTH})[\\d .,/-]*$`, 'i'),
  /^(true|false)$/i,
];

/** Adds the apostrophe that `escape_formulas` gives a formula. */
function escapeConvertibleName(name: string): string {
  return CONVERTIBLE_NAME_PATTERNS.some(pattern => pattern.test(name)) ? `'${name}` : name;
}

function createRow(submission: Submission, tasks: readonly TaskOutline[]): (string | number)[] {
  const { displayName, score, total, durationSec, submittedAt, answers } = submission;
  const correctTaskIds = new Set(
    answers.filter(answer => answer.correct).map(answer => answer.taskId)
  );
  return [
    escapeConvertibleName(displayName),
    score,
    total,
    // An integer reads the same in locales with a decimal point and with a decimal comma.
    Math.round((100 * score) / total),
    durationSec,
    format(submittedAt, 'yyyy-MM-dd HH:mm:ss'),
    ...tasks.map(task => Number(correctTaskIds.has(task.id))),
  ];
}

/** Returns a row per submission. Task columns hold 1 or 0, in the test's own task order. */
export function createGradebook({ test, tasks, submissions }: TestResults): CsvFile {
  const header = [...SUMMARY_COLUMNS, ...tasks.map((_, index) => `Task ${index + 1}`)];
  const rows = sortByName(submissions).map(submission => createRow(submission, tasks));
  const content = stringify([header, ...rows], {
    bom: true,
    escape_formulas: true,
    // LibreOffice also splits at semicolons by default.
    quoted_match: ';',
    record_delimiter: 'windows',
  });
  return { fileName: `${test.title} results.csv`, content };
}
