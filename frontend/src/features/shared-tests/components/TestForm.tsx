import { testSettingsSchema, type Test, type TestSettings } from '@dry-run/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { LeaveGuard } from '../../../components/LeaveGuard';
import { BackButton, Fact, Screen, ScreenBody, ScreenHeader } from '../../../components/ui';
import {
  ClosingField,
  LanguagesField,
  TaskFields,
  TimeLimitField,
  TitleField,
  TopicsField,
} from './TestFormFields';
import { TestFormFooter } from './TestFormFooter';
import { TestSummaryCard } from './TestSummaryCard';

interface SaveMutation {
  data: Test | undefined;
  error: Error | null;
  isPending: boolean;
  mutate: (settings: TestSettings) => void;
}

interface TestFormProps {
  heading: string;
  initialSettings: TestSettings;
  /** Limits the form to the fields that this open or closed test can still change. */
  publishedTest?: Test;
  saveMutation: SaveMutation;
  onSaved: (test: Test) => void;
}

export function TestForm({
  heading,
  initialSettings,
  publishedTest,
  saveMutation,
  onSaved,
}: TestFormProps): ReactElement {
  const { control, formState, handleSubmit } = useForm({
    defaultValues: initialSettings,
    resolver: zodResolver(testSettingsSchema),
  });
  const savedTest = saveMutation.data;
  const submitForm = handleSubmit(settings => {
    Keyboard.dismiss();
    saveMutation.mutate(settings);
  });

  // `onSaved` navigates, so it has to run after the render that disables LeaveGuard.
  const reportSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedTest) {
      reportSaved(savedTest);
    }
  }, [savedTest]);

  return (
    <Screen>
      <ScreenHeader title={heading} leading={<BackButton />} />
      <ScreenBody>
        <TitleField control={control} />
        {publishedTest ? (
          <>
            {publishedTest.state === 'open' && <ClosingField control={control} isPublished />}
            <TestSummaryCard test={publishedTest} heading="Fixed since publishing" />
            <Fact icon="info" label="To change these, duplicate the test." />
          </>
        ) : (
          <>
            <TopicsField control={control} />
            <LanguagesField control={control} />
            <TaskFields control={control} />
            <TimeLimitField control={control} />
            <ClosingField control={control} />
          </>
        )}
      </ScreenBody>
      <TestFormFooter
        control={control}
        saveError={saveMutation.error}
        isSaving={saveMutation.isPending}
        onSave={() => void submitForm()}
      />
      <LeaveGuard
        isEnabled={formState.isDirty && !savedTest}
        title="Discard your changes?"
        message="What you entered here has not been saved, and will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
      />
    </Screen>
  );
}
