import { useState, type ReactElement } from 'react';

import {
  BackButton,
  Button,
  Card,
  ConfirmDialog,
  ProgressBar,
  ScreenBody,
  ScreenFooter,
  ScreenHeader,
  Text,
} from '../../../components/ui';
import { formatCount } from '../../../formatting/formatCount';
import { countAnsweredTasks, listGivenAnswers } from '../givenAnswers';
import { updateParticipation } from '../participationStore';
import { queueSubmission } from '../participationTransitions';
import type { ParticipationProps } from '../storedParticipation';
import { GivenAnswerList } from './GivenAnswerList';
import { SaveStatus } from './SaveStatus';
import { TimerBadge } from './TimerBadge';

function describeSubmitting(unansweredCount: number): string {
  const summary =
    unansweredCount === 0
      ? 'You have answered every task.'
      : `${formatCount(unansweredCount, 'task')} without an answer will count as wrong.`;
  return `${summary} You cannot change your answers afterwards.`;
}

interface TestOverviewProps extends ParticipationProps {
  onShowTask: (taskIndex: number) => void;
}

export function TestOverview({ participation, onShowTask }: TestOverviewProps): ReactElement {
  const { ownerId, testId, title, tasks, taskIndex, timer } = participation;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const answerCount = countAnsweredTasks(participation);

  function submitTest(): void {
    void updateParticipation(participation, current => queueSubmission(current, 'student'));
  }

  return (
    <>
      <ScreenHeader
        title="All tasks"
        leading={<BackButton label="Back to the task" onPress={() => onShowTask(taskIndex)} />}
        trailing={<TimerBadge timer={timer} />}
      />
      <ScreenBody>
        <Card>
          <Text variant="heading">{title}</Text>
          <ProgressBar
            percent={(100 * answerCount) / tasks.length}
            color="scoreMedium"
            height={8}
          />
          <Text variant="small" color="secondaryText">
            {answerCount} of {tasks.length} answered
          </Text>
        </Card>
        <GivenAnswerList
          answers={listGivenAnswers(participation)}
          onSelect={answer => onShowTask(answer.taskIndex)}
        />
      </ScreenBody>
      <ScreenFooter>
        <SaveStatus ownerId={ownerId} testId={testId} />
        <Button label="Submit test" leadingIcon="send" onPress={() => setIsDialogOpen(true)} />
      </ScreenFooter>
      {isDialogOpen && (
        <ConfirmDialog
          title="Submit your test?"
          message={describeSubmitting(tasks.length - answerCount)}
          confirmLabel="Submit"
          cancelLabel="Not yet"
          onConfirm={submitTest}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
