import { fireEvent, screen } from '@testing-library/react-native';

import { listAnsweredTasks } from '../../src/features/attempts/answerQueries';
import { findTask } from '../fixtures/findTask';
import { storePractice } from '../fixtures/practiceHistory';
import { createDevice } from '../support/renderApp';
import { pressButton } from './pressButton';

export const TYPED_TASK = findTask(
  'math/quotient-or-remainder',
  'py',
  task => task.code === 'print(-7 // 2)'
);

export async function openPractice(task = TYPED_TASK, taskCount = 3) {
  const device = await createDevice();
  const attemptId = await storePractice(device.database, {
    tasks: Array(taskCount).fill(task),
    outcomes: [],
  });
  await device.launchApp('/task');
  await screen.findByRole('button', { name: 'Check' });
  return { device, listAnswers: () => listAnsweredTasks(device.database, attemptId) };
}

export async function checkAnswer(given) {
  fireEvent.changeText(screen.getByLabelText('Your answer'), given);
  await pressButton('Check');
}
