import { MIN_RATED_ANSWER_COUNT } from '@dry-run/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, ListGroup, SectionHeader } from '../../../components/ui';
import type { AnsweredTask } from '../../attempts/attempt';
import { ScoreChangeBadge } from '../../rating/components/ScoreChangeBadge';
import { TopicScoreRow } from '../../rating/components/TopicScoreRow';
import type { AttemptResult, RatingChange } from '../resultQueries';
import { AnswerRow } from './AnswerRow';
import { StagedEntrance } from './StagedEntrance';

function RatingChangeRow({
  topic,
  previousScore,
  score,
  answersCounted,
}: RatingChange): ReactElement {
  const badge =
    score === null ? (
      <Badge label={`${MIN_RATED_ANSWER_COUNT - answersCounted} to go`} tone="neutral" />
    ) : (
      <ScoreChangeBadge previousScore={previousScore} score={score} />
    );
  return (
    <TopicScoreRow
      topic={topic}
      score={score}
      trailing={<View style={styles.badge}>{badge}</View>}
    />
  );
}

interface AnswerSectionProps {
  title: string;
  attemptId: string;
  answers: readonly AnsweredTask[];
}

function AnswerSection({ title, attemptId, answers }: AnswerSectionProps): ReactElement | null {
  if (answers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {answers.map(answer => (
          <AnswerRow
            key={answer.taskIndex}
            answer={answer}
            onPress={() => router.navigate(`/attempts/${attemptId}/${answer.taskIndex}`)}
          />
        ))}
      </ListGroup>
    </>
  );
}

/** The change in rating per topic, then the tasks, each of which opens its step trace. */
export function AttemptBreakdown({ attempt, answers, ratingChanges }: AttemptResult): ReactElement {
  return (
    <>
      <StagedEntrance stageIndex={1}>
        <SectionHeader title="Rating" />
        <ListGroup>
          {ratingChanges.map(change => (
            <RatingChangeRow key={change.topic} {...change} />
          ))}
        </ListGroup>
      </StagedEntrance>
      <StagedEntrance stageIndex={2}>
        <AnswerSection
          title="Wrong tasks"
          attemptId={attempt.id}
          answers={answers.filter(answer => !answer.correct)}
        />
        <AnswerSection
          title="Correct tasks"
          attemptId={attempt.id}
          answers={answers.filter(answer => answer.correct)}
        />
      </StagedEntrance>
    </>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 60, alignItems: 'flex-end' },
});
