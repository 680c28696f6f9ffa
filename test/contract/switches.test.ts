import { describe, expect, test } from 'vitest';
import { aFriend, pullAll } from '../support/wireRecords';
import { fakeBackend } from './backends';

describe('the in-memory API’s switches', () => {
  test('a time-out reads as offline and stores nothing', async () => {
    const fake = fakeBackend();
    const { api } = await fake.signIn();
    fake.setFault('timeout');
    await expect(
      api.records.sync({ cursor: null, changes: { friends: [aFriend()] } }),
    ).rejects.toMatchObject({ kind: 'offline' });
    fake.setFault(undefined);
    expect((await pullAll(api)).pulled.size).toBe(0);
  });

  test('404 hides every code and nothing else', async () => {
    const fake = fakeBackend();
    const { api, profile } = await fake.signIn();
    fake.setFault('notFound');
    await expect(api.profile.find(profile.shareId)).rejects.toMatchObject({ kind: 'notFound' });
    expect(await api.profile.get()).toEqual(profile);
  });

  test('401 turns a session away', async () => {
    const fake = fakeBackend();
    const { api } = await fake.signIn();
    fake.setFault('unauthorized');
    await expect(api.profile.get()).rejects.toMatchObject({ kind: 'unauthorized' });
  });
});
