import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  ScreenBody,
  ScreenHeader,
  Text,
} from '../../../components/ui';
import { useOwnerId, useSession } from '../../session/sessionStore';
import { AccountSection } from '../components/AccountSection';
import { CodeSizeCard } from '../components/CodeSizeCard';
import { DeleteAccountRow } from '../components/DeleteAccountRow';
import { DisplayNameCard } from '../components/DisplayNameCard';
import { ResetProgressRow } from '../components/ResetProgressRow';

export function SettingsScreen(): ReactElement {
  const ownerId = useOwnerId();
  const { account } = useSession();
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      {/* The key discards one account's unsaved input when another signs in. */}
      <ScreenBody key={ownerId}>
        <AccountSection />
        <DisplayNameCard />
        <CodeSizeCard />
        <ListGroup>
          <ListRow
            leading={<IconTile icon="file-text" />}
            title="Terms of use"
            onPress={() => router.navigate('/terms')}
          />
        </ListGroup>
        <ListGroup>
          <ResetProgressRow />
          {account && <DeleteAccountRow account={account} />}
        </ListGroup>
        <Text variant="caption" color="secondaryText" isCentered>
          Dry Run {Constants.expoConfig?.version}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
