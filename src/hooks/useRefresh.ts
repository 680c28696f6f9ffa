import { useCallback } from 'react';
import { useToast } from '../components/ui';
import { useAccount } from '../context/AppContext';
import { useStrings } from '../context/LanguageContext';

/** For pull-to-refresh and its button: syncs records and linked profiles, and says how it went. */
export function useRefresh(): () => Promise<void> {
  const { failures, people } = useStrings();
  const { sync } = useAccount();
  const toast = useToast();
  return useCallback(async () => {
    const failure = await sync.now();
    if (failure) toast(failures[failure === 'storage' ? 'notSaved' : failure], { tint: 'warning' });
    else toast(people.upToDate);
  }, [sync, toast, failures, people]);
}
