// The words by which `category.ts` tells what a business is.

/** Matches any of the patterns, which white space separates. */
function anyOf(patterns: string, flags = 'i'): RegExp {
  return new RegExp(patterns.trim().split(/\s+/).join('|'), flags);
}

export const IZAKAYA =
  anyOf(`居酒 いざか[や屋家] イザカヤ izakaya 酒[場処房肴菜庵亭] [呑飲の]み?(?:処|どころ) 立ち?[飲呑] 角打
  鳥貴族 魚民 白木屋 ^笑笑 ^和民 ミライザカ つぼ八 養老乃瀧 ^庄や 磯丸水産 八剣伝 串カツ田中 や台ずし くいもの屋`);
/** An izakaya's fare, but also a takeaway counter's. */
export const IZAKAYA_FARE = anyOf('(?:焼き?|やき)(?:とり|鳥|とん) もつ焼 串焼 炉端 ろばた 小料理');

export const SOBER_BAR = new RegExp(
  '(?:ジュース|ドリンク|サラダ|スムージー|スープ|アイス|ティー|コーヒー|エスプレッソ|フルーツ|ミルク|' +
    'チョコ(?:レート)?|プロテイン|スイーツ|デザート|ヌードル|クリーム|ジェラート|タピオカ|' +
    'juice|drink|salad|smoothie|soup|tea|coffee|espresso|noodle|ramen|sushi)[ ・]?(?:バー|bar)',
  'gi',
);
// バー and バル count only at the end of a word, and not of a loanword such as クローバー or カーニバル.
export const BAR = anyOf(`(?<![a-z])(?:bar|pub|snack|taproom)(?![a-z])
  (?<![ロサハオビバクウ]ー|フレー|フィー|シル|[リレラカエネイ]|[テデメナベ]ン)バー(?![ァ-ヶー])
  (?<![ィニースイ])バル(?![ァ-ヶー]) (?:パブ|[ンェ]バール)(?![ァ-ヶー]) (?<![ァ-ヶー])(?:バー|パブ)(?:レストラン|ラウンジ)
  スナック(?!プラザ|コーナー|菓子) すなっく キャバレー キャバクラ ビ[アヤ](?:ホール|ガーデン)
  (?:ナイト|ホスト)クラブ (?:ナイト|カラオケ)ラウンジ`);
/** Words that mean a bar as a kind of business, though not always in a name. */
export const BAR_TRADE = anyOf(
  '[飲呑]み?屋 (?<![ァ-ヶー童])(?:ラウンジ|クラブ(?!ハ)|(?:カラオケ)?スタンド(?![ァ-ヶー])) 社交飲食 クラフトビール',
);
export const BAR_NAME = /^(?:club|lounge)\b|^(?:クラブ(?!ハ)|ラウンジ|メンバーズ)/i;

export const CAFE = anyOf('喫茶 カフェ caf[eé] caff[eè] coffee 珈琲 コーヒー 茶房 甘味');
export const GRILL = anyOf('焼き?肉 ホルモン');
export const DINING = anyOf(`飲食 レストラン 食堂 料理 そば うどん [すず]し 寿司 ラーメン 焼き?肉
  お好み?焼 中華`);
/** In a list of what a business does, an item that means guests sit down. */
export const SEATED =
  anyOf(`イートイン 店内 レストラン 食堂 料理[店屋] 飲食(?!店?営?業) うどん ラーメン
  焼き?肉 お好み?焼`);

export const ROVING =
  anyOf(`自動車(?!以外) (?:^|[\\s(])車(?:$|[\\s)両]) キッチンカー 移動 仮設 臨時 短期 催事 行商 引車
  pop\\s?up ポップアップ (?:露店|ろ店|露天(?!風呂))(?!.*定置) 特殊形態`);
/** A stall's words, which a bar may also use of itself. */
export const OCCASIONAL = anyOf('イベント(?!スペース|時) 季節的?営業 期間限定');
export const ROVING_NAME = anyOf('キッチンカー 移動販売 \\d号車');
/** An address such as 市内一円: anywhere in the city. */
export const ROVING_ADDRESS = anyOf('一円 ^\\D*[都道府県市区管]内(?:$|全域|及び) 主たる営業地');

const CANTEEN = '給食 (?:社員|従業員|職員|学生|[校社]内|事[業務][所場]|工場|寮)\\s?食堂';
export const NOT_FOR_GUESTS =
  anyOf(`自動販売 自販 ${CANTEEN} まかない 保育 老人 高齢者 介護 葬[儀祭] (?:社員|学生)寮 日配
  コンビニ スーパー(?!銭湯) 百貨店 ドラッ[グク] セントラルキッチン 厨房 ラブホ`);
export const COUNTER_SALES =
  anyOf(`販売 小売 売店 直売 物販 market 製造 弁当 仕出 そう[ざ菜] [惣総]菜 おかず 調理パン
  菓子店 (?:精肉|鮮魚|食料品)店 テイクアウト 持ち?帰 デリバリー 配達 宅配`);
/** テイクアウトあり and テイクアウトなし are both said by places with seats. */
export const TAKEAWAY_REMARK =
  /(?:テイクアウト|持ち?帰り?|デリバリー)[もを]?(?:あり|なし|[有無可含])/g;

/** Shops and institutions that hold a restaurant's licence for their kitchen, known by name. */
export const NOT_A_VENUE_NAME =
  anyOf(`セブン.?イレブン ファミリーマート ローソン ミニストップ デイリーヤマザキ セイコーマート ^ポプラ.+店
  newdays ニューデイズ キヨスク bellmart lawson familymart 7-eleven
  スーパーマーケット ^スーパー(?!ホテル|銭湯|ドライ) 業務スーパー まいばすけっと 成城石井 ドラッグ
  ^(?:マックスバリュ|イトーヨーカ|イオン(?!モール)|ザ・ビッグ|マルナカ|マルキョウ|マルエツ|西友|コープ|ヤオコー)
  ^(?:平和堂|ゆめマート|フレスタ|ハローズ|ハローデイ|マミーマート|ベルクス|アルビス|ラ・ムー) 生活協同組合
  ほっともっと ほっかほっか亭 自動販売機 自販機 ${CANTEEN} 日清医療食品 メフォス 魚国総本社
  保育[園所] 幼稚園 こども園 老人(?:ホーム|保健) 介護 ケアハウス (?:グループ|ナーシング|シニア)ホーム デイサービス
  (?:福祉|医療|学校)法人 斎場 典礼 (?:事業所|加工[場所]|病院|学校|[^茶菓]寮)$`);
