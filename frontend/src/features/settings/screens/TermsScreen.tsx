import { formatAttributionNotice } from '@dry-run/domain';
import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { TermsList } from '../../../components/TermsList';
import {
  BackButton,
  Button,
  Card,
  Notice,
  Screen,
  ScreenBody,
  ScreenHeader,
  SectionHeader,
  Text,
} from '../../../components/ui';
import { useServices } from '../../../services/services';

export function TermsScreen(): ReactElement {
  const { installUrl } = useServices();
  const openInstallPage = useMutation({ mutationFn: () => openURL(installUrl) });
  return (
    <Screen>
      <ScreenHeader title="Terms of use" leading={<BackButton />} />
      <ScreenBody>
        <TermsList />
        <SectionHeader title="Attribution notice" />
        <Card>
          <Text variant="small" color="secondaryText">
            Dry Run adds this to every task that you copy, share or print.
          </Text>
          <Text variant="small" selectable>
            {formatAttributionNotice(installUrl)}
          </Text>
          <Button
            label="Open the install page"
            variant="secondary"
            trailingIcon="external-link"
            isCompact
            onPress={openInstallPage.mutate}
          />
          {openInstallPage.isError && (
            <Notice title="Could not open the page" message="Copy the link above into a browser." />
          )}
        </Card>
      </ScreenBody>
    </Screen>
  );
}
