import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIGHT_COLORS } from '../../../../constants/colors';
import { RADIUS, SPACING } from '../../../../constants/layout';
import { Column, GradientCard, Icon, Row, Text } from '../../../components/ui';

const TASK_LINE_WIDTHS = [
  [56, 72, 40],
  [64, 44, 60],
  [48, 68, 36],
];

interface PaperPictureProps {
  isAnswerKey: boolean;
  sheetCount: number;
}

/** A decorative stack of up to three sheets. Paper is white in both themes. */
export function PaperPicture({ isAnswerKey, sheetCount }: PaperPictureProps): ReactElement {
  return (
    <GradientCard aria-hidden style={styles.card}>
      <View>
        {sheetCount > 2 && <View style={[StyleSheet.absoluteFill, styles.sheet, styles.left]} />}
        {sheetCount > 1 && <View style={[StyleSheet.absoluteFill, styles.sheet, styles.right]} />}
        <Column gap="md" style={styles.sheet}>
          <Text variant="badge" color="ink" allowFontScaling={false}>
            {isAnswerKey ? 'Answer key' : 'Variant 1'}
          </Text>
          {TASK_LINE_WIDTHS.map((lineWidths, taskIndex) => (
            <Row key={taskIndex}>
              <Column gap="xs" isFlexible>
                {lineWidths.map(width => (
                  <View key={width} style={[styles.line, { width }]} />
                ))}
              </Column>
              <View style={styles.answerBox}>
                {isAnswerKey && <Icon name="check" size={14} color="scoreHigh" />}
              </View>
            </Row>
          ))}
        </Column>
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  sheet: {
    width: 132,
    padding: SPACING.md,
    borderRadius: 6,
    backgroundColor: LIGHT_COLORS.surface,
  },
  left: { opacity: 0.35, transform: [{ translateX: -36 }, { rotate: '-9deg' }, { scale: 0.92 }] },
  right: { opacity: 0.55, transform: [{ translateX: 36 }, { rotate: '9deg' }, { scale: 0.92 }] },
  line: { height: 5, borderRadius: RADIUS.pill, backgroundColor: LIGHT_COLORS.border },
  answerBox: {
    width: 28,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 4,
    borderColor: LIGHT_COLORS.outline,
  },
});
