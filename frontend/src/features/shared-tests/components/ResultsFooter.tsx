import type { TestResults } from '@dry-run/domain';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Button, ButtonRow, ScreenFooter, StorageErrorNotice } from '../../../components/ui';
import { useServices } from '../../../services/services';
import { createGradebook } from '../gradebook';
import { CloseTestDialog } from './CloseTestDialog';

export function ResultsFooter({ results }: { results: TestResults }): ReactElement | null {
  const { shareSheet } = useServices();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const gradebookExport = useMutation({
    mutationFn: () => shareSheet.shareCsvFile(createGradebook(results)),
  });
  const isOpen = results.test.state === 'open';
  const hasSubmissions = results.submissions.length > 0;

  if (!isOpen && !hasSubmissions) {
    return null;
  }
  return (
    <>
      <ScreenFooter>
        {gradebookExport.isError && <StorageErrorNotice title="The results were not exported" />}
        <ButtonRow>
          {hasSubmissions && (
            <Button
              label="Export"
              leadingIcon="download"
              variant={isOpen ? 'secondary' : 'primary'}
              isLoading={gradebookExport.isPending}
              onPress={gradebookExport.mutate}
            />
          )}
          {isOpen && (
            <Button
              label="Close test"
              variant={hasSubmissions ? 'primary' : 'secondary'}
              onPress={() => setIsConfirmingClose(true)}
            />
          )}
        </ButtonRow>
      </ScreenFooter>
      {isOpen && isConfirmingClose && (
        <CloseTestDialog results={results} onDismiss={() => setIsConfirmingClose(false)} />
      )}
    </>
  );
}
