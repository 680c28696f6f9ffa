import { basename, resolve } from 'node:path';
import { z } from 'zod';
import { systemClock } from '../../clock';
import { openDatabase, type Database } from '../../db/database';
import { migrateDatabase } from '../../db/migrate';
import { reasonOf } from '../../reasonOf';
import { databaseUrlSchema, readSettings } from '../../settings';
import { USAGE, parseCommand, type Command } from './command';
import { importFile, removeSource, type ImportReport } from './importFile';
import { progressOf } from './progress';
import { BadFile } from './read/entry';
import {
  describeBadFile,
  describeImport,
  describeRemoval,
  describeSources,
  describeTotal,
} from './report';
import { listSources } from './store/sources';

/** Whether every file was imported. A bad one doesn't hold up the rest. */
async function importFiles(
  db: Database,
  { files, encoding, credit, licence }: Command,
): Promise<boolean> {
  const reports: ImportReport[] = [];
  for (const file of files) {
    const progress = progressOf(basename(file), process.stderr);
    // npm runs a script at the project's root, and says in INIT_CWD where the command was typed.
    const path = resolve(process.env.INIT_CWD ?? '', file);
    const options = { encoding, credit: { text: credit, licence }, onProgress: progress.show };
    try {
      const report = await importFile({ db, clock: systemClock }, path, options).finally(
        progress.clear,
      );
      reports.push(report);
      console.log(describeImport(file, report));
    } catch (error) {
      if (!(error instanceof BadFile)) throw error;
      console.error(describeBadFile(file, error));
    }
  }
  if (files.length > 1) console.log(describeTotal(reports, files.length));
  return reports.length === files.length;
}

async function run(): Promise<void> {
  const command = parseCommand(process.argv.slice(2));
  if (command.help) return console.log(USAGE);
  const settings = readSettings(z.object({ DATABASE_URL: databaseUrlSchema }), process.env);
  const db = openDatabase(settings.DATABASE_URL);
  try {
    await migrateDatabase(db);
    if (await importFiles(db, command)) {
      for (const id of command.remove) console.log(describeRemoval(await removeSource(db, id)));
    } else {
      process.exitCode = 1;
    }
    if (command.list) console.log(describeSources(await listSources(db)));
  } finally {
    await db.$client.end();
  }
}

run().catch((error: unknown) => {
  console.error(reasonOf(error));
  process.exitCode = 1;
});
