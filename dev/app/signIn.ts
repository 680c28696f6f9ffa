import type { Services } from '../../src/services';
import { createStores } from '../../src/store';
import type { EmailedCode } from './setup';

/** The app's own sign-in and first sync, without its screens. `<App>` must not be mounted. */
export async function signIn(services: Services, login: EmailedCode): Promise<void> {
  const { session } = await createStores(services);
  await session.signOut();
  await session.signIn(login);
  const { account } = session.getState();
  await account?.sync.now();
  await account?.close();
}
