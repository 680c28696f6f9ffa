import { randomBytes, randomUUID } from 'node:crypto';
import { URL as NodeUrl } from 'node:url';
import { TextDecoder as NodeTextDecoder } from 'node:util';
import { APP_RETURN_URL } from '../../domain/appIdentity';
import { sealMemos, unsealMemos } from '../../domain/memoTransfer';
import { fetchTicket } from '../../src/store/socialTicket';

// On a phone, `URL` and `TextDecoder` are Expo's own, and jest-expo installs the same ones.

test('hidden memos are unsealed whole by the phone’s TextDecoder', () => {
  const parcel = {
    userId: randomUUID(),
    memos: [{ id: randomUUID(), text: '𠮷田さん 🍺\nｶﾞｸ', revision: 1, absorbs: {} }],
  };
  const { text, key } = sealMemos(parcel, (count) => Uint8Array.from(randomBytes(count)));

  expect(TextDecoder).not.toBe(NodeTextDecoder);
  expect(unsealMemos(text, key)).toEqual({ parcel });
});

test('a ticket is read from the app’s own scheme by the phone’s URL', async () => {
  const services = {
    connect: () => ({ social: { start: async () => 'https://id.example.com' } }),
    authBrowser: { returnUrl: APP_RETURN_URL, open: async () => `${APP_RETURN_URL}?ticket=a-b_c#` },
    random: { bytes: (count) => new Uint8Array(count) },
  };

  expect(URL).not.toBe(NodeUrl);
  expect(await fetchTicket(services, 'google')).toMatchObject({ ticket: 'a-b_c' });
});
