import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { fieldOf } from '../../domain/reconcile';
import { KINDS, STAMPED_FIELDS, byKind, type AnyRecord } from '../../domain/records';
import { ApiFailure } from '../../src/api/failure';
import { StorageFailure } from '../../src/store/storage/failures';
import type { Phone } from '../support/phone';
import type { Action, Step } from './history';
import { OFFLINE_ACTIONS, ONLINE_ACTIONS } from './userActions';
import type { Handset, World, Written } from './world';

const recordsOf = ({ book }: Phone) =>
  byKind((kind) => new Map<string, AnyRecord>(book.tables.records[kind]));

function* writtenSince(
  before: ReturnType<typeof recordsOf>,
  phone: Phone,
  action: Action,
  stepId: string,
): Generator<Written> {
  const after = recordsOf(phone);
  for (const kind of KINDS) {
    for (const [id, record] of after[kind]) {
      const earlier = before[kind].get(id);
      for (const field of earlier === record ? [] : STAMPED_FIELDS[kind]) {
        const [was, is] = [earlier && fieldOf(earlier, field), fieldOf(record, field)];
        if (isDeepStrictEqual(was, is)) continue;
        assert.ok(
          !was || is.stamp > was.stamp,
          `${action} stamped ${field} no later than what it replaced`,
        );
        yield { action, stepId, kind, id, field, ...is };
      }
    }
  }
}

/** The failures that a screen would word for the user. Anything else is a fault. */
function tolerate(error: unknown) {
  if (!(error instanceof ApiFailure || error instanceof StorageFailure)) throw error;
}

async function reopen(handset: Handset) {
  await handset.phone.relaunch();
  if (!handset.phone.account) await handset.signIn(handset.account);
}

export async function play(world: World, { action, ...step }: Step, word: string) {
  const handset = world.handsets[step.phone];
  const { phone, network } = handset;
  const dice = world.reseed(step.seed);
  const turn = { ...handset, world, dice, word };
  const [offline, online] = [OFFLINE_ACTIONS[action], ONLINE_ACTIONS[action]];
  const before = recordsOf(phone);
  phone.killAfterWrites(step.killAfterWrites ?? Infinity);

  if (offline) await offline(turn).catch(tolerate);
  if (online && !network.isStalled)
    await network.runOperation(() => online(turn).catch(tolerate), step.networkFaults);
  else if (online || action === 'deliver')
    await network.pendingDeliveries.splice(step.seed % network.pendingDeliveries.length, 1)[0]?.();
  if (action === 'signOut') {
    const account = dice.chance(0.3) ? 1 - handset.account : handset.account;
    const switching = phone.stores.session.signOut().then(() => handset.signIn(account));
    await switching.catch((error) => assert.ok(phone.killed, error));
  }

  if (phone.killed || action === 'relaunch') await reopen(handset);
  phone.killAfterWrites(Infinity);
  if (action === 'relaunch')
    assert.deepEqual(recordsOf(phone), before, 'a restart changed the records');
  if (offline)
    world.accounts[handset.account].written.push(...writtenSince(before, phone, action, word));
}
