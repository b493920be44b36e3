import type { ReactElement } from 'react';

import { StepHeading } from '../../../components/StepHeading';
import {
  Button,
  ButtonRow,
  EmptyState,
  ScreenBody,
  ScreenFooter,
  StorageErrorNotice,
  Text,
} from '../../../components/ui';
import { moveLocalDisplayName } from '../../preferences/profileStore';
import { useHistoryMutation } from '../../rating/hooks/useHistoryMutation';
import { importLocalProgress } from '../../rating/ownerProgress';

interface ImportStepProps {
  email: string;
  onDone: () => void;
}

export function ImportStep({ email, onDone }: ImportStepProps): ReactElement {
  const progressImport = useHistoryMutation(async (transaction, ownerId) => {
    await importLocalProgress(transaction, ownerId);
    await moveLocalDisplayName(ownerId);
  });
  return (
    <>
      <ScreenBody>
        <StepHeading title="You’re signed in">
          Your account is <Text variant="label">{email}</Text>.
        </StepHeading>
        <EmptyState
          icon="upload-cloud"
          title="Add this phone’s practice?"
          message="Practice done while signed out can count toward your account’s rating, unless you have reset your progress since then. Not yours? Keep it separate, and it returns when you sign out."
        />
        {progressImport.isError && <StorageErrorNotice title="The practice was not added" />}
      </ScreenBody>
      <ScreenFooter>
        <ButtonRow>
          <Button
            label="Keep separate"
            variant="secondary"
            isDisabled={progressImport.isPending}
            onPress={onDone}
          />
          <Button
            label="Add it"
            isLoading={progressImport.isPending}
            onPress={() => progressImport.mutate(undefined, { onSuccess: onDone })}
          />
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}
