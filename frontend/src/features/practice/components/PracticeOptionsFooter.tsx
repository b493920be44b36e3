import { MAX_TASK_COUNT, MIN_TASK_COUNT } from '@dry-run/domain';
import { findUnavailableTopics } from '@dry-run/engine';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FIXED_BAR_FONT_SCALE } from '../../../../constants/typography';
import {
  Button,
  Column,
  FooterHint,
  Row,
  ScreenFooter,
  SegmentedControl,
  Stepper,
  StorageErrorNotice,
  Text,
} from '../../../components/ui';
import { usePreference, type PracticeOptions } from '../../preferences/preferencesStore';
import { UnavailableTopicsNotice } from '../../task/components/UnavailableTopicsNotice';
import { DIFFICULTY_SEGMENTS } from '../../task/difficultySegments';
import { useStartPractice } from '../hooks/useStartPractice';

function FieldLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="label" maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE} style={styles.label}>
      {children}
    </Text>
  );
}

interface PracticeOptionsFooterProps {
  options: PracticeOptions;
  onChange: (changes: Partial<PracticeOptions>) => void;
}

export function PracticeOptionsFooter({
  options,
  onChange,
}: PracticeOptionsFooterProps): ReactElement {
  const langs = usePreference('langs');
  const { startTopicPractice, isPending, isError } = useStartPractice();
  const [refusedOptions, setRefusedOptions] = useState<PracticeOptions | null>(null);
  const unavailableTopics = findUnavailableTopics({ ...options, langs });
  const canStart = unavailableTopics.length < options.topics.length;
  const hasNoTopics = options.topics.length === 0;
  return (
    <ScreenFooter isAboveTabBar>
      {isError && <StorageErrorNotice title="Could not start practice" />}
      {(canStart || refusedOptions === options) && (
        <UnavailableTopicsNotice
          selectedTopics={options.topics}
          unavailableTopics={unavailableTopics}
        />
      )}
      {hasNoTopics && <FooterHint>Pick at least one topic to start</FooterHint>}
      <Row gap="sm">
        <FieldLabel>Difficulty</FieldLabel>
        <Column isFlexible>
          <SegmentedControl
            label="Difficulty"
            segments={DIFFICULTY_SEGMENTS}
            value={options.difficulty}
            onChange={difficulty => onChange({ difficulty })}
          />
        </Column>
      </Row>
      <Row gap="sm">
        <FieldLabel>Tasks</FieldLabel>
        <Stepper
          unit="tasks"
          value={options.count}
          min={MIN_TASK_COUNT}
          max={MAX_TASK_COUNT}
          onChange={count => onChange({ count })}
        />
        <Button
          label="Start"
          trailingIcon="arrow-right"
          isDisabled={hasNoTopics}
          isLoading={isPending}
          onPress={() => (canStart ? startTopicPractice(options) : setRefusedOptions(options))}
          style={styles.start}
        />
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 66 },
  start: { flex: 1, paddingHorizontal: 0 },
});
