import { ApiError } from '@dry-run/domain';
import { screen } from '@testing-library/react-native';

import { createSampleApi } from '../../dev/fakeApi/sampleClass';
import { TEACHER_EMAIL } from '../../dev/fakeApi/testLogins';
import { advanceTime, installFakeTimers } from './steps/fakeTimers';
import { createTeacherDevice, pressControl } from './steps/manageTests';
import { pressButton } from './steps/pressButton';
import { setAppState } from './support/deviceEvents';
import { createDevice } from './support/renderApp';

installFakeTimers();

async function createLesson() {
  const device = await createTeacherDevice();
  const published = await device.publishTest({ timeLimitMin: 20 });
  return {
    ...published,
    device,
    joinStudent: (displayName?: string) =>
      device.server.joinStudent(published.test.id, displayName),
    async openResults() {
      await device.launchApp(`/tests/${published.test.id}`);
      await pressControl('radio', 'Results');
    },
  };
}

async function openResultsWithSubmission() {
  const lesson = await createLesson();
  const student = await lesson.joinStudent();
  await student.submitTest({ answers: lesson.correctAnswers.slice(1) });
  await lesson.openResults();
  await screen.findByText('Student 01');
  return lesson;
}

it('opens the progress of working students from the count above the empty state', async () => {
  const { joinStudent, openResults, correctAnswers } = await createLesson();
  await (await joinStudent()).saveAnswers(correctAnswers.slice(0, 2));
  await openResults();
  expect(await screen.findByText('No submissions yet')).toBeVisible();

  await pressButton('1 working');

  expect(await screen.findByText('2 of 5 answered')).toBeVisible();
});

it('leads from the empty state to the full-screen code', async () => {
  const { openResults } = await createLesson();
  await openResults();

  await pressButton('Show the code');

  expect(await screen.findByLabelText('QR code to join the test')).toBeVisible();
});

it('shows whose time ran out, and who delivered late', async () => {
  const { device, joinStudent, openResults } = await createLesson();
  const lateStudent = await joinStudent('Student 01');
  await joinStudent('Student 02');
  device.clock.advanceBy({ minutes: 15 });
  await joinStudent('Student 03');
  device.clock.advanceBy({ minutes: 10 });
  await lateStudent.submitTest({ endedBy: 'timeout' });

  await openResults();

  expect(await screen.findByLabelText(/^Student 01.+Time ran out, 5 min late$/)).toBeVisible();
  expect(screen.getByText('Time ran out for 1 student')).toBeVisible();
});

it.each([
  ['Name', ['Student 1', 'Student 2', 'Student 10']],
  ['Score', ['Student 2', 'Student 10', 'Student 1']],
  ['Time', ['Student 10', 'Student 1', 'Student 2']],
])('sorts by %s', async (sortLabel, expectedNames) => {
  const { device, joinStudent, openResults, correctAnswers } = await createLesson();
  for (const { displayName, score, durationSec } of [
    { displayName: 'Student 10', score: 3, durationSec: 10 },
    { displayName: 'Student 2', score: 5, durationSec: 30 },
    { displayName: 'Student 1', score: 1, durationSec: 20 },
  ]) {
    const student = await joinStudent(displayName);
    device.clock.advanceBy({ seconds: durationSec });
    await student.submitTest({ answers: correctAnswers.slice(0, score), durationSec });
  }
  await openResults();

  await pressControl('radio', sortLabel);

  const names = screen.getAllByText(/^Student/).map(text => text.props.children);
  expect(names).toEqual(expectedNames);
});

it('opens a student’s answer with its trace', async () => {
  await openResultsWithSubmission();

  await pressButton(/^Student 01, 4 of 5/);
  await pressButton(/^Task 1,.+No answer/);

  expect(await screen.findByText('Their answer')).toBeVisible();
  expect(screen.getByText(/^Step \d+ of/)).toBeVisible();
});

it('leads from the most common misconception to the analysis', async () => {
  const device = await createDevice({ createApi: createSampleApi });
  await device.storeSession(TEACHER_EMAIL);
  await device.launchApp('/tests');
  await pressButton(/24 submitted, 4 working/);

  await pressButton(/Task \d+: \d+ students /);

  expect(await screen.findByText('Tasks, hardest first')).toBeVisible();
});

describe('while the server is diagnosing', () => {
  async function openPendingResults() {
    const { device, closeTest, getResults, joinStudent, openResults } = await createLesson();
    await (await joinStudent()).submitTest();
    await closeTest();
    const pendingResults = { ...(await getResults()), isDiagnosisPending: true };
    const getResultsSpy = jest.spyOn(device.apiClient, 'getResults');
    getResultsSpy.mockResolvedValue(pendingResults);
    await openResults();
    await screen.findByText('Still finding the common mistakes…');
    return getResultsSpy;
  }

  it('says in the analysis that the misconceptions are incomplete', async () => {
    await openPendingResults();

    await pressButton(/^What went wrong/);

    expect(await screen.findByText('Still finding the common mistakes')).toBeVisible();
  });

  it('polls a closed test until the diagnosis is complete', async () => {
    const getResultsSpy = await openPendingResults();

    getResultsSpy.mockRestore();
    await advanceTime({ seconds: 5 });

    expect(screen.getByText('See the hardest tasks and topics')).toBeVisible();
  });
});

describe('polling', () => {
  async function countRequestsIn10Seconds(device) {
    const getResults = jest.spyOn(device.apiClient, 'getResults');
    await advanceTime({ seconds: 10 });
    return getResults.mock.calls.length;
  }

  it('shows a new submission within 5 seconds', async () => {
    const { joinStudent } = await openResultsWithSubmission();
    await (await joinStudent('Student 02')).submitTest();

    await advanceTime({ seconds: 5 });

    expect(screen.getByText('Student 02')).toBeVisible();
  });

  it('stops in the background', async () => {
    const { device } = await openResultsWithSubmission();

    await setAppState('background');
    const requestCount = await countRequestsIn10Seconds(device);
    await setAppState('active');

    expect(requestCount).toBe(0);
  });

  it('stops under another screen', async () => {
    const { device } = await openResultsWithSubmission();

    await pressButton(/^Student 01/);

    expect(await countRequestsIn10Seconds(device)).toBe(0);
  });

  it('stops once the test has closed by itself', async () => {
    const { device } = await openResultsWithSubmission();

    device.clock.advanceBy({ minutes: 23 });
    await advanceTime({ seconds: 5 });

    expect(screen.getByText('Closed')).toBeVisible();
    expect(await countRequestsIn10Seconds(device)).toBe(0);
  });

  it('keeps the last results, with a notice, while offline', async () => {
    const { device } = await openResultsWithSubmission();

    await device.networkStatus.setConnected(false);
    await advanceTime({ seconds: 5 });

    expect(screen.getByText('Connection needed')).toBeVisible();
    expect(screen.getByText('Student 01')).toBeVisible();
  });
});

it('loads the results on a retry after a server error', async () => {
  const { device, openResults } = await createLesson();
  const error = new ApiError('DATABASE_UNAVAILABLE', 'The database is not reachable');
  jest.spyOn(device.apiClient, 'getResults').mockRejectedValueOnce(error);
  await openResults();

  await pressButton('Try again');

  expect(await screen.findByText('No submissions yet')).toBeVisible();
});

it('reports a failed export', async () => {
  const { device } = await openResultsWithSubmission();
  device.shareSheet.shareCsvFile.mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Export');

  expect(await screen.findByText('The results were not exported')).toBeVisible();
});
