import { appendPageRule } from '@dry-run/frontend/src/services/device/pageLayout';
import type { DocumentPrinter, HtmlDocument } from '@dry-run/frontend/src/services/documentPrinter';

/** The browser's Print command in the new tab prints the document or saves it as a PDF. */
async function openDocumentTab({ html }: HtmlDocument): Promise<void> {
  const blob = new Blob([appendPageRule(html)], { type: 'text/html;charset=utf-8' });
  if (window.open(URL.createObjectURL(blob)) === null) {
    throw new Error('window.open was refused by the pop-up blocker');
  }
}

export const browserDocumentPrinter: DocumentPrinter = {
  printDocument: openDocumentTab,
  sharePdf: openDocumentTab,
};
