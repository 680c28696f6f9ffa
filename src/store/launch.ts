import { createStores, type Stores } from '.';
import type { Cancel } from '../device/clock';
import type { Account, StoreServices } from './account';
import { startUpkeep } from './upkeep';

/** Long enough for the first screen to be drawn before the rest of the records are read. */
const FIRST_SCREEN_MS = 100;

interface Listeners {
  onOpen(stores: Stores): void;
  /** The stores are closed by then. It may follow `onOpen`, as not all is read at once. */
  onFailure(error: unknown): void;
}

/** Opens the stores and keeps each signed-in account up to date, until it is cancelled. */
export function launch(services: StoreServices, { onOpen, onFailure }: Listeners): Cancel {
  let stores: Stores | undefined;
  let stopReminders: Cancel | undefined;
  let cancelled = false;

  function cancel(): void {
    cancelled = true;
    stopReminders?.();
    void stores?.session.getState().account?.close();
  }

  function fail(error: unknown): void {
    if (cancelled) return;
    cancel();
    onFailure(error);
  }

  function keepUp(account: Account | undefined): void {
    if (account)
      services.clock.after(FIRST_SCREEN_MS, () => startUpkeep(account, services).catch(fail));
  }

  createStores(services).then((opened) => {
    stores = opened;
    if (cancelled) return cancel();
    opened.session.subscribe(
      ({ account }, before) => account !== before.account && keepUp(account),
    );
    keepUp(opened.session.getState().account);
    stopReminders = opened.reminders.start();
    onOpen(opened);
  }, fail);

  return cancel;
}
