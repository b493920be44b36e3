import {
  ALL_LANGUAGES,
  generateTask,
  MAX_SEED,
  TEMPLATES,
  TOPIC_IDS,
  type GeneratedTask,
  type Lang,
  type TopicId,
} from '@dry-run/engine';

const SEEDS_PER_BATCH = 25;

/** The tasks that one compiler run holds. */
export interface TaskBatch {
  name: string;
  lang: Lang;
  templateIds: string[];
  seeds: number[];
}

function readIntegerVariable(name: string, defaultValue: number, min: number): number {
  const text = process.env[name] ?? String(defaultValue);
  if (!/^\d+$/.test(text) || Number(text) < min || Number(text) > MAX_SEED) {
    throw new RangeError(
      `${name} must be an integer from ${min} to ${MAX_SEED}, received "${text}"`
    );
  }
  return Number(text);
}

const FIRST_SEED = readIntegerVariable('CONFORMANCE_FIRST_SEED', 0, 0);
const SEED_COUNT = readIntegerVariable('CONFORMANCE_SEED_COUNT', 25, 1);

function listSeedGroups(): number[][] {
  const seeds = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);
  return Array.from({ length: Math.ceil(SEED_COUNT / SEEDS_PER_BATCH) }, (_, index) =>
    seeds.slice(index * SEEDS_PER_BATCH, (index + 1) * SEEDS_PER_BATCH)
  );
}

function listTemplates(lang: Lang) {
  return TEMPLATES.filter(({ languages }) => languages.includes(lang));
}

function createBatch(topic: TopicId, lang: Lang, seeds: number[]): TaskBatch {
  const templateIds = listTemplates(lang)
    .filter(template => template.topic === topic)
    .map(({ id }) => id);
  const name = `${topic} in ${lang}, seeds ${seeds[0]} to ${seeds.at(-1)}`;
  return { name, lang, templateIds, seeds };
}

export function listBatches(langs: readonly Lang[] = ALL_LANGUAGES): TaskBatch[] {
  return listSeedGroups()
    .flatMap(seeds =>
      TOPIC_IDS.flatMap(topic => langs.map(lang => createBatch(topic, lang, seeds)))
    )
    .filter(({ templateIds }) => templateIds.length > 0);
}

export function generateBatchTasks({ lang, templateIds, seeds }: TaskBatch): GeneratedTask[] {
  return templateIds.flatMap(templateId =>
    seeds.map(seed => generateTask({ templateId, lang, seed }))
  );
}

export function generateTaskPerTemplate(lang: Lang): GeneratedTask[] {
  return listTemplates(lang).map(({ id }) =>
    generateTask({ templateId: id, lang, seed: FIRST_SEED })
  );
}
