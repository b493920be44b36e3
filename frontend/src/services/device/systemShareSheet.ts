import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '../shareSheet';
import { createExportFile } from './exportFiles';

export const systemShareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  // The file stays in the cache: on Android the receiving app reads it after shareAsync resolves.
  async shareCsvFile({ fileName, content }) {
    const file = createExportFile(fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
