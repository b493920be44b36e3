import { addAttribution } from '@dry-run/domain';
import { ALL_LANGUAGES, type GeneratedTask } from '@dry-run/engine';
import { it } from 'vitest';
import { findListingOffset } from './listingOffset';
import { runBuild } from './runBuild';
import { generateTaskPerTemplate } from './taskBatches';
import { listTaskRuns } from './taskRuns';
import { TOOLCHAINS } from './toolchains';

const INSTALL_URL = 'https://example.com/dry-run';

/**
 * Returns what a batch alters or cannot check: the lines before the listing, and the global names
 * of C++, which collide with those of the standard library only outside a namespace.
 */
function getProgramOutline(task: GeneratedTask): string {
  const preamble = task.runnableSource.split('\n').slice(0, findListingOffset(task));
  const globalNames =
    task.lang === 'cpp' ? task.runnableSource.match(/(?<=^(int|double|bool|void) )\w+/gm) : null;
  return [...preamble, ...new Set(globalNames?.sort())].join('\n');
}

const sampleTasks = ALL_LANGUAGES.flatMap(lang => {
  const tasksByOutline = new Map(
    generateTaskPerTemplate(lang).map(task => [getProgramOutline(task), task])
  );
  return [...tasksByOutline.values()];
});

for (const task of sampleTasks) {
  it.concurrent(`compiles and runs the copied text of ${task.id}`, async ({ expect }) => {
    const toolchain = TOOLCHAINS[task.lang];
    const copiedText = addAttribution(task.runnableSource, INSTALL_URL, task.lang);
    const [{ inputValues, steps }] = listTaskRuns(task);

    const output = await runBuild(
      toolchain,
      toolchain.createSingleBuild(copiedText),
      inputValues.join('\n')
    );

    expect(output.trimEnd()).toBe(steps.at(-1)?.output.trimEnd());
  });
}
