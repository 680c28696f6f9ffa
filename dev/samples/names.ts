import { toKatakana, toRomaji } from 'wanakana';
import type { Dice } from './dice';

export interface Name {
  name: string;
  reading: string;
}

/** Entries are `written:reading`, or just kana. */
function names(list: string): Name[] {
  return list
    .trim()
    .split(/\s+/)
    .map((entry) => {
      const [name = '', reading = name] = entry.split(':');
      return { name, reading };
    });
}

const FAMILY = names(`
  佐藤:さとう 鈴木:すずき 高橋:たかはし 田中:たなか 伊藤:いとう 渡辺:わたなべ 小林:こばやし 加藤:かとう
  佐々木:ささき 井上:いのうえ 木村:きむら 林:はやし 清水:しみず 阿部:あべ 長谷川:はせがわ 後藤:ごとう
  近藤:こんどう 遠藤:えんどう 斎藤:さいとう 三浦:みうら 金子:かねこ 和田:わだ 工藤:くどう 千葉:ちば
  服部:はっとり 五十嵐:いがらし 比嘉:ひが 堂本:どうもと 別府:べっぷ 瀬戸:せと 園部:そのべ 辻:つじ`);
const FAMILY_HEADS = names(`
  青:あお 赤:あか 秋:あき 浅:あさ 荒:あら 池:いけ 石:いし 今:いま 岩:いわ 上:うえ 内:うち 梅:うめ 江:え
  大:おお 岡:おか 奥:おく 片:かた 亀:かめ 北:きた 熊:くま 栗:くり 黒:くろ 小:こ 坂:さか 笹:ささ 篠:しの
  柴:しば 白:しら 杉:すぎ 関:せき 高:たか 滝:たき 竹:たけ 塚:つか 鶴:つる 寺:てら 富:とみ 豊:とよ 中:なか
  永:なが 西:にし 沼:ぬま 根:ね 萩:はぎ 花:はな 浜:はま 早:はや 平:ひら 広:ひろ 福:ふく 藤:ふじ 古:ふる
  星:ほし 堀:ほり 前:まえ 松:まつ 丸:まる 水:みず 宮:みや 室:むろ 森:もり 安:やす 柳:やなぎ 湯:ゆ 横:よこ
  吉:よし 米:よね 若:わか 脇:わき`);
const FAMILY_TAILS = names(`
  井:い 川:かわ 木:き 口:ぐち 崎:さき 沢:さわ 下:した 島:しま 瀬:せ 谷:たに 野:の 橋:はし 原:はら
  村:むら 本:もと 山:やま 尾:お 倉:くら`);
const GIVEN = names(`
  葵:あおい 明:あきら 彩:あや 杏:あん 勇:いさむ 樹:いつき 詩:うた 恵美:えみ 修:おさむ 香織:かおり 岳:がく
  和也:かずや 京子:きょうこ 銀次:ぎんじ 久美:くみ 健:けん 源:げん 浩二:こうじ 吾郎:ごろう 咲:さき 聡:さとし
  真司:しんじ 翔太:しょうた 純:じゅん 進:すすむ 誠一:せいいち 壮太:そうた 大輔:だいすけ 拓海:たくみ
  千春:ちはる 翼:つばさ 哲也:てつや 智子:ともこ 直樹:なおき 奈々:なな 仁菜:にな 望:のぞみ 隼人:はやと
  遥:はるか 光:ひかる 文香:ふみか 平太:へいた 穂香:ほのか 誠:まこと 麻衣:まい 美咲:みさき 睦美:むつみ
  恵:めぐみ 桃子:ももこ 康夫:やすお 裕子:ゆうこ 悠真:ゆうま 陽介:ようすけ 蘭:らん 里奈:りな 亮:りょう
  瑠美:るみ 玲子:れいこ 蓮:れん 六郎:ろくろう 若菜:わかな 航:わたる`);
const TITLES = names('さん さん さん さん ちゃん くん 先生:せんせい 社長:しゃちょう 先輩:せんぱい');
const FROM_ABROAD = names(`
  ジョージ エマ ヴィッキー パブロ ミンジュン ソフィー ルカ ピエール Bob: Alex: Maya: Tom: Nina: Raj:`);

const SHOP_KINDS = names(`
  酒場:さかば 居酒屋:いざかや Bar:ばー 立ち飲み:たちのみ やきとん 焼鳥:やきとり スナック おでん
  小料理:こりょうり 角打ち:かくうち ビストロ 炉端:ろばた 串かつ:くしかつ ワイン食堂:わいんしょくどう`);
const SHOP_WORDS = names(`
  あかり 一休:いっきゅう 卯月:うづき えびす 朧:おぼろ 楓:かえで 銀河:ぎんが 黒猫:くろねこ 琥珀:こはく
  小町:こまち 五十鈴:いすず 時雨:しぐれ 雀:すずめ 千鳥:ちどり だるま 椿:つばき 灯台:とうだい 止まり木:とまりぎ
  凪:なぎ 猫又:ねこまた のんき 八兵衛:はちべえ ひょうたん 梟:ふくろう 弁天:べんてん 蛍:ほたる 満月:まんげつ
  みなと 麦:むぎ 夕凪:ゆうなぎ 寄り道:よりみち 路地裏:ろじうら わらじ Amber:あんばー Nocturne:のくたーん`);

function join(first: Name, second: Name, gap = ''): Name {
  return { name: first.name + gap + second.name, reading: first.reading + second.reading };
}

function familyName(dice: Dice): Name {
  return dice.chance(0.25)
    ? dice.pick(FAMILY)
    : join(dice.pick(FAMILY_HEADS), dice.pick(FAMILY_TAILS));
}

/** The ways that a name gets noted at a bar, the commonest first. */
const NICKNAME_FORMS: ((dice: Dice) => Name)[] = [
  (dice) => join(familyName(dice), dice.pick(TITLES)),
  (dice) => join(familyName(dice), dice.pick(GIVEN)),
  (dice) => join(dice.pick(GIVEN), dice.favourite(TITLES)),
  familyName,
  (dice) => ({ name: toKatakana(dice.pick(GIVEN).reading), reading: '' }),
  (dice) => dice.pick(FROM_ABROAD),
  (dice) => ({ name: toRomaji(dice.pick(GIVEN).reading).toUpperCase(), reading: '' }),
];

export function personName(dice: Dice): Name {
  return dice.favourite(NICKNAME_FORMS)(dice);
}

export function shopName(dice: Dice): Name {
  return join(dice.pick(SHOP_KINDS), dice.pick(SHOP_WORDS), ' ');
}
