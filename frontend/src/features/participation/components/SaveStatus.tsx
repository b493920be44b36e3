import { hasErrorCode } from '@dry-run/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Column, Fact, Notice, Row, TextButton } from '../../../components/ui';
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
export function SaveStatus({
  participation,
}: {
  participation: ParticipationKey;
}): ReactElement | null {
  const hasWriteFailed = useHasWriteFailed();
  const { token } = useSession();
  const { error } = useSyncStatus(participation);
  if (hasWriteFailed) {
    return <WriteFailureNotice />;
  }
  if (token === null) {
    return (
      <Row gap="md">
        <Column isFlexible>
          <Fact icon="lock" label="Signed out. Answers are kept on this phone." />
        </Column>
        <TextButton label="Sign in" onPress={() => router.navigate('/sign-in')} />
      </Row>
    );
  }
  const status = hasErrorCode(error, 'NO_CONNECTION') ? 'Offline' : 'Not synced';
  return error && <Fact icon="cloud-off" label={`${status}. Answers are kept on this phone.`} />;
}
