import { ApiError, type TestCreation } from '@dry-run/domain';
import { screen } from '@testing-library/react-native';

import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { createFakeStore } from '../../dev/fakeApi/fakeStore';
import { STUDENT_EMAIL } from '../../dev/fakeApi/testLogins';
import { createScenarios } from '../../test/support/scenarios';
import { advanceTime, installFakeTimers } from './steps/fakeTimers';
import { pressButton } from './steps/pressButton';
import { completeSignIn } from './steps/signIn';
import { answerCorrectly, joinTest, submitTest, type Classroom } from './steps/takeTest';
import { createDevice } from './support/renderApp';

installFakeTimers();

/** Also returns the server's `store`, from which a test removes the rows that a dump lacks. */
async function startTestWithStore(settings: Partial<TestCreation>) {
  const store = createFakeStore();
  const device = await createDevice({ createApi: () => createFakeApi({ store }) });
  const server = createScenarios(createFakeApi({ store }), device.apiClient.readSignInCode);
  const classroom = await joinTest({ ...(await server.publishTest(settings)), server, device });
  return { ...classroom, store };
}

async function saveFirstAnswer(settings: Partial<TestCreation> = {}) {
  const classroom = await startTestWithStore(settings);
  await answerCorrectly(classroom.tasks[0]);
  await advanceTime({ seconds: 2 });
  return classroom;
}

function openJoinLink({ device, test }: Classroom) {
  return device.launchApp(`dryrun://join?code=${test.joinCode}`);
}

async function startAgain(classroom: Classroom) {
  await openJoinLink(classroom);
  await pressButton('Start');
  await advanceTime({ seconds: 2 });
}

it('saves an answer again after the restore of a dump that predates it', async () => {
  const { store, getParticipation, correctAnswers } = await saveFirstAnswer();
  store.participations[0].savedAnswers = {};

  await advanceTime({ seconds: 32 });

  expect((await getParticipation()).answers).toEqual([correctAnswers[0]]);
});

describe('after the restore of a dump that predates the participation', () => {
  async function loseParticipation(settings: Partial<TestCreation> = {}) {
    const classroom = await saveFirstAnswer(settings);
    classroom.store.participations = [];
    return classroom;
  }

  it('saves the answers of a running test on Start', async () => {
    const classroom = await loseParticipation();

    await startAgain(classroom);

    expect((await classroom.getParticipation()).answers).toEqual([classroom.correctAnswers[0]]);
  });

  it('delivers a queued submission on Start', async () => {
    const classroom = await loseParticipation();
    await submitTest();
    await screen.findByText('Join this test again');

    await startAgain(classroom);

    expect(await classroom.listSubmissions()).toMatchObject([{ score: 1 }]);
  });

  it('delivers a submission that was queued at timeout on Start', async () => {
    const classroom = await loseParticipation({ timeLimitMin: 5 });
    await advanceTime({ minutes: 5 });

    await startAgain(classroom);

    expect(await classroom.listSubmissions()).toMatchObject([{ score: 1 }]);
  });

  it('keeps the unrevealed answers of a delivered test for another submission', async () => {
    const classroom = await saveFirstAnswer();
    await submitTest();
    await screen.findByText('Delivered');
    classroom.store.participations = [];

    await startAgain(classroom);
    await submitTest();

    await screen.findByText('Delivered');
    expect(await classroom.listSubmissions()).toMatchObject([{ score: 1 }]);
  });

  it('starts a revealed test from its first task', async () => {
    const classroom = await startTestWithStore({ shuffle: true });
    await submitTest();
    await screen.findByText('Wrong tasks');
    classroom.store.participations = [];

    await startAgain(classroom);

    expect(screen.getByRole('progressbar', { name: /^Task 1 of/ })).toBeVisible();
  });

  it('rejects a queued submission when the code belongs to a closed test', async () => {
    const classroom = await loseParticipation();
    await submitTest();
    await classroom.closeTest();

    await openJoinLink(classroom);

    expect(await screen.findByText('Answers that did not count')).toBeVisible();
  });
});

describe('after the restore of a dump that predates the account', () => {
  async function submitWithLostAccount({ device, server }: Classroom) {
    await server.api.deleteAccount(await device.tokenStore.readToken());
    await submitTest();
    await pressButton('Sign in');
    await completeSignIn(device.apiClient, STUDENT_EMAIL);
    await screen.findByText('Join this test again');
  }

  it('delivers a queued submission on Start', async () => {
    const classroom = await saveFirstAnswer();
    await submitWithLostAccount(classroom);

    await startAgain(classroom);

    expect(await classroom.listSubmissions()).toMatchObject([
      { displayName: 'Student 01', score: 1 },
    ]);
  });

  it('rejects a queued submission when the test is deleted too', async () => {
    const classroom = await saveFirstAnswer();
    await submitWithLostAccount(classroom);

    await classroom.server.api.deleteTest(classroom.teacher.token, classroom.test.id);
    await advanceTime({ seconds: 12 });

    expect(await screen.findByText('Answers that did not count')).toBeVisible();
  });

  it('starts a shuffled test from its first task, because the variant has changed', async () => {
    const classroom = await startTestWithStore({ shuffle: true });
    await submitWithLostAccount(classroom);

    await startAgain(classroom);

    expect(screen.getByRole('progressbar', { name: /^Task 1 of/ })).toBeVisible();
  });

  it('submits nothing for a changed variant when the response to Start is lost', async () => {
    const classroom = await startTestWithStore({ shuffle: true });
    await submitWithLostAccount(classroom);
    jest.spyOn(classroom.device.apiClient, 'joinTest').mockImplementation(async (...request) => {
      await classroom.server.api.joinTest(...request);
      throw new ApiError('TIMEOUT', 'The request timed out');
    });

    await startAgain(classroom);
    await advanceTime({ seconds: 11 });

    expect(await classroom.listSubmissions()).toEqual([]);
  });
});
