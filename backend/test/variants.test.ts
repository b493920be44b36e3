import { afterEach, expect, it, vi } from 'vitest';

import { expectRefusal } from '../../test/support/expectRefusal';
import { generatePaperTasks } from '../src/jobs/engineJobs';
import { startBackendFixture } from './backendFixture';

vi.mock(import('../src/jobs/engineJobs'), async importOriginal => {
  const engineJobs = await importOriginal();
  return { ...engineJobs, generatePaperTasks: vi.fn(engineJobs.generatePaperTasks) };
});

const backend = await startBackendFixture();
const { api, database } = backend;
const generationJob = vi.mocked(generatePaperTasks);

afterEach(() => {
  generationJob.mockReset();
});

async function createDraft() {
  const { teacher, test } = await backend.createDraft();
  return {
    token: teacher.token,
    testId: test.id,
    updateTest: update => api.updateTest(teacher.token, test.id, update),
    getVariants: async count => (await api.getVariants(teacher.token, test.id, count)).variants,
  };
}

/** Makes every generation give other tasks, as a release with changed templates would. */
function changeTemplates() {
  generationJob.mockImplementation(async ({ test }) =>
    test.tasks.map(task => ({ ...task, expected: String(generationJob.mock.calls.length) }))
  );
}

function listLanguages(variants) {
  return variants.map(({ tasks }) => tasks[0].lang);
}

it('returns the same variants after the templates change', async () => {
  const { getVariants } = await createDraft();
  const variants = await getVariants(3);

  changeTemplates();

  expect(await getVariants(3)).toEqual(variants);
});

it('keeps each variant at its index whatever the variantCount', async () => {
  const { getVariants } = await createDraft();
  const variants = await getVariants(3);

  changeTemplates();

  expect(await getVariants(4)).toEqual([...variants, { tasks: expect.any(Array) }]);
  expect(await getVariants(2)).toEqual(variants.slice(0, 2));
});

it('returns the same variants to 10 simultaneous first requests', async () => {
  const { getVariants } = await createDraft();
  changeTemplates();

  const responses = await Promise.all(Array.from({ length: 10 }, () => getVariants(3)));

  expect(responses).toEqual(Array(10).fill(await getVariants(3)));
});

it.each([{ title: 'Renamed' }, { timeLimitMin: 10 }, { shuffle: true }, { state: 'open' }])(
  "keeps an earlier release's variants after the update %j",
  async update => {
    const { testId, getVariants, updateTest } = await createDraft();
    await database.runQuery(`
      UPDATE tests SET tasks = jsonb_set(tasks::jsonb, '{0,code}', '"earlier listing"')
      WHERE id = '${testId}'`);
    const variants = await getVariants(3);
    changeTemplates();

    await updateTest(update);

    expect(await getVariants(3)).toEqual(variants);
  }
);

it("discards the variants when a draft's tasks change", async () => {
  const { getVariants, updateTest } = await createDraft();
  await getVariants(2);

  await updateTest({ langs: ['java'] });

  expect(listLanguages(await getVariants(2))).toEqual(['java', 'java']);
});

it("discards variants whose draft's tasks change during their generation", async () => {
  const { getVariants, updateTest } = await createDraft();
  generationJob.mockImplementationOnce(async ({ test }) => {
    await updateTest({ langs: ['java'] });
    return test.tasks;
  });

  expect(listLanguages(await getVariants(2))).toEqual(['java', 'java']);
});

it('reports a test that is deleted during the generation of its variants', async () => {
  const { token, testId, getVariants } = await createDraft();
  generationJob.mockImplementationOnce(async ({ test }) => {
    await api.deleteTest(token, testId);
    return test.tasks;
  });

  await expectRefusal(getVariants(2), 'TEST_NOT_FOUND');
});

it.each(['deleteTest', 'deleteAccount'])('deletes the variants on %s', async method => {
  const { token, testId, getVariants } = await createDraft();
  await getVariants(2);

  await api[method](token, testId);

  const rows = await database.runQuery(`SELECT 1 FROM paper_variants WHERE test_id = '${testId}'`);
  expect(rows).toEqual([]);
});
