import type { BrowserContext, Page } from '@playwright/test';

/** A simulated phone: a browser context with its own storage. */
export interface Device {
  page: Page;
  /** Kills the app, keeping its storage, and launches it at the route `path`. */
  launchApp(path?: string): Promise<void>;
  /** Switches airplane mode off or on. */
  setConnected(isConnected: boolean): Promise<void>;
}

export async function createDevice(context: BrowserContext, appUrl: string): Promise<Device> {
  const page = await context.newPage();
  const appFilePattern = `${appUrl}/**`;
  return {
    page,
    async launchApp(path = '/') {
      await page.goto(path);
      await page.locator('#root').getByText(/./).filter({ visible: true }).first().waitFor();
    },
    async setConnected(isConnected) {
      // Removing the route settles its pending requests, which a handler then fails to fulfil.
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      if (!isConnected) {
        // On a phone the bundle and its assets are installed, so they load without a connection.
        await context.route(appFilePattern, async route => {
          await route.fulfill({ response: await route.fetch() });
        });
      }
      await context.setOffline(!isConnected);
    },
  };
}
