import { createPrivateKey, type KeyObject } from 'node:crypto';
import { appleProvider } from './apple';
import { googleProvider } from './google';
import { lineProvider } from './line';
import type { Providers } from './provider';

type Environment = Record<string, string | undefined>;

/** A provider's settings come together or not at all. */
function readTogether<Field extends string>(
  env: Environment,
  names: Record<Field, string>,
): Record<Field, string> | undefined {
  const settings = Object.entries<string>(names).map(([field, name]) => ({
    field,
    name,
    value: env[name]?.trim(),
  }));
  const missing = settings.filter(({ value }) => !value).map(({ name }) => name);
  if (missing.length === settings.length) return undefined;
  if (missing.length > 0) {
    throw new Error(`A sign-in provider is half set up. Also set ${missing.join(', ')}.`);
  }
  const values = Object.fromEntries(settings.map(({ field, value }) => [field, value]));
  return values as Record<Field, string>;
}

function readAppleKey(pem: string): KeyObject {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    throw new Error('APPLE_PRIVATE_KEY must hold the text of the .p8 file.');
  }
}

export function readProviders(env: Environment): Providers {
  const apple = readTogether(env, {
    clientId: 'APPLE_CLIENT_ID',
    teamId: 'APPLE_TEAM_ID',
    keyId: 'APPLE_KEY_ID',
    privateKey: 'APPLE_PRIVATE_KEY',
  });
  const google = readTogether(env, {
    clientId: 'GOOGLE_CLIENT_ID',
    clientSecret: 'GOOGLE_CLIENT_SECRET',
  });
  const line = readTogether(env, {
    channelId: 'LINE_CHANNEL_ID',
    channelSecret: 'LINE_CHANNEL_SECRET',
  });
  return {
    apple: apple && appleProvider({ ...apple, privateKey: readAppleKey(apple.privateKey) }),
    google: google && googleProvider(google),
    line: line && lineProvider(line),
  };
}
