import type { ProviderName } from '../../../domain/wire/social';

export const PROVIDER_TIMEOUT_SECONDS = 5;

/** What ties a provider's answer to the sign-in that asked for it. */
export interface Handshake {
  /** Our callback's public address, whatever the request looks like behind a proxy. */
  redirectUri: string;
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface Identity {
  subject: string;
  /** Present only if the provider vouches that this person holds the address. */
  email?: string;
  /** The refresh token, kept only for a provider that wants it revoked with the account. */
  grant?: string;
}

export interface Provider {
  authorizationUrl(handshake: Handshake): Promise<string>;
  /** Gives nothing if the user cancelled, and rejects an answer that fails any check. */
  identify(answer: URLSearchParams, handshake: Handshake): Promise<Identity | undefined>;
  revoke(grant: string): Promise<void>;
}

export type Providers = Partial<Record<ProviderName, Provider>>;
