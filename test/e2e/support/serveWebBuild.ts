import { exec } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';

const DEV_DIRECTORY = path.resolve(import.meta.dirname, '../../../dev');

async function exportWebBuild() {
  await promisify(exec)('npx expo export --platform web --no-minify', {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/**
 * Playwright's global setup: exports the dev entry, serves it and publishes its address as APP_URL.
 * A preset APP_URL selects a running dev server instead, and REUSE_WEB_BUILD skips the export.
 */
export default async function serveWebBuild() {
  if (process.env.APP_URL) {
    return undefined;
  }
  if (!process.env.REUSE_WEB_BUILD) {
    await exportWebBuild();
  }
  // Assets of dependencies are exported under directories whose names start with a dot.
  const serveFile = sirv(path.join(DEV_DIRECTORY, 'dist'), { single: true, dotfiles: true });
  const server = createServer(serveFile).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.APP_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => void server.close();
}
