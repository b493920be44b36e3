import type { DeviceServices } from '@dry-run/frontend/src/services/device/deviceServices';
import { browserDatabase } from './browserDatabase';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserDocumentPrinter } from './browserDocumentPrinter';
import { browserNetworkStatus } from './browserNetworkStatus';
import { browserQrScanner } from './browserQrScanner';
import { browserShareSheet } from './browserShareSheet';
import { browserTokenStore } from './browserTokenStore';

/** Stand-ins for the device services that a browser lacks. */
export const browserServices: DeviceServices = {
  database: browserDatabase,
  DateTimePicker: BrowserDateTimePicker,
  // A download leaves no copy in the app's storage.
  deleteExportFiles: () => undefined,
  documentPrinter: browserDocumentPrinter,
  networkStatus: browserNetworkStatus,
  qrScanner: browserQrScanner,
  shareSheet: browserShareSheet,
  tokenStore: browserTokenStore,
};
