import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { checkInSchema, findShopIdAt } from '../../domain/checkIns';
import { endOfNight, nightOf } from '../../domain/night';
import type { Cancel, Clock } from '../device/clock';
import type { Watchable } from './storage/document';
import type { Shelf } from './storage/shelf';

const MAX_STORED_CHECK_INS = 30;

export interface TonightState {
  night: string;
  /** The shop that the user has checked in at, this night. */
  shopId?: string;
}

export interface Tonight extends Watchable<TonightState> {
  checkIn(shopId: string): Promise<void>;
  checkOut(): Promise<void>;
  /** Where the user was checked in at `time`, on this night or a recent one. */
  findShopIdAt(time: number): string | undefined;
  /** Reads the clock, now and again when the night ends. Timers don't run while the app sleeps. */
  watchClock(): void;
}

export async function openTonight(
  shelf: Shelf,
  clock: Clock,
  closed: AbortSignal,
): Promise<Tonight> {
  const schema = z.object({ checkIns: z.array(checkInSchema) });
  const stored = await shelf.document('checkIns', schema, { checkIns: [] });

  function getCurrentState(): TonightState {
    const night = nightOf(clock.now());
    const latest = stored.getState().checkIns.at(-1);
    return { night, shopId: latest && nightOf(latest.time) === night ? latest.shopId : undefined };
  }

  const { setState, ...state } = createStore(getCurrentState);
  let cancelTimer: Cancel | undefined;
  closed.addEventListener('abort', () => cancelTimer?.());

  function watchClock(): void {
    cancelTimer?.();
    setState(getCurrentState());
    cancelTimer = clock.after(endOfNight(state.getState().night) - clock.now(), watchClock);
  }

  async function addCheckIn(shopId: string | undefined): Promise<void> {
    await stored.update(({ checkIns }) => ({
      checkIns: [...checkIns, { time: clock.now(), shopId }].slice(-MAX_STORED_CHECK_INS),
    }));
    setState(getCurrentState());
  }

  return {
    ...state,
    watchClock,
    checkIn: addCheckIn,
    checkOut: () => addCheckIn(undefined),
    findShopIdAt: (time) => findShopIdAt(stored.getState().checkIns, time),
  };
}
