import { File, Paths } from 'expo-file-system';

/** `fileName` can hold a test's title, so characters reserved in a path or a URI are replaced. */
export function createCacheFile(fileName: string): File {
  return new File(Paths.cache, fileName.replace(/[\\/:*?"<>|%#[\]{}^`]/g, '_'));
}
