import { describe, expect, test } from 'vitest';
import { municipalityOf, plotOf, tidyAddress } from '../../server/venues/import/tidy/address';
import { classifyLicence, classifyOsm } from '../../server/venues/import/tidy/category';
import { tidyName, tidyReading } from '../../server/venues/import/tidy/names';
import { tidyPhone } from '../../server/venues/import/tidy/phone';

test.each([
  ['＋81 3-1234-5678', '03-1234-5678'],
  ['0312345678', '03-1234-5678'],
  ['(03)1234‐5678', '03-1234-5678'],
  ['03-1234-5678;03-8765-4321', '03-1234-5678'],
  ['03-1234-5678 090-0000-0001', '03-1234-5678'],
  ['+81 (0)3 1234 5678', '03-1234-5678'],
  ['0081312345678', '03-1234-5678'],
  ['312345678', '03-1234-5678'],
  ['０３ー１２３４ー５６７８ 内線12', '03-1234-5678'],
  ['+7 900 0000001', '+7 900 000 00 01'],
  ['234-5678', ''],
  ['000-0000-0000', ''],
  ['なし', ''],
])('the phone %s becomes "%s"', (written, dialled) => {
  expect(tidyPhone(written)).toBe(dialled);
});

test.each([
  ['ｃａｆｅ　　Ｍｏｏｎ ', 'cafe Moon'],
  ['（株）ﾊﾞｰ月', 'バー月'],
  ['コ−ヒ− ハ゛ー', 'コーヒー バー'],
  ['＊＊＊', ''],
])('the name %s becomes "%s"', (written, name) => {
  expect(tidyName(written)).toBe(name);
});

test.each([
  ['ｻｶﾊﾞ　ﾂｷ', 'サカバ ツキ'],
  ['サカバツキ２ゴウ店', 'サカバツキゴウ'],
  ['バ-・ツキ！', 'バー・ツキ'],
  ['ごうどうがいしゃ つき', 'つき'],
  ['鳥の巣', ''],
  ['777', ''],
])('the reading %s becomes "%s"', (written, reading) => {
  expect(tidyReading(written)).toBe(reading);
});

test.each([
  ['東京都見本区月見ヶ丘二丁目２３番４号 5F', '見本区月見ケ丘2-23-4', '見本区'],
  ['〒100-0000 見本区月見ケ丘２−２３−４月ビル', '見本区月見ケ丘2-23-4', '見本区'],
  ['北海道見本市中央区南十二条西5丁目1番地', '見本市中央区南12条西5-1', '見本市'],
  ['三重県四日市市大字見本12番地の3', '四日市市見本12-3', '四日市市'],
  ['東京都見本市東京都見本市本町1-2', '見本市本町1-2', '見本市'],
  ['東京都見本区見本区月見1-2', '見本区月見1-2', '見本区'],
  ['千葉県市川市見本公園内', '', '市川市'],
  ['長野県見本郡月見町8', '見本郡月見町8', '見本郡月見町'],
])('%s is the plot "%s" in %s', (written, plot, municipality) => {
  const address = tidyAddress(written);
  expect([plotOf(address), municipalityOf(address)]).toEqual([plot, municipality]);
});

