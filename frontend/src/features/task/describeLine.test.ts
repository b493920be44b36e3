import { generateTask, TEMPLATES } from '@dry-run/engine';
import { expect, it } from 'vitest';

import { describeCode, describeLine } from './describeLine';

it('says the line number, the indent level and the operators', () => {
  expect(describeLine('        s += i // 2', 3, 'py')).toBe(
    'Line 3, indent 2: s plus equals i double slash 2'
  );
});

it('says that a line is blank', () => {
  expect(describeLine('', 4, 'cpp')).toBe('Line 4, blank');
});

it('has a name for every symbol in the catalogue', () => {
  const tasks = TEMPLATES.flatMap(({ id, languages }) =>
    languages.map(lang => generateTask({ templateId: id, lang, seed: 1 }))
  );

  const descriptions = tasks.map(task => describeCode(task.code, task.lang));

  expect(descriptions.join(' ').match(/[^\w\s]/g)).toBeNull();
});
