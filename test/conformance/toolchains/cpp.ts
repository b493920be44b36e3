import { getDriverPath } from './driverPath';
import type { Build, NamedSource, Toolchain } from './toolchain';

const COMPILER = [
  'g++',
  '-std=c++17',
  '-pedantic-errors',
  '-fsanitize=undefined',
  '-fno-sanitize-recover=all',
];
/** The driver starts one process per run, and loading these libraries would dominate its time. */
const STATIC_LIBRARIES = ['-static-libubsan', '-static-libstdc++', '-static-libgcc'];
const INCLUDE_PATTERN = /^#include .*$/gm;

/** Only the global `main` may end without a return statement, so this one becomes void. */
function printNamespace({ name, source }: NamedSource): string {
  const members = source.replace(INCLUDE_PATTERN, '').replace('int main()', 'void main()');
  return `namespace ${name} {\n#line 1 "${name}"\n${members}}\n`;
}

/** Programs share a translation unit only if they have the same includes, so a missing one fails. */
function printTranslationUnits(programs: NamedSource[]): string[] {
  const unitsByIncludes = new Map<string, string>();
  for (const program of programs) {
    const includes = `${(program.source.match(INCLUDE_PATTERN) ?? []).join('\n')}\n`;
    unitsByIncludes.set(
      includes,
      (unitsByIncludes.get(includes) ?? includes) + printNamespace(program)
    );
  }
  return [...unitsByIncludes.values()];
}

function printDispatcher(names: string[]): string {
  return [
    '#include <cstring>',
    ...names.map(name => `namespace ${name} { void main(); }`),
    'int main(int, char **argv) {',
    ...names.map(name => `  if (std::strcmp(argv[1], "${name}") == 0) ${name}::main();`),
    '}',
  ].join('\n');
}

function createBatchBuild(programs: NamedSource[]): Build {
  const units = [
    printDispatcher(programs.map(({ name }) => name)),
    ...printTranslationUnits(programs),
  ];
  const files = Object.fromEntries(units.map((unit, index) => [`unit${index}.cpp`, unit]));
  return {
    files,
    compileCommand: [...COMPILER, ...STATIC_LIBRARIES, '-o', 'batch', ...Object.keys(files)],
    runCommand: ['sh', getDriverPath('run_programs.sh'), './batch'],
  };
}

export const cppToolchain: Toolchain = {
  name: 'the GNU C++ compiler',
  executables: ['g++'],
  createSingleBuild: source => ({
    files: { 'main.cpp': source },
    compileCommand: [...COMPILER, '-o', 'main', 'main.cpp'],
    runCommand: ['./main'],
  }),
  createBatchBuild,
};