describe('what kind of place it is', () => {
  const NOT_A_VENUE = 'not a place to eat or drink';
  test.each([
    ['飲食店営業', 'ハンバーガー', '月', 'restaurant'],
    ['飲食店営業', 'ジュースバー', '月', 'restaurant'],
    ['飲食店営業', '', 'ジュースバー 月', 'restaurant'],
    ['飲食店営業', '', 'クローバー', 'restaurant'],
    ['飲食店営業', '', 'BARBECUE 月', 'restaurant'],
    ['飲食店営業', '', '居酒屋 月', 'izakaya'],
    ['飲食店営業', '', 'スナック月', 'bar'],
    ['飲食店営業', 'ワインバー', '月', 'bar'],
    ['飲食店営業(バー・キャバレー)', '', '月', 'bar'],
    ['飲食店営業', '居酒屋・焼肉', '月', 'izakaya'],
    ['飲食店営業', '居酒屋・焼肉', '焼肉 月', 'restaurant'],
    ['飲食店営業', '居酒屋、弁当の販売', '月', 'izakaya'],
    ['飲食店営業', 'ろ店営業(定置屋台)', '月', 'restaurant'],
    ['飲食店営業', '一般食堂、仕出し屋', '月', 'restaurant'],
    ['飲食店営業', 'かき小屋 テイクアウトなし', '月', 'restaurant'],
    ['飲食店営業', 'そうざい屋', '居酒屋 月', 'izakaya'],
    ['飲食店営業', '居酒屋(スーパー内)', '月', 'izakaya'],
    ['飲食店営業', 'テイクアウト及びイートイン', '月', 'restaurant'],
    ['飲食店営業', '弁当屋(イートインあり)', '月', 'restaurant'],
    ['飲食店営業', '飲み屋', 'やきとり 月', 'izakaya'],
    ['飲食店営業', '焼鳥屋', '月', 'izakaya'],
    ['飲食店営業', '', '酒房 月', 'izakaya'],
    ['飲食店営業', 'バー、イベント', '月', 'bar'],
    ['飲食店営業', 'スタンド テイクアウトなし', '月', 'bar'],
    ['飲食店営業', 'ジューススタンド', '月', 'restaurant'],
    ['飲食店営業', '', 'カントリーパブ 月', 'bar'],
    ['飲食店営業', '', 'フレンチバル 月', 'bar'],
    ['飲食店営業', '', 'ムーンリバー', 'restaurant'],
    ['飲食店営業', '', '月のカーニバル', 'restaurant'],
    ['飲食店営業', '', '月うどん イトーヨーカドー見本店', 'restaurant'],
    ['飲食店営業(自動車以外)', '', '月', 'restaurant'],
    ['焼肉屋', '', '月', 'restaurant'],
    ['飲食店営業', '焼鳥テイクアウト', '月', NOT_A_VENUE],
    ['飲食店営業', '飲食店(テイクアウトのみ)', '月', NOT_A_VENUE],
    ['飲食店営業', '', 'イオン見本店 焼鳥室', NOT_A_VENUE],
    ['飲食店営業', '', '介護老人保健施設 月', NOT_A_VENUE],
    ['飲食店営業', '葬儀場', '月会館', NOT_A_VENUE],
    ['飲食店営業', '季節営業', '月', 'no fixed premises'],
    ['飲食店営業', '', '月 キッチンカー', 'no fixed premises'],
    ['喫茶店営業', '', '月', 'cafe'],
    ['喫茶店営業', '自販', '月', NOT_A_VENUE],
    ['コーヒー製造・加工業', '', '月珈琲', NOT_A_VENUE],
    ['百貨店、総合スーパー', '', '月', NOT_A_VENUE],
    ['飲食店営業', 'スーパーマーケット', '月', NOT_A_VENUE],
    ['飲食店営業', '', 'ローソン 見本店', NOT_A_VENUE],
    ['飲食店営業(集団給食)', '', '月', NOT_A_VENUE],
    ['飲食店営業', '露店:仮設', 'BAR 月', 'no fixed premises'],
    ['飲食店営業', '車', '月', 'no fixed premises'],
  ])('%s, 業態 "%s", named %s: %s', (trade, style, name, verdict) => {
    expect(Object.values(classifyLicence({ trade, style, name, address: '' }))).toEqual([verdict]);
  });

  test.each([
    ['見本県見本市見本県内', 'no fixed premises'],
    ['見本市保健所管内', 'no fixed premises'],
    ['見本市(主たる営業地)', 'no fixed premises'],
    ['見本市内町1-2', 'restaurant'],
    ['見本市本町1-2 朝市内', 'restaurant'],
  ])('a kitchen at %s: %s', (address, verdict) => {
    const business = { trade: '飲食店営業', style: '', name: '月', address };
    expect(Object.values(classifyLicence(business))).toEqual([verdict]);
  });

  test.each([
    ['pub', '月', 'izakaya'],
    ['pub', 'スナック 月', 'bar'],
    ['restaurant', '居酒屋 月', 'izakaya'],
    ['fast_food', '月バーガー', 'restaurant'],
    ['public_bath', '月の湯', undefined],
    ['constructor', '月', undefined],
  ])('amenity=%s named %s: %s', (amenity, name, category) => {
    expect(classifyOsm(amenity, '', name)).toBe(category);
  });
});
