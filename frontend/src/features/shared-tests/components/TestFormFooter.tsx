import type { TestSettings } from '@dry-run/domain';
import { findUnavailableTopics } from '@dry-run/engine';
import type { ReactElement } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button, FieldError, ScreenFooter } from '../../../components/ui';
import { RequestErrorNotice } from '../../session/components/RequestError';
import { UnavailableTopicsNotice } from '../../task/components/UnavailableTopicsNotice';

/** The fields whose controls can hold an invalid value. */
const VALIDATED_FIELDS = [
  { name: 'title', label: 'the title' },
  { name: 'topics', label: 'the topics' },
  { name: 'langs', label: 'the languages' },
] as const;

interface TestFormFooterProps {
  control: Control<TestSettings>;
  saveError: Error | null;
  isSaving: boolean;
  onSave: () => void;
}

/** Holds Save and every reason for a refusal, since the field at fault can be off screen. */
export function TestFormFooter({
  control,
  saveError,
  isSaving,
  onSave,
}: TestFormFooterProps): ReactElement {
  // Above the keyboard, a notice would cover the title field of a small phone.
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const { errors } = useFormState({ control });
  const [topics, langs, difficulty] = useWatch({
    control,
    name: ['topics', 'langs', 'difficulty'],
  });
  const unavailableTopics =
    langs.length === 0 ? [] : findUnavailableTopics({ topics, langs, difficulty });
  const firstInvalidField = VALIDATED_FIELDS.find(({ name }) => errors[name]);
  return (
    <ScreenFooter>
      {!isKeyboardVisible && (
        <>
          {saveError && <RequestErrorNotice error={saveError} />}
          <UnavailableTopicsNotice selectedTopics={topics} unavailableTopics={unavailableTopics} />
        </>
      )}
      {firstInvalidField && <FieldError message={`Check ${firstInvalidField.label} above`} />}
      <Button
        label="Save"
        isDisabled={topics.length > 0 && unavailableTopics.length === topics.length}
        isLoading={isSaving}
        onPress={onSave}
      />
    </ScreenFooter>
  );
}
