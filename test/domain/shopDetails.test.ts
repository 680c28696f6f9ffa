import { describe, expect, test } from 'vitest';
import { BLANK_SHOP, callLink, filledFrom, streetOf } from '../../domain/shopDetails';
import type { Venue } from '../../domain/wire/venue';

test.each([
  ['東京都新宿区新宿3-6-1', '新宿3-6-1'],
  ['東京都新宿区市谷田町1-1', '市谷田町1-1'],
  ['北海道札幌市中央区南5条西3丁目', '南5条西3丁目'],
  ['京都府京都市中京区木屋町通', '木屋町通'],
  ['三重県四日市市諏訪栄町1', '諏訪栄町1'],
  ['千葉県市川市市川1-1', '市川1-1'],
  ['北海道余市郡余市町黒川町', '余市郡余市町黒川町'],
  ['高松市瓦町1-2 市民ビル', '瓦町1-2 市民ビル'],
  ['札幌市', '札幌市'],
  ['Behind the station', 'Behind the station'],
])('in a list, %s is shortened to %s', (address, street) => {
  expect(streetOf(address)).toBe(street);
});

test.each([
  ['03-1234-5678', 'tel:0312345678'],
  ['（０３）１２３４ー５６７８', 'tel:0312345678'],
  ['＋81 3-1234-5678', 'tel:+81312345678'],
  ['03-1234-5678（17時から）', 'tel:0312345678'],
  ['03-1234-5678 17時から', 'tel:0312345678'],
  ['17時以降 03-1234-5678', 'tel:0312345678'],
  ['03-1234-5678 / 090-1111-2222', 'tel:0312345678'],
  ['03-1234-5678 090-1111-2222', 'tel:0312345678'],
  ['090 1111 2222', 'tel:09011112222'],
  ['0120-123-456', 'tel:0120123456'],
  ['3123-4567', 'tel:31234567'],
  ['+33 1 23 45 67 89', 'tel:+33123456789'],
  ['非公開', undefined],
])('tapping %s dials %s', (phone, link) => {
  expect(callLink(phone)).toBe(link);
});

describe('picking a venue', () => {
  const bare: Venue = { ...BLANK_SHOP, name: '焼鳥とら', placeId: 'bare', category: 'izakaya' };
  const full: Venue = {
    name: '霧',
    reading: 'きり',
    address: '荒木町1',
    phone: '03-0000-0001',
    lat: 35,
    lng: 139,
    placeId: 'full',
    category: 'bar',
  };

  test('keeps what the user gave where the venue has nothing', () => {
    const form = { ...BLANK_SHOP, name: 'とら', phone: '090', lat: 1, lng: 2 };
    expect(filledFrom(bare, form)).toMatchObject({
      name: '焼鳥とら',
      phone: '090',
      lat: 1,
      lng: 2,
    });
    expect(filledFrom(full, form)).toMatchObject({ phone: '03-0000-0001', lat: 35, lng: 139 });
  });

  test('drops the reading of a part of the name, but not of the whole or a saved one', () => {
    const form = { ...BLANK_SHOP, name: 'とら', reading: 'とら' };
    expect(filledFrom(bare, form).reading).toBe('');
    expect(filledFrom(bare, form, { saved: form }).reading).toBe('とら');
    expect(filledFrom(bare, { ...form, name: '焼鳥 とら' }).reading).toBe('とら');
  });

  test.each([
    ['just now', { picked: full }],
    ['before the shop was saved', { saved: full }],
    ['in a draft', {}],
  ])('keeps nothing of a venue that was picked %s', (_when, origins) => {
    expect(filledFrom(bare, full, origins)).toEqual({
      name: '焼鳥とら',
      reading: '',
      address: '',
      phone: '',
      placeId: 'bare',
    });
  });
});
