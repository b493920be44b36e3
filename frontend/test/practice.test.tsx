import { generateTask, TEMPLATES } from '@dry-run/engine';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';

import { listAnsweredTasks } from '../src/features/attempts/answerQueries';
import * as tokenizer from '../src/features/task/tokenizeLine';
import { findTask } from './fixtures/findTask';
import { storePractice } from './fixtures/practiceHistory';
import { findPressableButton, pressButton } from './steps/pressButton';
import { setAppState } from './support/deviceEvents';
import { createDevice } from './support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const TYPED_TASK = findTask(
  'math/quotient-or-remainder',
  'py',
  task => task.code === 'print(-7 // 2)'
);
const CHOICE_TASK = generateTask({
  templateId: TEMPLATES.find(template => template.answerKind === 'choice').id,
  lang: 'py',
  seed: 1,
});

afterEach(() => jest.restoreAllMocks());

async function openPractice(task = TYPED_TASK, taskCount = 3) {
  const device = await createDevice();
  const attemptId = await storePractice(device.database, {
    tasks: Array(taskCount).fill(task),
    outcomes: [],
  });
  await device.launchApp('/task');
  await screen.findByRole('button', { name: 'Check' });
  return { device, listAnswers: () => listAnsweredTasks(device.database, attemptId) };
}

async function checkAnswer(given) {
  fireEvent.changeText(screen.getByLabelText('Your answer'), given);
  await pressButton('Check');
}

async function doubleTapButton(name) {
  const button = await findPressableButton(name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

it('disables Check while the answer is blank', async () => {
  await openPractice();

  await pressButton('Space');

  expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
});

it('types an answer with the keypad', async () => {
  await openPractice();

  for (const key of ['Minus', '4', 'Space', '5', 'Backspace', '1']) {
    await pressButton(key);
  }

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('-4 1');
});

it('opens the system keyboard without autocorrect or capitalisation', async () => {
  await openPractice();

  await pressButton(/^abc/);

  expect(screen.getByLabelText('Your answer').props).toMatchObject({
    showSoftInputOnFocus: true,
    autoCorrect: false,
    autoCapitalize: 'none',
  });
});

it('does not render the listing again on a key press', async () => {
  await openPractice();
  const tokenizeLine = jest.spyOn(tokenizer, 'tokenizeLine');

  await pressButton('4');

  expect(tokenizeLine).not.toHaveBeenCalled();
});

it('explains a wrong answer that matches a misconception', async () => {
  await openPractice();

  await checkAnswer('-3');

  expect(await screen.findByText(/-3 is what you get if/)).toBeVisible();
});

it('offers the trace, and no reason, for any other wrong answer', async () => {
  await openPractice();

  await checkAnswer('555');

  expect(await screen.findByText(/^Step through the program to see/)).toBeVisible();
});

it('marks the correct option after a wrong choice', async () => {
  await openPractice(CHOICE_TASK);
  const wrongIndex = CHOICE_TASK.options.findIndex(option => option !== CHOICE_TASK.expected);

  await userEvent.press(screen.getAllByRole('radio')[wrongIndex]);
  await pressButton('Check');

  expect(await screen.findByRole('radio', { name: /correct answer$/ })).toHaveTextContent(
    CHOICE_TASK.expected,
    { exact: false }
  );
});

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

it('copies the program with the attribution notice as a comment', async () => {
  await openPractice();

  await pressButton('Copy');

  await waitFor(() =>
    expect(setStringAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^print\(-7 \/\/ 2\)\n\n# Tasks from Dry Run.*example\.com/s)
    )
  );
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
