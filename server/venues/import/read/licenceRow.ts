import type { Position } from '../../../../domain/geo';
import { isReading } from '../../../../domain/kana';
import { joinAddress, municipalityOf, prefectureOf, withBuilding } from '../tidy/address';
import { classifyLicence, storeSignOf } from '../tidy/category';
import { isMarkedClosed, tidyName, tidyReading, tidyText } from '../tidy/names';
import { tidyPhone } from '../tidy/phone';
import type { Entry, Publisher } from './entry';
import type { Column, Columns } from './licenceColumns';

type Cell = (column: Column) => string;

/** How the ministry's system begins each 行番号. */
const MINISTRY_ROW = /^fbiz/i;

const MISPLACED = 'kept without a position, as 緯度 and 経度 are not degrees in Japan';
const UNCLASSIFIED = 'taken for places to eat or drink, with no 業種 or 業態 to go by';
const UNADDRESSED =
  "kept without an address, as no column is clearly the venue's. If one is, head it 施設所在地";

const isInJapan = ({ lat, lng }: Position): boolean =>
  lat > 20 && lat < 46 && lng > 122 && lng < 154;

/** Japan's latitudes and longitudes don't overlap, so swapped columns can be put right. */
function positionIn(cell: Cell): Position | undefined {
  const degrees = (column: Column): number =>
    Math.round(Number(cell(column).replace(',', '.')) * 1e7) / 1e7;
  const [lat, lng] = [degrees('lat'), degrees('lng')];
  return [
    { lat, lng },
    { lat: lng, lng: lat },
  ].find(isInJapan);
}

/** A city's own list often leaves the city, or the ward too, out of its addresses. */
function missingCity(cell: Cell, address: string): string[] {
  if (prefectureOf(address) || /[市郡]/.test(municipalityOf(address))) return [];
  const city = cell('addressCity') || cell('publisher');
  const ward = cell('addressWard');
  return [city, ward].filter((part) => /[市区町村]$/.test(part) && !address.startsWith(part));
}

function addressIn(cell: Cell): string {
  const whole = cell('address');
  const town = whole
    ? [...missingCity(cell, whole), whole]
    : [cell('addressPrefecture'), cell('addressCity'), cell('addressWard'), cell('addressTown')];
  const number = cell('addressNumber');
  const isNumbered = /\d(?!\d|丁目|条)/.test(whole);
  return withBuilding(joinAddress([...town, isNumbered ? '' : number]), cell('building'));
}

function publisherIn(cell: Cell, address: string): Publisher {
  if (MINISTRY_ROW.test(cell('rowNumber'))) return 'ministry';
  return {
    prefecture: cell('publisherPrefecture') || prefectureOf(address),
    municipality: cell('publisher') || municipalityOf(address),
  };
}

export function licenceEntry(cells: readonly string[], columns: Columns, line: number): Entry {
  const all = (column: Column): string[] => columns[column].map((index) => cells[index] ?? '');
  const raw: Cell = (column) => all(column).find((text) => text.trim()) ?? '';
  const cell: Cell = (column) => tidyText(raw(column));

  const name = tidyName(`${cell('name')} ${cell('branch')}`);
  const address = addressIn(cell);
  const position = positionIn(cell);
  const business = { trade: cell('trade'), style: tidyText(all('style').join(' ')), name, address };
  const verdict = classifyLicence(business);
  if ('skipped' in verdict) {
    const sign = storeSignOf(business);
    return {
      ...verdict,
      store: sign && { sign, premises: { name, address, phone: '', ...position } },
    };
  }
  if (
    /[1-9]/.test(cell('closedOn')) ||
    /廃業|廃止|閉店|失効|取消/.test(cell('status')) ||
    isMarkedClosed(name)
  ) {
    return { skipped: 'closed' };
  }
  if (!name) return { skipped: 'unnamed' };

  const warning = [
    !position && (cell('lat') || cell('lng')) && MISPLACED,
    columns.address.length + columns.addressTown.length === 0 && UNADDRESSED,
    !business.trade && !business.style && UNCLASSIFIED,
  ].find(Boolean);
  return {
    publisher: publisherIn(cell, address),
    listing: {
      kind: 'licence',
      name,
      aliases: [],
      reading: tidyReading(raw('reading')) || (isReading(name) ? name : ''),
      address,
      phone: tidyPhone(raw('phone')),
      ...position,
      category: verdict.category,
    },
    ...(warning && { warning: { text: warning, line } }),
  };
}
