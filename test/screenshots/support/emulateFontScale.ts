import type { Page } from '@playwright/test';

/** Runs in the page: the browser build always reports a `fontScale` of 1 to useWindowDimensions. */
function setReportedFontScale(fontScale: number) {
  const root = document.getElementById('root');
  const containerKey = Object.keys(root).find(key => key.startsWith('__reactContainer'));
  const fibers = [root[containerKey].stateNode.current];
  for (const { child, sibling, memoizedState } of fibers) {
    fibers.push(...[child, sibling].filter(Boolean));
    for (let hook = memoizedState; hook; hook = hook.next) {
      if (hook.memoizedState?.fontScale) {
        hook.queue.dispatch({ ...hook.memoizedState, fontScale });
      }
    }
  }
  return new Promise(resolve => setTimeout(resolve, 100));
}

/**
 * Scales text as the phone's system setting does, and returns the function that undoes it.
 * The browser build ignores the props that limit scaling, so they are read from React's tree.
 */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.evaluate(setReportedFontScale, fontScale);
  const styleRules = await page.evaluate(systemScale => {
    const textElements = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span')];
    return textElements.map((element, index) => {
      let scale = systemScale;
      let fiber = element[Object.keys(element).find(key => key.startsWith('__reactFiber'))];
      for (; fiber; fiber = fiber.return) {
        const { allowFontScaling = true, maxFontSizeMultiplier = scale } =
          fiber.memoizedProps ?? {};
        scale = allowFontScaling ? Math.min(scale, maxFontSizeMultiplier) : 1;
      }
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.setAttribute('data-text-index', String(index));
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${scale}) !important;
        line-height: calc(${lineHeight} * ${scale}) !important;
      }`;
    });
  }, fontScale);
  const styleElement = await page.addStyleTag({ content: styleRules.join('\n') });
  return async () => {
    await styleElement.evaluate(element => element.remove());
    await page.evaluate(setReportedFontScale, 1);
  };
}
