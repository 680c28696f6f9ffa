/** What a publisher or a browser changes in a file's name from one edition to the next. */
const EDITION_MARKS = new RegExp(
  '(?<![a-z])(?:[rhvq]|ver|rev|new|newer|old|older|latest|copy|updated?|edition|' +
    'jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?![a-z])|' +
    '令和|平成|現在|時点|最新版?|更新版?|の?コピー|(?:\\d+|元)(?:年度?|月|日)末?|[^\\p{L}]',
  'gu',
);
const EXTENSION = /\.[a-z]+$/;

function stemOf(fileName: string): string {
  return fileName.normalize('NFKC').toLowerCase().replace(EXTENSION, '').replace(EDITION_MARKS, '');
}

export interface FileSummary {
  fileName: string;
  venues: number;
}

/**
 * Whether `incoming` could be a newer edition of `held`, given how many venues they share. A name
 * alone never says so, since any city's file may be called export.geojson; nor do the venues alone,
 * since two extracts may overlap.
 */
export function couldBeEdition(held: FileSummary, incoming: FileSummary, shared: number): boolean {
  if (shared * 2 >= held.venues) return stemOf(held.fileName) === stemOf(incoming.fileName);
  // Under the very same name a list may shrink further, but not to a month's worth of renewals.
  return (
    held.fileName === incoming.fileName &&
    shared * 2 >= incoming.venues &&
    shared * 4 >= held.venues
  );
}
