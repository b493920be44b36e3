import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';
import {
  ALL_LANGUAGES,
  generateTask,
  listMisconceptionAnswers,
  MAX_SEED,
  TEMPLATES,
  traceTask,
  type GeneratedTask,
  type Lang,
  type TaskTemplate,
} from '@dry-run/engine';

const USAGE = `Usage: npm run --silent export-tasks -- [options]
  --first-seed N   first seed (default 0)
  --seed-count K   seeds per template and language (default 1)
  --lang LANG      only one of ${ALL_LANGUAGES.join(', ')}
  --template ID    only this template, or the templates of this topic
  --explain        add traceStepCount and misconceptions`;

interface ExportOptions {
  firstSeed: number;
  seedCount: number;
  langs: readonly Lang[];
  templates: readonly TaskTemplate[];
  isExplained: boolean;
}

function parseInteger(flag: string, text: string, min: number, max: number): number {
  const value = Number(text);
  if (!/^\d+$/.test(text) || value < min || value > max) {
    throw new RangeError(`${flag} must be an integer from ${min} to ${max}, received "${text}"`);
  }
  return value;
}

function parseOptions(): ExportOptions {
  const { values } = parseArgs({
    options: {
      'first-seed': { type: 'string', default: '0' },
      'seed-count': { type: 'string', default: '1' },
      lang: { type: 'string' },
      template: { type: 'string' },
      explain: { type: 'boolean', default: false },
    },
  });
  const firstSeed = parseInteger('--first-seed', values['first-seed'], 0, MAX_SEED);
  const seedCount = parseInteger('--seed-count', values['seed-count'], 1, MAX_SEED - firstSeed + 1);
  const langs = ALL_LANGUAGES.filter(lang => values.lang === undefined || values.lang === lang);
  if (langs.length === 0) {
    throw new RangeError(
      `--lang must be one of ${ALL_LANGUAGES.join(', ')}, received "${values.lang}"`
    );
  }
  const templates = TEMPLATES.filter(({ id, topic }) =>
    [undefined, id, topic].includes(values.template)
  );
  if (templates.length === 0) {
    throw new RangeError(
      `--template must be a template ID or a topic ID, received "${values.template}"`
    );
  }
  return { firstSeed, seedCount, langs, templates, isExplained: values.explain };
}

/** `traceStepCount` is that of the longest run, since the step limits apply per input. */
function addExplanations(task: GeneratedTask): object {
  const stepCounts = traceTask(task)?.runs.map(run => run.steps.length) ?? [];
  return {
    ...task,
    traceStepCount: Math.max(0, ...stepCounts),
    misconceptions: listMisconceptionAnswers(task),
  };
}

function* generateLines({
  firstSeed,
  seedCount,
  langs,
  templates,
  isExplained,
}: ExportOptions): Generator<string> {
  for (const { id, languages } of templates) {
    for (const lang of languages.filter(language => langs.includes(language))) {
      for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
        const task = generateTask({ templateId: id, lang, seed });
        yield `${JSON.stringify(isExplained ? addExplanations(task) : task)}\n`;
      }
    }
  }
}

function parseOptionsOrExit(): ExportOptions {
  try {
    return parseOptions();
  } catch (error) {
    console.error(`${error instanceof Error ? error.message : String(error)}\n\n${USAGE}`);
    return process.exit(2);
  }
}

pipeline(Readable.from(generateLines(parseOptionsOrExit())), process.stdout).catch(
  (error: NodeJS.ErrnoException) => {
    // EPIPE means that the reader, such as `head`, has closed the pipe.
    if (error.code !== 'EPIPE') {
      throw error;
    }
  }
);
