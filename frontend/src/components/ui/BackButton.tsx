import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/layout';
import { IconButton } from './IconButton';

/** Returns to the previous screen, or to Home when a link opened this one. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

interface BackButtonProps {
  icon?: 'arrow-left' | 'x';
  label?: string;
  onPress?: () => void;
}

export function BackButton({
  icon = 'arrow-left',
  label = 'Go back',
  onPress = navigateBack,
}: BackButtonProps): ReactElement {
  return (
    <IconButton icon={icon} iconSize={24} label={label} onPress={onPress} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: -SPACING.md, marginRight: -SPACING.xs },
});
