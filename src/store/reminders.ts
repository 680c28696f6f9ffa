import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { pickLanguage } from '../../domain/language';
import { planReminders, reminderSettingsSchema, type Reminder } from '../../domain/reminders';
import { sameValue } from '../../domain/text';
import type { Cancel } from '../device/clock';
import type { NotificationAccess } from '../device/notifier';
import { catalogues, type Strings } from '../i18n';
import { wordReminder } from '../i18n/wordReminder';
import type { Account, StoreServices } from './account';
import type { Session } from './session';
import { THIS_PHONE, type Settings } from './settings';
import type { Document, Watchable } from './storage/document';
import { openShelf } from './storage/shelf';

/** Planning waits this long after launch or a change, so that neither has to wait for it. */
export const PLANNING_DELAY_MS = 1000;

const choicesSchema = reminderSettingsSchema.extend({
  /** After a no, the app prompts for permission again only when the user asks it to. */
  declined: z.boolean().default(false),
});
export type ReminderChoices = Document<z.infer<typeof choicesSchema>>;

export function openReminderChoices(
  { storage }: StoreServices,
  keys: readonly string[],
): Promise<ReminderChoices> {
  const shelf = openShelf(storage, keys, THIS_PHONE);
  return shelf.document('reminders', choicesSchema, choicesSchema.parse({}));
}

export interface RemindersState {
  /** Why reminders won't arrive. After `declined`, unlike `denied`, the app may prompt again. */
  obstacle?: 'declined' | 'denied' | 'failed';
  /** Missing until the first plan is made, and while reminders are off. */
  plan?: readonly Reminder[];
}

/** Keeps the phone's pending notifications in step with the signed-in account's birthdays. */
export interface Reminders extends Watchable<RemindersState> {
  choices: ReminderChoices;
  start(): Cancel;
  /** Tries again at once, prompting for permission if the phone still allows it. */
  retry(): Promise<void>;
}

type Prompting = 'never' | 'forTheFirstBirthday' | 'always';

interface Needs {
  choices: ReminderChoices;
  session: Session;
  settings: Settings;
}

export function createReminders(
  { notifier, clock, signals, system }: StoreServices,
  { choices, session, settings }: Needs,
): Reminders {
  const { setState, ...state } = createStore<RemindersState>(() => ({}));
  const lock = new Mutex();
  let cancelTimer: Cancel | undefined;
  /** What the notifier was last given. Most edits change no reminder, and then it isn't called. */
  let scheduled: readonly Reminder[] | undefined;

  function inTurn(work: () => Promise<RemindersState>): Promise<void> {
    return lock.runExclusive(work).then(
      (outcome) => setState(outcome, true),
      () => setState({ obstacle: 'failed' }, true),
    );
  }

  function strings(): Strings['reminders'] {
    return catalogues[settings.getState().language ?? pickLanguage(system.languageTags())]
      .reminders;
  }

  async function obtainAccess(mayPrompt: boolean): Promise<NotificationAccess> {
    const access = await notifier.access();
    if (access !== 'unasked' || !mayPrompt) return access;
    const answer = await notifier.requestAccess(strings().title);
    await choices.update(() => ({ declined: answer !== 'granted' }));
    return answer;
  }

  async function planFor({ notebook }: Account, prompting: Prompting): Promise<RemindersState> {
    const words = strings();
    const plan = planReminders({
      people: notebook.getState().book.people(),
      settings: choices.getState(),
      now: clock.now(),
      capacity: notifier.capacity,
      word: (occasion) => wordReminder(words, occasion),
    });
    const isDue = plan.length > 0 && !choices.getState().declined;
    const access = await obtainAccess(prompting === 'always' || (prompting !== 'never' && isDue));

    const wanted = access === 'granted' ? plan : [];
    if (!sameValue(wanted, scheduled)) {
      scheduled = undefined;
      await notifier.schedule(wanted, words.title);
      scheduled = wanted;
    }

    const { enabled, declined } = choices.getState();
    if (!enabled) return {};
    if (access === 'denied') return { plan, obstacle: 'denied' };
    return access === 'unasked' && declined ? { plan, obstacle: 'declined' } : { plan };
  }

  function planNow(prompting: Prompting): Promise<void> {
    cancelTimer?.();
    return inTurn(async () => {
      const { account } = session.getState();
      return account ? planFor(account, prompting) : {};
    });
  }

  function planSoon(): void {
    cancelTimer?.();
    cancelTimer = clock.after(PLANNING_DELAY_MS, () => planNow('forTheFirstBirthday'));
  }

  function follow(account: Account | undefined): Cancel | undefined {
    if (account) {
      planSoon();
      return account.notebook.subscribe((now, before) => now.book !== before.book && planSoon());
    }
    // Also on a signed-out launch, in case the app was killed as the session ended.
    void inTurn(async () => {
      scheduled = undefined;
      await notifier.clear();
      return {};
    });
    return undefined;
  }

  function onForeground(inForeground: boolean): void {
    if (inForeground) {
      scheduled = undefined;
      planSoon();
    } else {
      // Timers stop with the app, and a birthday saved a moment ago mustn't wait for the next visit.
      void planNow('never');
    }
  }

  return {
    ...state,
    choices,
    retry() {
      scheduled = undefined;
      return planNow('always');
    },
    start() {
      let unfollow = follow(session.getState().account);
      const stops = [
        session.subscribe(({ account }, before) => {
          if (account === before.account) return;
          unfollow?.();
          unfollow = follow(account);
        }),
        settings.subscribe(planSoon),
        choices.subscribe(planSoon),
        signals.onForeground(onForeground),
      ];
      return () => [...stops, unfollow, cancelTimer].forEach((stop) => stop?.());
    },
  };
}
