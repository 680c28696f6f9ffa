import type { ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Tint } from '../../../theme';
import type { Action } from '../controls/action';

/** A menu or a confirmation. */
export interface Prompt {
  title: string;
  content: ReactNode;
  cancel(): void;
}

export interface ToastOptions {
  tint?: Tint;
  action?: Action;
  /** A next step, offered before `action`. */
  followUp?: Action;
}

interface OverlayState {
  /** The ids of the open sheets, the topmost last. */
  sheets: readonly string[];
  prompt?: Prompt;
  toast?: ToastOptions & { message: string };
  /** How much higher than usual toasts show. */
  toastLift: number;
}

export type Overlays = StoreApi<OverlayState>;

export function createOverlays(): Overlays {
  return createStore<OverlayState>(() => ({ sheets: [], toastLift: 0 }));
}
