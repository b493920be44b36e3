import type { ApiClient } from '@dry-run/domain';
import { createContext, use } from 'react';

import type { Database } from './database';
import type { DateTimePicker } from './dateTimePicker';
import type { DocumentPrinter } from './documentPrinter';
import type { NetworkStatus } from './networkStatus';
import type { QrScanner } from './qrScanner';
import type { ShareSheet } from './shareSheet';
import type { TokenStore } from './tokenStore';

/** Everything outside the app. An entry point passes the implementations to `AppRoot`. */
export interface Services {
  apiClient: ApiClient;
  database: Database;
  DateTimePicker: DateTimePicker;
  /** Deletes the copies that `shareCsvFile` and `sharePdf` leave on the phone. */
  deleteExportFiles: () => void;
  documentPrinter: DocumentPrinter;
  installUrl: string;
  networkStatus: NetworkStatus;
  qrScanner: QrScanner;
  shareSheet: ShareSheet;
  tokenStore: TokenStore;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}
