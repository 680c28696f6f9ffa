/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from that pattern. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import type { Changes } from '../../../domain/records';
import { cameraFlags, createCamera, type Camera } from './camera';
import { chromiumOptions } from './chromium';
import { Phone, type PhoneOptions } from './phone';
import { startServer, type Server } from './server';

export { expect };
export type { Phone, PhoneOptions };
export type { Account, Server } from './server';

interface TestFixtures {
  /** Another phone at each call. `records` are in its account before it opens. */
  openPhone(options?: PhoneOptions & { records?: Changes }): Promise<Phone>;
}

interface WorkerFixtures {
  server: Server;
  cameraFeed: string;
  camera: Camera;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  cameraFeed: [
    async ({}, provide) => {
      const folder = mkdtempSync(path.join(tmpdir(), 'najimi-camera-'));
      await provide(path.join(folder, 'feed.mjpeg'));
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: ({ cameraFeed }, provide) => provide(chromiumOptions(...cameraFlags(cameraFeed))),

  camera: [
    async ({ browser, cameraFeed }, provide) => provide(await createCamera(browser, cameraFeed)),
    { scope: 'worker' },
  ],

  async openPhone({ browser, server, camera }, provide, testInfo) {
    await Promise.all([camera.lookAway(), server.reset()]);
    const phones: Phone[] = [];

    await provide(async ({ records, signedIn = true, ...options } = {}) => {
      const phone = await Phone.create(browser, server, options);
      phones.push(phone);
      if (records) await phone.account.seed(records);
      await (signedIn ? phone.signIn() : phone.relaunch());
      return phone;
    });

    const faults = phones.flatMap((phone) => phone.faults);
    for (const [index, { page, context }] of phones.entries()) {
      if (testInfo.status !== testInfo.expectedStatus && !page.isClosed()) {
        const picture = testInfo.outputPath(`phone-${index + 1}.png`);
        await page.screenshot({ path: picture });
        testInfo.attachments.push({ name: 'screenshot', path: picture, contentType: 'image/png' });
      }
      await context.close();
    }
    expect(faults).toEqual([]);
  },
});
