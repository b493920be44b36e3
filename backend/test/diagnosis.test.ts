import { afterEach, expect, it, vi } from 'vitest';

import { diagnoseSubmission } from '../src/jobs/engineJobs';
import { startBackendFixture } from './backendFixture';

vi.mock(import('../src/jobs/engineJobs'), async importOriginal => {
  const engineJobs = await importOriginal();
  return { ...engineJobs, diagnoseSubmission: vi.fn(engineJobs.diagnoseSubmission) };
});

const POLL_OPTIONS = { timeout: 30_000 };
const { clock, publishTest, joinStudent, startParticipation } = await startBackendFixture();
const diagnosisJob = vi.mocked(diagnoseSubmission);

afterEach(() => {
  diagnosisJob.mockReset();
});

it('keeps a submission whose diagnosis fails', async () => {
  const { student, correctAnswers, getResults } = await startParticipation();
  diagnosisJob.mockRejectedValue(new Error('The worker exited'));

  await student.submitTest({ answers: correctAnswers });

  expect(await getResults()).toMatchObject({
    submissions: [{ score: 5 }],
    isDiagnosisPending: true,
  });
});

it('awaits a single pending diagnosis in a results request', async () => {
  const { student, correctAnswers, closeTest, getResults } = await startParticipation();
  await student.saveAnswers(correctAnswers);
  await closeTest();

  expect(await getResults()).not.toHaveProperty('isDiagnosisPending');
});

it('finishes in the background the diagnoses that a results request left pending', async () => {
  const { test, correctAnswers, closeTest, getResults } = await publishTest();
  const students = await Promise.all(Array.from({ length: 10 }, () => joinStudent(test.id)));
  await Promise.all(students.map(student => student.saveAnswers(correctAnswers)));
  await closeTest();

  expect(await getResults()).toHaveProperty('isDiagnosisPending', true);

  await expect.poll(getResults, POLL_OPTIONS).not.toHaveProperty('isDiagnosisPending');
});

it('keeps a submission that replaces a grade from closing during its diagnosis', async () => {
  const { student, correctAnswers, closeTest, getResults } = await startParticipation();
  await student.saveAnswers(correctAnswers.slice(0, 1));
  await closeTest();
  diagnosisJob.mockImplementation(async ({ submission }) => {
    if (submission.userId === student.userId && submission.endedBy === 'closing') {
      clock.advanceBy({ seconds: -1 });
      await student.submitTest({ answers: correctAnswers });
      clock.advanceBy({ seconds: 1 });
    }
    return submission;
  });

  const { submissions } = await getResults();

  expect(submissions).toMatchObject([{ score: 5, endedBy: 'student' }]);
});
