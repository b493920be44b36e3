import { hasErrorCode } from '@dry-run/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, Notice, Row, TextButton } from '../../../components/ui';
import { useSession } from '../../session/sessionStore';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { useHasWriteFailed } from '../participationStore';
import type { ParticipationKey } from '../storedParticipation';

export function WriteFailureNotice(): ReactElement {
  return (
    <Notice
      tone="destructive"
      title="Not saved on this phone"
      message="It may be out of space. Keep Dry Run open until your test is delivered."
    />
  );
}

/** Says where a running test's answers are, unless they reach both the phone and the server. */
export function SaveStatus(participationKey: ParticipationKey): ReactElement | null {
  const hasWriteFailed = useHasWriteFailed();
  const { token } = useSession();
  const { error } = useSyncStatus(participationKey);
  if (hasWriteFailed) {
    return <WriteFailureNotice />;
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
    <Row>
      <Badge tone="warning" leadingIcon="cloud-off" label={`${cause} · saved on this phone`} />
    </Row>
  );
}
