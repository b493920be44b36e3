import { isAnswered } from '@dry-run/domain';
import type { GeneratedTask } from '@dry-run/engine';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import {
  Button,
  DoubleTapGuard,
  Row,
  ScreenBody,
  ScreenFooter,
  StorageErrorNotice,
} from '../../../components/ui';
import type { Attempt } from '../../attempts/attempt';
import { AnswerEntry } from '../../task/components/AnswerEntry';
import { OptionList } from '../../task/components/OptionList';
import { TaskStatement } from '../../task/components/TaskStatement';
import { useCheckAnswer } from '../hooks/useCheckAnswer';
import type { PracticeStore } from '../practiceStore';
import { FeedbackPanel } from './FeedbackPanel';

interface PracticeTaskProps {
  store: PracticeStore;
  attempt: Attempt;
  task: GeneratedTask;
  onNext: () => void;
}

export function PracticeTask({ store, attempt, task, onNext }: PracticeTaskProps): ReactElement {
  const { taskIndex, draftAnswer, verdict, setDraftAnswer } = useStore(store);
  const { checkAnswer, isError } = useCheckAnswer(store, attempt, task);
  const isBlank = !isAnswered(draftAnswer);

  function checkDraftAnswer(): void {
    if (!isBlank) {
      checkAnswer(draftAnswer);
    }
  }

  return (
    <>
      <ScreenBody>
        <TaskStatement task={task} />
        {task.options && (
          <OptionList
            options={task.options}
            given={verdict?.given ?? draftAnswer}
            expected={verdict ? task.expected : undefined}
            onSelect={verdict ? undefined : setDraftAnswer}
          />
        )}
      </ScreenBody>
      {verdict ? (
        <FeedbackPanel
          verdict={verdict}
          expected={task.expected}
          isGivenShown={!task.options}
          onStepThrough={() => router.navigate(`/attempts/${attempt.id}/${taskIndex}`)}
          onNext={onNext}
        />
      ) : (
        <ScreenFooter>
          {isError && <StorageErrorNotice title="Your answer was not saved" />}
          <AnswerEntry
            options={task.options}
            value={draftAnswer}
            onChange={setDraftAnswer}
            onSubmit={checkDraftAnswer}
          />
          <DoubleTapGuard>
            <Row gap="md">
              <Button
                label="Skip"
                variant="secondary"
                onPress={() => checkAnswer('')}
                style={styles.skip}
              />
              <Button
                label="Check"
                isDisabled={isBlank}
                onPress={checkDraftAnswer}
                style={styles.check}
              />
            </Row>
          </DoubleTapGuard>
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skip: { minWidth: 96 },
  check: { flex: 1 },
});
