// Usage: npm run dev [-- <options of `expo start`, such as --port 8090>]
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import {
  SAMPLE_JOIN_CODES,
  SAMPLE_SIGN_IN_CODE,
  STUDENT_EMAIL,
  TEACHER_EMAIL,
} from './fakeApi/testLogins';
import { startDevBackend } from './startDevBackend';

const ENV_FILE_PATH = path.join(import.meta.dirname, '../.env');
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

const FAKE_API_NOTICE = `DATABASE_URL is not set, so the app uses an in-memory API that resets on each reload.
  Test logins:  ${TEACHER_EMAIL} (has a sample class), ${STUDENT_EMAIL}
  Sign-in code: ${SAMPLE_SIGN_IN_CODE}
  Join code:    ${SAMPLE_JOIN_CODES.open}
To use the real backend, copy .env.example to .env.
`;

/** Resolves when Expo exits, and takes over its exit code. */
async function runExpo(backendPort: string | undefined): Promise<void> {
  const expoArguments = [EXPO_CLI_PATH, 'start', ...process.argv.slice(2)];
  const expoProcess = spawn(process.execPath, expoArguments, {
    cwd: import.meta.dirname,
    stdio: 'inherit',
    // Validating dependencies needs Expo's servers, so it fails when there is no internet.
    env: {
      EXPO_NO_DEPENDENCY_VALIDATION: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
      EXPO_PUBLIC_BACKEND_PORT: backendPort,
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => expoProcess.kill(signal));
  }
  await once(expoProcess, 'exit');
  process.exitCode = expoProcess.exitCode ?? 0;
}

async function startDevServers(): Promise<void> {
  if (existsSync(ENV_FILE_PATH)) {
    process.loadEnvFile(ENV_FILE_PATH);
  }
  const databaseUrl = process.env.DATABASE_URL;
  const backend = databaseUrl ? await startDevBackend(databaseUrl) : undefined;
  console.log(
    backend
      ? `The backend listens on port ${backend.port}. Sign-in codes are printed here.\n`
      : FAKE_API_NOTICE
  );
  await runExpo(backend?.port);
  await backend?.stop();
}

startDevServers().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
