import { ALL_LANGUAGES } from '@dry-run/engine';
import { useState, type ReactElement } from 'react';

import {
  BackButton,
  Button,
  FooterHint,
  ListGroup,
  navigateBack,
  Screen,
  ScreenBody,
  ScreenFooter,
  ScreenHeader,
  StorageErrorNotice,
  SwitchRow,
  Text,
} from '../../../components/ui';
import { usePreference, useSavePreferences } from '../../preferences/preferencesStore';
import { LanguageChecklist } from '../components/LanguageChecklist';

export function LanguagesScreen(): ReactElement {
  const [langs, setLangs] = useState(usePreference('langs'));
  const savePreferences = useSavePreferences();
  const isEmpty = langs.length === 0;
  return (
    <Screen>
      <ScreenHeader title="Languages" leading={<BackButton />} />
      <ScreenBody>
        <Text variant="small" color="secondaryText">
          Each task comes in one of the languages you pick.
        </Text>
        <ListGroup>
          <SwitchRow
            title="All"
            isOn={langs.length === ALL_LANGUAGES.length}
            onChange={isOn => setLangs(isOn ? [...ALL_LANGUAGES] : [])}
          />
        </ListGroup>
        <LanguageChecklist langs={langs} onChange={setLangs} />
      </ScreenBody>
      <ScreenFooter>
        {savePreferences.isError && <StorageErrorNotice title="Your languages were not saved" />}
        {isEmpty && <FooterHint>Pick at least one language</FooterHint>}
        <Button
          label="Save"
          isDisabled={isEmpty}
          isLoading={savePreferences.isPending || savePreferences.isSuccess}
          onPress={() => savePreferences.mutate({ langs }, { onSuccess: navigateBack })}
        />
      </ScreenFooter>
    </Screen>
  );
}
