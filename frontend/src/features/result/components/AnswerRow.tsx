import { describeMisconception, TOPIC_NAMES } from '@dry-run/engine';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../../../constants/colors';
import { SPACING } from '../../../../constants/layout';
import { IconTile, ListRow, Row, Text } from '../../../components/ui';
import type { AnsweredTask } from '../../attempts/attempt';
import { formatInlineAnswer } from '../../task/formatInlineAnswer';

interface LabeledAnswerProps {
  label: string;
  answer: string;
  color: ColorName;
}

/** Truncated separately, so that a long given answer cannot hide the correct one. */
function LabeledAnswer({ label, answer, color }: LabeledAnswerProps): ReactElement {
  return (
    <Text variant="caption" color="secondaryText" numberOfLines={2}>
      {label}{' '}
      <Text variant="caption" font="codeBold" color={color}>
        {formatInlineAnswer(answer)}
      </Text>
    </Text>
  );
}

interface AnswerRowProps {
  answer: Pick<AnsweredTask, 'task' | 'taskIndex' | 'given' | 'correct' | 'misconceptionId'>;
  /** Introduces the given answer. */
  givenLabel?: string;
  onPress: () => void;
}

export function AnswerRow({
  answer,
  givenLabel = 'You answered',
  onPress,
}: AnswerRowProps): ReactElement {
  const { task, taskIndex, given, correct, misconceptionId } = answer;
  const misconception = misconceptionId === null ? null : describeMisconception(misconceptionId);
  const title = misconception?.title ?? TOPIC_NAMES[task.topic];
  const givenPrefix = given === '' ? 'No answer' : givenLabel;
  const givenText = `${givenPrefix} ${given}`.trim();
  const verdict = correct ? 'correct' : `the correct answer is ${task.expected}`;
  return (
    <ListRow
      aria-label={`Task ${taskIndex + 1}, ${title}. ${givenText}, ${verdict}`}
      leading={<IconTile text={String(taskIndex + 1)} tone={correct ? 'correct' : 'warning'} />}
      title={title}
      subtitle={
        <Row canWrap style={styles.answers}>
          <LabeledAnswer
            label={givenPrefix}
            answer={given}
            color={correct ? 'correct' : 'warning'}
          />
          {!correct && <LabeledAnswer label="Expected" answer={task.expected} color="correct" />}
        </Row>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  answers: { columnGap: SPACING.md },
});
