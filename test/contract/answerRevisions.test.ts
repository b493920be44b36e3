import { describe, expect, it } from 'vitest';

import { startContractTargets } from './contractTargets';

describe.each(await startContractTargets())('answer revisions on the $name', target => {
  async function startSaving() {
    const { test, student } = await target.startParticipation();
    return {
      saveAnswer: (given, revision) =>
        target.api.saveAnswers(student.token, test.id, {
          answers: [{ taskId: 'task-1', given }],
          revision,
        }),
      getSavedAnswer: async () => (await student.getParticipation()).answers[0].given,
    };
  }

  it('ignores a save that arrives after a higher revision', async () => {
    const { saveAnswer, getSavedAnswer } = await startSaving();
    await saveAnswer('new', 2);

    await saveAnswer('old', 1);

    expect(await getSavedAnswer()).toBe('new');
  });

  it('keeps the highest revision of concurrent saves', async () => {
    const { saveAnswer, getSavedAnswer } = await startSaving();

    await Promise.all([6, 5, 4, 3, 2, 1].map(revision => saveAnswer(String(revision), revision)));

    expect(await getSavedAnswer()).toBe('6');
  });

  it('reports a revision that is already used', async () => {
    const { saveAnswer } = await startSaving();
    await saveAnswer('first phone', 3);

    expect(await saveAnswer('second phone', 3)).toMatchObject({ conflictingRevision: 3 });
  });

  it('applies a save without a revision', async () => {
    const { saveAnswer, getSavedAnswer } = await startSaving();
    await saveAnswer('old', 2);

    await saveAnswer('new', undefined);

    expect(await getSavedAnswer()).toBe('new');
  });
});
