import { dayAt, shiftDay } from '../../domain/day';
import { NO_TRAITS, TRAITS, type Birthday, type Traits } from '../../domain/fields';
import { visibleValues } from '../../domain/publicProfile';
import { addChange, type Changes } from '../../domain/records';
import type { OwnProfile } from '../../domain/wire/profile';
import type { Api } from '../../src/api';
import { sampleAccount } from './account';
import { HAUNTS, NEWCOMER, OWNER, REGULARS } from './cast';
import { createDice } from './dice';
import { SAMPLE_LOGIN } from './logins';
import { SHINJUKU } from './shinjuku';
import { upload } from './upload';

/** Generated people and shops, who fill the lists around the cast. */
const CROWD = { friends: 60, shops: 8, encounters: 130 };
const SEEDS = { cast: 100, crowd: 10 };

function birthdayOn(day: string): Birthday {
  return { month: Number(day.slice(5, 7)), day: Number(day.slice(8)) };
}

/** `profileIds` holds the linked regulars' profiles, by their address. */
function castRecords(now: number, profileIds: Map<string | undefined, string>): Changes {
  const dice = createDice(SEEDS.cast);
  const fresh = (): { id: string; updatedAt: string } => ({
    id: dice.uuid(),
    updatedAt: new Date(now).toISOString(),
  });
  const inDays = (days: number): string => shiftDay(dayAt(now), days);
  const records: Changes = {};

  const shopIds = new Map<string, string>();
  for (const [key, { street, offset, staff, ...details }] of Object.entries(HAUNTS)) {
    const shop = {
      ...fresh(),
      ...details,
      address: `東京都新宿区${street}`,
      phone: `03-0000-${dice.int(1000, 9999)}`,
      lat: SHINJUKU.lat + offset[0] / 1e5,
      lng: SHINJUKU.lng + offset[1] / 1e5,
    };
    shopIds.set(key, shop.id);
    addChange(records, 'shops', shop);
    for (const [name, reading, role, memo] of staff) {
      addChange(records, 'staff', { ...fresh(), shopId: shop.id, name, reading, role, memo });
    }
  }

  for (const { details, birthdayInDays, email, met } of REGULARS) {
    const friend = { ...fresh(), ...NO_TRAITS, memo: '', ...details };
    if (birthdayInDays) friend.birthday = birthdayOn(inDays(birthdayInDays));
    addChange(records, 'friends', { ...friend, linkedProfileId: profileIds.get(email) });
    for (const [haunt, daysAgo, note = ''] of met) {
      const where = { friendId: friend.id, shopId: String(shopIds.get(haunt)) };
      addChange(records, 'encounters', { ...fresh(), ...where, date: inDays(-daysAgo), note });
    }
  }
  return records;
}

async function publish(api: Api, traits: Partial<Traits>): Promise<OwnProfile> {
  const { updatedAt } = await api.profile.get();
  const visibleFields = TRAITS.filter((trait) => trait in traits);
  return api.profile.put({ ...visibleValues(traits, visibleFields), visibleFields, updatedAt });
}

/** Fills the sample account through the API alone, so it serves the real and the in-memory one. */
export async function fillShowcase(
  signIn: (email: string) => Promise<Api>,
  now: number,
): Promise<void> {
  const owner = await signIn(SAMPLE_LOGIN.email);
  const { shareId } = await publish(owner, OWNER);

  async function exchangeWith(email: string, traits: Partial<Traits>): Promise<string> {
    const peer = await signIn(email);
    const { id } = await publish(peer, traits);
    await peer.exchanges.create(shareId);
    return id;
  }

  const profileIds = new Map<string, string>();
  for (const { email, details } of REGULARS) {
    if (email) profileIds.set(email, await exchangeWith(email, details));
  }
  await exchangeWith(NEWCOMER.email, NEWCOMER.traits);
  await upload(owner, castRecords(now, profileIds));
  await upload(owner, sampleAccount(CROWD, SEEDS.crowd, now));
}
