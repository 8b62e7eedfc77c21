import { test as base, expect, type BrowserContextOptions } from '@playwright/test';
import type { DeviceSettings } from '../../dev/deviceState';
import { createDevelopmentRelayClient } from '../../dev/developmentRelay';
import { startDevelopmentRelay } from '../../test/relay/startDevelopmentRelay';
import { Device } from './device';

export { expect };
export type { Device };

export interface DeviceOptions {
  settings?: Partial<DeviceSettings>;
  viewport?: BrowserContextOptions['viewport'];
}

interface TestFixtures {
  /** Every device that the test has launched. */
  devices: Device[];
  /** Starts a fresh install, on First launch. */
  launchDevice: (options?: DeviceOptions) => Promise<Device>;
  /** Starts a fresh install and completes First launch. */
  createDevice: (nickname?: string, options?: DeviceOptions) => Promise<Device>;
  /** Paired, each with the chat open. The initiator's nickname is "Kite" and the joiner's "Wren". */
  pair: { initiator: Device; joiner: Device };
  /** Advances the clocks of the relay and of every device. */
  advanceClock: (advanceMs: number) => Promise<void>;
}

export const test = base.extend<TestFixtures, { relayUrl: string }>({
  relayUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, use) => {
      const relay = await startDevelopmentRelay();
      await use(relay.url);
      await relay.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  devices: async ({ browser }, use) => {
    const devices: Device[] = [];
    await use(devices);
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(
      devices.flatMap((device) => device.pageErrors),
      'Uncaught errors',
    ).toEqual([]);
  },

  launchDevice: async ({ browser, relayUrl, devices }, use) => {
    await use(async ({ settings, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      const device = new Device(await context.newPage(), relayUrl);
      devices.push(device);
      await device.launch(settings);
      return device;
    });
  },

  createDevice: async ({ launchDevice }, use) => {
    await use(async (nickname, options) => {
      const device = await launchDevice(options);
      await device.onboard(nickname);
      return device;
    });
  },

  pair: async ({ createDevice }, use) => {
    // With a push service, a device in the background receives without waiting for a wake.
    const options = { settings: { hasPushService: true } };
    const [initiator, joiner] = await Promise.all([
      createDevice('Kite', options),
      createDevice('Wren', options),
    ]);
    await initiator.pairWith(joiner);
    await use({ initiator, joiner });
  },

  advanceClock: async ({ relayUrl, devices }, use) => {
    await use(async (advanceMs) => {
      const offsetMs = await createDevelopmentRelayClient(relayUrl).advanceClock(advanceMs);
      await Promise.all(devices.map((device) => device.setClockOffset(offsetMs)));
    });
  },
});
