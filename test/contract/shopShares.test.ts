import { expect, test } from 'vitest';
import { aShop } from '../support/wireRecords';
import { describeContract, twoUsers } from './backends';

const SHARED = {
  name: '酒場ABC',
  reading: 'さかばえーびーしー',
  address: '新宿1-1',
  phone: '03-0000-1234',
  lat: 35.69,
  lng: 139.7,
};

describeContract('shop shares', (backend) => {
  test('a share passes on six fields, for thirty days', async () => {
    const [a, b] = await twoUsers(backend);
    const { shareId, expiresAt } = await a.api.shopShares.create(
      aShop({ ...SHARED, memo: 'ツケあり', placeId: 'p1' }),
    );
    expect((Date.parse(expiresAt) - backend.clock.now()) / 86_400_000).toBeCloseTo(30);
    backend.clock.advance({ days: 29, hours: 23 });
    expect(await b.api.shopShares.find(shareId.toLowerCase())).toEqual(SHARED);
    backend.clock.advance({ hours: 1 });
    await expect(b.api.shopShares.find(shareId)).rejects.toMatchObject({ kind: 'notFound' });
  });

  test('a shop’s ID finds no profile, and a profile’s no shop', async () => {
    const { api, profile } = await backend.signIn();
    const { shareId } = await api.shopShares.create(SHARED);
    await expect(api.profile.find(shareId)).rejects.toMatchObject({ kind: 'notFound' });
    await expect(api.shopShares.find(profile.shareId)).rejects.toMatchObject({ kind: 'notFound' });
  });
});
