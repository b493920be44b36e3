import {
  hasErrorCode,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
  signInCodeSchema,
} from '@dry-run/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../../constants/layout';
import { CodeInput } from '../../../components/CodeInput';
import { StepHeading } from '../../../components/StepHeading';
import {
  Button,
  Notice,
  Row,
  ScreenBody,
  ScreenFooter,
  Text,
  TextButton,
} from '../../../components/ui';
import { RequestErrorNotice } from '../../session/components/RequestError';
import { useRequestCode } from '../hooks/useRequestCode';
import { useSignIn } from '../hooks/useSignIn';
import { ResendCodeButton } from './ResendCodeButton';

function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: (hasLocalPractice: boolean) => void;
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps): ReactElement {
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [resendCount, setResendCount] = useState(0);
  const signIn = useSignIn(email);
  const codeRequest = useRequestCode();
  const requestError = signIn.error ?? codeRequest.error;

  function submitCode(enteredCode: string): void {
    const { error: validationError } = signInCodeSchema.safeParse(enteredCode);
    setErrorMessage(validationError?.issues[0]?.message);
    if (validationError || signIn.isPending) {
      return;
    }
    codeRequest.reset();
    signIn.mutate(enteredCode, {
      onSuccess: ({ hasLocalPractice }) => onSignedIn(hasLocalPractice),
      onError: error => {
        if (hasErrorCode(error, 'INVALID_SIGN_IN_CODE')) {
          setCode('');
        }
      },
    });
  }

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    setErrorMessage(undefined);
    if (signIn.isError) {
      signIn.reset();
    }
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  function resendCode(): void {
    changeCode('');
    codeRequest.mutate({ email }, { onSuccess: () => setResendCount(resendCount + 1) });
  }

  return (
    <>
      <ScreenBody>
        <StepHeading title="Check your email">
          Enter the code we sent to <Text variant="label">{email}</Text>. It works for{' '}
          {SIGN_IN_CODE_LIFETIME_MIN} minutes.
        </StepHeading>
        <CodeInput
          label="Sign-in code"
          length={SIGN_IN_CODE_LENGTH}
          value={code}
          errorMessage={errorMessage}
          normalizeText={extractDigits}
          onChange={changeCode}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
        />
        {requestError && <RequestErrorNotice error={requestError} />}
        {codeRequest.isSuccess && (
          <Notice
            tone="correct"
            icon="mail"
            title="We sent a new code"
            message="If it does not arrive, look in your spam folder."
          />
        )}
        <Row canWrap style={styles.actions}>
          <ResendCodeButton
            key={resendCount}
            isDisabled={codeRequest.isPending || signIn.isPending}
            onPress={resendCode}
          />
          <TextButton label="Change email" isDisabled={signIn.isPending} onPress={onChangeEmail} />
        </Row>
      </ScreenBody>
      <ScreenFooter>
        <Button label="Continue" isLoading={signIn.isPending} onPress={() => submitCode(code)} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'space-between', columnGap: SPACING.lg },
});
