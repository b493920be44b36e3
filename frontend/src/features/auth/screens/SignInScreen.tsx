import { useState, type ReactElement } from 'react';

import { BackButton, navigateBack, Screen, ScreenHeader } from '../../../components/ui';
import { useSession } from '../../session/sessionStore';
import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { ImportStep } from '../components/ImportStep';

export function SignInScreen(): ReactElement {
  const { account } = useSession();
  const [step, setStep] = useState<'email' | 'code' | 'import'>('email');
  const [email, setEmail] = useState(account?.email ?? '');

  function showCodeStep(recipientEmail: string): void {
    setEmail(recipientEmail);
    setStep('code');
  }

  function finishSignIn(hasLocalPractice: boolean): void {
    if (hasLocalPractice) {
      setStep('import');
    } else {
      navigateBack();
    }
  }

  return (
    <Screen>
      <ScreenHeader title="Sign in" leading={<BackButton icon="x" label="Close" />} />
      {step === 'email' && <EmailStep initialEmail={email} onCodeSent={showCodeStep} />}
      {step === 'code' && (
        <CodeStep email={email} onChangeEmail={() => setStep('email')} onSignedIn={finishSignIn} />
      )}
      {step === 'import' && <ImportStep email={email} onDone={navigateBack} />}
    </Screen>
  );
}
