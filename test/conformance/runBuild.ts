import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import which from 'which';
import type { Build, Toolchain } from './toolchains/toolchain';

const COMMAND_TIMEOUT_MS = 400_000;
const MAX_OUTPUT_BYTES = 256 * 2 ** 20;
const MAX_DIAGNOSTIC_LENGTH = 4000;

function runCommand([executable, ...args]: string[], cwd: string, input = ''): Promise<string> {
  const options = { cwd, timeout: COMMAND_TIMEOUT_MS, maxBuffer: MAX_OUTPUT_BYTES };
  return new Promise((resolve, reject) => {
    const child = execFile(executable, args, options, (error, stdout, stderr) => {
      if (error === null) {
        return resolve(stdout);
      }
      const diagnostic = (stderr + stdout).slice(0, MAX_DIAGNOSTIC_LENGTH);
      reject(
        new Error(
          `${executable} failed with ${error.signal ?? `code ${error.code}`}:\n${diagnostic}`
        )
      );
    });
    // A child that exits before it reads its input causes EPIPE; the callback reports its status.
    child.stdin?.on('error', () => undefined).end(input);
  });
}

function checkExecutables({ name, executables }: Toolchain): void {
  const missingExecutable = executables.find(
    executable => !which.sync(executable, { nothrow: true })
  );
  if (missingExecutable !== undefined) {
    throw new Error(`${missingExecutable} is not on PATH: install ${name}`);
  }
}

async function writeFiles(directory: string, files: Build['files']): Promise<void> {
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
}

/** Compiles and runs `build` in a temporary directory, and returns its standard output. */
export async function runBuild(toolchain: Toolchain, build: Build, input: string): Promise<string> {
  checkExecutables(toolchain);
  const directory = await mkdtemp(path.join(tmpdir(), 'dry-run-conformance-'));
  try {
    await writeFiles(directory, build.files);
    if (build.compileCommand !== undefined) {
      await runCommand(build.compileCommand, directory);
    }
    return await runCommand(build.runCommand, directory, input);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
