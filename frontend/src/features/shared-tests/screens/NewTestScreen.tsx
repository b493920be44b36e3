import type { Test } from '@dry-run/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BackButton, Screen, ScreenBody, ScreenHeader } from '../../../components/ui';
import { usePreference } from '../../preferences/preferencesStore';
import { useProfile } from '../../preferences/profileStore';
import { useSession } from '../../session/sessionStore';
import { SignInPrompt } from '../components/SignInPrompt';
import { TestForm } from '../components/TestForm';
import { useCreateTest } from '../hooks/useTestMutations';
import { createDefaultSettings, createDuplicateSettings } from '../initialSettings';
import { AcceptTermsScreen } from './AcceptTermsScreen';

/** Creates a draft, starting from the settings of `sourceTest` if there is one. */
export function NewTestScreen({ sourceTest }: { sourceTest?: Test }): ReactElement {
  const { account } = useSession();
  const { hasAcceptedTerms } = useProfile();
  const langs = usePreference('langs');
  const creation = useCreateTest();

  if (account === null) {
    return (
      <Screen>
        <ScreenHeader title="New test" leading={<BackButton />} />
        <ScreenBody>
          <SignInPrompt />
        </ScreenBody>
      </Screen>
    );
  }
  if (!hasAcceptedTerms) {
    return <AcceptTermsScreen />;
  }
  return (
    <TestForm
      heading={sourceTest ? 'Duplicate test' : 'New test'}
      initialSettings={
        sourceTest ? createDuplicateSettings(sourceTest) : createDefaultSettings(langs)
      }
      saveMutation={creation}
      onSaved={test => router.replace(`/tests/${test.id}`)}
    />
  );
}
