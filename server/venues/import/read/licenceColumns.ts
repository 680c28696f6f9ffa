import { fold } from '../../../../domain/kana';

// Headers are matched whole, after folding, so that the proprietor's name, home address and phone
// (営業者氏名, 申請者住所, 法人電話番号) are never taken for the venue's. Each column lists its
// spellings from the surest down.
const PREMISES = '(?:営業施設|営業所|営業|許可施設|施設|店舗|事業所|店)の?';
const TITLE = '(?:名称|屋号|商号)(?:(?:又は|または|若しくは|及び)?(?:名称|屋号|商号))*名?等?';
const KANA = '(?:ふりがな|かな|よみがな|よみ|読み|読み仮名)';
const PLACE = '(?:所在地|住所|場所)';
const PHONE = '(?:電話|tel)(?:番号)?1?';

const SPELLINGS = {
  name: [`${PREMISES}(?:${TITLE}|名)1?`, `(?=.*屋号)${TITLE}1?`, `${TITLE}1?|name`],
  branch: [`(?:${PREMISES})?(?:${TITLE}|名)2|支店名`],
  reading: [`${PREMISES}(?:${TITLE}|名)?の?${KANA}1?`, `${TITLE}の?${KANA}`, `${KANA}|reading`],
  trade: [
    '(?:営業|許可|営業許可)の?(?:種類|種別|業種)(?:名|(?:もしくは|又は|または).+)?',
    '業種(?:名称?|区分|分類|情報公開名称)?1?',
    '(?:業務|施設)?種別等?|種類|営業種目',
  ],
  style: [
    '(?:営業の?|種目(?:又は|または))?(?:業態|形態)(?:名|区分)?',
    '(?:業種|営業)?(?:細分類?|小分類|細目|詳細|種目)名?|(?:詳細|細)業種|category',
  ],
  address: [
    `${PREMISES}${PLACE}+(?:連結[表標]記|名称|1)?`,
    '所在地(?:連結[表標]記|1)?',
    '住所1?|address',
  ],
  building: [
    `(?:${PREMISES})?${PLACE}?(?:方書き?|(?:建物|びる)名?称?等?)`,
    `(?:${PREMISES})?${PLACE}2`,
  ],
  addressPrefecture: [`(?:${PREMISES})?${PLACE}都道府県`],
  addressCity: [`(?:${PREMISES})?${PLACE}市区?町村`],
  addressTown: [`(?:${PREMISES})?${PLACE}?町[字名]`],
  addressNumber: [`(?:${PREMISES})?${PLACE}?番地(?:以下|等)?`],
  phone: [`${PREMISES}${PHONE}`, `${PHONE}|phone`],
  lat: [`(?:${PREMISES})?${PLACE}?(?:緯度|北緯)|lat|latitude`],
  lng: [`(?:${PREMISES})?${PLACE}?(?:経度|東経)|lng|lon|longitude`],
  closedOn: ['(?:廃業|廃止|閉店)届?出?(?:年月)?日'],
  status: ['(?:営業)?(?:状況|状態)', '(?:申請|処理)区分'],
  publisher: ['地方公共団体名|自治体名', '市区?町村名?'],
  publisherPrefecture: ['都道府県名?'],
  rowNumber: ['行番号'],
};

export type Column = keyof typeof SPELLINGS;
export type Columns = Partial<Record<Column, number>>;

/** A header as it stands, and without its remark in brackets: 緯度(世界測地系). */
function spellingsOf(header: string): string[] {
  const folded = fold(header);
  const saysWhose = new RegExp(`\\(.*(?:${KANA}|者|法人|英)`).test(folded);
  return [folded, saysWhose ? folded : folded.replace(/\(.*\)/s, '')].map((spelling) =>
    spelling.replace(/[^\p{L}\p{N}]/gu, ''),
  );
}

/** A bare 電話番号 belongs to whoever the columns before it are about. */
function isProprietors(
  cells: readonly string[],
  index: number,
  { name, address }: Columns,
): boolean {
  if (new RegExp(PREMISES).test(cells[index] ?? '')) return false;
  const proprietor = cells.slice(0, index).findLastIndex((header) => /者|法人|氏名/.test(header));
  return (
    proprietor >= 0 && ![name, address].some((venue = -1) => venue > proprietor && venue < index)
  );
}

/** Where each column is, or nothing if `cells` is not a licence list's header. */
export function findColumns(cells: readonly string[]): Columns | undefined {
  const headers = cells.map(spellingsOf);
  const columns: Columns = {};
  for (const [column, spellings] of Object.entries(SPELLINGS) as [Column, string[]][]) {
    for (const spelling of spellings) {
      const pattern = new RegExp(`^(?:${spelling})$`);
      const found = headers.flatMap((header, index) =>
        header.some((text) => pattern.test(text)) ? index : [],
      );
      const own = found.filter(
        (index) => column !== 'phone' || !isProprietors(cells, index, columns),
      );
      // Of two bare 住所, the venue's is the one that follows its name.
      columns[column] ??= own.find((index) => index > (columns.name ?? -1)) ?? own[0];
    }
  }
  const { name, address, addressTown, lat, trade } = columns;
  return name !== undefined && (address ?? addressTown ?? lat ?? trade) !== undefined
    ? columns
    : undefined;
}
