import { diagnoseAnswer } from '@dry-run/engine';
import { describe, expect, it } from 'vitest';

import { createWrongAnswer } from '../../dev/fakeApi/sampleAnswers';
import { expectRefusal } from '../support/expectRefusal';
import { startContractTargets } from './contractTargets';

describe.each(await startContractTargets())('results on the $name', target => {
  const { api, clock, publishTest, joinStudent, startParticipation } = target;

  it('counts submitted and working students and their average', async () => {
    const { teacher, test, correctAnswers } = await startParticipation();
    await (await joinStudent(test.id)).submitTest({ answers: correctAnswers });
    await (await joinStudent(test.id)).submitTest({ answers: correctAnswers.slice(0, 2) });

    const { tests } = await api.listTests(teacher.token);

    expect(tests).toMatchObject([{ submittedCount: 2, workingCount: 1, averagePercent: 70 }]);
  });

  it("shows a participant's progress without counting cleared answers", async () => {
    const { student, getResults } = await startParticipation();
    await student.saveAnswers([
      { taskId: 'task-1', given: '4' },
      { taskId: 'task-2', given: ' ' },
    ]);

    expect((await getResults()).participants).toMatchObject([
      { displayName: 'Student 01', answeredCount: 1, status: 'working' },
    ]);
  });

  it.each([
    { minutes: 5, status: 'timed-out' },
    { minutes: 7, status: 'not-submitted' },
  ])(
    'lists a student with no answers as $status after $minutes minutes',
    async ({ minutes, status }) => {
      const { getResults } = await startParticipation({ timeLimitMin: 5 });
      clock.advanceBy({ minutes });

      expect(await getResults()).toMatchObject({
        test: { workingCount: 0 },
        submissions: [],
        participants: [{ status }],
      });
    }
  );

  it('lists a student whose saved answers are all blank as not submitted', async () => {
    const { student, closeTest, getResults } = await startParticipation();
    await student.saveAnswers([{ taskId: 'task-1', given: '' }]);

    await closeTest();

    expect(await getResults()).toMatchObject({
      submissions: [],
      participants: [{ status: 'not-submitted' }],
    });
  });

  it('includes grades from closing in the list of tests', async () => {
    const { teacher, student, correctAnswers } = await startParticipation({ timeLimitMin: 5 });
    await student.saveAnswers(correctAnswers.slice(0, 4));
    clock.advanceBy({ minutes: 7 });

    const { tests } = await api.listTests(teacher.token);

    expect(tests).toMatchObject([{ state: 'closed', submittedCount: 1, averagePercent: 80 }]);
  });

  it("lists the tasks in the test's own order", async () => {
    const { tasks, getResults } = await publishTest({ shuffle: true });

    expect((await getResults()).tasks).toEqual(tasks.map(({ id, topic }) => ({ id, topic })));
  });

  it.each([
    ['submitted', (student, answers) => student.submitTest({ answers })],
    ['graded at closing', (student, answers) => student.saveAnswers(answers)],
  ])(
    'stores the misconception behind each wrong answer that is %s',
    async (_description, deliverAnswers) => {
      const { student, tasks, closeTest, getResults } = await startParticipation({ count: 50 });
      const answers = tasks.map(task => ({ taskId: task.id, given: createWrongAnswer(task) }));
      await deliverAnswers(student, answers);
      await closeTest();

      const [submission] = (await getResults()).submissions;

      const expectedIds = tasks.map(
        task => diagnoseAnswer(task, createWrongAnswer(task))?.misconceptionId ?? null
      );
      expect(expectedIds).toContainEqual(expect.any(String));
      expect(submission.answers.map(answer => answer.misconceptionId)).toEqual(expectedIds);
    }
  );

  it("opens a submission with its student's own tasks", async () => {
    const { teacher, test, student } = await startParticipation({ shuffle: true });
    const { submission, tasks } = await student.submitTest();

    expect(await api.getSubmission(teacher.token, test.id, submission.id)).toMatchObject({
      submission,
      tasks,
    });
  });

  it("does not open another test's submission through an own test", async () => {
    const { student } = await startParticipation();
    const { submission } = await student.submitTest();
    const { teacher, test } = await publishTest();

    await expectRefusal(
      api.getSubmission(teacher.token, test.id, submission.id),
      'SUBMISSION_NOT_FOUND'
    );
  });

  it('shows the teacher no email address', async () => {
    const { test, student, getResults } = await startParticipation();
    await student.submitTest();
    await joinStudent(test.id);

    expect(JSON.stringify(await getResults())).not.toContain('@');
  });
});
