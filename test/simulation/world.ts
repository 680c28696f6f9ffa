import { randomBytes } from 'node:crypto';
import { createDice } from '../../dev/samples/dice';
import type { Kind } from '../../domain/records';
import { startPhone } from '../support/phone';
import { NO_RATE_LIMITS, newEmail, startTestServer } from '../support/server';
import { createFaultyNetwork } from './faultyNetwork';
import type { Action } from './history';
import { createPrivacyWatch } from './privacyWatch';

/** A field that an action of the user's stored. */
export interface Written {
  action: Action;
  /** Identifies the step that wrote the field. */
  stepId: string;
  kind: Kind;
  id: string;
  field: string;
  value: unknown;
  stamp: string;
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
export type World = Awaited<ReturnType<typeof createWorld>>;
export type Handset = World['handsets'][number];

/** The real server and database. Codes skip SMTP, which would take most of a history's time. */
export async function startBackend() {
  const codes = new Map<string, string | undefined>();
  const server = await startTestServer({
    limits: NO_RATE_LIMITS,
    mailer: { send: async ({ to, text }) => void codes.set(to, /\d{6}/.exec(text)?.[0]) },
  });
  return { ...server, inbox: { latestCode: (email: string) => codes.get(email) } };
}

/** Two new accounts, and a signed-out phone for each of `skews`. */
export async function createWorld(backend: Backend, skews: number[]) {
  const accounts = [0, 1].map(() => ({ email: newEmail(), shareId: '', written: [] as Written[] }));
  const privacy = createPrivacyWatch();
  let dice = createDice(0);
  let ids = 0;
  // Unique even when two steps have the same seed, and in an order that the seed decides.
  const uuid = () => dice.uuid().slice(0, -4) + String(ids++).padStart(4, '0');

  async function createHandset(skew: number, index: number) {
    const phone = await startPhone(backend, {
      skew,
      services: { random: { uuid, bytes: randomBytes } },
    });
    const network = createFaultyNetwork();
    const handset = {
      index,
      phone,
      network,
      /** The account it is signed in to, or was last. */
      account: 0,
      /** For each account it has held, the words of the hidden memos saved on it. */
      secrets: new Map<number, string[]>(),
      async signIn(account: number) {
        handset.account = account;
        handset.secrets.set(account, handset.secrets.get(account) ?? []);
        await phone.signIn(accounts[account].email);
        accounts[account].shareId = phone.account.profile.getState().shareId!;
      },
    };
    phone.network = (request, deliver) => {
      const answered = privacy.sent(handset.account, index, request);
      return network.sendRequest(async () => {
        const reply = await deliver();
        answered(reply);
        return reply;
      });
    };
    return handset;
  }

  return {
    accounts,
    privacy,
    handsets: await Promise.all(skews.map(createHandset)),
    reseed: (seed: number) => (dice = createDice(seed)),
  };
}
