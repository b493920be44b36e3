import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { expectRefusal } from '../support/expectRefusal';
import { DEFAULT_TEST_SETTINGS } from '../support/scenarios';
import { startContractTargets } from './contractTargets';

describe.each(await startContractTargets())('tests on the $name', target => {
  const { api, clock, signIn, createDraft, publishTest, startParticipation } = target;

  it('creates a draft with the default difficulty and no closing time', async () => {
    const { teacher, test } = await createDraft({ title: '  Циклы,  9Б 🐍 ' });

    expect(test).toMatchObject({
      title: 'Циклы, 9Б 🐍',
      ownerId: teacher.userId,
      state: 'draft',
      difficulty: 'mixed',
      openUntil: null,
      closesAt: null,
      joinCode: expect.stringMatching(/^[BCDFGHJKMNPQRSTVWXZ2346789]{6}$/),
    });
  });

  it.each([
    ['title', ' '],
    ['title', 'x'.repeat(81)],
    ['topics', []],
    ['langs', []],
    ['count', 4],
    ['count', 51],
    ['count', 5.5],
    ['timeLimitMin', -1],
    ['timeLimitMin', 4],
    ['timeLimitMin', 91],
    ['openUntil', 'tomorrow'],
  ])('names %s when it is %j', async (field, value) => {
    await expectRefusal(createDraft({ [field]: value }), 'INVALID_INPUT', { field });
  });

  it('refuses topics that have no template in the chosen languages', async () => {
    await expectRefusal(
      createDraft({ topics: ['recursion'], langs: ['pas'] }),
      'NO_MATCHING_TEMPLATE'
    );
  });

  it('uses the remaining topics when only some have no template', async () => {
    const { tasks } = await publishTest({ topics: ['recursion', 'for-loop'], langs: ['pas'] });

    expect(tasks.map(task => task.topic)).toEqual(Array(5).fill('for-loop'));
  });

  it('creates one test for concurrent and edited retries with the same id', async () => {
    const { token } = await signIn();
    const request = { ...DEFAULT_TEST_SETTINGS, id: randomUUID() };

    await Promise.all([api.createTest(token, request), api.createTest(token, request)]);
    await api.createTest(token, { ...request, count: 6 });

    expect((await api.listTests(token)).tests).toMatchObject([{ id: request.id, count: 6 }]);
  });

  it("refuses to create a test with the ID of another teacher's", async () => {
    const { test } = await createDraft();

    await expectRefusal(createDraft({ id: test.id }), 'NOT_TEST_OWNER');
  });

  it('lists own tests, newest first', async () => {
    await createDraft({ title: 'Of another teacher' });
    const { teacher } = await createDraft({ title: 'First' });
    await api.createTest(teacher.token, { ...DEFAULT_TEST_SETTINGS, title: 'Second' });

    expect((await api.listTests(teacher.token)).tests.map(test => test.title)).toEqual([
      'Second',
      'First',
    ]);
  });

  it('regenerates the tasks of an edited draft', async () => {
    const { teacher, test } = await createDraft();

    await api.updateTest(teacher.token, test.id, { count: 7, langs: ['java'] });

    const { variants } = await api.getVariants(teacher.token, test.id, 1);
    expect(variants[0].tasks.map(task => task.lang)).toEqual(Array(7).fill('java'));
  });

  it('keeps the fields that an update omits', async () => {
    const openUntil = clock.getTimestampIn({ minutes: 60 });
    const { teacher, test } = await createDraft({ difficulty: 1, openUntil });

    await api.updateTest(teacher.token, test.id, { title: 'Renamed' });

    expect(await api.listTests(teacher.token)).toEqual({ tests: [{ ...test, title: 'Renamed' }] });
  });

  it('renames a published test when the form repeats its other fields', async () => {
    const { teacher, test } = await publishTest();
    const update = { ...DEFAULT_TEST_SETTINGS, title: 'Renamed', state: 'open' };

    expect(await api.updateTest(teacher.token, test.id, update)).toEqual({
      ...test,
      title: 'Renamed',
    });
  });

  it.each([
    ['count', 6],
    ['topics', ['math']],
    ['langs', ['cpp']],
    ['difficulty', 2],
    ['timeLimitMin', 10],
    ['shuffle', true],
    ['state', 'draft'],
  ])('refuses to change %s to %j after publishing', async (field, value) => {
    const { teacher, test } = await publishTest();

    const call = api.updateTest(teacher.token, test.id, { [field]: value });

    await expectRefusal(call, 'INVALID_TEST_STATE', { field });
  });

  it('refuses to publish after openUntil', async () => {
    const { teacher, test } = await createDraft({
      openUntil: clock.getTimestampIn({ minutes: 1 }),
    });
    clock.advanceBy({ minutes: 1 });

    await expectRefusal(
      api.updateTest(teacher.token, test.id, { state: 'open' }),
      'OPEN_UNTIL_PASSED'
    );
  });

  it('keeps closesAt when a test is closed twice', async () => {
    const { closeTest } = await publishTest();
    const closedTest = await closeTest();
    clock.advanceBy({ minutes: 1 });

    expect(await closeTest()).toEqual(closedTest);
  });

  it('never reopens a closed test', async () => {
    const { teacher, test, closeTest } = await publishTest();
    await closeTest();

    for (const update of [{ state: 'open' }, { openUntil: clock.getTimestampIn({ minutes: 9 }) }]) {
      await expectRefusal(api.updateTest(teacher.token, test.id, update), 'INVALID_TEST_STATE');
    }
  });

  it('deletes a test with its submissions', async () => {
    const { teacher, test, student } = await startParticipation();
    await student.submitTest();

    await api.deleteTest(teacher.token, test.id);

    await expectRefusal(student.getParticipation(), 'TEST_NOT_FOUND');
  });

  it('returns the same distinct paper variants on every request', async () => {
    const { teacher, test } = await createDraft();

    const { variants } = await api.getVariants(teacher.token, test.id, 3);

    const listings = variants.map(({ tasks }) =>
      tasks
        .map(task => task.code)
        .sort()
        .join()
    );
    expect(new Set(listings).size).toBe(3);
    expect(await api.getVariants(teacher.token, test.id, 3)).toEqual({ variants });
  });

  it.each([0, 41])('refuses %i variants', async variantCount => {
    const { teacher, test } = await createDraft();

    await expectRefusal(api.getVariants(teacher.token, test.id, variantCount), 'INVALID_INPUT', {
      field: 'variantCount',
    });
  });

  describe.each([
    ['updateTest', { state: 'closed' }],
    ['deleteTest', undefined],
    ['getVariants', 1],
    ['getResults', undefined],
    ['getSubmission', randomUUID()],
  ])('%s', (method, argument) => {
    it('refuses a user who is not the owner', async () => {
      const { test, student } = await startParticipation();

      await expectRefusal(api[method](student.token, test.id, argument), 'NOT_TEST_OWNER');
    });

    it('reports an unknown test', async () => {
      const { token } = await signIn();

      await expectRefusal(api[method](token, randomUUID(), argument), 'TEST_NOT_FOUND');
    });
  });
});
