import { base64urlnopad, utf8 } from '@scure/base';
import { asOwn, newProfile } from '../../domain/serving/profile';
import { drawShareId, drawSignInCode } from '../../domain/serving/codes';
import { codeRequestSchema, emailSignInSchema } from '../../domain/wire/auth';
import type { AuthApi } from '../../src/api/auth';
import { accept, fail, type Calls } from './calls';
import { randomBelow, type Account, type Memory } from './memory';

function openAccount({ accounts, random, now }: Memory, email: string): Account {
  const account: Account = {
    // The same after a reload has emptied the memory, so that the phone finds its copy again.
    id: base64urlnopad.encode(utf8.decode(email)),
    email,
    profile: newProfile(random.uuid(), drawShareId(randomBelow), now()),
    records: new Map(),
    version: 0,
    links: new Map(),
    blocked: new Set(),
    shopShares: new Map(),
  };
  accounts.set(email, account);
  return account;
}

export function fakeAuth(memory: Memory, calls: Calls): AuthApi {
  const { accounts, sessions, codes, random } = memory;
  return {
    requestCode: (request) =>
      calls.asGuest(() => {
        const { email } = accept(codeRequestSchema, request);
        const code = drawSignInCode(randomBelow);
        codes.set(email, code);
        memory.onCode?.(email, code);
      }),
    signIn: (request) =>
      calls.asGuest(() => {
        const { email, code } = accept(emailSignInSchema, request);
        if (codes.get(email) !== code) fail('refused', 'wrong_code');
        codes.delete(email);
        const account = accounts.get(email) ?? openAccount(memory, email);
        const token = random.uuid();
        sessions.set(token, account);
        return { token, userId: account.id, profile: asOwn(account.profile) };
      }),
    signOut: () =>
      calls.asUser(() => {
        sessions.delete(calls.token);
      }),
  };
}
