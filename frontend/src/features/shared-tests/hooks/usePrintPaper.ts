import type { Test } from '@dry-run/domain';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../../services/services';
import { renderAnswerKey } from '../paper/answerKey';
import { renderWorksheets } from '../paper/worksheets';
import { createVariantsQuery } from './useVariants';

const RENDERERS = { worksheets: renderWorksheets, answerKey: renderAnswerKey };

export type DocumentKind = keyof typeof RENDERERS;

interface PrintJob {
  documentKind: DocumentKind;
  variantCount: number;
  destination: 'printer' | 'pdf';
}

export function usePrintPaper(test: Test): UseMutationResult<void, Error, PrintJob> {
  const { apiClient, documentPrinter, installUrl } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ documentKind, variantCount, destination }) => {
      const { variants } = await queryClient.fetchQuery(
        createVariantsQuery(apiClient, test, variantCount)
      );
      const document = RENDERERS[documentKind]({ title: test.title, variants, installUrl });
      if (destination === 'printer') {
        await documentPrinter.printDocument(document);
      } else {
        await documentPrinter.sharePdf(document);
      }
    },
  });
}
