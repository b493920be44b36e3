import { expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './support/captureScreen';

test('first launch', async ({ page }) => {
  await expect(page.getByText('No attempts yet — start practice')).toBeVisible();

  await captureScreen(page, 'home-first-launch');
});
