import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../../../constants/layout';
import { Badge, Card, Text } from '../../../components/ui';
import { CodeListing } from '../../task/components/CodeListing';

export function FirstLaunchCard(): ReactElement {
  // The listing is a picture of fixed width, so it cancels the system's text scaling.
  const fontSize = 15 / useWindowDimensions().fontScale;
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.picture}>
        <CodeListing code={'a = 3\nprint(a + 4)'} lang="py" fontSize={fontSize} />
        <View style={styles.answer}>
          <Badge label="7" tone="correct" leadingIcon="check" isLarge />
        </View>
      </View>
      <Text role="heading" variant="heading" isCentered>
        No attempts yet — start practice
      </Text>
      <Text variant="small" color="secondaryText" isCentered>
        Read a short program and work out its result. No account or connection needed.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.xxl },
  picture: {
    width: 220,
    alignSelf: 'center',
    marginBottom: SPACING.md,
    transform: [{ rotate: '-3deg' }],
  },
  answer: { position: 'absolute', right: -SPACING.md, bottom: -SPACING.sm },
});
