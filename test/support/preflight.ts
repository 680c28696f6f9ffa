import { databaseRemedy } from '../../dev/server/remedy';
import { devSettingsSchema } from '../../dev/server/settings';
import { readSettings } from '../../server/settings';
import { findChromium } from '../browser/support/chromium';
import { createTestDatabase } from './database';

/** Opens `npm test`, so that what is missing gets one remedy and not hundreds of failures. */
async function preflight() {
  findChromium();
  const { DATABASE_URL } = readSettings(devSettingsSchema, process.env);
  const database = await createTestDatabase({ migrated: false }).catch((error) =>
    Promise.reject(databaseRemedy(error, new URL(DATABASE_URL))),
  );
  await database.drop();
}

preflight().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
