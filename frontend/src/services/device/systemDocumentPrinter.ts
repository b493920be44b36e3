import { File } from 'expo-file-system';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { DocumentPrinter, HtmlDocument } from '../documentPrinter';
import { createExportFile } from './exportFiles';
import { A4_PAGE_SIZE, appendPageRule, PAGE_MARGIN } from './pageLayout';

/** iOS takes margins from the options, and Android from the document's CSS. */
function createPrintOptions(html: string): FilePrintOptions {
  if (Platform.OS === 'android') {
    // Without textZoom, the WebView scales printed text by the system font size.
    return { ...A4_PAGE_SIZE, html: appendPageRule(html), textZoom: 100 };
  }
  const margins = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };
  return { ...A4_PAGE_SIZE, html, margins };
}

/** iOS rejects when the user closes the print dialog without printing. */
function isDismissalError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

async function printDocument({ html }: HtmlDocument): Promise<void> {
  try {
    await printAsync(createPrintOptions(html));
  } catch (error) {
    if (!isDismissalError(error)) {
      throw error;
    }
  }
}

async function sharePdf({ fileName, html }: HtmlDocument): Promise<void> {
  const { uri } = await printToFileAsync(createPrintOptions(html));
  const namedFile = createExportFile(fileName);
  await new File(uri).move(namedFile, { overwrite: true });
  await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export const systemDocumentPrinter: DocumentPrinter = { printDocument, sharePdf };
