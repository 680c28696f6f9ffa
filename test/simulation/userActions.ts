import assert from 'node:assert/strict';
import type { Dice } from '../../dev/samples/dice';
import type { Book } from '../../domain/book/book';
import { recentlyDeleted } from '../../domain/deletion';
import { friendInputSchema } from '../../domain/fields';
import { linksDiffer, planFriendMerge, planShopMerge } from '../../domain/merge';
import { traitsOf } from '../../domain/myProfile';
import { shownValues } from '../../domain/published';
import { KINDS } from '../../domain/records';
import type { Action } from './history';
import { SECRET } from './privacyWatch';
import type { Handset, World } from './world';

interface Turn extends Handset {
  world: World;
  dice: Dice;
  /** A word that no other step writes. */
  word: string;
}

type Actions = Partial<Record<Action, (turn: Turn) => Promise<unknown>>>;

const PROFILE_FIELDS = ['hobbies', 'hobbies', 'drinks'] as const;

/** The records that a phone's screens show. */
export function onScreen(book: Book) {
  return {
    friends: book.people().map(({ friend }) => friend),
    shops: book.shops(),
    staff: book.shops().flatMap(({ id }) => book.staffAt(id)),
    encounters: book
      .people()
      .flatMap(({ id }) => book.visitsOf(id).map(({ encounter }) => encounter)),
  };
}

const anyOf = <T>(dice: Dice, items: readonly T[]) =>
  items.length > 0 ? dice.pick(items) : undefined;

function twoOf<T>(dice: Dice, items: readonly T[]) {
  const first = anyOf(dice, items);
  const second = anyOf(
    dice,
    items.filter((item) => item !== first),
  );
  return first && second && [first, second];
}

/** What the user does with or without a signal. */
export const OFFLINE_ACTIONS: Actions = {
  addFriend: ({ phone, word }) => phone.addFriend({ nickname: word, drinks: [word], memo: word }),
  addShop: ({ phone, word }) => phone.addShop({ name: word }),

  async addStaff({ phone, dice, word }) {
    const shop = anyOf(dice, phone.book.shops());
    if (!shop) return;
    const values = { shopId: shop.id, name: word, reading: '', role: '', memo: '' };
    await phone.account.records.saveStaff({ id: phone.services.random.uuid(), values });
  },

  async meet({ phone, dice }) {
    const [person, shop] = [anyOf(dice, phone.book.people()), anyOf(dice, phone.book.shops())];
    if (person && shop)
      await phone.account.records.meet(person.id, {
        shopId: shop.id,
        date: `2027-01-0${dice.int(1, 9)}`,
      });
  },

  async edit({ phone, dice, word }) {
    const { records } = phone.account;
    const [kind, save, field] = dice.pick([
      ['friends', records.saveFriend, 'nickname'],
      ['friends', records.saveFriend, 'appearance'],
      ['friends', records.saveFriend, 'memo'],
      ['shops', records.saveShop, 'name'],
      ['shops', records.saveShop, 'memo'],
      ['staff', records.saveStaff, 'role'],
      ['encounters', records.saveEncounter, 'note'],
    ] as const);
    const record = anyOf(dice, [...onScreen(phone.book)[kind]]);
    if (!record) return;
    const before = 'nickname' in record ? shownValues(record) : record;
    await save({ id: record.id, before, values: { ...before, [field]: word } } as never);
    assert.equal(Reflect.get(phone.book.tables.records[kind].get(record.id)!, field), word);
  },

  async hiddenMemo({ phone, dice, word, secrets, account }) {
    const { friends, shops, staff } = onScreen(phone.book);
    const record = anyOf(dice, [...friends, ...shops, ...staff]);
    if (!record) return;
    const { hiddenMemos } = phone.account;
    await hiddenMemos.write(record.id, `${hiddenMemos.read(record.id)} ${SECRET}${word}`);
    secrets.get(account)!.push(SECRET + word);
  },

  async remove({ phone, dice }) {
    const kind = dice.favourite(KINDS);
    const record = anyOf(dice, [...onScreen(phone.book)[kind]]);
    if (!record) return;
    await phone.account.records.remove(
      kind,
      record.id,
      kind === 'shops' ? { dropEncounters: dice.chance(0.5) } : undefined,
    );
    assert.ok(
      !onScreen(phone.book)[kind].some(({ id }) => id === record.id),
      'a deleted record still shows',
    );
  },

  async restore({ phone, dice }) {
    const deleted = anyOf(dice, recentlyDeleted(phone.book, phone.account.now()));
    if (!deleted) return;
    await phone.account.records.restore(deleted.kind, deleted.id);
    assert.ok(
      onScreen(phone.book)[deleted.kind].some(({ id }) => id === deleted.id),
      'a restored record doesn’t show',
    );
  },

  async merge({ phone, dice }) {
    const { records, links } = phone.account;
    const shown = onScreen(phone.book);
    const [friends, shops] = [twoOf(dice, shown.friends), twoOf(dice, shown.shops)];
    if (shops && dice.chance(0.3)) {
      const [target, source] = shops;
      await records.mergeShops({
        targetId: target.id,
        sourceId: source.id,
        ...planShopMerge(target, source),
      });
      assert.equal(phone.book.shop(source.id)?.id, target.id, 'a merged shop still shows');
    } else if (friends) {
      const [target, source] = friends;
      const { values } = planFriendMerge(target, source);
      if (
        linksDiffer(target, source, links.hasEnded) ||
        !friendInputSchema.safeParse(values).success
      )
        return;
      await records.mergeFriends({ targetId: target.id, sourceId: source.id, values });
      assert.equal(phone.book.person(source.id)?.id, target.id, 'a merged friend still shows');
    }
  },

  editProfile({ phone, dice, word }) {
    const before = traitsOf(phone.account.profile.getState());
    const edited = dice.chance(0.5) ? { nickname: word } : { [dice.pick(PROFILE_FIELDS)]: [word] };
    return phone.account.profile.save({ ...before, ...edited }, before);
  },

  async switchField({ phone, dice, world, account, index }) {
    const field = dice.pick(PROFILE_FIELDS);
    const visible = !phone.account.profile.getState().visibleFields.includes(field);
    await phone.account.profile.setVisible(field, visible);
    world.privacy.switched(account, index, field, visible);
  },
};

/** What needs the server, and so may fail or stall. */
export const ONLINE_ACTIONS: Actions = {
  async sync({ phone }) {
    assert.notEqual(await phone.account.sync.now(), 'server', 'a sync hit an unexpected error');
  },

  async exchange({ phone, world, account, word }) {
    const { links } = phone.account;
    const profile = await links.exchange(world.accounts[1 - account].shareId);
    await links.befriend(profile, profile.nickname ? {} : { nickname: word });
  },

  async unlink({ phone }) {
    const { links } = phone.account;
    for (const id of links.getState().profiles.keys()) await links.end(id);
  },
};
