import { getDriverPath } from './driverPath';
import type { Build, NamedSource, Toolchain } from './toolchain';

/** Suits a short-lived process on few cores. */
const JVM_OPTIONS = ['-Xmx512m', '-XX:+UseSerialGC', '-XX:TieredStopAtLevel=1'];
const COMPILER = ['javac', ...JVM_OPTIONS.map(option => `-J${option}`)];

/** Each program is a package. */
function createBatchBuild(programs: NamedSource[]): Build {
  const files = Object.fromEntries(
    programs.map(({ name, source }) => [`${name}/Main.java`, `package ${name}; ${source}`])
  );
  return {
    files,
    compileCommand: [
      ...COMPILER,
      '-d',
      '.',
      getDriverPath('ProgramRunner.java'),
      ...Object.keys(files),
    ],
    runCommand: ['java', ...JVM_OPTIONS, '-cp', '.', 'ProgramRunner'],
  };
}

export const javaToolchain: Toolchain = {
  name: 'a JDK, version 17 or later',
  executables: ['javac', 'java'],
  createSingleBuild: source => ({
    files: { 'Main.java': source },
    compileCommand: [...COMPILER, 'Main.java'],
    runCommand: ['java', ...JVM_OPTIONS, '-cp', '.', 'Main'],
  }),
  createBatchBuild,
};
