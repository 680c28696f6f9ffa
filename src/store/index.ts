import type { StoreServices } from './account';
import { createReminders, openReminderChoices, type Reminders } from './reminders';
import { openSession, type Session } from './session';
import { openSettings, type Settings } from './settings';
import { createSignIn, type SignIn } from './signIn';

export interface Stores {
  settings: Settings;
  session: Session;
  reminders: Reminders;
  signIn: SignIn;
}

/** Opens this phone's data without the network. Rejects with `NewerData` if a later release wrote it. */
export async function createStores(services: StoreServices): Promise<Stores> {
  const keys = await services.storage.keys();
  const [settings, session, choices] = await Promise.all([
    openSettings(services.storage, keys),
    openSession(services, keys),
    openReminderChoices(services, keys),
  ]);
  const reminders = createReminders(services, { choices, session, settings });
  return { settings, session, reminders, signIn: createSignIn(services, session, settings) };
}
