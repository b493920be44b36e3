import { generateTask, TEMPLATES } from '@dry-run/engine';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import * as tokenizer from '../src/features/task/tokenizeLine';
import { installFakeTimers } from './steps/fakeTimers';
import { checkAnswer, openPractice } from './steps/practice';
import { pressButton } from './steps/pressButton';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const CHOICE_TASK = generateTask({
  templateId: TEMPLATES.find(template => template.answerKind === 'choice').id,
  lang: 'py',
  seed: 1,
});

installFakeTimers();

afterEach(() => jest.restoreAllMocks());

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

it('copies the program with the attribution notice as a comment', async () => {
  await openPractice();

  await pressButton('Copy');

  await waitFor(() =>
    expect(setStringAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^print\(-7 \/\/ 2\)\n\n# Tasks from Dry Run.*example\.com/s)
    )
  );
});

it('hides the next task until Next is pressed', async () => {
  await openPractice();

  await checkAnswer('-4');

  await screen.findByText('Correct');
  expect(screen.getAllByLabelText('Python listing')).toHaveLength(1);
});
