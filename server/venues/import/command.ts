import { parseArgs } from 'node:util';

export const USAGE = `Usage: npm run venues:import -- [options] FILE…

Fills the venue table in DATABASE_URL from OpenStreetMap exports (Overpass JSON, GeoJSON,
GeoJSON sequence) and food-licence lists (CSV).

  --encoding NAME  the files' encoding, such as shift_jis (default: utf-8)
  --credit TEXT    the credit that the publisher asks for
  --licence NAME   the publisher's licence, such as "CC BY 2.1 JP"
  --list           list the imported sources
  --remove ID      remove a source, and the venues that only it has

See docs/venues.md.`;

export interface Command {
  files: string[];
  remove: number[];
  encoding?: string;
  credit?: string;
  licence?: string;
  list?: boolean;
  help?: boolean;
}

function encodingNamed(name?: string): string {
  try {
    return new TextDecoder(name).encoding;
  } catch {
    throw new Error(
      `There is no encoding called ${name}. For Windows' Japanese, use --encoding shift_jis.`,
    );
  }
}

export function parseCommand(args: string[]): Command {
  const { values, positionals: files } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      encoding: { type: 'string' },
      credit: { type: 'string' },
      licence: { type: 'string' },
      list: { type: 'boolean' },
      remove: { type: 'string', multiple: true, default: [] },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.remove.some((id) => !/^\d{1,9}$/.test(id))) {
    throw new Error("--remove takes a source's number, which --list shows.");
  }
  if (files.length + values.remove.length === 0 && !values.list && !values.help)
    throw new Error(USAGE);
  return {
    ...values,
    files,
    remove: values.remove.map(Number),
    encoding: encodingNamed(values.encoding),
    credit: values.credit?.trim() || undefined,
    licence: values.licence?.trim() || undefined,
  };
}
