import { formatAttributionNotice } from '@dry-run/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { useKeepAwake } from 'expo-keep-awake';

import { formatInlineAnswer } from '../src/features/task/formatInlineAnswer';
import { createTeacherDevice, pressControl } from './steps/manageTests';
import { pressButton } from './steps/pressButton';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

async function openPublishedTest(subpath = '') {
  const device = await createTeacherDevice();
  const { test, tasks } = await device.publishTest();
  await device.launchApp(`/tests/${test.id}${subpath}`);
  return { device, test, tasks };
}

it('previews each task with its answer', async () => {
  const { tasks } = await openPublishedTest();

  await pressControl('radio', 'Tasks');

  for (const [index, { expected }] of tasks.entries()) {
    const label = `The answer to task ${index + 1} is ${formatInlineAnswer(expected)}. Step through`;
    expect(await screen.findByLabelText(label)).toBeVisible();
  }
});

it('copies the code, the join link and the attribution notice', async () => {
  const { device, test } = await openPublishedTest();

  await pressButton('Copy');

  expect(setStringAsync).toHaveBeenCalledWith(
    `Join the test “Loops check” in Dry Run.\nCode: ${test.joinCode}\n` +
      `Link: dryrun://join?code=${test.joinCode}\n\n${formatAttributionNotice(device.installUrl)}`
  );
});

it('reports a share sheet that fails to open', async () => {
  const { device } = await openPublishedTest();
  device.shareSheet.shareText.mockRejectedValue(new Error('No activity'));

  await pressButton('Share');

  expect(await screen.findByText('The invitation was not shared')).toBeVisible();
});

it('keeps the screen awake only once the code is full screen', async () => {
  await openPublishedTest();
  await screen.findByText('Join code');
  expect(useKeepAwake).not.toHaveBeenCalled();

  await pressButton(/^Show full screen/);

  expect(await screen.findByText('0 submitted · 0 working')).toBeVisible();
  expect(useKeepAwake).toHaveBeenCalled();
});

describe('paper', () => {
  it.each([
    ['Worksheets', 'Print', 'printDocument', 'Loops check worksheets.pdf'],
    ['Answer key', 'Save as PDF', 'sharePdf', 'Loops check answer key.pdf'],
  ])('sends the %s to %s', async (documentName, buttonName, methodName, fileName) => {
    const { device } = await openPublishedTest('/print');
    await pressControl('radio', documentName);
    await pressButton('More variants');

    await pressButton(buttonName);

    await waitFor(() =>
      expect(device.documentPrinter[methodName]).toHaveBeenCalledWith({
        fileName,
        html: expect.stringContaining('Variant 2'),
      })
    );
  });

  it('needs a connection', async () => {
    const { device } = await openPublishedTest('/print');
    await screen.findByText('Variants');
    await device.networkStatus.setConnected(false);

    await pressButton('Print');

    expect(await screen.findByText('Connection needed')).toBeVisible();
    expect(device.documentPrinter.printDocument).not.toHaveBeenCalled();
  });
});
