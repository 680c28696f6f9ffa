import {
  signInReplySchema,
  type CodeRequest,
  type SignInReply,
  type SignInRequest,
} from '../../domain/wire/auth';
import type { Client } from './client';

export interface AuthApi {
  requestCode(request: CodeRequest): Promise<void>;
  signIn(request: SignInRequest): Promise<SignInReply>;
  signOut(): Promise<void>;
}

export function authApi({ ask, tell }: Client): AuthApi {
  return {
    requestCode: (data) => tell({ method: 'POST', url: '/auth/code', data }),
    signIn: (data) => ask(signInReplySchema, { method: 'POST', url: '/auth/signin', data }),
    signOut: () => tell({ method: 'POST', url: '/auth/signout' }),
  };
}
