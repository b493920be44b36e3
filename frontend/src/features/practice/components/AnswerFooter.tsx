import { isAnswered } from '@dry-run/domain';
import type { GeneratedTask } from '@dry-run/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { HIDDEN } from '../../../../constants/layout';
import {
  Button,
  DoubleTapGuard,
  Row,
  ScreenFooter,
  StorageErrorNotice,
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
  const draftAnswer = useStore(store, state => state.draftAnswer);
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
    <View style={isChecked && HIDDEN}>
      <ScreenFooter>
        {hasSaveFailed && <StorageErrorNotice title="Your answer was not saved" />}
        <AnswerEntry
          task={isChecked ? null : task}
          value={draftAnswer}
          onChange={store.getState().setDraftAnswer}
          onSubmit={checkDraftAnswer}
        />
        {!isChecked && (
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
        )}
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  skip: { minWidth: 96 },
  check: { flex: 1 },
});
