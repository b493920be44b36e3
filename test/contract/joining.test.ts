import { describe, expect, it } from 'vitest';

import { expectRefusal } from '../support/expectRefusal';
import { startContractTargets } from './contractTargets';

describe.each(await startContractTargets())('joining on the $name', target => {
  const { api, clock, signIn, createDraft, publishTest, joinStudent, startParticipation } = target;

  it('shows only the public fields for a join code, however it is typed', async () => {
    const { test } = await publishTest();

    expect(await api.getTestByCode(` ${test.joinCode.toLowerCase()}`)).toEqual({
      id: test.id,
      title: 'Loops check',
      topics: ['for-loop'],
      langs: ['py'],
      count: 5,
      timeLimitMin: 0,
      openUntil: null,
      state: 'open',
    });
  });

  it.each(['BBBBBB', 'AAAAAA', 'a/b?c'])('reports the unknown code %s', async joinCode => {
    await expectRefusal(api.getTestByCode(joinCode), 'TEST_NOT_FOUND');
  });

  it('hides a draft', async () => {
    const { test } = await createDraft();

    await expectRefusal(api.getTestByCode(test.joinCode), 'TEST_NOT_FOUND');
    await expectRefusal(joinStudent(test.id), 'TEST_NOT_FOUND');
  });

  it('refuses a closed test and gives its ID', async () => {
    const { test, closeTest } = await publishTest();
    await closeTest();

    const details = { id: test.id, state: 'closed' };
    await expectRefusal(api.getTestByCode(test.joinCode), 'TEST_CLOSED', details);
    await expectRefusal(joinStudent(test.id), 'TEST_CLOSED', details);
  });

  it('has no participation for a user who never started', async () => {
    const { test } = await publishTest();
    const { token } = await signIn();

    await expectRefusal(api.getParticipation(token, test.id), 'PARTICIPATION_NOT_FOUND');
  });

  it('resumes with the same tasks, answers, name and deadline', async () => {
    const { test, student } = await startParticipation({ timeLimitMin: 5, shuffle: true });
    const answers = [{ taskId: 'task-2', given: '7' }];
    await student.saveAnswers(answers);
    clock.advanceBy({ minutes: 2 });

    const resumed = await api.joinTest(student.token, test.id, { displayName: 'Another name' });

    expect(resumed).toEqual({
      ...student.participation,
      answers,
      elapsedSec: 120,
      remainingSec: 180,
    });
  });

  it('numbers a repeated display name', async () => {
    const { test } = await publishTest();
    await joinStudent(test.id, 'Student');
    await joinStudent(test.id, 'student');

    const { participation } = await joinStudent(test.id, 'Student');

    expect(participation.displayName).toBe('Student (3)');
  });

  it("gives every student the test's own tasks when shuffle is off", async () => {
    const { tasks, student } = await startParticipation({ shuffle: false });

    expect(tasks).toMatchObject(student.participation.tasks);
  });

  it('gives each student other listings under the same task IDs when shuffle is on', async () => {
    const { test, student } = await startParticipation({ shuffle: true });
    const classmate = await joinStudent(test.id);

    const listValues = ({ participation }, field) =>
      participation.tasks.map(task => task[field]).sort();
    expect(listValues(classmate, 'id')).toEqual(listValues(student, 'id'));
    expect(listValues(classmate, 'code')).not.toEqual(listValues(student, 'code'));
  });

  it("closes a timed test 2 minutes after the latest participant's deadline", async () => {
    const { test, getResults } = await startParticipation({ timeLimitMin: 5 });
    clock.advanceBy({ minutes: 3 });

    await joinStudent(test.id);

    expect((await getResults()).test.closesAt).toBe(clock.getTimestampIn({ minutes: 7 }));
  });

  it('sets no closing time when the owner takes the test', async () => {
    const { teacher, test, getResults } = await publishTest({ timeLimitMin: 5 });

    await api.joinTest(teacher.token, test.id, { displayName: 'Teacher' });

    expect((await getResults()).test.closesAt).toBeNull();
  });

  it('admits a latecomer before openUntil, with a deadline that ends there', async () => {
    const openUntil = clock.getTimestampIn({ minutes: 60 });
    const { test } = await startParticipation({ timeLimitMin: 5, openUntil });
    clock.advanceBy({ minutes: 58 });

    const { participation } = await joinStudent(test.id);

    expect(participation.remainingSec).toBe(120);
  });

  it('admits nobody from openUntil on', async () => {
    const { test } = await publishTest({ openUntil: clock.getTimestampIn({ minutes: 60 }) });
    clock.advanceBy({ minutes: 60 });

    await expectRefusal(joinStudent(test.id), 'TEST_CLOSED');
  });

  it('moves a running deadline with openUntil', async () => {
    const { teacher, test, student } = await startParticipation({
      openUntil: clock.getTimestampIn({ minutes: 10 }),
    });

    await api.updateTest(teacher.token, test.id, {
      openUntil: clock.getTimestampIn({ minutes: 30 }),
    });

    expect(await student.saveAnswers([])).toEqual({ remainingSec: 1800 });
  });
});
