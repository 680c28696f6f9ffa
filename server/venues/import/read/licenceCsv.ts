import { finished } from 'node:stream/promises';
import { promisify } from 'node:util';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseWhole } from 'csv-parse/sync';
import { BadFile, type Entry } from './entry';
import { findColumns, type Columns } from './licenceColumns';
import { licenceEntry } from './licenceRow';
import { joinPieces, type Piece } from './text';

const DELIMITERS = [',', '\t', ';', '|'];
const ROWS_SEARCHED_FOR_HEADER = 30;
const DIALECT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: 1_000_000,
};

interface Header {
  delimiter: string;
  /** Counted from 1, like csv-parse's `records`. */
  record: number;
  cells: string[];
  columns: Columns;
}

function findHeader(head: string): Header {
  for (const delimiter of DELIMITERS) {
    const rows = parseWhole(head, {
      ...DIALECT,
      delimiter,
      to: ROWS_SEARCHED_FOR_HEADER,
      skip_records_with_error: true,
    });
    for (const [index, cells] of rows.entries()) {
      const columns = findColumns(cells);
      if (columns) return { delimiter, record: index + 1, cells, columns };
    }
  }
  throw new BadFile(
    `this is not OpenStreetMap JSON, and none of its first ${ROWS_SEARCHED_FOR_HEADER} rows is a ` +
      'header with a name column (such as 施設名称 or 屋号) and an address column (such as 施設所在地)',
    1,
  );
}

const isFilled = (cell: string): boolean => cell.trim() !== '';
const widthOf = (cells: readonly string[]): number => cells.findLastIndex(isFilled) + 1;

/** Nothing for an empty row or a repeated header. */
function entryOf(cells: string[], header: Header, line: number): Entry | undefined {
  const [name = 0] = header.columns.name;
  const filled = cells.filter(isFilled);
  const isNote = filled.length < 2 || /^(?:合計|総計|total)$/i.test(filled[0] ?? '');
  if (filled.length === 0 || cells[name] === header.cells[name]) return undefined;
  if (isNote) return { skipped: 'a note or a total' };
  // Either way the cells may have shifted, and a closed venue would read as open.
  if (cells.length < widthOf(header.cells) || widthOf(cells) > header.cells.length) {
    throw new BadFile(
      `this row has ${cells.length} columns, but the header has ${header.cells.length}`,
      line,
    );
  }
  return licenceEntry(cells, header.columns, line);
}

/** `head` is the start of `text`, long enough to hold the header. */
export async function* readLicenceCsv(
  text: AsyncIterable<Piece[]>,
  head: string,
): AsyncGenerator<Entry[]> {
  const header = findHeader(head);
  const rows: { cells: string[]; line: number }[] = [];
  let line = 1;
  const parser = parse({
    ...DIALECT,
    delimiter: header.delimiter,
    on_record: (cells, { records, lines }) => {
      if (records > header.record) rows.push({ cells, line });
      line = lines + 1;
      return null;
    },
  });
  const write = promisify((chunk: string, done: (error?: Error | null) => void) =>
    parser.write(chunk, done),
  );
  const ended = finished(parser.resume()).catch((error: unknown) => error);
  const takeEntries = (): Entry[] =>
    rows.splice(0).flatMap((row) => entryOf(row.cells, header, row.line) ?? []);

  try {
    for await (const pieces of text) {
      await write(joinPieces(pieces));
      yield takeEntries();
    }
    parser.end();
    const failure = await ended;
    if (failure) throw failure;
    yield takeEntries();
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const isUnclosed = ['CSV_QUOTE_NOT_CLOSED', 'CSV_MAX_RECORD_SIZE'].includes(error.code);
    throw new BadFile(
      isUnclosed ? 'a quote opened in this row is not closed' : error.message,
      line,
    );
  }
}
