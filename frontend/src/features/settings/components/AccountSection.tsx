import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconTile, ListGroup, ListRow, Text } from '../../../components/ui';
import { useSession } from '../../session/sessionStore';
import { SignOutRow } from './SignOutRow';

function openSignIn(): void {
  router.navigate('/sign-in');
}

export function AccountSection(): ReactElement {
  const { account, token } = useSession();
  if (account === null) {
    return (
      <ListGroup>
        <ListRow
          leading={<IconTile icon="user" />}
          title="Sign in"
          subtitle="For tests, and to sync your rating"
          onPress={openSignIn}
        />
      </ListGroup>
    );
  }
  const emailText = (
    <Text variant="caption" color="secondaryText" numberOfLines={1} ellipsizeMode="middle">
      {account.email}
    </Text>
  );
  return (
    <ListGroup>
      {token === null ? (
        <ListRow
          leading={<IconTile icon="user-x" tone="warning" />}
          title="Sign in again"
          titleColor="warning"
          subtitle={emailText}
          onPress={openSignIn}
        />
      ) : (
        <ListRow leading={<IconTile icon="user-check" />} title="Signed in" subtitle={emailText} />
      )}
      <SignOutRow />
    </ListGroup>
  );
}
