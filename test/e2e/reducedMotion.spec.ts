import { answerTasks, startPractice } from './steps/learner';
import { expect, test } from './support/fixtures';

/** Counts style changes that hold an element partway through a vertical slide. */
function countAnimationFrames() {
  window.animationFrameCount = 0;
  const observer = new MutationObserver(mutations => {
    const frames = mutations.filter(({ target }) =>
      /translateY\(\d+\.\d/.test(target.style.transform)
    );
    window.animationFrameCount += frames.length;
  });
  observer.observe(document.body, { attributeFilter: ['style'], subtree: true });
}

for (const { reducedMotion, isAnimated } of [
  { reducedMotion: 'no-preference', isAnimated: true },
  { reducedMotion: 'reduce', isAnimated: false },
]) {
  test(`Result's entrance follows the motion setting "${reducedMotion}"`, async ({
    device,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await device.launchApp();
    await page.evaluate(countAnimationFrames);

    await answerTasks(page, await startPractice(page));

    await expect(page.locator('[style*="translateY"]').last()).toHaveCSS('opacity', '1');
    expect(await page.evaluate(() => window.animationFrameCount > 0)).toBe(isAnimated);
  });
}
