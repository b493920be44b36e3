import { getDriverPath } from './driverPath';
import type { Toolchain } from './toolchain';

export const pythonToolchain: Toolchain = {
  name: 'Python 3.10 or later',
  executables: ['python3'],
  createSingleBuild: source => ({
    files: { 'main.py': source },
    runCommand: ['python3', 'main.py'],
  }),
  createBatchBuild: programs => ({
    files: Object.fromEntries(programs.map(({ name, source }) => [`${name}.py`, source])),
    runCommand: ['python3', getDriverPath('run_programs.py')],
  }),
};
