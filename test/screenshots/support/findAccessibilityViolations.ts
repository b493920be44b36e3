import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Rules about the HTML document and the Tab key, which have no counterpart in the native app. */
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'document-title', 'scrollable-region-focusable'];

/** Returns one line for each element that breaks a WCAG 2.1 A or AA rule. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`)
  );
}
