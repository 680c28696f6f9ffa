import type { ImportReport } from './importFile';
import type { BadFile } from './read/entry';
import type { CountedSource, Source } from './store/sources';
import type { VenueChanges } from './store/venues';
import { Tally } from './tally';

const OVERLAPS_SHOWN = 3;

const figure = (count: number): string => count.toLocaleString('en');
const named = ({ id, fileName }: Source): string => `source ${id} (${fileName})`;
const credited = ({ credit, licence }: Source): string => `${credit}, ${licence}`;
const under = (heading: string, lines: string[]): string => [heading, ...lines].join('\n  ');

function changeLine({ added, updated, removed }: VenueChanges): string {
  return `added ${figure(added)}, updated ${figure(updated)}, removed ${figure(removed)}`;
}

function countLines(changes: VenueChanges, skipped: Tally<string>): string[] {
  const reasons = [...skipped].sort(([, a], [, b]) => b - a);
  return [
    `${changeLine(changes)}, skipped ${figure(skipped.total)}`,
    ...reasons.map(([reason, count]) => `  ${reason}: ${figure(count)}`),
  ];
}

function* sourceLines(report: ImportReport): Generator<string> {
  const { source, venues, replaced, overwritten, overlaps } = report;
  if (!source) {
    yield 'It lists no open place to eat or drink, so nothing was changed.';
  } else if (replaced) {
    const older = replaced.source;
    yield `Venues: ${figure(venues)}. Replaces ${named(older)}, with ${figure(replaced.shared)} of its ${figure(older.venues)}.`;
  } else {
    yield `Venues: ${figure(venues)}. Recorded as source ${source.id}; it replaces nothing.`;
  }
  if (overwritten) {
    yield `Kept ${named(overwritten)}, which came from this path but has other venues or covers other ground. If it is an older edition: --remove ${overwritten.id}`;
  }
  for (const { source: other, shared } of overlaps.slice(0, OVERLAPS_SHOWN)) {
    yield `Has ${figure(shared)} of the ${figure(other.venues)} in ${named(other)}, which stays. If that is an older edition: --remove ${other.id}`;
  }
  if (source) yield `Credit: ${credited(source)}`;
  if (report.isCreditAssumed) {
    yield "  The file doesn't state its terms. If the publisher's differ, import it again with --credit or --licence.";
  }
}

export function describeImport(path: string, report: ImportReport): string {
  return under(path, [
    ...sourceLines(report),
    ...report.warnings.map(
      ({ text, rows, firstLine }) => `${figure(rows)} ${text} (the first on line ${firstLine}).`,
    ),
    ...countLines(report, report.skipped),
  ]);
}

export function describeTotal(reports: readonly ImportReport[], files: number): string {
  const sum = (key: keyof VenueChanges): number =>
    reports.reduce((total, report) => total + report[key], 0);
  const skipped = new Tally<string>();
  for (const report of reports)
    report.skipped.forEach((count, reason) => skipped.add(reason, count));
  const changes = { added: sum('added'), updated: sum('updated'), removed: sum('removed') };
  return under(`Imported ${reports.length} of ${files} files`, countLines(changes, skipped));
}

export function describeBadFile(path: string, { line, message }: BadFile): string {
  return `${path}${line ? `, line ${line}` : ''}: ${message}. Nothing from this file was imported.`;
}

export function describeRemoval(removal: VenueChanges & { source: Source }): string {
  return under(`Removed ${named(removal.source)}`, [changeLine(removal)]);
}

export function describeSources(sources: readonly CountedSource[]): string {
  const lines = sources.map((source) =>
    under(named(source), [
      `Venues: ${figure(source.venues)}, last changed ${source.changedAt.toISOString()}`,
      `Credit: ${credited(source)}`,
    ]),
  );
  return lines.join('\n') || 'No file has been imported.';
}
