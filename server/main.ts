import { createApp } from './app';
import { systemClock } from './clock';
import { openDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { listen } from './http/listen';
import { createLog } from './log';
import { smtpMailer } from './mail/mailer';
import { startPurging } from './purge';
import { reasonOf } from './reasonOf';
import { readSettings, settingsSchema } from './settings';
import { readProviders } from './social/providers/settings';

async function serve(): Promise<void> {
  const settings = readSettings(settingsSchema, process.env);
  const log = createLog();
  const db = openDatabase(settings.DATABASE_URL, log);
  try {
    const app = createApp({
      db,
      log,
      clock: systemClock,
      mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
      providers: readProviders(process.env),
      publicUrl: settings.PUBLIC_URL,
    });
    app.set('trust proxy', settings.TRUST_PROXY);

    await migrateDatabase(db);
    const api = await listen(settings.HOST, settings.PORT, app);
    const stopPurging = startPurging({ db, log, clock: systemClock });
    const stopSignal = new Promise((resolve) =>
      process.on('SIGTERM', resolve).on('SIGINT', resolve),
    );
    log.info({ host: settings.HOST, port: api.port }, 'listening');

    await stopSignal;
    log.info('stopping');
    await Promise.all([api.close(), stopPurging()]);
  } finally {
    await db.$client.end();
  }
}

serve().catch((error: unknown) => {
  console.error(`Najimi's server could not start.\n${reasonOf(error)}`);
  process.exitCode = 1;
});
