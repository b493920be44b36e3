import { parseJoinCode } from '@dry-run/domain';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../../../constants/layout';
import { StepHeading } from '../../../components/StepHeading';
import { Button, Notice, ScreenBody, ScreenFooter, useThemeColors } from '../../../components/ui';
import { useServices } from '../../../services/services';

interface ScanStepProps {
  /** Called once, with a valid join code. */
  onScan: (joinCode: string) => void;
  onCancel: () => void;
}

export function ScanStep({ onScan, onCancel }: ScanStepProps): ReactElement {
  const colors = useThemeColors();
  const { ScannerView } = useServices().qrScanner;
  const hasScanned = useRef(false);
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);

  function handleScan(text: string): void {
    const joinCode = parseJoinCode(text);
    if (joinCode === null) {
      setHasSeenOtherCode(true);
    } else if (!hasScanned.current) {
      hasScanned.current = true;
      void notificationAsync(NotificationFeedbackType.Success);
      onScan(joinCode);
    }
  }

  return (
    <>
      <ScreenBody>
        {hasSeenOtherCode ? (
          <Notice
            title="That QR code is not a Dry Run test"
            message="Scan the one beside the join code."
          />
        ) : (
          <StepHeading title="Scan the QR code">
            Point the camera at your teacher’s code.
          </StepHeading>
        )}
        <View style={[styles.preview, { backgroundColor: colors.ink }]}>
          <ScannerView onScan={handleScan} />
          <View style={[styles.frame, { borderColor: colors.onBrand }]} />
        </View>
      </ScreenBody>
      <ScreenFooter>
        <Button label="Type the code instead" variant="secondary" onPress={onCancel} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    minHeight: 280,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.panel,
  },
  frame: {
    width: 232,
    height: 232,
    borderWidth: 3,
    borderRadius: RADIUS.panel,
    pointerEvents: 'none',
  },
});
