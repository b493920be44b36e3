import { isAnswered } from '@dry-run/domain';
import { TOPIC_NAMES } from '@dry-run/engine';
import type { ReactElement } from 'react';

import type { TextVariant } from '../../../../constants/typography';
import { IconTile, ListGroup, ListRow, Text } from '../../../components/ui';
import { formatInlineAnswer } from '../../task/formatInlineAnswer';
import type { GivenAnswer } from '../givenAnswers';

interface GivenAnswerTextProps {
  given: string;
  variant: TextVariant;
}

export function GivenAnswerText({ given, variant }: GivenAnswerTextProps): ReactElement {
  return isAnswered(given) ? (
    <Text variant={variant} color="secondaryText">
      You answered{' '}
      <Text variant={variant} font="codeBold">
        {formatInlineAnswer(given)}
      </Text>
    </Text>
  ) : (
    <Text variant={variant} color="warning">
      No answer
    </Text>
  );
}

function describeAnswer({ task, taskIndex, given }: GivenAnswer): string {
  const answer = isAnswered(given) ? `You answered ${given}` : 'No answer';
  return `Task ${taskIndex + 1}, ${TOPIC_NAMES[task.topic]}. ${answer}`;
}

interface GivenAnswerRowProps extends GivenAnswer {
  onSelect: (answer: GivenAnswer) => void;
}

function GivenAnswerRow({ task, taskIndex, given, onSelect }: GivenAnswerRowProps): ReactElement {
  const answer = { task, taskIndex, given };
  return (
    <ListRow
      aria-label={describeAnswer(answer)}
      leading={
        <IconTile text={String(taskIndex + 1)} tone={isAnswered(given) ? 'accent' : 'neutral'} />
      }
      title={TOPIC_NAMES[task.topic]}
      subtitle={<GivenAnswerText given={given} variant="caption" />}
      onPress={() => onSelect(answer)}
    />
  );
}

interface GivenAnswerListProps {
  answers: readonly GivenAnswer[];
  onSelect: (answer: GivenAnswer) => void;
}

/** The student's answers, without verdicts. */
export function GivenAnswerList({ answers, onSelect }: GivenAnswerListProps): ReactElement {
  return (
    <ListGroup>
      {answers.map(answer => (
        <GivenAnswerRow key={answer.task.id} {...answer} onSelect={onSelect} />
      ))}
    </ListGroup>
  );
}
