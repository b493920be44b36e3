import { codeRequestSchema, SIGN_IN_CODE_LENGTH } from '@dry-run/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { StepHeading } from '../../../components/StepHeading';
import { Button, Notice, ScreenBody, ScreenFooter, TextField } from '../../../components/ui';
import { RequestErrorNotice } from '../../session/components/RequestError';
import { useSession } from '../../session/sessionStore';
import { useRequestCode } from '../hooks/useRequestCode';
import { AccountBenefits } from './AccountBenefits';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { account, token } = useSession();
  const codeRequest = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  const sendCode = handleSubmit(request => {
    if (!codeRequest.isPending) {
      codeRequest.mutate(request, { onSuccess: () => onCodeSent(request.email) });
    }
  });

  function changeEmail(email: string): void {
    field.onChange(email);
    if (codeRequest.isError) {
      codeRequest.reset();
    }
  }

  return (
    <>
      <ScreenBody>
        <StepHeading title="What’s your email?">
          We’ll send you a {SIGN_IN_CODE_LENGTH}-digit code. There is no password.
        </StepHeading>
        <TextField
          label="Email"
          placeholder="name@example.com"
          hint="Teachers and students never see it."
          value={field.value}
          errorMessage={fieldState.error?.message}
          onChangeText={changeEmail}
          onSubmitEditing={() => sendCode()}
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          returnKeyType="send"
        />
        {codeRequest.isError && <RequestErrorNotice error={codeRequest.error} />}
        {account !== null && token === null ? (
          <Notice
            tone="accent"
            icon="lock"
            title="Your session has ended"
            message="Your work is still on this phone. Sign in with the same email to carry on."
          />
        ) : (
          <AccountBenefits />
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button label="Send code" isLoading={codeRequest.isPending} onPress={sendCode} />
      </ScreenFooter>
    </>
  );
}
