import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { daySchema, idSchema } from '../../domain/fields';
import { endOfNight, nightOf } from '../../domain/night';
import type { Cancel, Clock } from '../device/clock';
import type { Watchable } from './storage/document';
import type { Shelf } from './storage/shelf';

export interface TonightState {
  night: string;
  /** The shop that the user has checked in at, this night. */
  shopId?: string;
}

export interface Tonight extends Watchable<TonightState> {
  checkIn(shopId: string): Promise<void>;
  checkOut(): Promise<void>;
  /** Reads the clock, now and again when the night ends. Timers don't run while the app sleeps. */
  watchClock(): void;
}

const checkInSchema = z.object({ shopId: idSchema, night: daySchema }).partial();

export async function openTonight(
  shelf: Shelf,
  clock: Clock,
  closed: AbortSignal,
): Promise<Tonight> {
  const checkIn = await shelf.document('checkIn', checkInSchema, {});

  function current(): TonightState {
    const night = nightOf(clock.now());
    const { shopId, night: checkedIn } = checkIn.getState();
    return { night, shopId: checkedIn === night ? shopId : undefined };
  }

  const { setState, ...state } = createStore(current);
  let cancelTimer: Cancel | undefined;
  closed.addEventListener('abort', () => cancelTimer?.());

  function watchClock(): void {
    cancelTimer?.();
    setState(current());
    cancelTimer = clock.after(endOfNight(state.getState().night) - clock.now(), watchClock);
  }

  async function moveTo(shopId: string | undefined): Promise<void> {
    await checkIn.update(() => ({ shopId, night: nightOf(clock.now()) }));
    setState(current());
  }

  return { ...state, watchClock, checkIn: moveTo, checkOut: () => moveTo(undefined) };
}
