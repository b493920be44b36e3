import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import backendPackage from '../../backend/package.json' with { type: 'json' };

const BACKEND_DIRECTORY = fileURLToPath(new URL('../../backend', import.meta.url));
const [, ...NODE_ARGUMENTS] = backendPackage.scripts.start.split(' ');

execSync('npm run build', { cwd: BACKEND_DIRECTORY });

/** Starts the release server in its own process, as `npm start` does, on a free port. */
export async function startServerProcess(databaseUrl: string, smtpUrl: string) {
  const child = spawn(process.execPath, NODE_ARGUMENTS, {
    cwd: BACKEND_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'no-reply@example.com',
      AUTH_SECRET: 'a secret that only the tests ever use',
      PORT: '0',
    },
  });
  const exit = once(child, 'exit');
  const logReader = createInterface(child.stdout);
  const url = await new Promise<string>((resolve, reject) => {
    logReader.on('line', line => {
      const address = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (address) {
        resolve(address);
      }
    });
    child.once('exit', exitCode => reject(new Error(`The server exited with code ${exitCode}`)));
  });
  // The rest of the log is discarded unparsed. A full pipe would block the server.
  logReader.close();
  child.stdout.resume();

  return {
    url,
    pid: child.pid,
    /** Sends SIGTERM and returns the exit code. */
    async stop() {
      child.kill('SIGTERM');
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
