import { Directory, File, Paths } from 'expo-file-system';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** `fileName` can hold a test's title, so characters reserved in a path or a URI are replaced. */
export function createExportFile(fileName: string): File {
  const exportDirectory = getExportDirectory();
  exportDirectory.create({ idempotent: true });
  return new File(exportDirectory, fileName.replace(/[\\/:*?"<>|%#[\]{}^`]/g, '_'));
}

export function deleteExportFiles(): void {
  const exportDirectory = getExportDirectory();
  if (exportDirectory.exists) {
    exportDirectory.delete();
  }
}
