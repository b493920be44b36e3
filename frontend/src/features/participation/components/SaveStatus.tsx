import { hasErrorCode } from '@dry-run/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Row, TextButton, useAnnouncement } from '../../../components/ui';
import { useSession } from '../../session/sessionStore';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { useHasWriteFailed } from '../participationStore';
import type { ParticipationKey } from '../storedParticipation';

const WRITE_FAILURE_LABEL = 'Not saved · keep Dry Run open';

function WriteFailureBadge(): ReactElement {
  useAnnouncement(WRITE_FAILURE_LABEL);
  return (
    <Row style={styles.centered}>
      <Badge tone="destructive" leadingIcon="alert-circle" label={WRITE_FAILURE_LABEL} />
    </Row>
  );
}

/** Says where a running test's answers are, unless they reach both the phone and the server. */
export function SaveStatus(participationKey: ParticipationKey): ReactElement | null {
  const hasWriteFailed = useHasWriteFailed();
  const { token } = useSession();
  const { error } = useSyncStatus(participationKey);
  if (hasWriteFailed) {
    return <WriteFailureBadge />;
  }
  if (token === null) {
    return (
      <Row gap="sm">
        <Row isFlexible>
          <Badge tone="warning" leadingIcon="lock" label="Saved only on this phone" />
        </Row>
        <TextButton label="Sign in" onPress={() => router.navigate('/sign-in')} />
      </Row>
    );
  }
  if (error === null) {
    return null;
  }
  const cause = hasErrorCode(error, 'NO_CONNECTION') ? 'Offline' : 'Not synced';
  return (
    <Row style={styles.centered}>
      <Badge tone="warning" leadingIcon="cloud-off" label={`${cause} · saved on this phone`} />
    </Row>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
});
