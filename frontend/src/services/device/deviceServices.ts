import { Platform } from 'react-native';

import type { Services } from '../services';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { cameraQrScanner } from './cameraQrScanner';
import { deleteExportFiles } from './exportFiles';
import { IosDateTimePicker } from './IosDateTimePicker';
import { secureTokenStore } from './secureTokenStore';
import { sqliteDatabase } from './sqliteDatabase';
import { systemDocumentPrinter } from './systemDocumentPrinter';
import { systemNetworkStatus } from './systemNetworkStatus';
import { systemShareSheet } from './systemShareSheet';

/** The services that need no deployment settings. */
export type DeviceServices = Omit<Services, 'apiClient' | 'installUrl'>;

export const deviceServices: DeviceServices = {
  database: sqliteDatabase,
  DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  deleteExportFiles,
  documentPrinter: systemDocumentPrinter,
  networkStatus: systemNetworkStatus,
  qrScanner: cameraQrScanner,
  shareSheet: systemShareSheet,
  tokenStore: secureTokenStore,
};
