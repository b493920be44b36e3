import { isAnswered } from '@dry-run/domain';
import type { GeneratedTask } from '@dry-run/engine';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import {
  Button,
  DoubleTapGuard,
  Row,
  ScreenFooter,
  StorageErrorNotice,
  useIsShortWindow,
} from '../../../components/ui';
import type { Attempt } from '../../attempts/attempt';
import { AnswerEntry } from '../../task/components/AnswerEntry';
import { useCheckAnswer } from '../hooks/useCheckAnswer';
import type { PracticeStore } from '../practiceStore';

interface AnswerFooterProps {
  store: PracticeStore;
  attempt: Attempt;
  task: GeneratedTask;
}

export function AnswerFooter({ store, attempt, task }: AnswerFooterProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  const taskIndex = useStore(store, state => state.taskIndex);
  const draftAnswer = useStore(store, state => state.draftAnswer);
  const setDraftAnswer = useStore(store, state => state.setDraftAnswer);
  const isChecked = useStore(store, state => state.verdict !== null);
  const hasSaveFailed = useStore(store, state => state.saveStatus === 'failed');
  const checkAnswer = useCheckAnswer(store, attempt, task);
  const isBlank = !isAnswered(draftAnswer);

  function checkDraftAnswer(): void {
    if (!isBlank) {
      checkAnswer(draftAnswer);
    }
  }

  return (
    <ScreenFooter isHidden={isChecked}>
      {hasSaveFailed && <StorageErrorNotice title="Your answer was not saved" />}
      <AnswerEntry
        task={isChecked ? null : task}
        value={draftAnswer}
        onChange={setDraftAnswer}
        onSubmit={checkDraftAnswer}
      />
      <DoubleTapGuard resetKey={taskIndex}>
        <Row gap="md">
          <Button
            label="Skip"
            variant="secondary"
            isCompact={isShortWindow}
            onPress={() => checkAnswer('')}
            style={styles.skip}
          />
          <Button
            label="Check"
            isCompact={isShortWindow}
            isDisabled={isBlank}
            onPress={checkDraftAnswer}
            style={styles.check}
          />
        </Row>
      </DoubleTapGuard>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  skip: { minWidth: 96 },
  check: { flex: 1 },
});
