import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../../constants/layout';
import { Card, Column, LineIcon, Text } from '../../../components/ui';

interface OutputCardProps {
  output: string;
  /** The output before the current step; what follows it is shown in bold. */
  previousOutput: string;
}

export function OutputCard({ output, previousOutput }: OutputCardProps): ReactElement {
  return (
    <Card
      accessible
      role="group"
      aria-label={output === '' ? 'Nothing printed yet' : `Printed so far: ${output.trimEnd()}`}
      style={styles.card}
    >
      <LineIcon name="terminal" size={16} color="secondaryText" textVariant="small" />
      <Column isFlexible>
        {output === '' ? (
          <Text variant="small" color="secondaryText">
            Nothing printed yet
          </Text>
        ) : (
          <Text font="code" style={styles.output}>
            {output.trimEnd().slice(0, previousOutput.length)}
            <Text font="codeBold" color="accent" style={styles.output}>
              {output.trimEnd().slice(previousOutput.length)}
            </Text>
          </Text>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md },
  output: { fontSize: 15, lineHeight: 20 },
});
