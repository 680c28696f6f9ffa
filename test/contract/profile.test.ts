import { expect, test } from 'vitest';
import { describeContract, publish, twoUsers } from './backends';

const wide = (text: string) =>
  text.replace(/\w/g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));

describeContract('profiles', (backend) => {
  test('others see the visible values and nothing else, whatever was sent', async () => {
    const [a, b] = await twoUsers(backend);
    const saved = await publish(a, { nickname: ' けん ', hobbies: ['釣り'] });
    const seen = { id: a.profile.id, updatedAt: saved.updatedAt, nickname: 'けん' };
    expect(saved).toEqual({ ...a.profile, ...seen });
    expect(await b.api.profile.find(a.profile.shareId)).toEqual(seen);
    expect(await a.api.profile.find(a.profile.shareId)).toEqual(seen);
  });

  test('a blank value stays blank, and one left out stays left out', async () => {
    const user = await backend.signIn();
    await publish(user, {
      visibleFields: ['nickname', 'reading', 'drinks', 'hobbies'],
      reading: '',
      drinks: [],
    });
    const { id, shareId, updatedAt, visibleFields, ...values } = await user.api.profile.get();
    expect(values).toEqual({ reading: '', drinks: [] });
  });

  test('a stale phone can’t publish a field that has since been hidden', async () => {
    const user = await backend.signIn();
    const stale = await publish(user, {
      visibleFields: ['nickname', 'hobbies'],
      hobbies: ['釣り'],
    });
    await publish(user, { visibleFields: ['nickname'] });
    await expect(user.api.profile.put({ ...stale, nickname: 'けん' })).rejects.toMatchObject({
      kind: 'conflict',
    });
    expect(await user.api.profile.get()).not.toHaveProperty('hobbies');
  });

  test('updatedAt rises with each update, even one that changes nothing while the clock runs backwards', async () => {
    const user = await backend.signIn();
    const first = await publish(user, { nickname: '一' });
    backend.clock.advance({ hours: -1 });
    const second = await publish(user, { nickname: '一' });
    backend.clock.advance({ hours: 1 });
    expect(Date.parse(second.updatedAt)).toBe(Date.parse(first.updatedAt) + 1);
  });

  test('of parallel updates based on one version, one is taken', async () => {
    const { api, profile } = await backend.signIn();
    const results = await Promise.allSettled(
      [...'あいうえお'].map((nickname) => api.profile.put({ ...profile, nickname })),
    );
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('a value past the field limits is refused', async () => {
    const user = await backend.signIn();
    await expect(publish(user, { nickname: '𠮷'.repeat(41) })).rejects.toMatchObject({
      kind: 'refused',
    });
    expect((await publish(user, { nickname: '𠮷'.repeat(40) })).nickname).toBe('𠮷'.repeat(40));
  });

  test('an ID is found however it was typed', async () => {
    const [a, b] = await twoUsers(backend);
    const { shareId, id } = a.profile;
    const halves = [shareId.slice(0, 4), shareId.slice(4)];
    for (const typed of [
      halves.join('-').toLowerCase(),
      wide(halves.join('　')),
      `app:profile:${shareId}`,
    ]) {
      expect((await b.api.profile.find(typed)).id).toBe(id);
      expect((await b.api.exchanges.create(typed)).id).toBe(id);
    }
  });

  test('changing my ID makes the old one useless and keeps my links', async () => {
    const [a, b] = await twoUsers(backend);
    await b.api.exchanges.create(a.profile.shareId);
    const { shareId } = await a.api.profile.changeShareId();
    await expect(b.api.profile.find(a.profile.shareId)).rejects.toMatchObject({ kind: 'notFound' });
    expect((await b.api.profile.find(shareId)).id).toBe(a.profile.id);
    expect((await b.api.exchanges.linked()).linkedIds).toEqual([a.profile.id]);
  });
});
