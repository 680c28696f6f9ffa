import { randomUUID } from 'node:crypto';
import { NO_TRAITS } from '../../domain/fields';
import {
  KINDS,
  type AnyRecord,
  type Encounter,
  type Friend,
  type Shop,
  type Staff,
} from '../../domain/records';
import type { Api } from '../../src/api';

export const MADE_AT = '2026-01-01T12:00:00.000Z';

/** A time for `edit`, this many minutes after the records below were made. */
export const minutesLater = (minutes: number) => Date.parse(MADE_AT) + minutes * 60_000;

const made = () => ({ id: randomUUID(), updatedAt: MADE_AT });

export const aFriend = (fields: Partial<Friend> = {}): Friend => ({
  ...made(),
  ...NO_TRAITS,
  nickname: 'がく',
  memo: '',
  ...fields,
});

export const aShop = (fields: Partial<Shop> = {}): Shop => ({
  ...made(),
  name: '酒場ABC',
  reading: '',
  address: '',
  phone: '',
  memo: '',
  ...fields,
});

export const aStaffMember = (shop: Shop, fields: Partial<Staff> = {}): Staff => ({
  ...made(),
  shopId: shop.id,
  name: '大将',
  reading: '',
  role: '',
  memo: '',
  ...fields,
});

export const anEncounter = (
  friend: Friend,
  shop: Shop,
  fields: Partial<Encounter> = {},
): Encounter => ({
  ...made(),
  friendId: friend.id,
  shopId: shop.id,
  date: '2026-01-01',
  note: '',
  ...fields,
});

/** Every page after the cursor, as records by id. */
export async function pullAll({ records }: Api, from: string | null = null) {
  const pulled = new Map<string, AnyRecord>();
  const pageCursors: (string | null)[] = [];
  for (let cursor = from; ;) {
    pageCursors.push(cursor);
    const reply = await records.sync({ cursor, changes: {} });
    if (reply.reset) throw new Error('The server does not know the cursor.');
    for (const kind of KINDS)
      for (const record of reply.changes[kind] ?? []) pulled.set(record.id, record);
    cursor = reply.cursor;
    if (!reply.more) return { pulled, cursor, pageCursors };
  }
}
