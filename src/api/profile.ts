import {
  ownProfileSchema,
  publicProfileSchema,
  type OwnProfile,
  type ProfileUpdate,
  type PublicProfile,
} from '../../domain/wire/profile';
import type { Client } from './client';

export interface ProfileApi {
  get(): Promise<OwnProfile>;
  /** Fails with `conflict` if the profile has changed since `update.updatedAt`. */
  put(update: ProfileUpdate): Promise<OwnProfile>;
  changeShareId(): Promise<OwnProfile>;
  find(shareId: string): Promise<PublicProfile>;
}

export function profileApi({ ask }: Client): ProfileApi {
  return {
    get: () => ask(ownProfileSchema, { url: '/profile' }),
    put: (data) => ask(ownProfileSchema, { method: 'PUT', url: '/profile', data }),
    changeShareId: () => ask(ownProfileSchema, { method: 'POST', url: '/profile/share-id' }),
    find: (shareId) =>
      ask(publicProfileSchema, { url: `/profiles/${encodeURIComponent(shareId)}` }),
  };
}
