import { MAIN_BEGIN_PATTERN } from '../instrumenters/pascal';
import { getDriverPath } from './driverPath';
import type { Build, NamedSource, Toolchain } from './toolchain';

/** `-Cr` checks ranges, `-Co` checks overflow, and `-v0e` prints only errors. */
const COMPILER = ['fpc', '-Cr', '-Co', '-v0e'];

/** Turns the main block into the procedure `run_main`. Its variables stay global. */
function printUnit({ name, source }: NamedSource): string {
  const implementation = source
    .replace(MAIN_BEGIN_PATTERN, 'procedure run_main; $&')
    .replace(/^end\.$/m, 'end; $&');
  return `unit ${name}; interface procedure run_main; implementation ${implementation}`;
}

function printDispatcher(names: string[]): string {
  return [
    `uses ${names.join(',\n')};`,
    'begin',
    '  case ParamStr(1) of',
    ...names.map(name => `    '${name}': ${name}.run_main;`),
    '  end;',
    'end.',
  ].join('\n');
}

function createBatchBuild(programs: NamedSource[]): Build {
  return {
    files: {
      ...Object.fromEntries(programs.map(program => [`${program.name}.pas`, printUnit(program)])),
      'batch.pas': printDispatcher(programs.map(({ name }) => name)),
    },
    compileCommand: [...COMPILER, 'batch.pas'],
    runCommand: ['sh', getDriverPath('run_programs.sh'), './batch'],
  };
}

export const pascalToolchain: Toolchain = {
  name: 'Free Pascal',
  executables: ['fpc'],
  createSingleBuild: source => ({
    files: { 'main.pas': source },
    compileCommand: [...COMPILER, 'main.pas'],
    runCommand: ['./main'],
  }),
  createBatchBuild,
};
