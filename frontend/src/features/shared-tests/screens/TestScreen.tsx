import type { Test } from '@dry-run/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '../../../../constants/layout';
import {
  BackButton,
  Button,
  ButtonRow,
  IconButton,
  Screen,
  ScreenFooter,
  ScreenHeader,
  SegmentedControl,
  useThemeColors,
  type Segment,
} from '../../../components/ui';
import { ResultsTab } from '../components/ResultsTab';
import { ShareTab } from '../components/ShareTab';
import { TasksTab } from '../components/TasksTab';
import { TestMenu } from '../components/TestMenu';
import { TestStateBadge } from '../components/TestStateBadge';

type TabName = 'share' | 'results' | 'tasks';

const TAB_SEGMENTS: readonly Segment<TabName>[] = [
  { value: 'share', label: 'Share' },
  { value: 'results', label: 'Results' },
  { value: 'tasks', label: 'Tasks' },
];

function getInitialTab({ state, submittedCount, workingCount }: Test): TabName {
  if (state === 'draft') {
    return 'tasks';
  }
  return state === 'open' && submittedCount + workingCount === 0 ? 'share' : 'results';
}

function TestTabs({ test }: { test: Test }): ReactElement {
  const colors = useThemeColors();
  const [tabName, setTabName] = useState(getInitialTab(test));
  return (
    <>
      <View style={[styles.tabs, { backgroundColor: colors.background }]}>
        <SegmentedControl
          label="Section"
          segments={TAB_SEGMENTS}
          value={tabName}
          onChange={setTabName}
          trackColor="border"
        />
      </View>
      {tabName === 'share' && <ShareTab test={test} />}
      {tabName === 'results' && <ResultsTab test={test} />}
      {tabName === 'tasks' && <TasksTab test={test} />}
    </>
  );
}

function DraftFooter({ testId }: { testId: string }): ReactElement {
  return (
    <ScreenFooter>
      <ButtonRow>
        <Button
          label="Edit"
          leadingIcon="edit-2"
          variant="secondary"
          onPress={() => router.navigate(`/tests/${testId}/edit`)}
        />
        <Button
          label="Publish"
          leadingIcon="send"
          onPress={() => router.navigate(`/tests/${testId}/publish`)}
        />
      </ButtonRow>
    </ScreenFooter>
  );
}

export function TestScreen({ test }: { test: Test }): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isDraft = test.state === 'draft';
  return (
    <Screen>
      <ScreenHeader
        title={test.title}
        leading={<BackButton />}
        trailing={
          <>
            <TestStateBadge state={test.state} />
            <IconButton
              icon="more-horizontal"
              label="Test actions"
              onPress={() => setIsMenuOpen(true)}
              style={styles.menuButton}
            />
          </>
        }
      />
      {/* Publishing changes the key, which moves the selection to the Share tab. */}
      <TestTabs key={String(isDraft)} test={test} />
      {isDraft && <DraftFooter testId={test.id} />}
      {isMenuOpen && (
        <TestMenu
          test={test}
          onDeleted={() => router.dismissTo('/tests')}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Overlaps the body's top padding, so that the gap below the control stays when the body scrolls.
  tabs: {
    ...CONTENT_COLUMN,
    zIndex: 1,
    marginBottom: -SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  menuButton: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
});
