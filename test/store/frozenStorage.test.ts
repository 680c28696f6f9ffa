import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { createDisk } from '../support/disk';
import { NO_SIGNAL, startPhone } from '../support/phone';
import { readUserData } from './userData';

// Each directory holds a released version's phone storage and the data that version loaded from it.
// A release that changes the stored format adds a directory, and edits none.
const FIXTURES_DIRECTORY = path.join(__dirname, 'fixtures');

afterEach(() => vi.unstubAllEnvs());

describe.each(readdirSync(FIXTURES_DIRECTORY))('the frozen %s', (directory) => {
  const readJson = (fileName: string) =>
    JSON.parse(readFileSync(path.join(FIXTURES_DIRECTORY, directory, fileName), 'utf8'));
  const { frozenAt, timeZone, userId, storage } = readJson('phone.json');
  const expected = readJson('expected.json');

  async function launchOffline() {
    vi.stubEnv('TZ', timeZone);
    const unreachableServer = {
      url: 'http://127.0.0.1',
      clock: { now: () => Date.parse(frozenAt) },
      inbox: { latestCode: () => undefined },
    };
    const phone = await startPhone(unreachableServer, { disk: createDisk(storage) });
    phone.network = NO_SIGNAL;
    phone.keychain = JSON.stringify({ userId, token: 'sample-token' });
    await phone.relaunch();
    return phone;
  }

  test('opens whole, with its hidden memos, unsent edits, drafts and settings', async () => {
    expect(readUserData(await launchOffline())).toMatchObject(expected.userData);
  });

  test('still knows the shop code that it issued', async () => {
    const { account } = await launchOffline();
    expect(account.shopShares.isMine(expected.shopShareId)).toBe(true);
  });

  test('has no value that is set aside as unreadable', async () => {
    const { account } = await launchOffline();
    await account.sync.now();
    expect(account.syncProgress.getState().setAside).toEqual([]);
  });
});
