import { describe, expect, it } from 'vitest';

import { ALL_LANGUAGES, TOPIC_IDS } from '../task';
import { getPrimer } from './getPrimer';

const CASES = TOPIC_IDS.flatMap(topic => ALL_LANGUAGES.map(lang => [topic, lang]));

const FOREIGN_SYNTAX = {
  py: /:=|<>|&&|\|\||\+\+|\b(div|mod|else if)\b/,
  cpp: /:=|<>|\/\/|\b(div|mod|elif|range|len|and|or)\b/,
  java: /:=|<>|\/\/|\b(div|mod|elif|range|len|and|or)\b/,
  pas: /==|!=|\+=|%|\/\/|&&|\|\||\]\[|\b(elif|range|return)\b/,
};

function getPrimerText(topic, lang) {
  const { points, solution } = getPrimer(topic, lang);
  return [...points.map(point => point.text), solution].join(' ');
}

describe.each(CASES)('the %s primer in %s', (topic, lang) => {
  it('ends its solution with the output of its example', () => {
    const { solution, example } = getPrimer(topic, lang);

    expect(solution).toMatch(new RegExp(` ${example.expected}\\.$`));
  });

  it('has a trace that ends with the output of its example', () => {
    const { trace, example } = getPrimer(topic, lang);

    expect(trace.runs[0].steps.at(-1).output.trim()).toBe(example.expected);
  });

  it('replaces every placeholder', () => {
    expect(getPrimerText(topic, lang)).not.toMatch(/\{\w+\}/);
  });

  it('quotes no syntax of another language', () => {
    const codeSpans = getPrimerText(topic, lang).match(/`[^`]+`/g);

    expect(codeSpans.filter(code => FOREIGN_SYNTAX[lang].test(code))).toEqual([]);
  });
});
