import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { SignInMethods } from '../../domain/wire/account';
import type { ProviderName, SignInMethod } from '../../domain/wire/social';
import { useAccount } from '../context/AppContext';
import { useRetryOnReconnect } from './useRetryOnReconnect';

const queryKey = ['signInMethods'];

export function useSignInMethods(): UseQueryResult<SignInMethods> {
  const methods = useQuery({ queryKey, queryFn: useAccount().access.methods });
  useRetryOnReconnect(methods);
  return methods;
}

interface MethodChanges {
  attachEmail(email: string, code: string): Promise<unknown>;
  attachProvider(provider: ProviderName): Promise<unknown>;
  detach(method: SignInMethod): Promise<unknown>;
}

/** Each change shows in `useSignInMethods` as soon as the server has made it. */
export function useMethodChanges(): MethodChanges {
  const { access } = useAccount();
  const queries = useQueryClient();
  const show = (methods?: SignInMethods): unknown => queries.setQueryData(queryKey, methods);
  return {
    attachEmail: (email, code) => access.attachEmail(email, code).then(show),
    attachProvider: (provider) => access.attachProvider(provider).then(show),
    detach: (method) => access.detach(method).then(show),
  };
}
