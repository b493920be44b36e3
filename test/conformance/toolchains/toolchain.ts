export interface NamedSource {
  /** Unique in its batch, and valid as an identifier and a file name. */
  name: string;
  source: string;
}

export interface Build {
  /** File contents by relative path. */
  files: Record<string, string>;
  /** Absent for an interpreter. A command is an executable and its arguments. */
  compileCommand?: string[];
  runCommand: string[];
}

export interface Toolchain {
  name: string;
  executables: string[];
  /** Builds `source` unchanged. */
  createSingleBuild: (source: string) => Build;
  /**
   * Builds `programs` behind a driver. The driver reads one line per run, with a program's name and
   * its input values. It runs that program with fresh globals and one input value per line, then
   * prints `<exit code>`.
   */
  createBatchBuild: (programs: NamedSource[]) => Build;
}
