import {
  Fragment,
  createContext,
  useContext,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';
import type { Services } from '../services';
import type { Stores } from '../store';
import type { Account } from '../store/account';

interface AppValue {
  services: Services;
  stores: Stores;
  account: Account | undefined;
}

const AppContext = createContext<AppValue | undefined>(undefined);

interface Props {
  services: Services;
  stores: Stores;
  children: ReactNode;
}

/** Its children start afresh for each account, so that no screen, sheet or toast outlives one. */
export function AppProvider({ services, stores, children }: Props): ReactElement {
  const account = useStore(stores.session, (session) => session.account);
  const app = useMemo(() => ({ services, stores, account }), [services, stores, account]);
  return (
    <AppContext value={app}>
      <Fragment key={account?.userId}>{children}</Fragment>
    </AppContext>
  );
}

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

/** For the screens behind sign-in. */
export function useAccount(): Account {
  const { account } = useApp();
  if (!account) throw new Error('Used while signed out');
  return account;
}

export function useSignedIn(): boolean {
  return useApp().account !== undefined;
}
