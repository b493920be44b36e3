import { fireEvent, screen, waitFor } from '@testing-library/react-native';

interface Mailbox {
  readSignInCode(email: string): string;
}

export async function requestCode(email: string) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await screen.findByLabelText('Sign-in code');
}

export function enterSignInCode(text: string) {
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), text);
}

/** Completes the sign-in screen, which must be open. */
export async function completeSignIn(mailbox: Mailbox, email: string) {
  await requestCode(email);
  enterSignInCode(mailbox.readSignInCode(email));
  await waitFor(() => expect(screen.queryByLabelText('Sign-in code')).not.toBeOnTheScreen());
}

/** Signs in from Home. Ends on Home, or on the offer to add the phone's practice if it has any. */
export async function signIn(mailbox: Mailbox, email: string) {
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  await completeSignIn(mailbox, email);
}
