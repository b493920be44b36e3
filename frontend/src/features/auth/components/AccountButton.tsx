import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../../../constants/layout';
import { IconTile, Touchable } from '../../../components/ui';
import { useSession, type SessionState } from '../../session/sessionStore';

const APPEARANCES = {
  signedOut: { label: 'Sign in', path: '/sign-in', icon: 'user', tone: 'accent' },
  expired: { label: 'Sign in again', path: '/sign-in', icon: 'user-x', tone: 'warning' },
  signedIn: { label: 'Your account', path: '/settings', icon: 'user-check', tone: 'accent' },
} as const;

function getSessionStatus({ account, token }: SessionState): keyof typeof APPEARANCES {
  if (account === null) {
    return 'signedOut';
  }
  return token === null ? 'expired' : 'signedIn';
}

export function AccountButton(): ReactElement {
  const { label, path, icon, tone } = APPEARANCES[getSessionStatus(useSession())];
  return (
    <Touchable aria-label={label} onPress={() => router.navigate(path)} style={styles.button}>
      <IconTile icon={icon} tone={tone} isRound />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
