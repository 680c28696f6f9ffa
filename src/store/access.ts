import type { SignInMethods } from '../../domain/wire/account';
import type { ProviderName, SignInMethod } from '../../domain/wire/social';
import type { StoreServices } from './account';
import type { Online } from './online';
import { fetchTicket } from './socialTicket';

/** The ways into the account, and the way its data comes out. Each call needs a connection. */
export interface Access {
  methods(): Promise<SignInMethods>;
  attachEmail(email: string, code: string): Promise<SignInMethods>;
  /** Gives nothing if the user cancels. */
  attachProvider(provider: ProviderName): Promise<SignInMethods | undefined>;
  detach(method: SignInMethod): Promise<SignInMethods>;
  signOutOthers(): Promise<void>;
  /** Has the phone's browser download everything that the server holds. */
  exportData(): Promise<void>;
}

export function createAccess(
  services: StoreServices,
  online: Online,
  sendUnsent: () => Promise<unknown>,
): Access {
  return {
    methods: () => online((api) => api.account.methods()),
    attachEmail: (email, code) => online((api) => api.account.attach({ email, code })),
    async attachProvider(provider) {
      const ticket = await fetchTicket(services, provider);
      return ticket && online((api) => api.account.attach(ticket));
    },
    detach: (method) => online((api) => api.account.detach(method)),
    signOutOthers: () => online((api) => api.account.signOutOthers()),
    async exportData() {
      await sendUnsent();
      const { url } = await online((api) => api.account.exportLink());
      await services.system.openUrl(url);
    },
  };
}
