import type { Test } from '@dry-run/domain';
import { useKeepAwake } from 'expo-keep-awake';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SPACING } from '../../../../constants/layout';
import {
  Badge,
  Column,
  GradientCard,
  IconButton,
  navigateBack,
  Text,
} from '../../../components/ui';
import { describeError } from '../../session/describeError';
import { JoinCodeText, JoinQrCode } from '../components/JoinCodeDisplay';
import { useResults } from '../hooks/useResults';

function AttendanceBadge({ test }: { test: Test }): ReactElement {
  const { error } = useResults(test);
  if (test.state !== 'open') {
    const label = test.state === 'closed' ? 'This test is closed' : 'Not published yet';
    return <Badge label={label} leadingIcon="lock" tone="warning" isLarge />;
  }
  if (error) {
    const { title, icon } = describeError(error);
    return <Badge label={title} leadingIcon={icon} tone="onBrand" isLarge />;
  }
  const label = `${test.submittedCount} submitted · ${test.workingCount} working`;
  return <Badge label={label} leadingIcon="users" tone="onBrand" isLarge />;
}

/** The join code as large as the window allows, in either orientation. */
export function ProjectorScreen({ test }: { test: Test }): ReactElement {
  // Android rejects the release of the wake lock if the activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const codeWidth = isLandscape ? 0.45 * width : width - 2 * SPACING.lg;
  const qrCodeWidth = isLandscape
    ? Math.min(0.36 * width, 0.72 * height)
    : Math.min(codeWidth - 2 * SPACING.sm, 0.45 * height);
  return (
    <GradientCard style={styles.screen}>
      <Stack.Screen options={{ orientation: 'default' }} />
      <StatusBar style="light" />
      <SafeAreaView style={styles.safeArea}>
        <IconButton
          icon="x"
          label="Exit full screen"
          color="onBrand"
          onPress={navigateBack}
          style={styles.exitButton}
        />
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, isLandscape && styles.landscape]}
        >
          <Column gap="sm" style={[styles.details, { width: codeWidth }]}>
            <Text variant="title" color="onBrand" numberOfLines={2} isCentered>
              {test.title}
            </Text>
            <Text color="onBrand" isCentered>
              Open Dry Run and tap Join a test
            </Text>
            <JoinCodeText joinCode={test.joinCode} width={codeWidth} />
            <AttendanceBadge test={test} />
          </Column>
          <JoinQrCode joinCode={test.joinCode} width={Math.floor(qrCodeWidth)} />
        </ScrollView>
      </SafeAreaView>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: 0, borderRadius: 0 },
  safeArea: { flex: 1 },
  exitButton: { alignSelf: 'flex-start', margin: SPACING.xs },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    paddingBottom: SPACING.xxl,
  },
  landscape: { flexDirection: 'row' },
  details: { alignItems: 'center' },
});
