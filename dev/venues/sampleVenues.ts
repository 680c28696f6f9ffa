import type { Venue, VenueCategory, VenueCredit } from '../../domain/wire/venue';
import { SHINJUKU } from '../samples/shinjuku';

// Sample data: every venue here is invented, and no 03-0000 number is in service.

type Sample = [
  name: string,
  reading: string,
  category: VenueCategory,
  street: string,
  phone: string,
  metresFromShinjuku?: [north: number, east: number],
];

// prettier-ignore
const SAMPLES: Sample[] = [
  ['居酒屋 ほろよい提灯', 'いざかやほろよいちょうちん', 'izakaya', '新宿3-41-2', '03-0000-0101', [20, 25]],
  ['Bar 月あかり', 'ばーつきあかり', 'bar', '新宿3-41-7 宵待ビル B1F', '03-0000-0102', [-45, 40]],
  ['立ち飲み こだぬき', 'たちのみこだぬき', 'izakaya', '新宿3-42-1', '03-0000-0103', [70, -50]],
  ['Craft Beer Hop Step', 'くらふとびあほっぷすてっぷ', 'bar', '新宿3-43-5 2F', '03-0000-0104', [-30, -115]],
  ['やきとり 火の鳥居 三丁目店', 'やきとりひのとりいさんちょうめてん', 'izakaya', '新宿3-44-9', '03-0000-0105', [130, 60]],
  ['スナック 夜更かし', 'すなっくよふかし', 'bar', '新宿3-45-3 3F', '', [160, -85]],
  ['大衆酒場 まんまる', 'たいしゅうさかばまんまる', 'izakaya', '新宿3-46-8', '03-0000-0107', [-190, 105]],
  ['Wine Stand Nocturne', '', 'bar', '', '', [95, 235]],
  ['日本酒バー しずく堂', 'にほんしゅばーしずくどう', 'bar', '新宿2-31-4', '03-0000-0109', [-70, 300]],
  ['The Sleepy Badger', 'ざすりーぴーばじゃー', 'bar', '歌舞伎町1-41-6', '03-0000-0110', [330, -120]],
  ['炉端と地酒と季節のおばんざい 北の番屋 はなれ 新宿三丁目本店', 'ろばたとじざけときせつのおばんざいきたのばんや', 'izakaya', '新宿5-31-12 灯台ビルディング 7F', '03-0000-0111', [360, 190]],
  ['もつ焼き けむり横丁', 'もつやきけむりよこちょう', 'izakaya', '新宿4-21-3', '03-0000-0112', [-440, -150]],
  ['らーめん 〆の一杯', 'らーめんしめのいっぱい', 'restaurant', '新宿3-41-1', '03-0000-0113', [5, -10]],
  ['喫茶 ひとやすみ', 'きっさひとやすみ', 'cafe', '新宿3-42-6', '03-0000-0114', [-80, 15]],
  ['鮨 波まかせ', 'すしなみまかせ', 'restaurant', '新宿3-44-2', '03-0000-0115', [110, 120]],
  ['Trattoria Lanterna Rossa', 'とらっとりあらんてるなろっさ', 'restaurant', '新宿3-47-4', '', [-150, -200]],
  ['Coffee 始発待ち', 'こーひーしはつまち', 'cafe', '新宿3-48-1', '03-0000-0117', [40, -390]],
  // Beyond Here now's reach, so found by name alone.
  ['やきとり 火の鳥居 西口店', 'やきとりひのとりいにしぐちてん', 'izakaya', '西新宿1-41-5', '03-0000-0118', [60, -780]],
  ['Bar 石畳', 'ばーいしだたみ', 'bar', '神楽坂3-41-2', '03-0000-0119', [1200, 3200]],
  // With no position, as in a city's licence list.
  ['小料理 かくれ里', 'こりょうりかくれざと', 'izakaya', '荒木町41-3', '03-0000-0120'],
  ['酒場 まよい猫', 'さかばまよいねこ', 'izakaya', '高田馬場2-41-8', ''],
];

const METRES_PER_DEGREE = { lat: 111_195, lng: 90_310 };

const degreesAt = (axis: 'lat' | 'lng', metres: number): number =>
  Number((SHINJUKU[axis] + metres / METRES_PER_DEGREE[axis]).toFixed(6));

export const SAMPLE_VENUES: readonly Venue[] = SAMPLES.map(
  ([name, reading, category, street, phone, offset], index) => ({
    name,
    reading,
    address: street && `東京都新宿区${street}`,
    phone,
    ...(offset && { lat: degreesAt('lat', offset[0]), lng: degreesAt('lng', offset[1]) }),
    placeId: `5a3b1e00-0000-4000-8000-${String(index + 1).padStart(12, '0')}`,
    category,
  }),
);

export const SAMPLE_CREDIT: VenueCredit = { text: 'Invented sample venues', licence: 'CC0 1.0' };
