import { describe, expect, it } from 'vitest';

import { startContractTargets } from './contractTargets';

describe.each(await startContractTargets())('revealing answers on the $name', target => {
  const { joinStudent, startParticipation } = target;

  it('reveals on submission when shuffle is on', async () => {
    const { student } = await startParticipation({ shuffle: true });

    const receipt = await student.submitTest();

    expect(receipt).toMatchObject({ isRevealed: true, tasks: student.participation.tasks });
    expect(receipt.tasks[0]).toHaveProperty('expected');
    expect(receipt.submission.answers[0].correct).toBe(false);
  });

  it("reveals nothing on a classmate's submission", async () => {
    const { test, student } = await startParticipation({ shuffle: true });
    await student.submitTest();

    const { participation } = await joinStudent(test.id);

    expect(participation.isRevealed).toBe(false);
    expect(participation.tasks[0]).not.toHaveProperty('expected');
  });

  it('shows only the score on submission when shuffle is off', async () => {
    const { student, correctAnswers } = await startParticipation({ shuffle: false });

    const { submission, ...rest } = await student.submitTest({ answers: correctAnswers });

    expect(rest).toEqual({ isRevealed: false, tasks: student.participation.tasks });
    expect(submission.score).toBe(5);
    expect(submission.answers).toEqual(correctAnswers);
  });

  it('reveals on closing when shuffle is off', async () => {
    const { student, tasks, closeTest } = await startParticipation({ shuffle: false });
    await student.submitTest();
    await closeTest();

    const participation = await student.getParticipation();

    expect(participation).toMatchObject({ isRevealed: true, tasks });
    expect(participation.submission.answers[0].correct).toBe(false);
  });
});
