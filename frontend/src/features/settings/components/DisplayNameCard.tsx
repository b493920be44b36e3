import { displayNameSchema } from '@dry-run/domain';
import { useState, type ReactElement } from 'react';

import { Card, StorageErrorNotice } from '../../../components/ui';
import { DisplayNameField } from '../../preferences/components/DisplayNameField';
import { useProfile, useSaveProfile } from '../../preferences/profileStore';

/**
 * Saves valid text at once, so leaving the screen loses nothing. Invalid text restores the name
 * from before the edit.
 */
export function DisplayNameCard(): ReactElement {
  const { displayName } = useProfile();
  const saveProfile = useSaveProfile();
  /** Null while the field shows the stored name. */
  const [edit, setEdit] = useState<{ text: string; previousName: string } | null>(null);
  const errorMessage =
    edit === null ? undefined : displayNameSchema.safeParse(edit.text).error?.issues[0]?.message;

  function changeName(text: string): void {
    const previousName = edit?.previousName ?? displayName;
    setEdit({ text, previousName });
    saveProfile.mutate({ displayName: displayNameSchema.safeParse(text).data ?? previousName });
  }

  function finishEditing(): void {
    if (saveProfile.isError) {
      saveProfile.mutate(saveProfile.variables);
    } else if (errorMessage === undefined) {
      setEdit(null);
    }
  }

  return (
    <Card>
      <DisplayNameField
        hint="Your teacher sees this name when you take a test."
        value={edit?.text ?? displayName}
        errorMessage={errorMessage}
        onChangeText={changeName}
        onBlur={finishEditing}
      />
      {saveProfile.isError && <StorageErrorNotice title="Your name was not saved" />}
    </Card>
  );
}
