import { describe, expect, it } from 'vitest';

import { expectRefusal } from '../support/expectRefusal';
import { startContractTargets } from './contractTargets';

describe.each(await startContractTargets())('submissions on the $name', target => {
  const { clock, startParticipation } = target;

  function startHomework() {
    return startParticipation({
      timeLimitMin: 5,
      openUntil: clock.getTimestampIn({ minutes: 60 }),
    });
  }

  it('counts an unanswered task as wrong', async () => {
    const { student, correctAnswers } = await startParticipation();

    const { submission } = await student.submitTest({ answers: correctAnswers.slice(0, 3) });

    expect(submission).toMatchObject({ score: 3, total: 5, endedBy: 'student' });
  });

  it('ignores a posted score', async () => {
    const { student } = await startParticipation();
    const answers = [{ taskId: 'task-1', given: 'wrong', correct: true }];

    const { submission } = await student.submitTest({ score: 5, total: 1, answers });

    expect(submission).toMatchObject({ score: 0, total: 5 });
  });

  it('merges saves and the submission by task', async () => {
    const { student } = await startParticipation();
    await student.saveAnswers([{ taskId: 'task-1', given: 'saved' }]);
    await student.saveAnswers([
      { taskId: 'task-2', given: 'old' },
      { taskId: 'task-3', given: 'old' },
    ]);

    const answers = [
      { taskId: 'task-2', given: 'new' },
      { taskId: 'task-3', given: '' },
    ];
    const { submission } = await student.submitTest({ answers });

    expect(submission.answers.map(answer => answer.given)).toEqual(['saved', 'new', '', '', '']);
  });

  it.each(['task-6', '__proto__'])('refuses an answer to the unknown task %s', async taskId => {
    const { student } = await startParticipation();

    await expectRefusal(student.saveAnswers([{ taskId, given: '1' }]), 'INVALID_INPUT', {
      field: 'answers.0.taskId',
    });
  });

  it('caps durationSec at the time that has passed', async () => {
    const { student } = await startParticipation();
    clock.advanceBy({ seconds: 90 });

    const { submission } = await student.submitTest({ durationSec: 690 });

    expect(submission.durationSec).toBe(90);
  });

  it('answers a second submission with the first', async () => {
    const { student, correctAnswers } = await startParticipation();
    const { submission } = await student.submitTest();

    await expectRefusal(student.submitTest({ answers: correctAnswers }), 'ALREADY_SUBMITTED', {
      submission,
    });
  });

  it('recognizes the retry of a lost response after closing', async () => {
    const { student, closeTest } = await startParticipation();
    const { attemptId } = (await student.submitTest()).submission;
    await closeTest();

    await expectRefusal(student.submitTest({ attemptId }), 'ALREADY_SUBMITTED', {
      submission: { attemptId },
    });
  });

  it('refuses a save after the submission', async () => {
    const { student, correctAnswers } = await startParticipation();
    await student.submitTest();

    await expectRefusal(student.saveAnswers(correctAnswers), 'ALREADY_SUBMITTED');
  });

  it('refuses a save after closing', async () => {
    const { student, correctAnswers, closeTest } = await startParticipation();
    await closeTest();

    await expectRefusal(student.saveAnswers(correctAnswers), 'TEST_CLOSED');
  });

  it('accepts saves until 2 minutes past the deadline', async () => {
    const { student } = await startHomework();

    clock.advanceBy({ minutes: 7, seconds: -1 });
    expect(await student.saveAnswers([])).toEqual({ remainingSec: 0 });
    clock.advanceBy({ seconds: 1 });
    await expectRefusal(student.saveAnswers([]), 'TIME_EXPIRED');
  });

  it.each([
    { seconds: 299, endedBy: 'student', lateSec: 0 },
    { seconds: 300, endedBy: 'timeout', lateSec: 0 },
    { seconds: 419, endedBy: 'timeout', lateSec: 0 },
    { seconds: 421, endedBy: 'timeout', lateSec: 121 },
  ])(
    'records a submission after $seconds s of 300 as $endedBy, $lateSec s late',
    async ({ seconds, ...expected }) => {
      const { student, getResults } = await startHomework();
      clock.advanceBy({ seconds });

      await student.submitTest();

      expect((await getResults()).submissions).toMatchObject([expected]);
    }
  );

  it('records a test that was finished offline as late, not as a timeout', async () => {
    const { student, getResults } = await startHomework();
    clock.advanceBy({ minutes: 15 });

    await student.submitTest({ endedBy: 'student' });

    expect((await getResults()).submissions).toMatchObject([{ endedBy: 'student', lateSec: 600 }]);
  });

  it('accepts a submission a second before closesAt', async () => {
    const { student, correctAnswers } = await startParticipation({ timeLimitMin: 5 });
    clock.advanceBy({ minutes: 7, seconds: -1 });

    const { submission } = await student.submitTest({ answers: correctAnswers });

    expect(submission.score).toBe(5);
  });

  it.each([0, 1])('counts only the saved answers %i s after closesAt', async seconds => {
    const { student, correctAnswers } = await startParticipation({ timeLimitMin: 5 });
    await student.saveAnswers(correctAnswers.slice(0, 2));
    clock.advanceBy({ minutes: 7, seconds });

    const submission = { score: 2, endedBy: 'closing', attemptId: null, durationSec: 300 };
    await expectRefusal(student.submitTest({ answers: correctAnswers }), 'TEST_CLOSED', {
      submission,
    });
    expect(await student.getParticipation()).toMatchObject({ state: 'closed', submission });
  });

  it('does not treat being graded at closing as a first submission', async () => {
    const { student, correctAnswers, closeTest } = await startParticipation();
    await student.saveAnswers(correctAnswers);
    await closeTest();

    await expectRefusal(student.submitTest(), 'TEST_CLOSED', { submission: { score: 5 } });
  });
});
