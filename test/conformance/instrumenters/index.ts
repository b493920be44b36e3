import type { Lang } from '@dry-run/engine';
import { cppInstrumenter, javaInstrumenter } from './cFamily';
import type { Instrumenter } from './instrumenter';
import { pascalInstrumenter } from './pascal';
import { pythonInstrumenter } from './python';

export const INSTRUMENTERS: Record<Lang, Instrumenter> = {
  py: pythonInstrumenter,
  cpp: cppInstrumenter,
  java: javaInstrumenter,
  pas: pascalInstrumenter,
};
