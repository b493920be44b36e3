import type { Diagnosis } from '@dry-run/engine';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../../constants/layout';
import { Button, Card, Column, Icon, InlineCodeText, Row, Text } from '../../../components/ui';

interface DiagnosisCardProps {
  diagnosis: Diagnosis;
  /** Absent when the program never executes the misread line. */
  onShowLine?: () => void;
}

export function DiagnosisCard({ diagnosis, onShowLine }: DiagnosisCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Icon name="alert-circle" size={18} color="warning" />
        <Column isFlexible>
          <Text role="heading" variant="heading">
            {diagnosis.title}
          </Text>
        </Column>
      </Row>
      <InlineCodeText variant="small">{diagnosis.explanation}</InlineCodeText>
      {onShowLine ? (
        <Button
          label={`Go to line ${diagnosis.line}`}
          variant="secondary"
          leadingIcon="corner-down-right"
          isCompact
          onPress={onShowLine}
        />
      ) : (
        <Text variant="small" color="secondaryText">
          Line {diagnosis.line} never runs.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
});
