import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { SignInMethods } from '../../domain/wire/account';
import type { ProviderName } from '../../domain/wire/social';
import { useAccount } from '../context/AppContext';

const queryKey = ['signInMethods'];

interface Methods {
  methods: UseQueryResult<SignInMethods>;
  attachEmail(email: string, code: string): Promise<unknown>;
  attachProvider(provider: ProviderName): Promise<unknown>;
}

export function useSignInMethods(): Methods {
  const { access } = useAccount();
  const queries = useQueryClient();
  const show = (methods?: SignInMethods): unknown => queries.setQueryData(queryKey, methods);
  return {
    methods: useQuery({ queryKey, queryFn: access.methods }),
    attachEmail: (email, code) => access.attachEmail(email, code).then(show),
    attachProvider: (provider) => access.attachProvider(provider).then(show),
  };
}
