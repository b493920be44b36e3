import path from 'node:path';

export function getDriverPath(fileName: string): string {
  return path.join(import.meta.dirname, '../drivers', fileName);
}
