import { LIMITS, daysInMonth, type Birthday } from '../../domain/fields';
import type { Encounter, Friend, Kind, RecordOf, Shop, Staff } from '../../domain/records';
import { createDice, type Dice } from './dice';
import { personName, shopName } from './names';
import { SHINJUKU } from './shinjuku';
import { DRINKS, HOBBIES, KEYWORDS, LOOKS, REMARKS, ROLES, SHOP_REMARKS, STREETS } from './words';

export type SampleAccount = { [K in Kind]: RecordOf[K][] };

export interface Size {
  friends: number;
  shops: number;
  encounters: number;
}

export const SIZES = {
  small: { friends: 50, shops: 5, encounters: 200 },
  heavy: { friends: 500, shops: 50, encounters: 2000 },
  large: { friends: 5000, shops: 500, encounters: 20_000 },
} as const satisfies Record<string, Size>;

const DAY_MS = 86_400_000;
const HISTORY_DAYS = 3 * 365;
const A_FIXED_NOW = Date.UTC(2026, 0, 1);

interface Draw {
  dice: Dice;
  now: number;
}

function pastInstant({ dice, now }: Draw): string {
  const daysAgo = dice.int(2, dice.int(2, HISTORY_DAYS));
  return new Date(now - daysAgo * DAY_MS - dice.int(0, DAY_MS)).toISOString();
}

/** Mostly nothing or a line or two, now and then a page. */
function memo(dice: Dice, remarks: readonly string[]): string {
  const lines = dice.chance(0.03) ? dice.int(10, 140) : dice.favourite([1, 0, 2, 3, 5]);
  return Array.from({ length: lines }, () => dice.pick(remarks))
    .join('\n')
    .slice(0, LIMITS.memo)
    .trim();
}

function birthday(dice: Dice): Birthday {
  const month = dice.int(1, 12);
  const year = dice.chance(0.3) ? dice.int(1950, 2003) : undefined;
  return { month, day: dice.int(1, daysInMonth(month, year)), ...(year && { year }) };
}

function friend(draw: Draw): Friend {
  const { dice } = draw;
  const { name, reading } = personName(dice);
  const createdAt = pastInstant(draw);
  return {
    id: dice.uuid(),
    createdAt,
    updatedAt: createdAt,
    nickname: name,
    reading,
    appearance: dice.some(LOOKS, 1, 2).join('、'),
    drinks: dice.some(DRINKS, 1, 3),
    hobbies: dice.some(HOBBIES, 0, 3),
    keywords: dice.some(KEYWORDS, 0, 3),
    memo: memo(dice, REMARKS),
    ...(dice.chance(0.4) && { birthday: birthday(dice) }),
  };
}

function shop(draw: Draw): Shop {
  const { dice } = draw;
  const createdAt = pastInstant(draw);
  const near = (degrees: number): number => Math.round(degrees * 1e5 + dice.int(-900, 900)) / 1e5;
  return {
    id: dice.uuid(),
    createdAt,
    updatedAt: createdAt,
    ...shopName(dice),
    address: `東京都新宿区${dice.pick(STREETS)}${dice.int(1, 2)}-${dice.int(1, 30)}-${dice.int(1, 20)}`,
    // No real number has 0000 for its exchange.
    phone: `03-0000-${dice.int(1000, 9999)}`,
    lat: near(SHINJUKU.lat),
    lng: near(SHINJUKU.lng),
    memo: dice.some(SHOP_REMARKS, 0, 3).join('\n'),
  };
}

function staffOf(draw: Draw, { id: shopId }: Shop): Staff[] {
  const { dice } = draw;
  return dice.some(ROLES, 0, 3).map((role) => ({
    id: dice.uuid(),
    updatedAt: pastInstant(draw),
    shopId,
    ...personName(dice),
    role,
    memo: dice.some(REMARKS, 0, 1).join(),
  }));
}

/** Everyone is met once, and the regulars again and again, mostly at their usual shop. */
function encounters(draw: Draw, count: number, friends: Friend[], shops: Shop[]): Encounter[] {
  const { dice } = draw;
  if (count === 0) return [];
  const habits = friends.map(({ id }) => ({ friendId: id, usual: dice.favourite(shops) }));
  return Array.from({ length: count }, (_, index) => {
    const { friendId, usual } = habits[index] ?? dice.favourite(habits);
    const updatedAt = pastInstant(draw);
    return {
      id: dice.uuid(),
      updatedAt,
      friendId,
      shopId: (dice.chance(0.8) ? usual : dice.pick(shops)).id,
      date: updatedAt.slice(0, 10),
      note: dice.chance(0.4) ? dice.pick(REMARKS) : '',
    };
  });
}

/** Sample data: an invented account, the same for the same seed, with every date before `now`. */
export function sampleAccount(size: Size, seed = 1, now = A_FIXED_NOW): SampleAccount {
  const draw = { dice: createDice(seed), now };
  const friends = Array.from({ length: size.friends }, () => friend(draw));
  const shops = Array.from({ length: size.shops }, () => shop(draw));
  return {
    friends,
    shops,
    staff: shops.flatMap((each) => staffOf(draw, each)),
    encounters: encounters(draw, size.encounters, friends, shops),
  };
}
