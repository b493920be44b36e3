import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../../../../constants/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../../../../constants/layout';
import { Badge, Touchable } from '../../../components/ui';
import { formatLanguages } from '../../../formatting/formatLanguages';
import { usePreference } from '../preferencesStore';

/** Names the selected languages and opens the language menu. */
export function LanguagesButton({ tone }: { tone: Tone }): ReactElement {
  const languageNames = formatLanguages(usePreference('langs'));
  return (
    <Touchable
      aria-label={`Languages: ${languageNames}`}
      onPress={() => router.navigate('/languages')}
      style={styles.button}
    >
      <Badge label={languageNames} tone={tone} trailingIcon="chevron-down" isLarge />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
});
