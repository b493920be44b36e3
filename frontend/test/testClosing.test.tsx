import { screen } from '@testing-library/react-native';

import { advanceTime, installFakeTimers } from './steps/fakeTimers';
import { createTeacherDevice, pressControl } from './steps/manageTests';
import { pressButton } from './steps/pressButton';

installFakeTimers();

it('shows on the Share tab that the test has closed by itself', async () => {
  const device = await createTeacherDevice();
  const { test } = await device.publishTest({ timeLimitMin: 5 });
  await device.launchApp(`/tests/${test.id}`);
  await screen.findByText(test.joinCode);
  await device.server.joinStudent(test.id);

  device.clock.advanceBy({ minutes: 8 });
  await advanceTime({ seconds: 11 });

  expect(screen.getByText('This test is closed')).toBeVisible();
});

describe('closing by hand', () => {
  /** Opens the confirmation for a 5-minute test whose only student has saved no answer. */
  async function requestClosing({ elapsedMinutes }: { elapsedMinutes: number }) {
    const device = await createTeacherDevice();
    const { test } = await device.publishTest({ timeLimitMin: 5 });
    await device.server.joinStudent(test.id);
    device.clock.advanceBy({ minutes: elapsedMinutes });
    await device.launchApp(`/tests/${test.id}`);
    await pressControl('radio', 'Results');
    await pressButton('Close test');
  }

  it('says how many students are still working', async () => {
    await requestClosing({ elapsedMinutes: 1 });

    expect(screen.getByText(/^1 student is still working/)).toBeVisible();
  });

  it('warns about a timed-out student who can still deliver', async () => {
    await requestClosing({ elapsedMinutes: 6 });

    expect(screen.getByText(/1 student whose submission has not arrived/)).toBeVisible();
  });

  it('lists a student without saved answers as not submitted', async () => {
    await requestClosing({ elapsedMinutes: 1 });

    await pressButton('Close now');
    await pressButton('1 missing');

    expect(await screen.findByText('Not submitted')).toBeVisible();
  });
});
