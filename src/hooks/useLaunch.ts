import { useEffect, useState } from 'react';
import type { Language } from '../../domain/language';
import type { Services } from '../services';
import type { Stores } from '../store';
import { launch } from '../store/launch';
import { NewerData } from '../store/storage/failures';

export type LaunchFailure = 'newerData' | 'unreadable';

interface Outcome {
  stores?: Stores;
  chosenLanguage?: Language;
  failure?: LaunchFailure;
}

/** Opens the phone's data, and keeps it open for as long as the app is mounted. */
export function useLaunch(services: Services): Outcome & { retry(): void } {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<Outcome>({});

  useEffect(
    () =>
      launch(services, {
        onOpen(stores) {
          const show = (): void =>
            setOutcome({ stores, chosenLanguage: stores.settings.getState().language });
          stores.settings.subscribe(show);
          show();
        },
        onFailure: (error) =>
          setOutcome({ failure: error instanceof NewerData ? 'newerData' : 'unreadable' }),
      }),
    [services, attempt],
  );

  return { ...outcome, retry: () => setAttempt(attempt + 1) };
}
