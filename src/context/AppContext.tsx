import { createContext, useContext } from 'react';
import type { Services } from '../services';
import type { Stores } from '../store';
import type { Account } from '../store/account';

interface AppValue {
  services: Services;
  stores: Stores;
  account: Account | undefined;
}

export const AppContext = createContext<AppValue | undefined>(undefined);

function useApp(): AppValue {
  const app = useContext(AppContext);
  if (!app) throw new Error('Used outside <App>');
  return app;
}

export function useServices(): Services {
  return useApp().services;
}

export function useStores(): Stores {
  return useApp().stores;
}

/** For the screens behind sign-in. They are unmounted when the account closes. */
export function useAccount(): Account {
  const { account } = useApp();
  if (!account) throw new Error('Used while signed out');
  return account;
}
