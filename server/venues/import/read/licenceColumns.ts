import { fold } from '../../../../domain/kana';

// Headers are matched whole, after folding, so that the proprietor's name, home address and phone
// (営業者氏名, 申請者住所, 法人電話番号) are never taken for the venue's. Each column lists its
// spellings from the surest down.
const PROPRIETOR = /者|法人|氏名|個人|自宅|本社|本店/;
const PREMISES = '(?:営業施設|営業所|営業|許可施設|施設|店舗|事業所|店)の?';
const TITLE = '(?:名称|屋号|商号)(?:(?:又は|または|若しくは|及び)?(?:名称|屋号|商号))*名?等?';
const KANA = '(?:ふりがな|かな|よみがな|よみ|読み|読み仮名)';
const PLACE = '(?:所在地|住所|場所)';
const SITE = `(?:${PREMISES}${PLACE}?|${PLACE})`;
const PHONE = '(?:電話|tel)(?:番号)?1?';

const SPELLINGS = {
  name: [`${PREMISES}(?:${TITLE}|名)1?`, `(?=.*屋号)${TITLE}1?`, `${TITLE}1?|name`],
  branch: [`(?:${PREMISES})?(?:${TITLE}|名)2|支店名`],
  reading: [
    `${PREMISES}(?:${TITLE}|名)?の?${KANA}1?`,
    `${TITLE}の?${KANA}`,
    `${KANA}|reading|namekana`,
  ],
  trade: [
    '(?:営業所?|許可|営業許可|業態)の?(?:種類|種別|業種)(?:名|(?:もしくは|又は|または).+)?',
    '業種(?:名称?|区分|分類|情報公開名称)?1?',
    '(?:業務|施設)?種別等?|種類|営業の?種目',
  ],
  style: [
    '(?:営業の?|種目(?:又は|または))?(?:業態|形態)(?:名|区分)?',
    '(?:業種|営業)?(?:細分類?|小分類|細目|詳細|種目)名?|(?:詳細|細)業種|category(?:detail)?',
  ],
  address: [
    `${PREMISES}${PLACE}+(?:連結[表標]記|名称|1)?`,
    '所在地(?:連結[表標]記|1)?',
    '住所1?|(?:full)?address',
    '営業所',
  ],
  building: [`${SITE}?(?:方書き?|(?:建物|びる)名?称?等?)`, `(?:${PREMISES})?${PLACE}2`],
  addressPrefecture: [`${SITE}都道府県名?`],
  addressCity: [`${SITE}市区?町村名?`],
  addressWard: [`${SITE}?区名?`],
  addressTown: [`${SITE}?町(?:[字名]|丁目?)`],
  addressNumber: [`${SITE}?番地(?:以下|等)?`],
  phone: [`${PREMISES}${PHONE}`, `${PHONE}|(?:contactpoint)?phone(?:number)?`],
  lat: [`${SITE}?(?:緯度|北緯)|lat|latitude`],
  lng: [`${SITE}?(?:経度|東経)|lng|lon|longitude`],
  closedOn: ['(?:廃業|廃止|閉店)届?出?(?:年月)?日'],
  status: ['(?:営業)?(?:状況|状態)', '(?:申請|処理)区分'],
  publisher: ['地方公共団体名|自治体名', '市区?町村名?'],
  publisherPrefecture: ['都道府県名?'],
  rowNumber: ['行番号'],
};

export type Column = keyof typeof SPELLINGS;
/** A list may have a column twice, as for companies and for individuals. */
export type Columns = Record<Column, number[]>;

/** What a proprietor has too, so that a bare header may be about either. */
const PERSONAL: Column[] = ['address', 'reading', 'building', 'addressNumber', 'phone'];
const SAYS_VENUE = new RegExp(`${PREMISES}|屋号`);

/** A header as it stands, and without its remark in brackets: 緯度(世界測地系). */
function spellingsOf(header: string): string[] {
  const folded = fold(header);
  const [remark = ''] = /\(.*\)|\(.*/s.exec(folded) ?? [];
  const changesMeaning = PROPRIETOR.test(remark) || new RegExp(`${KANA}|英`).test(remark);
  return [folded, changesMeaning ? folded : folded.replace(remark, '')].map((spelling) =>
    spelling.replace(/[^\p{L}\p{N}]/gu, ''),
  );
}

/** A bare 住所, フリガナ or 電話番号 belongs to whoever the columns before it are about. */
function isProprietors(
  cells: readonly string[],
  index: number,
  venues: readonly number[],
): boolean {
  const header = cells[index] ?? '';
  // People have a 住所, so a list's only 所在地 is the venue's.
  const isOnlySite =
    header.includes('所在地') && cells.indexOf(header) === cells.lastIndexOf(header);
  if (isOnlySite || SAYS_VENUE.test(header)) return false;
  const owners = cells.map((cell, at) =>
    venues.includes(at) ? 'venue' : PROPRIETOR.test(cell) && 'proprietor',
  );
  return (owners.slice(0, index).findLast(Boolean) ?? owners.find(Boolean)) === 'proprietor';
}

/** Where each column is, or nothing if `cells` is not a licence list's header. */
export function findColumns(cells: readonly string[]): Columns | undefined {
  const headers = cells.map(spellingsOf);
  const venues: number[] = [];

  function find(column: Column): number[] {
    for (const spelling of SPELLINGS[column]) {
      const pattern = new RegExp(`^(?:${spelling})$`);
      const found = headers
        .flatMap((header, index) => (header.some((text) => pattern.test(text)) ? index : []))
        .filter((index) => !PERSONAL.includes(column) || !isProprietors(cells, index, venues));
      if (column === 'name' || column === 'address') venues.push(...found);
      if (found.length > 0) return found;
    }
    return [];
  }

  const columns = Object.fromEntries(
    (Object.keys(SPELLINGS) as Column[]).map((column) => [column, find(column)]),
  ) as Columns;
  const { name, address, addressTown, lat, trade } = columns;
  return name.length > 0 && [address, addressTown, lat, trade].flat().length > 0
    ? columns
    : undefined;
}
