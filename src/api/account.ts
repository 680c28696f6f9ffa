import {
  exportLinkSchema,
  signInMethodsSchema,
  type ExportLink,
  type SignInMethods,
} from '../../domain/wire/account';
import type { SignInRequest } from '../../domain/wire/auth';
import type { SignInMethod } from '../../domain/wire/social';
import type { Client } from './client';

export interface AccountApi {
  methods(): Promise<SignInMethods>;
  /** Fails with `conflict` if that method already opens another account. */
  attach(proof: SignInRequest): Promise<SignInMethods>;
  /** Fails with `conflict` for the last one. */
  detach(method: SignInMethod): Promise<SignInMethods>;
  signOutOthers(): Promise<void>;
  exportLink(): Promise<ExportLink>;
  delete(): Promise<void>;
}

export function accountApi({ ask, tell }: Client): AccountApi {
  return {
    methods: () => ask(signInMethodsSchema, { url: '/account/methods' }),
    attach: (data) => ask(signInMethodsSchema, { method: 'POST', url: '/account/methods', data }),
    detach: (method) =>
      ask(signInMethodsSchema, { method: 'DELETE', url: `/account/methods/${method}` }),
    signOutOthers: () => tell({ method: 'DELETE', url: '/account/other-sessions' }),
    exportLink: () => ask(exportLinkSchema, { method: 'POST', url: '/account/export' }),
    delete: () => tell({ method: 'DELETE', url: '/account' }),
  };
}
