import type { ComponentType } from 'react';

/** `blocked` means that the system no longer prompts: only its settings can grant access. */
export type CameraPermission = 'granted' | 'denied' | 'blocked';

export interface ScannerViewProps {
  /** Fires for every camera frame that contains a QR code. */
  onScan: (text: string) => void;
}

export interface QrScanner {
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent with the camera preview. */
  ScannerView: ComponentType<ScannerViewProps>;
}
