import type { CsvFile, ShareSheet } from '@dry-run/frontend/src/services/shareSheet';

function showTextDialog(text: string): Promise<void> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Share sheet';

  const sharedText = document.createElement('pre');
  sharedText.textContent = text;
  sharedText.style.whiteSpace = 'pre-wrap';

  const closeButton = document.createElement('button');
  closeButton.textContent = 'Close';
  closeButton.addEventListener('click', () => dialog.close());

  dialog.append(sharedText, closeButton);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve();
    });
  });
}

async function downloadCsvFile({ fileName, content }: CsvFile): Promise<void> {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
  link.click();
  URL.revokeObjectURL(link.href);
}

export const browserShareSheet: ShareSheet = {
  shareText: showTextDialog,
  shareCsvFile: downloadCsvFile,
};
