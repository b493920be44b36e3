import { instrumentSections, type Instrumenter } from './instrumenter';

/** Matches the last unindented `begin`. */
export const MAIN_BEGIN_PATTERN = /^begin$(?![^]*^begin$)/m;

function printProbe(expression: string): string {
  return `write('<probe ', ${expression}, '>')`;
}

function appendToMain(source: string, statement: string): string {
  return source.replace(/^end\.$/m, `${statement};\n$&`);
}

/** A for-in loop with a scalar variable visits every cell of a matrix too. */
function probeFinalArray(source: string, name: string): string {
  return appendToMain(
    source.replace(MAIN_BEGIN_PATTERN, 'var probe_cell: longint;\n$&'),
    `for probe_cell in ${name} do ${printProbe('probe_cell')}`
  );
}

function hasLocalVariable(section: string, name: string): boolean {
  const declaration = new RegExp(String.raw`\b${name}(,\s+\w+)*: `);
  return /^(function|procedure) /.test(section) && declaration.test(section);
}

function probeAssignments(source: string, name: string): string {
  // A statement ends at a semicolon, or without one before `else`.
  const assignment = new RegExp(
    String.raw`^ +(${name} := [^]+?|readln\(${name}\))(?=;|\s+else\b)`,
    'gm'
  );
  const instrumentedSource = instrumentSections(
    source,
    section => hasLocalVariable(section, name),
    section => section.replace(assignment, `begin $&; ${printProbe(name)} end`)
  );
  const isInitializedGlobal = new RegExp(String.raw`\b${name}: \w+ =`).test(source);
  return isInitializedGlobal
    ? instrumentedSource.replace(MAIN_BEGIN_PATTERN, `$&\n${printProbe(name)};`)
    : instrumentedSource;
}

function probeCalls(source: string, functionName: string): string {
  // The match crosses no blank line, which excludes a forward declaration.
  const heading = new RegExp(
    String.raw`^(function|procedure) ${functionName}\b(.+\n)+?begin$`,
    'm'
  );
  return source.replace(heading, `$&\n${printProbe('0')};`);
}

export const pascalInstrumenter: Instrumenter = {
  probeFinalValues: (source, names) => appendToMain(source, names.map(printProbe).join('; ')),
  probeFinalArray,
  probeAssignments,
  probeCalls,
  probeLine: line => line.replace(/[^;]+/, `begin ${printProbe('0')}; $& end`),
};
