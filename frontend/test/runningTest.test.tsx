import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import * as codeListingModule from '../src/features/task/components/CodeListing';
import { advanceTime, installFakeTimers } from './steps/fakeTimers';
import { pressButton } from './steps/pressButton';
import { answerCorrectly, startTest, startTypedTask } from './steps/takeTest';

installFakeTimers();

/** Dispatches the action that Android's back button does. */
async function pressSystemBack() {
  await act(async () => router.back());
}

describe('the task screen', () => {
  it('has no Copy or Check button', async () => {
    await startTest();

    expect(screen.queryByRole('button', { name: /Copy|Check/ })).not.toBeOnTheScreen();
  });

  it('does not render the listing again for a key press, a tick or a sync', async () => {
    const renderListing = jest.spyOn(codeListingModule, 'CodeListing');
    await startTypedTask({ timeLimitMin: 5 });
    const renderCount = renderListing.mock.calls.length;

    await pressButton('4');
    await advanceTime({ seconds: 35 });

    expect(renderCount).toBeGreaterThan(0);
    expect(renderListing).toHaveBeenCalledTimes(renderCount);
  });

  it('counts the unanswered tasks before submitting', async () => {
    const { tasks } = await startTest();
    await answerCorrectly(tasks[0]);

    await pressButton('All tasks');
    await pressButton('Submit test');

    expect(screen.getByText(/^4 tasks without an answer will count as wrong/)).toBeVisible();
  });
});

describe('the back button', () => {
  it('leaves the test running after a confirmation', async () => {
    await startTest();

    await pressSystemBack();
    await pressButton('Leave');

    expect(await screen.findByText('Continue test')).toBeVisible();
  });

  it('returns from the overview to the task', async () => {
    await startTest();
    await pressButton('All tasks');

    await pressSystemBack();

    expect(await screen.findByLabelText('Task 1 of 5')).toBeVisible();
    expect(screen.queryByText('Leave without submitting?')).not.toBeOnTheScreen();
  });
});
