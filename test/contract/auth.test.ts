import { expect, test } from 'vitest';
import { newEmail } from '../support/server';
import { aShop, pullAll } from '../support/wireRecords';
import { describeContract, twoUsers } from './backends';

describeContract('sign-in', (backend) => {
  test('a code works once, and a wrong one is refused without using it up', async () => {
    const { auth } = backend.connect();
    const email = newEmail();
    await auth.requestCode({ email: ` ${email.toUpperCase()}` });
    const code = backend.latestCode(email)!;
    const refusal = { kind: 'refused', code: 'wrong_code' };
    await expect(
      auth.signIn({ email, code: code === '000000' ? '000001' : '000000' }),
    ).rejects.toMatchObject(refusal);
    const { token, profile } = await auth.signIn({ email, code });
    expect(await backend.connect(token).profile.get()).toEqual(profile);
    await expect(auth.signIn({ email, code })).rejects.toMatchObject(refusal);
  });

  test('something that is no address gets no code', async () => {
    await expect(backend.connect().auth.requestCode({ email: 'ken' })).rejects.toMatchObject({
      kind: 'refused',
      code: 'invalid_request',
    });
  });

  test('signing out ends this phone’s session only', async () => {
    const first = await backend.signIn();
    const second = await backend.signIn(first.email);
    expect(second.userId).toBe(first.userId);
    await first.api.auth.signOut();
    await expect(first.api.profile.get()).rejects.toMatchObject({ kind: 'unauthorized' });
    expect(await second.api.profile.get()).toEqual(first.profile);
  });

  test('a deleted account leaves no session, record, link or code behind', async () => {
    const [gone, friend] = await twoUsers(backend);
    const otherPhone = await backend.signIn(gone.email);
    await gone.api.records.sync({ cursor: null, changes: { shops: [aShop()] } });
    const { shareId } = await gone.api.shopShares.create(aShop());
    await friend.api.exchanges.create(gone.profile.shareId);
    await gone.api.account.delete();
    await expect(otherPhone.api.profile.get()).rejects.toMatchObject({ kind: 'unauthorized' });
    await expect(friend.api.shopShares.find(shareId)).rejects.toMatchObject({ kind: 'notFound' });
    expect((await friend.api.exchanges.linked()).linkedIds).toEqual([]);
    expect((await pullAll((await backend.signIn(gone.email)).api)).pulled.size).toBe(0);
  });

  test('a guest is turned away', async () => {
    await expect(
      backend.connect().records.sync({ cursor: null, changes: {} }),
    ).rejects.toMatchObject({ kind: 'unauthorized' });
  });
});
