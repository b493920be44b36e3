import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, TextField } from '@dry-run/frontend/src/components/ui';
import type {
  CameraPermission,
  QrScanner,
  ScannerViewProps,
} from '@dry-run/frontend/src/services/qrScanner';

function ScannerView({ onScan }: ScannerViewProps): ReactElement {
  const [text, setText] = useState('');
  return (
    <View style={[StyleSheet.absoluteFill, styles.preview]}>
      <Card style={styles.form}>
        <TextField label="QR code text" value={text} onChangeText={setText} />
        <Button label="Simulate scan" onPress={() => onScan(text)} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', justifyContent: 'center' },
  // Fits inside the frame that the app draws over the preview.
  form: { width: 210, minHeight: 210, justifyContent: 'center' },
});

/** Setting the localStorage item `isCameraBlocked` simulates a permanent refusal. */
async function requestPermission(): Promise<CameraPermission> {
  return localStorage.getItem('isCameraBlocked') === null ? 'granted' : 'blocked';
}

export const browserQrScanner: QrScanner = { requestPermission, ScannerView };
