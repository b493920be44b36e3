import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { countDistinctTasks } from '../../test/taskStatistics';
import { ALL_LANGUAGES, DIFFICULTIES, TOPIC_IDS } from '../task';
import { TEMPLATES } from '../templates/catalogue';
import { MAX_SEED } from './random';
import {
  findUnavailableTopics,
  generateRetrySet,
  generateTaskSet,
  generateVariant,
} from './taskSets';

const REQUEST = {
  topics: TOPIC_IDS,
  langs: ALL_LANGUAGES,
  difficulty: 'mixed',
  count: 20,
  seed: 1,
};

const setRequests = fc
  .record({
    topics: fc.subarray([...TOPIC_IDS], { minLength: 1 }),
    langs: fc.subarray([...ALL_LANGUAGES], { minLength: 1 }),
    difficulty: fc.constantFrom(...DIFFICULTIES, 'mixed'),
    count: fc.integer({ min: 5, max: 50 }),
    seed: fc.nat(MAX_SEED),
  })
  .filter(request => findUnavailableTopics(request).length < request.topics.length);

function assertForAllSets(checkSet) {
  const property = fc.property(setRequests, request => checkSet(generateTaskSet(request), request));
  fc.assert(property, { seed: 1, numRuns: 30 });
}

describe('generateTaskSet', () => {
  it('gives the same set for the same request', () => {
    assertForAllSets((tasks, request) => {
      expect(generateTaskSet(request)).toEqual(tasks);
    });
  });

  it('keeps to the requested topics, langs and difficulty', () => {
    assertForAllSets((tasks, { topics, langs, difficulty }) =>
      tasks.every(
        task =>
          topics.includes(task.topic) &&
          langs.includes(task.lang) &&
          ['mixed', task.difficulty].includes(difficulty)
      )
    );
  });

  it('covers the available topics evenly', () => {
    assertForAllSets((tasks, request) => {
      const taskCounts = request.topics
        .filter(topic => !findUnavailableTopics(request).includes(topic))
        .map(topic => tasks.filter(task => task.topic === topic).length);
      expect(Math.max(...taskCounts) - Math.min(...taskCounts)).toBeLessThanOrEqual(1);
    });
  });

  it('uses every template of a topic before it repeats one', () => {
    const count = TEMPLATES.filter(({ topic }) => topic === 'math').length;
    const tasks = generateTaskSet({ ...REQUEST, topics: ['math'], count });
    expect(new Set(tasks.map(task => task.templateId)).size).toBe(count);
  });

  it('gives IDs that reveal neither template nor seed', () => {
    expect(generateTaskSet({ ...REQUEST, count: 3 }).map(task => task.id)).toEqual([
      'task-1',
      'task-2',
      'task-3',
    ]);
  });

  it.each(TOPIC_IDS)('gives 50 distinct %s tasks in any one difficulty and lang', topic => {
    const langs = ALL_LANGUAGES.filter(lang => topic !== 'recursion' || lang !== 'pas');
    for (const difficulty of DIFFICULTIES) {
      for (const lang of langs) {
        const tasks = generateTaskSet({
          topics: [topic],
          langs: [lang],
          difficulty,
          count: 50,
          seed: 1,
        });
        expect(countDistinctTasks(tasks)).toBe(50);
      }
    }
  });

  it('throws when no topic has a template', () => {
    expect(() => generateTaskSet({ ...REQUEST, topics: ['recursion'], langs: ['pas'] })).toThrow(
      /no template/
    );
  });
});

describe('generateRetrySet', () => {
  const templateIds = ['math/rotate-digits', 'recursion/linear-recurrence'];

  it('gives one task per known template', () => {
    const tasks = generateRetrySet({
      templateIds: [...templateIds, 'math/none'],
      langs: ['py'],
      seed: 1,
    });
    expect(tasks.map(task => task.templateId)).toEqual(templateIds);
  });

  it('uses another lang only for a template that has none of langs', () => {
    const tasks = generateRetrySet({ templateIds, langs: ['pas'], seed: 1 });
    expect(tasks.map(task => task.lang === 'pas')).toEqual([true, false]);
  });
});

describe('generateVariant', () => {
  const tasks = generateTaskSet(REQUEST);
  const variant = generateVariant(tasks, 2);

  it('keeps the template and lang of each ID', () => {
    const listSlots = set =>
      set.map(({ id, templateId, lang }) => `${id} ${templateId} ${lang}`).sort();
    expect(listSlots(variant)).toEqual(listSlots(tasks));
  });

  it('changes the order', () => {
    expect(variant.map(task => task.id)).not.toEqual(tasks.map(task => task.id));
  });

  it('draws every task from a new seed', () => {
    expect(new Set([...tasks, ...variant].map(task => task.seed)).size).toBe(2 * tasks.length);
  });
});
