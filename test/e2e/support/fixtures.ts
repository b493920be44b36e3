import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

import { startTestBackend, type TestBackend } from '../../support/testBackend';
import { createDevice, type Device } from './device';

interface Fixtures {
  /** With `sample`, each device gets its own in-memory API with the sample class. */
  apiKind: 'backend' | 'sample';
  /** This test's own backend, with its own PostgreSQL database and SMTP server. */
  backend: TestBackend;
  /** Installs the app on a new device and launches it at the route `path`. */
  openDevice: (path?: string) => Promise<Device>;
  /** The first device, showing Home. The `page` fixture is its page. */
  device: Device;
}

export const test = baseTest.extend<Fixtures>({
  apiKind: ['backend', { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  backend: async ({}, provide) => {
    const backend = await startTestBackend();
    await provide(backend);
    await backend.stop();
  },

  openDevice: async ({ apiKind, backend, browser }, provide) => {
    const appUrl = new URL(process.env.APP_URL as string).origin;
    const localStorage =
      apiKind === 'backend' ? [{ name: 'backendPort', value: new URL(backend.url).port }] : [];
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async path => {
      const context = await browser.newContext({
        baseURL: appUrl,
        storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
      });
      contexts.push(context);
      context.on('weberror', webError => uncaughtErrors.push(webError.error()));
      const device = await createDevice(context, appUrl);
      await device.launchApp(path);
      return device;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  device: async ({ openDevice }, provide) => provide(await openDevice()),

  page: ({ device }, provide) => provide(device.page),
});

export { expect };
