import { screen, waitFor } from '@testing-library/react-native';

import { STUDENT_EMAIL } from '../../dev/fakeApi/testLogins';
import { advanceTime, installFakeTimers } from './steps/fakeTimers';
import { pressButton } from './steps/pressButton';
import { enterSignInCode, requestCode } from './steps/signIn';
import { enterText } from './steps/userInput';
import { createDevice, renderApp } from './support/renderApp';

installFakeTimers();

async function openCodeStep() {
  const device = await renderApp({ initialUrl: '/settings' });
  await pressButton(/^Sign in/);
  await requestCode(STUDENT_EMAIL);
  return { device, code: device.apiClient.readSignInCode(STUDENT_EMAIL) };
}

function getWrongCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}

it('returns to the screen that asked for sign-in', async () => {
  const { code } = await openCodeStep();

  enterSignInCode(code);

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
  expect(screen.getByText(STUDENT_EMAIL)).toBeVisible();
});

it('accepts a pasted code that contains a space', async () => {
  const { code } = await openCodeStep();

  enterSignInCode(`${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByText('Signed in')).toBeVisible();
});

it('replaces typed digits with a whole pasted code', async () => {
  const { code } = await openCodeStep();
  enterSignInCode('99');

  enterSignInCode(`99${code}`);

  expect(await screen.findByText('Signed in')).toBeVisible();
});

it('reports a wrong code and clears the field', async () => {
  const { code } = await openCodeStep();

  enterSignInCode(getWrongCode(code));

  expect(await screen.findByText('That code is wrong or has expired')).toBeVisible();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

it('removes the wrong-code notice when typing resumes', async () => {
  const { code } = await openCodeStep();
  enterSignInCode(getWrongCode(code));
  await screen.findByText('That code is wrong or has expired');

  await enterText('Sign-in code', '1');

  await waitFor(() => expect(screen.queryByText(/That code is wrong/)).not.toBeOnTheScreen());
});

it('disables resending during the countdown', async () => {
  await openCodeStep();

  await advanceTime({ seconds: 10 });

  expect(screen.getByRole('button', { name: 'Resend code in 20 s' })).toBeDisabled();
});

it('sends a new code after the countdown', async () => {
  const { device } = await openCodeStep();
  const requestSignInCode = jest.spyOn(device.apiClient, 'requestSignInCode');
  await advanceTime({ seconds: 30 });

  await pressButton('Resend code');

  expect(await screen.findByText('We sent a new code')).toBeVisible();
  expect(requestSignInCode).toHaveBeenCalledWith({ email: STUDENT_EMAIL });
});

it('keeps the address for editing when the email is changed', async () => {
  await openCodeStep();

  await pressButton('Change email');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(STUDENT_EMAIL);
});

it('trims and lower-cases the email', async () => {
  await renderApp({ initialUrl: '/sign-in' });

  await requestCode(' Student@Example.COM ');

  expect(screen.getByText('student@example.com')).toBeVisible();
});

it('reports an invalid email beside its field', async () => {
  await renderApp({ initialUrl: '/sign-in' });
  await enterText('Email', 'student');

  await pressButton('Send code');

  expect(await screen.findByText('Enter an email address, like name@example.com')).toBeVisible();
});

it('shows "Connection needed" offline', async () => {
  await renderApp({ initialUrl: '/sign-in', isConnected: false });
  await enterText('Email', STUDENT_EMAIL);

  await pressButton('Send code');

  expect(await screen.findByText('Connection needed')).toBeVisible();
});

it('removes the notice of a failed request when the email is edited', async () => {
  await renderApp({ initialUrl: '/sign-in', isConnected: false });
  await enterText('Email', STUDENT_EMAIL);
  await pressButton('Send code');
  await screen.findByText('Connection needed');

  await enterText('Email', 'other@example.com');

  await waitFor(() => expect(screen.queryByText('Connection needed')).not.toBeOnTheScreen());
});

describe('secure-store failure', () => {
  it('retries a failed token write without a new code', async () => {
    const { device, code } = await openCodeStep();
    device.tokenStore.writeToken.mockRejectedValueOnce(new Error('Keystore is unavailable'));
    enterSignInCode(code);
    await screen.findByText('Something went wrong on this phone');

    await pressButton('Continue');

    expect(await screen.findByText('Signed in')).toBeVisible();
  });

  it('asks to sign in again, with the email filled in, when the token cannot be read', async () => {
    const device = await createDevice();
    await device.storeSession(STUDENT_EMAIL);
    device.tokenStore.readToken.mockRejectedValue(new Error('Could not decrypt the value'));
    await device.launchApp();

    await pressButton('Sign in again');

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(STUDENT_EMAIL);
  });
});
