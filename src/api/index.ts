import type { CreateAxiosDefaults } from 'axios';
import { accountApi, type AccountApi } from './account';
import { authApi, type AuthApi } from './auth';
import { createClient } from './client';
import { exchangesApi, type ExchangesApi } from './exchanges';
import { profileApi, type ProfileApi } from './profile';
import { recordsApi, type RecordsApi } from './records';
import { shopSharesApi, type ShopSharesApi } from './shopShares';
import { socialApi, type SocialApi } from './social';
import { venuesApi, type VenuesApi } from './venues';

/** Every call rejects with an `ApiFailure`. */
export interface Api {
  auth: AuthApi;
  social: SocialApi;
  account: AccountApi;
  profile: ProfileApi;
  exchanges: ExchangesApi;
  shopShares: ShopSharesApi;
  records: RecordsApi;
  venues: VenuesApi;
}

/** The API as one session sees it, or, without a token, as a guest does. */
export type Connect = (token?: string) => Api;

export function connectOverHttp(defaults: CreateAxiosDefaults & { baseURL: string }): Connect {
  return (token) => {
    const client = createClient(defaults, token);
    return {
      auth: authApi(client),
      social: socialApi(client),
      account: accountApi(client),
      profile: profileApi(client),
      exchanges: exchangesApi(client),
      shopShares: shopSharesApi(client),
      records: recordsApi(client),
      venues: venuesApi(client),
    };
  };
}
