import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@dry-run/frontend/constants/layout';
import { Button, Card, Column, TextField } from '@dry-run/frontend/src/components/ui';
import type { QrScanner, ScannerViewProps } from '@dry-run/frontend/src/services/qrScanner';

function ScannerView({ onScan }: ScannerViewProps): ReactElement {
  const [text, setText] = useState('');
  return (
    <View style={[StyleSheet.absoluteFill, styles.preview]}>
      <Card>
        <Column gap="md">
          <TextField label="QR code text" value={text} onChangeText={setText} />
          <Button label="Simulate scan" onPress={() => onScan(text)} />
        </Column>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { justifyContent: 'center', padding: SPACING.lg },
});

export const browserQrScanner: QrScanner = {
  requestPermission: async () => 'granted',
  ScannerView,
};
