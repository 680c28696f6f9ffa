import axios from 'axios';
import { expect, test } from 'vitest';
import { connectOverHttp } from '../../src/api';
import { signedInPhone } from '../support/phone';
import { newEmail } from '../support/server';
import { server } from './setting';

/** 128 kbit/s, what a carrier leaves once the month's data is used up. */
const BYTES_PER_MS = 16;

/** Times out every call whose bytes such a line couldn't carry in time, without the wait. */
function throttledPhone(email: string) {
  const connect = connectOverHttp({
    baseURL: server.url,
    proxy: false,
    async adapter(config) {
      let room = config.timeout! * BYTES_PER_MS;
      const carry = (text = '') => {
        if ((room -= Buffer.byteLength(text)) < 0) throw new Error('Timed out');
      };
      carry(config.data);
      const reply = await axios.getAdapter('http')(config);
      carry(reply.data);
      return reply;
    },
  });
  return signedInPhone(server, email, { services: { connect } });
}

test('on a throttled line, full pages get through both ways by the second try', async () => {
  const email = newEmail();
  const [one, two] = [await throttledPhone(email), await throttledPhone(email)];
  for (let count = 0; count < 220; count++) await one.addFriend({ memo: 'あ'.repeat(2000) });

  for (const phone of [one, two]) {
    await phone.account.sync.now();
    await phone.sync();
  }
  expect(two.book.people()).toHaveLength(220);
});
