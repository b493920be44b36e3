import { hasErrorCode } from '@dry-run/domain';
import { openSettings } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '../../../components/ui';
import { describeError, describeErrorCode } from '../../session/describeError';
import { useSession } from '../../session/sessionStore';

export function OfflineNotice(): ReactElement {
  return (
    <Notice
      {...describeErrorCode('NO_CONNECTION')}
      message="Connect to Wi-Fi or mobile data to join. Practice still works offline."
    />
  );
}

export function JoinErrorNotice({ error }: { error: unknown }): ReactElement {
  const { token } = useSession();
  const description = describeError(error);
  if (hasErrorCode(error, 'TEST_NOT_FOUND')) {
    return (
      <Notice
        {...description}
        title="No test with this code"
        message="Check each character, or ask your teacher whether the test is published."
      />
    );
  }
  if (hasErrorCode(error, 'NO_CONNECTION')) {
    return <OfflineNotice />;
  }
  if (hasErrorCode(error, 'TEST_CLOSED') && token === null) {
    return (
      <Notice
        {...description}
        message="If you took it, your result is in your account."
        action={{ label: 'Sign in to see it', onPress: () => router.navigate('/sign-in') }}
      />
    );
  }
  return <Notice {...description} />;
}

export function CameraRefusalNotice({ isBlocked }: { isBlocked: boolean }): ReactElement {
  const settingsAction = { label: 'Open phone settings', onPress: () => void openSettings() };
  return (
    <Notice
      icon="camera-off"
      title="No access to the camera"
      message="Type the code instead, or allow the camera to scan it."
      action={isBlocked ? settingsAction : undefined}
    />
  );
}
