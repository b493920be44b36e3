import type { ReactElement } from 'react';

import {
  Button,
  ButtonRow,
  DoubleTapGuard,
  navigateBack,
  ScreenFooter,
  StorageErrorNotice,
} from '../../../components/ui';
import type { AnsweredTask } from '../../attempts/attempt';
import { useMistakenTemplateIds } from '../../practice/hooks/useMistakenTemplateIds';
import { useStartPractice } from '../../practice/hooks/useStartPractice';

/** Offers to retry those templates of `answers` whose latest answer is still wrong. */
export function ResultFooter({ answers }: { answers: readonly AnsweredTask[] }): ReactElement {
  const { startRetryPractice, isPending, isError } = useStartPractice('replace');
  const templateIds = useMistakenTemplateIds().filter(templateId =>
    answers.some(answer => !answer.correct && answer.task.templateId === templateId)
  );
  return (
    <ScreenFooter>
      {isError && <StorageErrorNotice title="Could not start practice" />}
      <DoubleTapGuard>
        <ButtonRow>
          {templateIds.length > 0 && (
            <Button
              label="Retry mistakes"
              variant="secondary"
              isLoading={isPending}
              onPress={() => startRetryPractice(templateIds)}
            />
          )}
          <Button label="Done" onPress={navigateBack} />
        </ButtonRow>
      </DoubleTapGuard>
    </ScreenFooter>
  );
}
