import { linkedReplySchema, type LinkedReply } from '../../domain/wire/exchange';
import { publicProfileSchema, type PublicProfile } from '../../domain/wire/profile';
import type { Client } from './client';

export interface ExchangesApi {
  create(shareId: string): Promise<PublicProfile>;
  end(profileId: string): Promise<void>;
  linked(since?: string): Promise<LinkedReply>;
}

export function exchangesApi({ ask, tell }: Client): ExchangesApi {
  return {
    create: (shareId) =>
      ask(publicProfileSchema, { method: 'POST', url: '/exchanges', data: { shareId } }),
    end: (profileId) => tell({ method: 'DELETE', url: `/exchanges/${profileId}` }),
    linked: (since) => ask(linkedReplySchema, { url: '/linked', params: { since } }),
  };
}
