import type { VenueCategory } from '../../../../domain/wire/venue';
import type { SkipReason } from '../listing';

/** Matches any of the patterns, which white space separates. */
function anyOf(patterns: string): RegExp {
  return new RegExp(patterns.trim().split(/\s+/).join('|'), 'i');
}

const IZAKAYA = anyOf(`居酒[屋家] いざか[や屋家] イザカヤ izakaya 酒場 酒処 [呑飲の]み?(?:処|どころ)
  立ち?[飲呑] 角打 (?:焼き?|やき)(?:とり|鳥|とん) もつ焼 串焼 炉端 ろばた 小料理
  ^(?:鳥貴族|魚民|白木屋|笑笑|和民|ミライザカ|つぼ八|養老乃瀧|庄や|磯丸水産|八剣伝|串カツ田中)`);
const SOBER_BAR = new RegExp(
  `(?:ジュース|ドリンク|サラダ|スムージー|スープ|アイス|ティー|コーヒー|エスプレッソ|フルーツ|` +
    `チョコレート|プロテイン|スイーツ|デザート|ヌードル|juice|drink|salad|smoothie|soup|tea|` +
    `coffee|espresso|noodle|ramen|sushi)[ ・]?(?:バー|bar)`,
  'gi',
);
// バー, バル and パブ count only as words, which ハンバーガー, クローバー and カーニバル are not.
const BAR =
  anyOf(`(?<![a-z])(?:bar|pub|snack|taproom)(?![a-z]) スナック(?!プラザ|コーナー) すなっく キャバレー キャバクラ
  (?<![ァ-ヶー])(?:バー|バル|パブ)(?![ァ-ヶー]) ンバル(?![ァ-ヶー]) ビ[アヤ](?:ホール|ガーデン) ナイトクラブ
  (?:ワイン|ショット|ダイニング|カフェ|ビア|ビール|カクテル|スポーツ|ダーツ|カラオケ|ガールズ)(?:バー|バル|パブ)(?![ァ-ヶー])
  (?:レストラン|スタンド|スタンディング|ジャズ|ミュージック|シーシャ|ウイスキー|スペイン|イタリアン|アイリッシュ)(?:バー|バル|パブ)(?![ァ-ヶー])`);
/** Words that mean a bar as a kind of business, though not always in a name. */
const BAR_TRADE =
  anyOf(`(?<!レ|フレー|メン|サー)バー(?![ァ-ヶー]) (?:バル|パブ)(?![ァ-ヶー]) [飲呑]み?屋
  (?<![ァ-ヶー])(?:ラウンジ|クラブ) 社交飲食 クラフトビール`);
const NIGHT_SPOT = /^(?:club|lounge)\b|^(?:クラブ(?!ハ)|ラウンジ|メンバーズ)/i;
const CAFE = anyOf('喫茶 カフェ caf[eé] caff[eè] coffee 珈琲 コーヒー 茶房 甘味');
const GRILL = anyOf('焼き?肉 ホルモン');
const DINING = anyOf('飲食 レストラン 食堂 料理 そば うどん [すず]し 寿司 ラーメン');
const SEATED = anyOf('イートイン 店内 レストラン [、・].*飲食');

const ROVING =
  anyOf(`自動車 (?:^|[\\s(])車(?:$|[\\s)両]) キッチンカー 移動 仮設 臨時 短期 催事 行商 引車
  イベント(?!スペース) pop\\s?up ポップアップ (?:露店|ろ店)(?!.*定置)`);
/** An address such as 市内一円: anywhere in the city. */
const ROVING_ADDRESS = /一円|[都道府県市区]内全域/;
const NOT_FOR_GUESTS =
  anyOf(`自動販売 自販 給食 (?:社員|従業員|職員|学生)食堂 まかない 保育 老人 日配
  コンビニ スーパー 百貨店 ドラッグ セントラルキッチン 厨房 ラブホ`);
const COUNTER_SALES =
  anyOf(`販売 小売 売店 物販 market 製造 弁当 仕出 そう[ざ菜] [惣総]菜 おかず 調理パン
  菓子店 テイクアウト 持ち?帰 デリバリー 配達`);
