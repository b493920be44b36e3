import type { GeneratedTask } from '@dry-run/engine';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button, ButtonRow, DoubleTapGuard, ScreenFooter } from '../../../components/ui';
import { getAnswerCount, type PracticeStore } from '../practiceStore';
import { VerdictSummary } from './VerdictSummary';

interface FeedbackPanelProps {
  store: PracticeStore;
  task: GeneratedTask;
  onStepThrough: () => void;
  onNext: () => void;
}

export function FeedbackPanel({
  store,
  task,
  onStepThrough,
  onNext,
}: FeedbackPanelProps): ReactElement {
  const verdict = useStore(store, state => state.verdict);
  const answerCount = useStore(store, getAnswerCount);
  return (
    <ScreenFooter isHidden={!verdict} color={verdict?.correct ? 'correctTint' : 'warningTint'}>
      {verdict && <VerdictSummary task={task} verdict={verdict} />}
      <DoubleTapGuard resetKey={answerCount}>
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
