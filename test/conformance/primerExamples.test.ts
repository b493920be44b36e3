import { ALL_LANGUAGES, getPrimer, TOPIC_IDS } from '@dry-run/engine';
import { it } from 'vitest';
import { runBuild } from './runBuild';
import { TOOLCHAINS } from './toolchains';

const examples = TOPIC_IDS.flatMap(topic =>
  ALL_LANGUAGES.map(lang => getPrimer(topic, lang).example)
);

for (const { id, lang, runnableSource, expected } of examples) {
  it.concurrent(`gives the expected output of ${id}`, async ({ expect }) => {
    const toolchain = TOOLCHAINS[lang];

    const output = await runBuild(toolchain, toolchain.createSingleBuild(runnableSource), '');

    expect(output.trimEnd()).toBe(expected);
  });
}
