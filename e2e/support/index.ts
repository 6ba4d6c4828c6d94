import { type BrowserContextOptions, expect, test as baseTest } from '@playwright/test';

import { type Device, installDevice } from './device';
import { captureScreenshots } from './screenshots';

export { expect };
export { unwrap } from '@deskleaf/api-client';
export type { Account } from '../../dev/stack/api';
export { createAccount, getSampleAccount } from './accounts';
export { createBookCode, getBookId } from './bookCodes';
export { type Device, VIEWPORTS } from './device';
export { getStack } from './stack';

interface Fixtures {
  /** Opens the app on a new device. An uncaught error on any device fails the test. */
  createDevice: (options?: BrowserContextOptions) => Promise<Device>;
  /** A new device that shows the sign-in screen. `test.use({ viewport })` sets its size. */
  device: Device;
  /** Takes screenshots of `device`, which defaults to the one created last. */
  capture: (name: string, device?: Device) => Promise<void>;
  openDevices: Device[];
}

export const test = baseTest.extend<Fixtures>({
  // The dependency on `browser` keeps it open until the devices are closed.
  openDevices: async ({ browser: _browser }, provide) => {
    const devices: Device[] = [];
    await provide(devices);
    const pageErrors = devices.flatMap((device) => device.pageErrors);
    await Promise.all(devices.map((device) => device.close()));
    expect(
      pageErrors.map((error) => error.stack || error.message),
      'uncaught page errors',
    ).toEqual([]);
  },

  createDevice: async ({ browser, openDevices }, provide) => {
    await provide(async (options = {}) => {
      const device = await installDevice(browser, options);
      openDevices.push(device);
      await device.restart();
      return device;
    });
  },

  device: async ({ createDevice }, provide) => provide(await createDevice()),

  page: async ({ device }, provide) => provide(device.page),

  capture: async ({ browser, openDevices }, provide) => {
    await provide(async (name, device = openDevices.at(-1)) => {
      if (!device) throw new Error(`capture("${name}") needs a device, but none was created`);
      await captureScreenshots(browser, device.page, name);
    });
  },
});
