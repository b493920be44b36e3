import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { TONES } from '../../../../constants/colors';
import { SPACING } from '../../../../constants/layout';
import {
  Button,
  ButtonRow,
  DoubleTapGuard,
  Icon,
  InlineCodeText,
  Row,
  ScreenFooter,
  Text,
  useAnnouncement,
} from '../../../components/ui';
import { formatInlineAnswer } from '../../task/formatInlineAnswer';
import type { Verdict } from '../practiceStore';

/** With large text, a long explanation scrolls instead of covering the listing. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.35;

function getExplanation({ given, correct, diagnosis }: Verdict): string {
  if (correct) {
    return '';
  }
  if (given === '') {
    return 'A skipped task counts as wrong. Step through it to see how it works.';
  }
  return diagnosis?.explanation ?? 'Step through the program to see where your answer differs.';
}

interface FeedbackPanelProps {
  verdict: Verdict;
  expected: string;
  /** False for a multiple-choice task, whose options already show the given answer. */
  isGivenShown: boolean;
  onStepThrough: () => void;
  onNext: () => void;
}

export function FeedbackPanel({
  verdict,
  expected,
  isGivenShown,
  onStepThrough,
  onNext,
}: FeedbackPanelProps): ReactElement {
  const { height } = useWindowDimensions();
  const { foreground, background } = verdict.correct ? TONES.correct : TONES.warning;
  const title = verdict.correct ? 'Correct' : 'Incorrect';
  const explanation = getExplanation(verdict);
  useAnnouncement(`${title}. Expected ${expected}. ${explanation.replaceAll('`', '')}`);
  return (
    <ScreenFooter color={background}>
      <ScrollView
        alwaysBounceVertical={false}
        style={{ flexGrow: 0, maxHeight: height * MAX_WINDOW_HEIGHT_FRACTION }}
        contentContainerStyle={styles.content}
      >
        <Row canWrap style={styles.titleLine}>
          <Row gap="sm">
            <Icon
              name={verdict.correct ? 'check-circle' : 'x-circle'}
              size={22}
              color={foreground}
            />
            <Text role="heading" variant="title" color={foreground}>
              {title}
            </Text>
          </Row>
          <Text style={styles.expected}>
            Expected <Text font="codeBold">{formatInlineAnswer(expected)}</Text>
          </Text>
        </Row>
        {isGivenShown && !verdict.correct && verdict.given !== '' && (
          <Text variant="small">
            You answered{' '}
            <Text variant="small" font="codeBold">
              {verdict.given}
            </Text>
          </Text>
        )}
        {explanation !== '' && <InlineCodeText variant="small">{explanation}</InlineCodeText>}
      </ScrollView>
      <DoubleTapGuard>
        <ButtonRow>
          <Button
            label="Step through"
            variant="surface"
            leadingIcon="play"
            onPress={onStepThrough}
          />
          <Button label="Next" trailingIcon="arrow-right" onPress={onNext} />
        </ButtonRow>
      </DoubleTapGuard>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: SPACING.xs },
  titleLine: { justifyContent: 'space-between', columnGap: SPACING.md, rowGap: SPACING.xs },
  expected: { flexShrink: 1 },
});
