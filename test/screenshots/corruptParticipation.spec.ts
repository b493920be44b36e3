import { joinTest } from '../e2e/steps/takeTest';
import { test } from '../e2e/support/fixtures';
import { captureWhenVisible } from './support/captureWhenVisible';

/** Runs in the page, where async-storage is localStorage. */
function corruptParticipationRows() {
  for (const key of Object.keys(localStorage).filter(key => key.startsWith('participation/'))) {
    localStorage.setItem(key, '{"testId":');
  }
}

test('corrupt participation', async ({ backend, device, page }) => {
  const published = await backend.publishTest();
  await joinTest(page, backend, { joinCode: published.test.joinCode });
  await page.addInitScript(corruptParticipationRows);

  await device.launchApp();

  await captureWhenVisible(page, '1 test could not be opened', 'home-corrupt-test');
  await page.getByRole('button', { name: 'Remove' }).click();
  await captureWhenVisible(page, 'Remove 1 damaged test?', 'home-corrupt-test-remove');
});
