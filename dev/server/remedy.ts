import { userInfo } from 'node:os';

/** A problem that the person at the terminal can mend, in a few lines that say how. */
export const remedy = (...lines: string[]): Error => new Error(lines.join('\n'));

export const ANOTHER_ADDRESS = '  export DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/DATABASE';

/** What to do about a failure to open, or to create, the database at `url`. */
export function databaseRemedy(error: unknown, url: URL): Error {
  const { code, message } = error as { code?: string; message: string };
  const role = decodeURIComponent(url.username) || userInfo().username;
  const name = url.pathname.slice(1);

  // PostgreSQL answers a missing role as it does a wrong password, unless it trusts the caller.
  if (code?.startsWith('28') || message.startsWith('SASL')) {
    return remedy(
      `PostgreSQL at ${url.host} refused the login: ${message}.`,
      'Give a login that it knows:',
      ANOTHER_ADDRESS,
      'or, in psql as a superuser, set the password (CREATE for ALTER if the role is missing):',
      `  ALTER ROLE "${role}" LOGIN CREATEDB PASSWORD '${url.password === 'postgres' ? 'postgres' : '…'}';`,
    );
  }
  if (code === '42501') {
    return remedy(
      `The role "${role}" may not create or use the database "${name}". In psql as a superuser:`,
      `  ALTER ROLE "${role}" CREATEDB;`,
      'and, if the database is there already:',
      `  ALTER DATABASE "${name}" OWNER TO "${role}";`,
    );
  }
  return remedy(
    `PostgreSQL isn't answering at ${url.host} (${message || code}).`,
    'Start it (Linux: sudo service postgresql start; macOS: brew services start postgresql),',
    'or give the address of one that is running:',
    ANOTHER_ADDRESS,
    'To look at the app with no database: npm run dev:fake',
  );
}
