import {
  TOPIC_IDS,
  type DifficultyFilter,
  type GeneratedTask,
  type Lang,
  type TopicId,
} from '../task';
import { findTemplate, TEMPLATES } from '../templates/catalogue';
import type { TaskTemplate } from '../templates/taskTemplate';
import { generateTask } from './generateTask';
import {
  createRandom,
  createSampler,
  drawItem,
  drawSeed,
  shuffleItems,
  type Random,
} from './random';

interface TemplateFilter {
  topics: readonly TopicId[];
  langs: readonly Lang[];
  difficulty: DifficultyFilter;
}

export interface TaskSetRequest extends TemplateFilter {
  count: number;
  seed: number;
}

interface RetrySetRequest {
  templateIds: readonly string[];
  langs: readonly Lang[];
  seed: number;
}

type TaskSlot = Pick<GeneratedTask, 'id' | 'templateId' | 'lang'>;

/** Enough to find the last unused task of a template that has only 50. */
const MAX_SEEDS_PER_TASK = 2000;

function listSharedLanguages({ languages }: TaskTemplate, langs: readonly Lang[]): Lang[] {
  return languages.filter(lang => langs.includes(lang));
}

function listEligibleTemplates(
  topic: TopicId,
  { langs, difficulty }: TemplateFilter
): TaskTemplate[] {
  return TEMPLATES.filter(
    template =>
      template.topic === topic &&
      (difficulty === 'mixed' || template.difficulty === difficulty) &&
      listSharedLanguages(template, langs).length > 0
  );
}

/** A student receives a task's ID before the answers, so it is only the task's index in its set. */
export function formatTaskId(index: number): string {
  return `task-${index + 1}`;
}

function createSlots(
  templates: TaskTemplate[],
  langs: readonly Lang[],
  random: Random
): TaskSlot[] {
  return templates.map((template, index) => {
    const sharedLanguages = listSharedLanguages(template, langs);
    const lang = drawItem(
      random,
      sharedLanguages.length > 0 ? sharedLanguages : template.languages
    );
    return { id: formatTaskId(index), templateId: template.id, lang };
  });
}

function generateDistinctTasks(slots: TaskSlot[], random: Random): GeneratedTask[] {
  const usedTexts = new Set<string>();
  return slots.map(({ id, templateId, lang }) => {
    for (let attempt = 0; attempt < MAX_SEEDS_PER_TASK; attempt += 1) {
      const task = generateTask({ templateId, lang, seed: drawSeed(random) });
      const text = task.code + task.question;
      if (!usedTexts.has(text)) {
        usedTexts.add(text);
        return { ...task, id };
      }
    }
    throw new RangeError(`template "${templateId}" has no unused task in lang "${lang}"`);
  });
}

/** Returns those of `topics` that have no template in any of `langs` at `difficulty`. */
export function findUnavailableTopics(filter: TemplateFilter): TopicId[] {
  return filter.topics.filter(topic => listEligibleTemplates(topic, filter).length === 0);
}

/** Covers the available topics evenly, and uses every template of a topic before it repeats one. */
export function generateTaskSet(request: TaskSetRequest): GeneratedTask[] {
  const { topics, langs, difficulty, count, seed } = request;
  const random = createRandom(seed);
  const templateSamplers = TOPIC_IDS.filter(topic => topics.includes(topic))
    .map(topic => listEligibleTemplates(topic, request))
    .filter(templates => templates.length > 0)
    .map(templates => createSampler(random, templates));
  if (templateSamplers.length === 0) {
    throw new RangeError(
      `no template matches topics [${topics.join(', ')}], langs [${langs.join(', ')}] and difficulty ${difficulty}`
    );
  }
  const drawTemplateSampler = createSampler(random, templateSamplers);
  const templates = Array.from({ length: count }, () => {
    const drawTemplate = drawTemplateSampler();
    return drawTemplate();
  });
  return generateDistinctTasks(createSlots(templates, langs, random), random);
}

/**
 * Returns one new task per template, in one of `langs` where the template has one. An unknown ID,
 * which a test from a newer server can contain, is left out.
 */
export function generateRetrySet({ templateIds, langs, seed }: RetrySetRequest): GeneratedTask[] {
  const random = createRandom(seed);
  const templates = templateIds.flatMap(templateId => findTemplate(templateId) ?? []);
  return generateDistinctTasks(createSlots(templates, langs, random), random);
}

/** Returns the templates, languages and IDs of `tasks` with new parameters, in a new order. */
export function generateVariant(tasks: readonly GeneratedTask[], seed: number): GeneratedTask[] {
  const random = createRandom(seed);
  return generateDistinctTasks(shuffleItems(random, tasks), random);
}
