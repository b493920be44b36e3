import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { checkAnswer, openPractice, TYPED_TASK } from './steps/practice';
import { acceptsTouches, findPressableButton, pressButton } from './steps/pressButton';
import { setAppState } from './support/deviceEvents';

afterEach(() => jest.restoreAllMocks());

async function doubleTapButton(name) {
  const button = await findPressableButton(name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

it('stores a skipped task as wrong', async () => {
  const { listAnswers } = await openPractice();

  await pressButton('Skip');

  await screen.findByText('Incorrect');
  expect(await listAnswers()).toMatchObject([{ given: '', correct: false }]);
});

it('records one answer for a double tap on Check', async () => {
  const { listAnswers } = await openPractice();
  fireEvent.changeText(screen.getByLabelText('Your answer'), '-4');

  await doubleTapButton('Check');

  await screen.findByText('Correct');
  expect(await listAnswers()).toHaveLength(1);
});

it('advances by one task for a double tap on Next', async () => {
  await openPractice();
  await checkAnswer('-4');

  await doubleTapButton('Next');

  expect(screen.getByRole('progressbar', { name: 'Task 2 of 3' })).toBeVisible();
});

it('ignores a touch on Skip straight after Next', async () => {
  await openPractice();
  await checkAnswer('-4');

  fireEvent.press(await findPressableButton('Next'));

  expect(acceptsTouches(screen.getByRole('button', { name: 'Skip' }))).toBe(false);
});

it('continues at the first unanswered task after the app is killed', async () => {
  const { device } = await openPractice();
  await checkAnswer('-4');
  await screen.findByText('Correct');

  await device.launchApp();
  await pressButton(/Continue practice/);

  expect(await screen.findByRole('progressbar', { name: 'Task 2 of 3' })).toBeVisible();
});

it('rates the checked answers after the app is killed', async () => {
  const { device } = await openPractice(TYPED_TASK, 6);
  for (let answerCount = 0; answerCount < 5; answerCount += 1) {
    await checkAnswer('-4');
    await pressButton('Next');
  }

  await device.launchApp();

  expect(await screen.findByLabelText('Overall rating 100 of 100')).toBeVisible();
});

describe('after a failed write', () => {
  beforeEach(async () => {
    const { device } = await openPractice();
    jest.spyOn(device.database, 'runTransaction').mockRejectedValueOnce(new Error('disk is full'));
    await checkAnswer('-4');
    await screen.findByText('Your answer was not saved');
  });

  it('keeps the answer on screen', () => {
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('-4');
  });

  it('accepts Check again', async () => {
    await pressButton('Check');

    expect(await screen.findByText('Correct')).toBeVisible();
  });
});

it('leaves time in the background out of the time taken', async () => {
  const { listAnswers } = await openPractice();
  const backgroundMs = 3_600_000;
  await setAppState('background');
  jest.spyOn(performance, 'now').mockReturnValue(performance.now() + backgroundMs);
  await setAppState('active');

  await checkAnswer('-4');

  await screen.findByText('Correct');
  expect((await listAnswers())[0].ms).toBeLessThan(backgroundMs);
});

it('asks before the back button ends the practice', async () => {
  await openPractice();

  await act(async () => router.back());

  expect(await screen.findByText('Quit this practice?')).toBeVisible();
});

it('scores only the checked answers after quitting', async () => {
  await openPractice();
  await checkAnswer('-4');
  await screen.findByText('Correct');

  await pressButton('Quit practice');
  await pressButton('Quit');

  expect(await screen.findByLabelText('Score: 1 of 1')).toBeOnTheScreen();
});

it('keeps no attempt after quitting without an answer', async () => {
  await openPractice();

  await pressButton('Quit practice');
  await pressButton('Quit');

  expect(await screen.findByText('No attempts yet — start practice')).toBeVisible();
});

it('retries a mistake from Result', async () => {
  await openPractice(TYPED_TASK, 1);
  await checkAnswer('555');
  await pressButton('Next');

  await pressButton('Retry mistakes');

  expect(await screen.findByRole('progressbar', { name: 'Task 1 of 1' })).toBeVisible();
});
