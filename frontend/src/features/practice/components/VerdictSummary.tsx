import type { GeneratedTask } from '@dry-run/engine';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../../../../constants/layout';
import { Icon, InlineCodeText, Row, Text, useAnnouncement } from '../../../components/ui';
import { formatInlineAnswer } from '../../task/formatInlineAnswer';
import { explainVerdict } from '../explainVerdict';
import type { Verdict } from '../practiceStore';

/** With large text, a long explanation scrolls instead of covering the listing. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.35;

interface VerdictSummaryProps {
  task: GeneratedTask;
  verdict: Verdict;
}

export function VerdictSummary({ task, verdict }: VerdictSummaryProps): ReactElement {
  const { expected } = task;
  const { height } = useWindowDimensions();
  const foreground = verdict.correct ? 'correct' : 'warning';
  const title = verdict.correct ? 'Correct' : 'Incorrect';
  const explanation = explainVerdict(task, verdict);
  // The options of a multiple-choice task already show the given answer.
  const isGivenShown = !task.options && !verdict.correct && verdict.given !== '';
  useAnnouncement(`${title}. Expected ${expected}. ${explanation.replaceAll('`', '')}`);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ flexGrow: 0, maxHeight: height * MAX_WINDOW_HEIGHT_FRACTION }}
      contentContainerStyle={styles.content}
    >
      <Row canWrap style={styles.titleLine}>
        <Row gap="sm">
          <Icon name={verdict.correct ? 'check-circle' : 'x-circle'} size={22} color={foreground} />
          <Text role="heading" variant="title" color={foreground}>
            {title}
          </Text>
        </Row>
        <Text style={styles.expected}>
          Expected <Text font="codeBold">{formatInlineAnswer(expected)}</Text>
        </Text>
      </Row>
      {isGivenShown && (
        <Text variant="small">
          You answered{' '}
          <Text variant="small" font="codeBold">
            {verdict.given}
          </Text>
        </Text>
      )}
      {explanation !== '' && <InlineCodeText variant="small">{explanation}</InlineCodeText>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: SPACING.xs },
  titleLine: { justifyContent: 'space-between', columnGap: SPACING.md, rowGap: SPACING.xs },
  expected: { flexShrink: 1 },
});
