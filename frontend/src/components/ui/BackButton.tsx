import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/layout';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';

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
