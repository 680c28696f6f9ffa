import express from 'express';
import type { OAuth2Service } from 'oauth2-mock-server';
import type { ProviderName } from '../../domain/wire/social';
import { listen } from '../../server/http/listen';
import { appleProvider } from '../../server/social/providers/apple';
import { googleProvider } from '../../server/social/providers/google';
import { lineProvider } from '../../server/social/providers/line';
import type { Providers } from '../../server/social/providers/provider';
import { APPLE, GOOGLE, HABITS, LINE } from './habits';
import { createIssuer } from './issuer';
import { lineApi } from './lineApi';

export interface LocalProvider {
  url: string;
  /** For `createApp`: the real clients, pointed here. */
  providers: Required<Providers>;
  services: Record<ProviderName, OAuth2Service>;
  /** The providers at which a grant has been revoked, in order. */
  revoked: ProviderName[];
  close(): Promise<void>;
}

/** Stands in for Apple, Google and LINE. `publicHost` is how browsers and the API reach `host`. */
export async function startLocalProvider(
  host = '127.0.0.1',
  publicHost = host,
): Promise<LocalProvider> {
  const app = express();
  const { port, close } = await listen(host, 0, app);
  const url = `http://${publicHost}:${port}`;

  async function mount(name: ProviderName): Promise<OAuth2Service> {
    const { router, service } = await createIssuer(name, `${url}/${name}`, HABITS[name]);
    app.use(`/${name}`, router);
    return service;
  }
  const [apple, google, line] = await Promise.all([mount('apple'), mount('google'), mount('line')]);

  const revoked: ProviderName[] = [];
  apple.on('beforeRevoke', () => revoked.push('apple'));
  app.use(lineApi(() => revoked.push('line')));

  const providers = {
    apple: appleProvider(APPLE, `${url}/apple`),
    google: googleProvider(GOOGLE, `${url}/google`),
    line: lineProvider(LINE, `${url}/line`),
  };
  return { url, providers, services: { apple, google, line }, revoked, close };
}
