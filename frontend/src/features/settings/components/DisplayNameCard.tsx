import { displayNameSchema } from '@dry-run/domain';
import { useState, type ReactElement } from 'react';

import { Card, StorageErrorNotice } from '../../../components/ui';
import { DisplayNameField } from '../../preferences/components/DisplayNameField';
import { useProfile, useSaveProfile } from '../../preferences/profileStore';

/** Saves each valid edit at once, so leaving the screen loses nothing. */
export function DisplayNameCard(): ReactElement {
  const { displayName } = useProfile();
  const saveProfile = useSaveProfile();
  /** Null while the field shows the stored name. */
  const [draftName, setDraftName] = useState<string | null>(null);
  const errorMessage =
    draftName === null
      ? undefined
      : displayNameSchema.safeParse(draftName).error?.issues[0]?.message;

  function changeName(text: string): void {
    setDraftName(text);
    const parsedName = displayNameSchema.safeParse(text);
    if (parsedName.success) {
      saveProfile.mutate({ displayName: parsedName.data });
    }
  }

  function finishEditing(): void {
    if (errorMessage === undefined && !saveProfile.isError) {
      setDraftName(null);
    }
  }

  return (
    <Card>
      <DisplayNameField
        hint="Your teacher sees this name when you take a test."
        value={draftName ?? displayName}
        errorMessage={errorMessage}
        onChangeText={changeName}
        onBlur={finishEditing}
      />
      {saveProfile.isError && <StorageErrorNotice title="Your name was not saved" />}
    </Card>
  );
}
