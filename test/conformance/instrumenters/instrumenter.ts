/**
 * Edits the text of a program. A probe is an added statement that prints `<probe values>`.
 * Each function returns its first argument with probes added.
 */
export interface Instrumenter {
  /** Probes the variables `names` at the end of the main program. */
  probeFinalValues: (source: string, names: string[]) => string;
  /** Probes the cells of array `name`, in row-major order, at the end of the main program. */
  probeFinalArray: (source: string, name: string) => string;
  /** Probes each value of `name`, a global or a variable of the main program. */
  probeAssignments: (source: string, name: string) => string;
  /** Probes one value per call of `functionName`. */
  probeCalls: (source: string, functionName: string) => string;
  /** Probes one value per execution of `line`, which holds one simple statement. */
  probeLine: (line: string) => string;
}

export function readProbedValues(output: string): number[] {
  return [...output.matchAll(/<probe (.*?)>/g)]
    .flatMap(([, values]) => values.match(/[^\s,[\]]+/g) ?? [])
    .map(Number);
}

/**
 * Applies `instrument` to each section of `source` for which `hasLocalVariable` is false. Blank
 * lines separate the sections: the globals, each function and the main program.
 */
export function instrumentSections(
  source: string,
  hasLocalVariable: (section: string) => boolean,
  instrument: (section: string) => string
): string {
  return source
    .split('\n\n')
    .map(section => (hasLocalVariable(section) ? section : instrument(section)))
    .join('\n\n');
}
