import type { Lang } from '@dry-run/engine';
import { cppToolchain } from './cpp';
import { javaToolchain } from './java';
import { pascalToolchain } from './pascal';
import { pythonToolchain } from './python';
import type { Toolchain } from './toolchain';

export const TOOLCHAINS: Record<Lang, Toolchain> = {
  py: pythonToolchain,
  cpp: cppToolchain,
  java: javaToolchain,
  pas: pascalToolchain,
};
