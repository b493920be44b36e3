import { generateTask, listMisconceptionAnswers, traceTask } from '@dry-run/engine';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { ATTEMPT_ID, storeAnswer } from './steps/storeAnswer';
import { createDevice } from './support/renderApp';

const loopTask = generateTask({ templateId: 'for-loop/sum-of-terms', lang: 'py', seed: 1 });
const inputTask = generateTask({ templateId: 'conditions/matching-pairs', lang: 'py', seed: 1 });
const extraIterationAnswer = listMisconceptionAnswers(loopTask).find(
  ({ id }) => id === 'loop-extra-iteration'
).answer;

async function openAnswer({ task = loopTask, given = '', ownerId = 'local', taskIndex = '0' }) {
  const device = await createDevice();
  await storeAnswer(device, task, given, ownerId);
  await device.launchApp(`/attempts/${ATTEMPT_ID}/${taskIndex}`);
}

describe('a stored answer', () => {
  it('shows the question with the given and the correct answer', async () => {
    await openAnswer({ given: '-999' });

    expect(await screen.findByRole('heading', { name: 'What will be printed?' })).toBeVisible();
    expect(screen.getByLabelText('Your answer: -999, incorrect')).toBeVisible();
    expect(screen.getByLabelText(`Correct output: ${loopTask.expected}`)).toBeVisible();
  });

  it('says that a skipped task has no answer', async () => {
    await openAnswer({ given: '' });

    expect(await screen.findByText('No answer')).toBeVisible();
  });

  it('names the misconception that gives the answer', async () => {
    await openAnswer({ given: extraIterationAnswer });

    expect(await screen.findByRole('heading', { name: 'Loop ran one step too far' })).toBeVisible();
  });

  it('seeks to the step that was misread', async () => {
    await openAnswer({ given: extraIterationAnswer });

    await userEvent.press(await screen.findByRole('button', { name: 'Go to line 2' }));

    expect(screen.getByText(/^Line 2: range\(.+\) has no more values$/)).toBeVisible();
  });

  it('shows no diagnosis for an answer that matches no misconception', async () => {
    await openAnswer({ given: '-999' });
    await screen.findByText(/^Step 1 of/);

    expect(screen.queryByText(/is what you get if/)).toBeNull();
  });

  it('ends in the main program when its last statement calls a procedure', async () => {
    const task = generateTask({
      templateId: 'functions/swap-inside-procedures',
      lang: 'py',
      seed: 1,
    });
    await openAnswer({ task });
    const stepCount = traceTask(task).runs[0].steps.length;
    fireEvent(await screen.findByLabelText('Current step'), 'valueChange', stepCount);

    await userEvent.press(screen.getByRole('button', { name: 'Step' }));

    expect(screen.getByText(/^Line \d+: .+ has finished$/)).toBeVisible();
    expect(screen.getByLabelText(`Array a: ${task.expected.replaceAll(' ', ', ')}`)).toBeVisible();
  });

  it('shows the task and the answers without a trace after its template has changed', async () => {
    await openAnswer({ task: { ...loopTask, code: 'print(1)' }, given: '-999' });

    expect(await screen.findByText('No trace is available')).toBeVisible();
    expect(screen.getByText('print(1)')).toBeVisible();
    expect(screen.getByLabelText('Your answer: -999, incorrect')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Step' })).toBeNull();
  });
});

describe('a question with inputs', () => {
  const { runs } = traceTask(inputTask);

  it('starts the chosen run at its first step', async () => {
    await openAnswer({ task: inputTask });
    await userEvent.press(await screen.findByRole('button', { name: 'Step' }));

    await userEvent.press(screen.getByRole('radio', { name: runs[2].label }));

    expect(screen.getByText(`Line 1: reads ${runs[2].steps[0].expression}`)).toBeVisible();
  });

  it('continues with the next run after the last step', async () => {
    await openAnswer({ task: inputTask });
    fireEvent(await screen.findByLabelText('Current step'), 'valueChange', runs[0].steps.length);

    await userEvent.press(screen.getByRole('button', { name: 'Next run' }));

    expect(screen.getByRole('radio', { name: runs[1].label })).toBeChecked();
  });
});

describe('the attempt route', () => {
  it.each([
    ['a task without a stored answer', { taskIndex: '1' }],
    ['a task index that is not a number', { taskIndex: 'first' }],
    ['an attempt of another owner', { ownerId: 'another-user' }],
  ])('reveals nothing for %s', async (_title, options) => {
    await openAnswer(options);

    expect(await screen.findByText('Nothing to step through')).toBeVisible();
    expect(screen.queryByText(loopTask.expected)).toBeNull();
    expect(screen.queryByLabelText('Python listing')).toBeNull();
  });

  it('shows a skeleton until the answer is read', async () => {
    const device = await createDevice();
    jest.spyOn(device.database, 'getAllAsync').mockReturnValue(new Promise(() => {}));

    await device.launchApp(`/attempts/${ATTEMPT_ID}/0`);

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('opens the task on a retry after a failed read', async () => {
    const device = await createDevice();
    await storeAnswer(device, loopTask, '');
    const readSpy = jest
      .spyOn(device.database, 'getAllAsync')
      .mockRejectedValue(new Error('disk I/O error'));
    await device.launchApp(`/attempts/${ATTEMPT_ID}/0`);
    await screen.findByText('Could not load this task');
    readSpy.mockRestore();

    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText(/^Step 1 of/)).toBeVisible();
  });
});
