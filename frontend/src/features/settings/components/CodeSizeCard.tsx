import type { Lang } from '@dry-run/engine';
import { useState, type ReactElement } from 'react';

import { Card, Column, Row, Slider, StorageErrorNotice, Text } from '../../../components/ui';
import {
  MAX_FONT_SIZE,
  MIN_FONT_SIZE,
  usePreference,
  useSavePreferences,
} from '../../preferences/preferencesStore';
import { CodeListing } from '../../task/components/CodeListing';

const SAMPLE_LISTINGS: Record<Lang, string> = {
  py: 'while s < 20:\n    s += 7',
  cpp: 'while (s < 20) {\n  s += 7;\n}',
  java: 'while (s < 20) {\n  s += 7;\n}',
  pas: 'while s < 20 do\n  s := s + 7;',
};

export function CodeSizeCard(): ReactElement {
  const [lang = 'py'] = usePreference('langs');
  const [fontSize, setFontSize] = useState(usePreference('fontSize'));
  const savePreferences = useSavePreferences();

  function changeFontSize(nextFontSize: number): void {
    setFontSize(nextFontSize);
    savePreferences.mutate({ fontSize: nextFontSize });
  }

  return (
    <Card>
      <Column>
        <Row>
          <Column isFlexible>
            <Text variant="label">Code size</Text>
          </Column>
          <Text variant="label" color="secondaryText">
            {fontSize} pt
          </Text>
        </Row>
        <Row gap="md">
          <Text aria-hidden variant="badge" font="code">
            A
          </Text>
          <Slider
            label="Code size"
            value={fontSize}
            min={MIN_FONT_SIZE}
            max={MAX_FONT_SIZE}
            onChange={changeFontSize}
          />
          <Text aria-hidden variant="title" font="code">
            A
          </Text>
        </Row>
      </Column>
      <CodeListing code={SAMPLE_LISTINGS[lang]} lang={lang} fontSize={fontSize} />
      {savePreferences.isError && <StorageErrorNotice title="The code size was not saved" />}
    </Card>
  );
}
