import type { FriendInput, Traits } from '../../domain/fields';

// Sample data for the well-filled test account. Every person and shop here is invented.

export interface Haunt {
  name: string;
  reading: string;
  street: string;
  /** From the Shinjuku position, in 100,000ths of a degree: about a metre each. */
  offset: [north: number, east: number];
  memo: string;
  staff: [name: string, reading: string, role: string, memo: string][];
}

export const HAUNTS = {
  abc: {
    name: '酒場ABC',
    reading: 'さかばえーびーしー',
    street: '新宿3-41-5',
    offset: [15, 12],
    memo: '煮込みは19時までに。現金のみ。\nボトルキープあり（12番）',
    staff: [
      ['源さん', 'げんさん', '大将', '釣りの話をすると長い'],
      ['ミキ', 'みき', 'ホール', '火・金。美大生'],
    ],
  },
  kohaku: {
    name: 'Bar 琥珀亭',
    reading: 'ばーこはくてい',
    street: '新宿3-43-1 B1F',
    offset: [-110, 90],
    memo: '地下なので電波が入らない。二軒目に。',
    staff: [['黒田さん', 'くろださん', 'マスター', 'アイラ好き。無口']],
  },
  tora: {
    name: '立ち飲み とら',
    reading: 'たちのみとら',
    street: '新宿3-48-2',
    offset: [190, -160],
    memo: '阪神が勝った日は一杯目が半額。',
    staff: [['とら子さん', 'とらこさん', '女将', '']],
  },
  kiri: {
    name: 'スナック 霧',
    reading: 'すなっくきり',
    street: '荒木町42-9',
    offset: [-60, 1800],
    memo: '日曜・祝日は休み。',
    staff: [['霧子ママ', 'きりこまま', 'ママ', '十八番は昭和歌謡']],
  },
} satisfies Record<string, Haunt>;

export interface Regular {
  details: Partial<FriendInput> & { nickname: string };
  birthdayInDays?: number;
  /** The address of the account that they exchanged profiles from. */
  email?: string;
  met: [haunt: keyof typeof HAUNTS, daysAgo: number, note?: string][];
}

export const REGULARS: Regular[] = [
  {
    details: {
      nickname: '岳さん',
      reading: 'がく',
      appearance: '丸メガネ、あごひげ',
      drinks: ['ハイボール', 'ウイスキー'],
      hobbies: ['登山', 'ジャズ'],
      keywords: ['建築士', '長野出身'],
      birthday: { month: 2, day: 29 },
      memo: '山小屋の設計をしている。\n次はこちらがおごる番。',
    },
    email: 'gaku@example.com',
    met: [
      ['abc', 3, '来月、槍ヶ岳に行くらしい'],
      ['kohaku', 17, 'レコードを一枚借りた'],
      ['abc', 31],
      ['abc', 52, '娘さんが今年受験'],
      ['abc', 80],
      ['kohaku', 123],
      ['abc', 190, '隣の席で山の話になった'],
    ],
  },
  {
    details: { nickname: 'ガク', appearance: '丸メガネ', drinks: ['ハイボール', '焼酎'] },
    met: [['tora', 240]],
  },
  {
    details: {
      nickname: 'カオリ',
      reading: 'かおり',
      appearance: 'ショートヘア',
      drinks: ['日本酒'],
      hobbies: ['落語', 'サウナ'],
      keywords: ['編集者'],
      memo: '実家は新潟の酒蔵。',
    },
    birthdayInDays: 6,
    met: [
      ['abc', 14, '転職した'],
      ['abc', 31],
      ['abc', 66],
      ['kiri', 101, '今度いっしょに寄席へ行く約束'],
    ],
  },
  {
    details: {
      nickname: '健ちゃん',
      reading: 'けんちゃん',
      appearance: '長身、赤いメガネ',
      drinks: ['芋焼酎'],
      hobbies: ['野球観戦'],
      memo: '筋金入りの阪神ファン。負けた日は野球の話をしないこと。',
    },
    birthdayInDays: 1,
    met: [
      ['tora', 5, '開幕戦のチケットが取れたらしい'],
      ['abc', 21],
      ['tora', 40],
      ['abc', 95],
    ],
  },
  {
    details: {
      nickname: '佐藤先生',
      reading: 'さとうせんせい',
      appearance: '白髪、いつも奥の席',
      drinks: ['熱燗'],
      hobbies: ['将棋', '盆栽'],
      birthday: { month: 11, day: 3, year: 1952 },
      memo: '元は高校の国語の先生。',
    },
    met: [
      ['abc', 35, '詰将棋の宿題をもらった'],
      ['kiri', 101],
    ],
  },
  {
    details: {
      nickname: 'ジョージ',
      reading: 'じょーじ',
      appearance: 'Irish, red beard',
      drinks: ['Guinness', 'ホッピー'],
      hobbies: ['fiddle', 'rugby'],
      keywords: ['Galway'],
      memo: 'Teaches in Koenji. Wants to try every shochu in Kagoshima.',
    },
    email: 'george@example.com',
    met: [
      ['kohaku', 5, 'Playing a session on the 20th'],
      ['kohaku', 44],
    ],
  },
  {
    details: {
      nickname: '大将の甥っ子',
      reading: 'たいしょうのおいっこ',
      appearance: '金髪',
      drinks: ['レモンサワー'],
      memo: '名前を聞きそびれた。',
    },
    met: [['abc', 123]],
  },
  {
    details: { nickname: 'ちはる', appearance: '着物', drinks: ['ワイン'], hobbies: ['三味線'] },
    met: [['kiri', 380, '着付けの先生をしている']],
  },
];

export const OWNER: Partial<Traits> = {
  nickname: 'はる（サンプル）',
  reading: 'はる',
  appearance: '緑のニット帽',
  drinks: ['ビール', '梅酒'],
};

/** Has added the owner, who hasn't answered yet. */
export const NEWCOMER: { email: string; traits: Partial<Traits> } = {
  email: 'misaki@example.com',
  traits: { nickname: 'みっちゃん', appearance: '赤いマフラー、よく笑う', drinks: ['梅酒'] },
};
