import { instrumentSections, type Instrumenter } from './instrumenter';

interface Dialect {
  /** What precedes the type on the line that declares a global. */
  globalPrefix: string;
  /** Matches from the closing brace of `main` to the end of the source. */
  mainEndPattern: RegExp;
  printProbe: (expression: string) => string;
  printArrayProbe: (name: string, source: string) => string;
}

function prependStatement(source: string, functionName: string, statement: string): string {
  return source.replace(new RegExp(String.raw`\w ${functionName}\([^()]*\) \{`), `$& ${statement}`);
}

function hasLocalVariable(section: string, name: string): boolean {
  const declaration = new RegExp(String.raw`\b(int|double|bool|boolean) ${name}\b`);
  return !section.includes(' main(') && declaration.test(section);
}

function probeAssignments(
  source: string,
  name: string,
  { globalPrefix, printProbe }: Dialect
): string {
  const assignment = new RegExp(
    String.raw`^ +(((int|double) )?${name} [-+*/%]?= [^;]+|${name}(\+\+|--)|cin .*>> ${name}\b.*);`,
    'gm'
  );
  const instrumentedSource = instrumentSections(
    source,
    section => hasLocalVariable(section, name),
    section => section.replace(assignment, `$& ${printProbe(name)}`)
  );
  const isGlobal = new RegExp(`^${globalPrefix}(int|double) ${name} =`, 'm').test(source);
  return isGlobal
    ? prependStatement(instrumentedSource, 'main', printProbe(name))
    : instrumentedSource;
}

function createInstrumenter(dialect: Dialect): Instrumenter {
  const { mainEndPattern, printProbe, printArrayProbe } = dialect;
  return {
    probeFinalValues: (source, names) =>
      source.replace(mainEndPattern, `${names.map(printProbe).join(' ')} $&`),
    probeFinalArray: (source, name) =>
      source.replace(mainEndPattern, `${printArrayProbe(name, source)} $&`),
    probeAssignments: (source, name) => probeAssignments(source, name, dialect),
    probeCalls: (source, functionName) => prependStatement(source, functionName, printProbe('0')),
    probeLine: line => printProbe('0') + line,
  };
}

function printCppProbe(expression: string): string {
  return `printf("<probe %.17g>", (double) ${expression});`;
}

function printCppArrayProbe(name: string, source: string): string {
  const isMatrix = new RegExp(String.raw`int ${name}\[\w+\]\[`).test(source);
  const loops = isMatrix
    ? `for (auto &probe_row : ${name}) for (int probe_cell : probe_row)`
    : `for (int probe_cell : ${name})`;
  return `${loops} ${printCppProbe('probe_cell')}`;
}

function printJavaProbe(expression: string): string {
  return `System.out.print("<probe " + java.util.Arrays.deepToString(new Object[] {${expression}}) + ">");`;
}

export const cppInstrumenter = createInstrumenter({
  globalPrefix: '',
  mainEndPattern: /\}\s*$/,
  printProbe: printCppProbe,
  printArrayProbe: printCppArrayProbe,
});

export const javaInstrumenter = createInstrumenter({
  globalPrefix: '  static ',
  mainEndPattern: /\}\s*\}\s*$/,
  printProbe: printJavaProbe,
  printArrayProbe: printJavaProbe,
});
