import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { STEP_INTERVAL_MS } from '../src/features/review/hooks/usePlaybackTimer';
import * as tokenizer from '../src/features/task/tokenizeLine';
import { setAppState } from './support/deviceEvents';
import { renderApp } from './support/renderApp';

/** Opens the Python primer example of `topic`, whose program is fixed. */
async function openExample(topic, stepNumber = 1) {
  await renderApp({ initialUrl: `/primers/${topic}/py` });
  fireEvent(await screen.findByLabelText('Current step'), 'valueChange', stepNumber);
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('stepping', () => {
  it('marks the line of the next step', async () => {
    await openExample('for-loop');

    pressButton('Step');

    expect(screen.getByLabelText(/current line$/)).toHaveTextContent('for i in range(1, 4):');
  });

  it('restores the earlier values on Back', async () => {
    await openExample('for-loop', 5);

    pressButton('Back');

    expect(screen.getByLabelText('s is 2')).toBeVisible();
  });

  it.each([
    ['Back', 1],
    ['End', 9],
  ])('disables %s at step %i', async (name, stepNumber) => {
    await openExample('for-loop', stepNumber);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('announces the step to a screen reader', async () => {
    await openExample('for-loop', 4);

    pressButton('Step');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Line 3: s equals 2 plus 2 times 2 gives 6. Step 5 of 9.'
    );
  });

  it("tokenizes only the step's expression, and no line of the listing", async () => {
    await openExample('for-loop');
    const tokenizeSpy = jest.spyOn(tokenizer, 'tokenizeLine');

    pressButton('Step');

    expect(new Set(tokenizeSpy.mock.calls.map(([code]) => code))).toEqual(new Set(['i = 1']));
  });
});

describe('playing', () => {
  async function startPlaying(stepNumber, buttonName = 'Play') {
    await openExample('for-loop', stepNumber);
    jest.useFakeTimers();
    pressButton(buttonName);
  }

  function advanceIntervals(intervalCount) {
    for (let index = 0; index < intervalCount; index++) {
      act(() => jest.advanceTimersByTime(STEP_INTERVAL_MS));
    }
  }

  afterEach(() => jest.useRealTimers());

  it('advances one step per interval', async () => {
    await startPlaying(1);

    advanceIntervals(3);

    expect(screen.getByText('Step 4 of 9')).toBeVisible();
  });

  it('stops at the last step', async () => {
    await startPlaying(8);

    advanceIntervals(3);

    expect(screen.getByText('Step 9 of 9')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Play again' })).toBeVisible();
  });

  it('restarts from the first step after the last', async () => {
    await startPlaying(9, 'Play again');

    advanceIntervals(1);

    expect(screen.getByText('Step 2 of 9')).toBeVisible();
  });

  it.each([
    ['Pause is pressed', () => pressButton('Pause'), 'Step 1 of 9'],
    ['Step is pressed', () => pressButton('Step'), 'Step 2 of 9'],
    ['the app enters the background', () => setAppState('background'), 'Step 1 of 9'],
  ])('pauses when %s', async (_title, interruptPlayback, expectedCounter) => {
    await startPlaying(1);

    await interruptPlayback();
    advanceIntervals(2);

    expect(screen.getByText(expectedCounter)).toBeVisible();
  });
});

describe('the program state', () => {
  it.each([
    ['for-loop', 5, 'Line 3: s = 2 + 2 * 2 = 6'],
    ['conditions', 2, 'Line 2: 7 > 9 is false'],
    ['math', 4, 'Line 4: print(4 + 7 * 2) prints 18'],
    ['recursion', 3, 'Line 4: calls f(3 - 1)'],
  ])('fills in the values of %s at step %i', async (topic, stepNumber, expectedText) => {
    await openExample(topic, stepNumber);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('shows the previous value beside a changed variable', async () => {
    await openExample('for-loop', 5);

    const tile = within(screen.getByLabelText('s changed from 2 to 6'));

    expect(tile.getByText('2')).toBeVisible();
    expect(tile.getByText('6')).toBeVisible();
  });

  it('names the array cell that a step reads', async () => {
    await openExample('arrays-1d', 4);

    expect(screen.getByLabelText('Array a: 4, 9, 2, 7; index 1 read')).toBeVisible();
  });

  it('names the matrix cell that a step reads', async () => {
    await openExample('arrays-2d', 6);

    expect(screen.getByLabelText(/Row 1: 4, 5, 6; index 2 read\. Row 2/)).toBeVisible();
  });

  it('lists the calls from the innermost, with arguments and the return value', async () => {
    await openExample('recursion', 7);

    const frames = within(screen.getByLabelText('Call stack')).getAllByRole('listitem');

    expect(frames).toHaveLength(3);
    expect(frames[0]).toHaveAccessibleName('f(n = 1), returns 1');
    expect(frames[2]).toHaveAccessibleName('f(n = 3), waiting');
  });

  it.each([
    [8, 'Nothing printed yet'],
    [9, 'Printed so far: 12'],
  ])('shows the output up to step %i', async (stepNumber, expectedLabel) => {
    await openExample('for-loop', stepNumber);

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });
});

describe('the trace table', () => {
  it('marks the row of the current step', async () => {
    await openExample('for-loop', 5);

    await userEvent.press(screen.getByText('Trace table'));

    expect(screen.getByRole('button', { name: 'Row 5: Line 3, s 6, current step' })).toBeVisible();
  });

  it('seeks to the step of a pressed row', async () => {
    await openExample('for-loop');
    await userEvent.press(screen.getByText('Trace table'));

    pressButton(/^Row 7:/);

    expect(screen.getByText('Step 7 of 9')).toBeVisible();
  });
});