/** Shops and institutions that hold a restaurant's licence for their kitchen, known by name. */
const NOT_A_VENUE_NAME =
  anyOf(`セブン.?イレブン ファミリーマート ローソン ミニストップ デイリーヤマザキ
  セイコーマート ^ポプラ.+店 newdays lawson familymart 7-eleven スーパーマーケット ^スーパー(?!ホテル|銭湯|ドライ)
  マックスバリュ イトーヨーカ ^イオン(?!モール) ^マルナカ ^マルキョウ ^マルエツ ^西友 ^コープ 生活協同組合
  業務スーパー まいばすけっと 成城石井 ドラッグ ほっともっと ほっかほっか亭 自動販売機 自販機 給食
  (?:社員|従業員|職員|学生)食堂 保育[園所] 幼稚園 こども園 老人ホーム デイサービス 福祉法人 医療法人
  (?:事業所|病院|学校|[^茶菓]寮)$`);

const OSM_AMENITIES = new Map<string, VenueCategory>([
  ['bar', 'bar'],
  ['biergarten', 'bar'],
  ['nightclub', 'bar'],
  // Japan's mappers tag an izakaya as a pub.
  ['pub', 'izakaya'],
  ['izakaya', 'izakaya'],
  ['restaurant', 'restaurant'],
  ['fast_food', 'restaurant'],
  ['food_court', 'restaurant'],
  ['cafe', 'cafe'],
  ['ice_cream', 'cafe'],
]);

function drinkingPlaceIn(text: string, alsoBar: RegExp): VenueCategory | undefined {
  if (IZAKAYA.test(text)) return 'izakaya';
  const words = text.replace(SOBER_BAR, ' ');
  return BAR.test(words) || alsoBar.test(words) ? 'bar' : undefined;
}

export function classifyOsm(
  amenity: string,
  cuisine: string,
  name: string,
): VenueCategory | undefined {
  const tagged = amenity
    .split(';')
    .map((value) => OSM_AMENITIES.get(value.trim().toLowerCase()))
    .find(Boolean);
  if (!tagged) return undefined;
  if (/izakaya|居酒屋/i.test(`${cuisine} ${name}`)) return 'izakaya';
  if (tagged === 'bar' || amenity === 'fast_food') return tagged;
  return drinkingPlaceIn(name, NIGHT_SPOT) ?? tagged;
}

export interface LicensedBusiness {
  /** 営業の種類: the licence's legal class. */
  trade: string;
  /** 業態: free text, and often blank. */
  style: string;
  name: string;
  address: string;
}

/** A store's deli counter holds a restaurant's licence. Its other licences give it away. */
export type StoreSign = 'store' | 'meat' | 'fish';

export function storeSignOf({ trade, style }: LicensedBusiness): StoreSign | undefined {
  if (/コンビニ|スーパー/.test(trade + style)) return 'store';
  if (trade.includes('食肉販売')) return 'meat';
  return trade.includes('魚介類販売') ? 'fish' : undefined;
}

export function classifyLicence({
  trade,
  style,
  name,
  address,
}: LicensedBusiness): { category: VenueCategory } | { skipped: SkipReason } {
  const business = `${trade} ${style}`;
  const serves =
    !trade ||
    DINING.test(trade) ||
    (CAFE.test(trade) && !COUNTER_SALES.test(trade)) ||
    drinkingPlaceIn(trade, BAR_TRADE);
  if (!serves || NOT_FOR_GUESTS.test(business)) return { skipped: 'not a place to eat or drink' };
  if (ROVING.test(business) || ROVING_ADDRESS.test(address))
    return { skipped: 'no fixed premises' };

  const byName = drinkingPlaceIn(name, NIGHT_SPOT);
  // Some cities file grills and izakaya under one heading.
  const isGrill = GRILL.test(business) && GRILL.test(name);
  const byBusiness = isGrill ? undefined : drinkingPlaceIn(business, BAR_TRADE);
  if (byBusiness) return { category: byName ?? byBusiness };

  const isCafe = CAFE.test(business) || CAFE.test(name);
  const onlySells = COUNTER_SALES.test(business) && !isCafe && !SEATED.test(style);
  if (onlySells || (!byName && !CAFE.test(name) && NOT_A_VENUE_NAME.test(name))) {
    return { skipped: 'not a place to eat or drink' };
  }
  return { category: byName ?? (isCafe ? 'cafe' : 'restaurant') };
}
