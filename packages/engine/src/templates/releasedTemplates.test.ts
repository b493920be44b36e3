import { expect, it } from 'vitest';
import { findTemplate, TEMPLATES } from './catalogue';
import languagesByReleasedId from './releasedTemplates.json';

// Joining a shuffled test generates tasks from the template IDs and languages that it stores.
it.each(Object.entries(languagesByReleasedId))('keeps %s in the languages %j', (id, languages) => {
  expect(findTemplate(id)?.languages).toEqual(expect.arrayContaining(languages));
});

it('lists every template and language in releasedTemplates.json', () => {
  const languagesById = Object.fromEntries(TEMPLATES.map(({ id, languages }) => [id, languages]));
  expect(languagesByReleasedId).toEqual(languagesById);
});
