import type { Test, TestSettings } from '@dry-run/domain';
import { useState, type ReactElement } from 'react';

import { navigateBack } from '../../../components/ui';
import { TestForm } from '../components/TestForm';
import { useUpdateTest } from '../hooks/useTestMutations';
import { pickSettings } from '../initialSettings';

export function EditTestScreen({ test }: { test: Test }): ReactElement {
  const update = useUpdateTest(test);
  const [initialSettings] = useState(() => pickSettings(test));

  // Another device may have set `openUntil` since the form mounted, and undoing it can close the test.
  function saveSettings({ openUntil, ...settings }: TestSettings): void {
    update.mutate(openUntil === initialSettings.openUntil ? settings : { ...settings, openUntil });
  }

  return (
    <TestForm
      heading="Edit test"
      initialSettings={initialSettings}
      publishedTest={test.state === 'draft' ? undefined : test}
      saveMutation={{ ...update, mutate: saveSettings }}
      onSaved={navigateBack}
    />
  );
}
