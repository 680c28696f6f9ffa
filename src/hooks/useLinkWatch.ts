import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAccount, useServices } from '../context/AppContext';
import { watchLinks } from '../store/linkWatch';

/** Listens for people adding the user, while this screen is the one on show. */
export function useLinkWatch(everyMs: number): void {
  const account = useAccount();
  const services = useServices();
  useFocusEffect(
    useCallback(() => watchLinks(account, services, everyMs), [account, services, everyMs]),
  );
}
