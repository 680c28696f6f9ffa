/** What a publisher or a browser changes in a file's name from one edition to the next. */
const EDITION_MARKS = new RegExp(
  '(?<![a-z])(?:[rhvq]|ver|rev|new|newer|old|older|latest|copy|updated?|edition|' +
    'jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?![a-z])|' +
    '令和|平成|現在|時点|最新版?|更新版?|の?コピー|(?:\\d+|元)(?:年度?|月|日)末?|[^\\p{L}]',
  'gu',
);
const EXTENSION = /\.[a-z]+$/;
/** The ministry's 13113_food_business_all.csv is not the ward's own 131130_food_business_all.csv. */
const AUTHORITY_CODE = /^\d{5}(?=_)/;

function stemOf(fileName: string): string {
  const name = fileName.normalize('NFKC').toLowerCase();
  const [code = ''] = AUTHORITY_CODE.exec(name) ?? [];
  return code + name.replace(EXTENSION, '').replace(EDITION_MARKS, '');
}

export interface FileSummary {
  fileName: string;
  path: string;
  venues: number;
}

/**
 * Whether `incoming` could be a newer edition of `held`, given how many venues they share. A name
 * alone never says so, since any city's file may be called export.geojson; nor do the venues alone,
 * since two extracts may overlap.
 */
export function couldBeEdition(held: FileSummary, incoming: FileSummary, shared: number): boolean {
  const ofSmaller = shared / Math.min(held.venues, incoming.venues);
  // A file that was overwritten may have shrunk to anything.
  if (held.path === incoming.path) return ofSmaller >= 1 / 3;
  // Beside its older edition it may not shrink to a month's worth of renewals.
  return (
    stemOf(held.fileName) === stemOf(incoming.fileName) &&
    ofSmaller >= 1 / 2 &&
    shared >= held.venues / 4
  );
}

/**
 * Distinguishes a newer edition from a smaller or overlapping extract. `uncoveredCount` is the
 * number of `held` venues whose whole area or category is absent from `incoming`.
 */
export function hasSameCoverage(
  held: FileSummary,
  incoming: FileSummary,
  sharedCount: number,
  uncoveredCount: number,
): boolean {
  const droppedCount = held.venues - sharedCount;
  const isOverwrittenBySubset =
    held.path === incoming.path &&
    sharedCount >= incoming.venues * 0.9 &&
    uncoveredCount < droppedCount / 2;
  return isOverwrittenBySubset || uncoveredCount <= held.venues * 0.05;
}
