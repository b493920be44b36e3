import type { ReactElement } from 'react';

import { StepHeading } from '../../../components/StepHeading';
import { TermsList } from '../../../components/TermsList';
import {
  BackButton,
  Button,
  Fact,
  Screen,
  ScreenBody,
  ScreenFooter,
  ScreenHeader,
  StorageErrorNotice,
} from '../../../components/ui';
import { useSaveProfile } from '../../preferences/profileStore';

export function AcceptTermsScreen(): ReactElement {
  const saveProfile = useSaveProfile();
  return (
    <Screen>
      <ScreenHeader title="Terms of use" leading={<BackButton />} />
      <ScreenBody>
        <StepHeading title="Before your first test">
          Tasks from Dry Run come with three conditions.
        </StepHeading>
        <TermsList />
        <Fact icon="link" label="The app adds the link to everything you share, copy or print." />
      </ScreenBody>
      <ScreenFooter>
        {saveProfile.isError && <StorageErrorNotice title="Your answer was not saved" />}
        <Button
          label="Accept and continue"
          isLoading={saveProfile.isPending}
          onPress={() => saveProfile.mutate({ hasAcceptedTerms: true })}
        />
      </ScreenFooter>
    </Screen>
  );
}
