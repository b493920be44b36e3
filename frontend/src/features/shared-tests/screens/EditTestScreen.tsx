import type { Test } from '@dry-run/domain';
import type { ReactElement } from 'react';

import { navigateBack } from '../../../components/ui';
import { TestForm } from '../components/TestForm';
import { useUpdateTest } from '../hooks/useTestMutations';
import { pickSettings } from '../initialSettings';

export function EditTestScreen({ test }: { test: Test }): ReactElement {
  const update = useUpdateTest(test);
  return (
    <TestForm
      heading="Edit test"
      initialSettings={pickSettings(test)}
      publishedTest={test.state === 'draft' ? undefined : test}
      saveMutation={update}
      onSaved={navigateBack}
    />
  );
}
