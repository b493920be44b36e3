import type { Test } from '@dry-run/domain';
import { useState, type ReactElement } from 'react';

import {
  BackButton,
  Button,
  DoubleTapGuard,
  Fact,
  navigateBack,
  Screen,
  ScreenBody,
  ScreenFooter,
  ScreenHeader,
  SectionHeader,
} from '../../../components/ui';
import { RequestErrorNotice } from '../../session/components/RequestError';
import { ClosingChoice } from '../components/ClosingChoice';
import { TestSummaryCard } from '../components/TestSummaryCard';
import { useUpdateTest } from '../hooks/useTestMutations';

export function PublishScreen({ test }: { test: Test }): ReactElement {
  const update = useUpdateTest(test);
  const [openUntil, setOpenUntil] = useState(test.openUntil);
  return (
    <Screen>
      <ScreenHeader title="Publish test" leading={<BackButton />} />
      <ScreenBody>
        <ClosingChoice
          timeLimitMin={test.timeLimitMin}
          openUntil={openUntil}
          onChange={setOpenUntil}
        />
        <SectionHeader title="What students get" />
        <TestSummaryCard test={test} heading={test.title} />
        <Fact icon="lock" label="After publishing, you can change only the title and the date." />
      </ScreenBody>
      <ScreenFooter>
        {update.isError && <RequestErrorNotice error={update.error} />}
        <DoubleTapGuard>
          <Button
            label="Publish now"
            leadingIcon="send"
            isLoading={update.isPending}
            onPress={() => update.mutate({ state: 'open', openUntil }, { onSuccess: navigateBack })}
          />
        </DoubleTapGuard>
      </ScreenFooter>
    </Screen>
  );
}
