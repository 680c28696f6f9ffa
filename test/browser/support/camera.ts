import { renameSync, writeFileSync } from 'node:fs';
import type { Browser } from '@playwright/test';
import QRCode from 'qrcode';

/** What every phone's camera sees. Chromium reads it as the camera opens, so aim before that. */
export interface Camera {
  /** Any screenshot, such as that of another phone's page. */
  pointAt(picture: Buffer): Promise<void>;
  pointAtQr(text: string): Promise<void>;
  lookAway(): Promise<void>;
}

export const cameraFlags = (feed: string): string[] => [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${feed}`,
];

export async function createCamera(browser: Browser, feed: string): Promise<Camera> {
  async function frameOf(picture?: Buffer): Promise<Buffer> {
    const image = picture ? `url(data:image/png;base64,${picture.toString('base64')})` : '';
    const page = await browser.newPage({ viewport: { width: 720, height: 960 } });
    await page.setContent(
      `<html style="height: 100%; background: #444 ${image} center / contain no-repeat">`,
    );
    const frame = await page.screenshot({ type: 'jpeg', quality: 90, scale: 'css' });
    await page.close();
    return frame;
  }

  // A camera that is open has the old file mapped, so it is replaced and not overwritten.
  function show(frame: Buffer): void {
    writeFileSync(`${feed}.next`, frame);
    renameSync(`${feed}.next`, feed);
  }

  const nothing = await frameOf();
  const pointAt = async (picture: Buffer): Promise<void> => show(await frameOf(picture));
  return {
    pointAt,
    pointAtQr: async (text) => pointAt(await QRCode.toBuffer(text, { margin: 12, width: 720 })),
    lookAway: async () => show(nothing),
  };
}
