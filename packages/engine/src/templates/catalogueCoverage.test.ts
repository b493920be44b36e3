import { describe, expect, it } from 'vitest';
import { getProgramShape } from '../../test/programShape';
import {
  countDistinctTasks,
  countOccurrences,
  listUnbalancedShares,
} from '../../test/taskStatistics';
import { drawTask } from '../generator/drawTask';
import { generateTask } from '../generator/generateTask';
import { ALL_LANGUAGES, DIFFICULTIES, QUESTION_KINDS, TOPIC_IDS } from '../task';
import { TEMPLATES } from './catalogue';

const MIN_TEMPLATE_COUNTS = { py: 5, cpp: 5, java: 5, pas: 4 };
const NAMED_ALGORITHMS = [
  'min-max',
  'divisibility',
  'large-data-selection',
  'aggregate-by-criterion',
  'swap',
  'gcd-subtraction',
  'gcd-remainder',
  'sorting',
  'conditional-sorting',
  'matrix-transformation',
];

/** Gives each template its own seeds, because equal seeds would correlate their options. */
function generateTasks(templates, seedCount, lang) {
  return templates.flatMap(({ id, languages }, templateIndex) =>
    Array.from({ length: seedCount }, (_, index) =>
      generateTask({
        templateId: id,
        lang: lang ?? languages[0],
        seed: templateIndex * seedCount + index,
      })
    )
  );
}

/** A template has several shapes if a parameter chooses between expressions or variables. */
function listShapes(template) {
  const shapes = Array.from({ length: 20 }, (_, seed) =>
    getProgramShape(drawTask(template, template.languages[0], seed).instance.sourceProgram)
  );
  return [...new Set(shapes)];
}

describe('catalogue', () => {
  it('has no duplicate template ID', () => {
    const idCounts = countOccurrences(TEMPLATES.map(({ id }) => id));
    expect(idCounts.filter(([, count]) => count > 1)).toEqual([]);
  });

  it('starts each template ID with its topic', () => {
    const misnamed = TEMPLATES.filter(({ id, topic }) => !id.startsWith(`${topic}/`));
    expect(misnamed.map(({ id }) => id)).toEqual([]);
  });

  it('has no two templates with the same program shape', () => {
    const idsByShape = new Map();
    for (const template of TEMPLATES) {
      for (const shape of listShapes(template)) {
        idsByShape.set(shape, [...(idsByShape.get(shape) ?? []), template.id]);
      }
    }
    expect([...idsByShape.values()].filter(ids => ids.length > 1)).toEqual([]);
  });

  it('has no recursion in Pascal', () => {
    const templates = TEMPLATES.filter(({ topic }) => topic === 'recursion');
    expect(templates.flatMap(({ languages }) => languages)).not.toContain('pas');
  });

  it.each(NAMED_ALGORITHMS)('has 3 or more templates of the algorithm %s', algorithm => {
    const templates = TEMPLATES.filter(template => template.algorithm === algorithm);
    expect(templates.length).toBeGreaterThanOrEqual(3);
  });

  it.each(QUESTION_KINDS)('has 6 or more templates of the question kind %s', questionKind => {
    const tasks = generateTasks(TEMPLATES, 1).filter(task => task.questionKind === questionKind);
    expect(tasks.length).toBeGreaterThanOrEqual(6);
  });

  it('makes a third of the templates multiple choice, within 5 percentage points', () => {
    const templates = TEMPLATES.filter(({ answerKind }) => answerKind === 'choice');
    expect(templates.length / TEMPLATES.length).toBeCloseTo(1 / 3, 1);
  });

  it('puts the answer at each position and rank in 18% to 32% of all choice tasks', () => {
    const templates = TEMPLATES.filter(({ answerKind }) => answerKind === 'choice');
    expect(listUnbalancedShares(generateTasks(templates, 40))).toEqual([]);
  });

  describe.each(TOPIC_IDS)('topic %s', topic => {
    const languages = ALL_LANGUAGES.filter(lang => topic !== 'recursion' || lang !== 'pas');

    describe.each(DIFFICULTIES)('at difficulty %i', difficulty => {
      const templates = TEMPLATES.filter(
        template => template.topic === topic && template.difficulty === difficulty
      );
      const listTemplatesIn = lang =>
        templates.filter(template => template.languages.includes(lang));

      it('has 6 or more templates', () => {
        expect(templates.length).toBeGreaterThanOrEqual(6);
      });

      it.each(languages)('has the minimum template count in %s', lang => {
        expect(listTemplatesIn(lang).length).toBeGreaterThanOrEqual(MIN_TEMPLATE_COUNTS[lang]);
      });

      it.each(languages)('has 300 or more distinct tasks in %s', lang => {
        const tasks = generateTasks(listTemplatesIn(lang), 100, lang);
        expect(countDistinctTasks(tasks)).toBeGreaterThanOrEqual(300);
      });
    });
  });
});
