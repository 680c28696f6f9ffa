import {
  providersReplySchema,
  socialStartReplySchema,
  type ProviderName,
  type SocialStart,
} from '../../domain/wire/social';
import type { Client } from './client';

export interface SocialApi {
  /** The providers that this server is set up for. */
  providers(): Promise<ProviderName[]>;
  /** The provider's page, to be opened in the system browser. */
  start(request: SocialStart): Promise<string>;
}

export function socialApi({ ask }: Client): SocialApi {
  return {
    providers: async () => (await ask(providersReplySchema, { url: '/auth/providers' })).providers,
    start: async (data) =>
      (await ask(socialStartReplySchema, { method: 'POST', url: '/auth/social', data })).url,
  };
}
