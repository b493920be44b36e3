import { describeMisconception, TOPIC_NAMES } from '@dry-run/engine';
import type { ReactElement } from 'react';

import type { ColorName } from '../../../../constants/colors';
import { IconTile, ListRow, Text } from '../../../components/ui';
import type { AnsweredTask } from '../../attempts/attempt';
import { formatInlineAnswer } from '../../task/formatInlineAnswer';

function AnswerText({ answer, color }: { answer: string; color: ColorName }): ReactElement {
  return (
    <Text variant="caption" font="codeBold" color={color}>
      {formatInlineAnswer(answer)}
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
  const givenPrefix = given === '' ? 'No answer' : `${givenLabel} `;
  const verdict = correct ? 'correct' : `the correct answer is ${task.expected}`;
  return (
    <ListRow
      aria-label={`Task ${taskIndex + 1}, ${title}. ${givenPrefix}${given}, ${verdict}`}
      leading={<IconTile text={String(taskIndex + 1)} tone={correct ? 'correct' : 'warning'} />}
      title={title}
      subtitle={
        <Text variant="caption" color="secondaryText" numberOfLines={3}>
          {givenPrefix}
          <AnswerText answer={given} color={correct ? 'correct' : 'secondaryText'} />
          {!correct && (
            <>
              {' · correct '}
              <AnswerText answer={task.expected} color="correct" />
            </>
          )}
        </Text>
      }
      onPress={onPress}
    />
  );
}
