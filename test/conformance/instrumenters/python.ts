import { instrumentSections, type Instrumenter } from './instrumenter';

function printProbe(expression: string): string {
  return `print("<probe", ${expression}, ">")`;
}

function hasLocalVariable(section: string, name: string): boolean {
  return section.startsWith('def ') && !new RegExp(String.raw`global .*\b${name}\b`).test(section);
}

function probeAssignments(source: string, name: string): string {
  // A line that ends with an operator or a comma continues on the next one.
  const assignment = new RegExp(String.raw`^ *${name} [-+*/%]*= (.*[-+*/%,]\n)*.*`, 'gm');
  return instrumentSections(
    source,
    section => hasLocalVariable(section, name),
    section => section.replace(assignment, `$&; ${printProbe(name)}`)
  );
}

export const pythonInstrumenter: Instrumenter = {
  probeFinalValues: (source, names) => source + printProbe(names.join(', ')),
  probeFinalArray: (source, name) => source + printProbe(name),
  probeAssignments,
  probeCalls: (source, functionName) =>
    source.replace(
      new RegExp(String.raw`^def ${functionName}\(.*\n( +)`, 'm'),
      `$&${printProbe('0')}\n$1`
    ),
  probeLine: line => line.replace(/^ */, `$&${printProbe('0')}; `),
};
